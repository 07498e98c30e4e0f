import type { Transaction } from 'firebase-admin/firestore';
import { isOutstanding, openState } from '../../../domain/bills';
import type { Payment } from '../../../domain/payments';
import type { Payable } from '../payments/payable';
import { found, snapshotsOf } from '../shared/documents';
import { enterArrears } from './arrears';
import { batchChanging } from './batches';
import { bills } from './store';

type Money = Pick<Payment, 'lines'>;

const billsOf = ({ lines }: Money, transaction?: Transaction) =>
  snapshotsOf(
    bills,
    lines.map(({ itemId }) => itemId),
    transaction,
  );

/** Makes the bills of a payment or a receipt owed again. */
export async function reopenBills(transaction: Transaction, money: Money, now: number) {
  const reopened = (await billsOf(money, transaction)).map(found).map((bill) => ({
    ...bill,
    ...openState(bill.dueDate, now),
  }));
  for (const bill of reopened) transaction.set(bills.doc(bill.id), bill);
  enterArrears(transaction, reopened);
}

export const billsPayable: Payable = {
  async apply(payment, now) {
    const covered = await billsOf(payment);
    if (!covered.map(found).every(isOutstanding)) return null;
    return batchChanging(covered, {
      status: 'paid',
      paymentId: payment.id,
      paidAt: now,
      closedAt: now,
    });
  },

  undo: reopenBills,
};
