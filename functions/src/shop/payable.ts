import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import type { Payment } from '../../../domain/payments';
import { orderStatuses } from '../../../domain/shop';
import { canMove } from '../../../domain/status';
import { raiseNotice } from '../notices/raise';
import type { Payable } from '../payments/payable';
import { found } from '../shared/documents';
import { enterInStatement, recordCancellation } from './records';
import { orders } from './store';

// Every line of the payment names the same order.
const orderOf = (transaction: Transaction, { lines }: Payment) =>
  transaction.get(orders.doc(lines[0]?.itemId ?? refuse('notFound')));

export const orderPayable: Payable = {
  async apply(transaction, payment, now) {
    const order = found(await orderOf(transaction, payment));
    if (!canMove(orderStatuses, order.status, 'paid')) return false;

    const { id: orderId, estateId, merchantId, number, totalFen } = order;
    const paymentId = payment.id;
    transaction.update(orders.doc(orderId), {
      status: 'paid',
      paymentId,
      paidAt: now,
      dueAt: null,
    });
    enterInStatement(transaction, order, { kind: 'sale', paymentId, at: now });
    const values = { orderId, number, totalFen };
    raiseNotice(transaction, { estateId, userId: merchantId }, { kind: 'orderPaid', values }, now);
    return true;
  },

  async undo(transaction, payment, now) {
    recordCancellation(transaction, await orderOf(transaction, payment), 'office', now);
  },
};
