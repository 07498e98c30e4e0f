import type { Transaction } from 'firebase-admin/firestore';
import { dueAt, leaveWithinMs, priced } from '../../../domain/parking';
import type { Payment } from '../../../domain/payments';
import type { Payable } from '../payments/payable';
import { sessions } from './store';

/** Undefined once the session has been forgotten, which its payment outlives. */
const sessionPaidBy = async (transaction: Transaction, { lines: [line] }: Payment) =>
  line && (await transaction.get(sessions.doc(line.itemId))).data();

export const parkingPayable: Payable = {
  async apply(transaction, payment, now) {
    const session = await sessionPaidBy(transaction, payment);
    // A fee that rose while the payer was at the cashier is still met by what they were shown.
    if (!session || payment.amountFen > dueAt(session, now)) return false;
    // Word of a payment can come hours late, and those hours were not paid for.
    const paidAt = Math.min(now, payment.expiresAt);
    const paid = {
      paidFen: session.paidFen + payment.amountFen,
      paymentIds: [...session.paymentIds, payment.id],
      leaveBy: Math.min(paidAt + leaveWithinMs, session.exitAt ?? Infinity),
    };
    transaction.set(sessions.doc(session.id), priced({ ...session, ...paid }));
    return true;
  },

  async undo(transaction, payment) {
    const session = await sessionPaidBy(transaction, payment);
    if (!session) return;
    const refunded = {
      paidFen: session.paidFen - payment.amountFen,
      paymentIds: session.paymentIds.filter((id) => id !== payment.id),
      leaveBy: null,
    };
    transaction.set(sessions.doc(session.id), priced({ ...session, ...refunded }));
  },
};
