import type { Transaction } from 'firebase-admin/firestore';
import { isOutstanding, openState } from '../../../domain/bills';
import type { Payment } from '../../../domain/payments';
import { itemsOf, type Payable } from '../payments/payable';
import { enterArrears, readArrears } from './arrears';
import { bills } from './store';

/** Makes the bills of a payment or a receipt owed again. */
export async function reopenBills(
  transaction: Transaction,
  money: Pick<Payment, 'lines'>,
  now: number,
) {
  const reopened = (await itemsOf(transaction, bills, money)).map((bill) => ({
    ...bill,
    ...openState(bill.dueDate, now),
  }));
  for (const bill of reopened) transaction.set(bills.doc(bill.id), bill);
  enterArrears(transaction, reopened);
}

export const billsPayable: Payable = {
  async apply(transaction, payment, now) {
    const [covered, leaveArrears] = await Promise.all([
      itemsOf(transaction, bills, payment),
      readArrears(payment.householdId ? [payment.householdId] : [], transaction),
    ]);
    if (!covered.every(isOutstanding)) return false;
    for (const { id } of covered) {
      const paid = { paymentId: payment.id, paidAt: now, closedAt: now };
      transaction.update(bills.doc(id), { status: 'paid', ...paid });
    }
    leaveArrears(transaction, covered);
    return true;
  },

  undo: reopenBills,
};
