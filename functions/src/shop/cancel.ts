import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { refuse, Refusal } from '../../../domain/errors';
import { reservingStatuses, type CancelCause, type Order } from '../../../domain/shop';
import { concludeTrade } from '../payments/reconcile';
import { recordRefund, sendRefund } from '../payments/refunds';
import { payments } from '../payments/store';
import type { Context } from '../shared/area';
import { retryOnConflict } from '../shared/conflicts';
import { found, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { recordCancellation } from './records';
import { boughtBy, orders, soldBy } from './store';

type Shop = Handlers<'shop'>;

const expiriesPerCommit = 100;

/** Shuts an unpaid order's cashier, and tells whether the buyer turns out to have paid there. */
async function paidAfterAll({ attemptId }: Order, context: Context) {
  if (!attemptId) return false;
  const payment = found(await payments.doc(attemptId).get());
  if (payment.status !== 'created') return false;
  try {
    const state = await concludeTrade(payment, 'closed', context);
    // Another amount than the order's goes back, and pays for nothing.
    return state === 'paid' && found(await payments.doc(attemptId).get()).applied;
  } catch (error) {
    // A provider that is down must not hold the stock. Money that shows up later is refunded.
    if (error instanceof Refusal) return false;
    throw error;
  }
}

export const cancelOrder: Shop['cancelOrder'] = ({ orderId }, caller) =>
  retryOnConflict(async () => {
    const snapshot = await orders.doc(orderId).get();
    const order = boughtBy(caller.uid, snapshot);
    if (order.status === 'cancelled') return;
    if (order.status !== 'created' || (await paidAfterAll(order, caller))) refuse('orderPaid');
    const batch = db.batch();
    recordCancellation(batch, snapshot, 'buyer', caller.now);
    await batch.commit();
  });

export async function expireOrders(context: Context) {
  const overdue = orders.where('status', '==', 'created').where('dueAt', '<=', context.now);

  async function expireSome() {
    const { docs } = await overdue.limit(expiriesPerCommit).get();
    const batch = db.batch();
    async function expire(snapshot: DocumentSnapshot<Order>) {
      if (await paidAfterAll(found(snapshot), context)) return;
      recordCancellation(batch, snapshot, 'expired', context.now);
    }
    await pMap(docs, expire, { concurrency: 20 });
    if (docs.length > 0) await batch.commit();
    return docs.length;
  }

  let met: number;
  do met = await retryOnConflict(expireSome);
  while (met === expiriesPerCommit);
}

/** Cancels an order if `applies` says so, and gives back whatever was paid for it. */
async function cancelAndRefund(
  orderId: string,
  cause: CancelCause,
  applies: (snapshot: DocumentSnapshot<Order>) => boolean,
  context: Context,
) {
  const { now } = context;
  const toRefund = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(orders.doc(orderId));
    if (!applies(snapshot)) return null;
    const { paymentId } = found(snapshot);
    const payment = paymentId ? found(await transaction.get(payments.doc(paymentId))) : null;
    recordCancellation(transaction, snapshot, cause, now);
    return payment && recordRefund(transaction, payment, { cause: 'requested', reason: '' }, now);
  });
  if (toRefund) await sendRefund(toRefund, context);
}

export const refundOrder: Shop['refundOrder'] = ({ estateId, orderId, cause }, caller) => {
  function applies(snapshot: DocumentSnapshot<Order>) {
    const { status } = soldBy({ estateId, merchantId: caller.uid }, snapshot);
    if (status !== 'paid' && status !== 'cancelled') refuse('statusChanged');
    return status === 'paid';
  }
  return cancelAndRefund(orderId, cause, applies, caller);
};

/** Ends the orders that nobody is left to ship, or to receive. */
export async function cancelUnshipped(
  among: Query<Order, Order>,
  cause: CancelCause,
  context: Context,
) {
  const applies = (snapshot: DocumentSnapshot<Order>) =>
    reservingStatuses.includes(found(snapshot).status);
  for await (const page of pagesOf(among.where('status', 'in', reservingStatuses))) {
    // One at a time, since they return stock to the same products.
    for (const { id } of page) await cancelAndRefund(id, cause, applies, context);
  }
}
