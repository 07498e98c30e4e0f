import type { Payment } from '../../../domain/payments';
import { orderStatuses } from '../../../domain/shop';
import { canMove } from '../../../domain/status';
import { raiseNotice } from '../notices/raise';
import { soleItemOf, type Payable } from '../payments/payable';
import { writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { enterInStatement, recordCancellation } from './records';
import { orders } from './store';

const orderOf = (payment: Payment) => orders.doc(soleItemOf(payment));

export const orderPayable: Payable = {
  async apply(payment, now) {
    const asRead = await orderOf(payment).get();
    const order = found(asRead);
    if (!canMove(orderStatuses, order.status, 'paid')) return null;

    const { id: orderId, estateId, merchantId, number, totalFen } = order;
    const paymentId = payment.id;
    const batch = writeIfUnchanged(db.batch(), asRead, {
      status: 'paid',
      paymentId,
      paidAt: now,
      dueAt: null,
    });
    enterInStatement(batch, order, { kind: 'sale', paymentId, at: now });
    const values = { orderId, number, totalFen };
    raiseNotice(batch, { estateId, userId: merchantId }, { kind: 'orderPaid', values }, now);
    return batch;
  },

  async undo(transaction, payment, now) {
    recordCancellation(transaction, await transaction.get(orderOf(payment)), 'office', now);
  },
};
