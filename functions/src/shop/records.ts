import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  orderStatuses,
  reservingStatuses,
  type CancelCause,
  type Order,
  type SalesEntry,
} from '../../../domain/shop';
import { move } from '../../../domain/status';
import { raiseNotice } from '../notices/raise';
import { found, type AtomicWriter, type Writer } from '../shared/documents';
import { products, sales } from './store';

export function enterInStatement(
  writer: Writer,
  { id: orderId, estateId, merchantId, number: orderNumber, totalFen: amountFen }: Order,
  entry: Pick<SalesEntry, 'kind' | 'paymentId' | 'at'>,
) {
  const id = `${orderId}-${entry.kind}`;
  const order = { estateId, merchantId, orderId, orderNumber, amountFen };
  writer.create(sales.doc(id), { id, ...order, ...entry });
}

/**
 * All that a cancellation changes, apart from the payment. It commits only if the order is still as
 * it was read, so stock returns exactly once.
 */
export function recordCancellation(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot<Order>,
  cause: CancelCause,
  now: number,
) {
  const order = found(snapshot);
  const { estateId, merchantId, userId, paymentId } = order;
  const status = move(orderStatuses, order.status, 'cancelled');
  const ended: Partial<Order> = { status, dueAt: null, cancelled: { cause, at: now } };
  writer.update(snapshot.ref, ended, { lastUpdateTime: snapshot.updateTime });

  if (reservingStatuses.includes(order.status)) {
    for (const { productId, qty } of order.lines) {
      writer.update(products.doc(productId), { stock: FieldValue.increment(qty) });
    }
  }
  if (paymentId) enterInStatement(writer, order, { kind: 'refund', paymentId, at: now });

  const values = { orderId: order.id, number: order.number, cause };
  if (userId && cause !== 'buyer' && cause !== 'buyerLeft') {
    raiseNotice(writer, { estateId, userId }, { kind: 'orderCancelled', values }, now);
  }
  if (paymentId && (cause === 'office' || cause === 'buyerLeft')) {
    raiseNotice(writer, { estateId, userId: merchantId }, { kind: 'saleCancelled', values }, now);
  }
}
