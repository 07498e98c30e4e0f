import { refuse } from '../../../domain/errors';
import { orderStatuses, receiptWaitMs } from '../../../domain/shop';
import { move } from '../../../domain/status';
import { raiseNotice } from '../notices/raise';
import type { Context } from '../shared/area';
import { commitPages } from '../shared/bulk';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { boughtBy, orders, soldBy } from './store';

type Shop = Handlers<'shop'>;

export const shipOrder: Shop['shipOrder'] = ({ estateId, orderId }, { uid, now }) =>
  retryOnConflict(async () => {
    const snapshot = await orders.doc(orderId).get();
    const { status, shippedAt, userId, number } = soldBy({ estateId, merchantId: uid }, snapshot);
    if (status === 'cancelled') refuse('orderCancelled');
    if (shippedAt !== null) return;

    const batch = writeIfUnchanged(db.batch(), snapshot, {
      status: move(orderStatuses, status, 'shipped'),
      shippedAt: now,
      dueAt: now + receiptWaitMs,
    });
    const content = { kind: 'orderShipped', values: { orderId, number } } as const;
    if (userId) raiseNotice(batch, { estateId, userId }, content, now);
    await batch.commit();
  });

export const confirmReceipt: Shop['confirmReceipt'] = ({ orderId }, { uid, now }) =>
  retryOnConflict(async () => {
    const snapshot = await orders.doc(orderId).get();
    const order = boughtBy(uid, snapshot);
    if (order.status === 'done') return;
    const status = move(orderStatuses, order.status, 'done');
    await writeIfUnchanged(db.batch(), snapshot, { status, doneAt: now, dueAt: null }).commit();
  });

export async function completeOrders({ now }: Context) {
  const waitedOut = orders.where('status', '==', 'shipped').where('dueAt', '<=', now);
  await retryOnConflict(() =>
    commitPages(waitedOut.select('dueAt'), (batch, page) => {
      // The precondition spares an order that was refunded a moment ago.
      for (const order of page)
        writeIfUnchanged(batch, order, { status: 'done', doneAt: order.data().dueAt, dueAt: null });
    }),
  );
}
