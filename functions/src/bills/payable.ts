import { isOutstanding, owingStatus } from '../../../domain/bills';
import { itemsOf, type Payable } from '../payments/payable';
import { bills } from './store';

export const billsPayable: Payable = {
  async apply(transaction, payment, now) {
    const covered = await itemsOf(transaction, bills, payment);
    if (!covered.every(isOutstanding)) return false;
    for (const { id } of covered) {
      const paid = { paymentId: payment.id, paidAt: now, closedAt: now };
      transaction.update(bills.doc(id), { status: 'paid', ...paid });
    }
    return true;
  },

  async undo(transaction, payment, now) {
    for (const { id, dueDate } of await itemsOf(transaction, bills, payment)) {
      const reopened = { paymentId: null, paidAt: null, closedAt: null };
      transaction.update(bills.doc(id), { status: owingStatus(dueDate, now), ...reopened });
    }
  },
};
