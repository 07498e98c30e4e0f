import { dueAt, leaveWithinMs, priced } from '../../../domain/parking';
import type { Payment } from '../../../domain/payments';
import { soleItemOf, type Payable } from '../payments/payable';
import { writeIfUnchanged } from '../shared/conflicts';
import { db } from '../shared/firebase';
import { sessions } from './store';

/** It may have been forgotten, since its payment outlives it. */
const sessionOf = (payment: Payment) => sessions.doc(soleItemOf(payment));

export const parkingPayable: Payable = {
  async apply(payment, now) {
    const asRead = await sessionOf(payment).get();
    const session = asRead.data();
    // A fee that rose while the payer was at the cashier is still met by what they were shown.
    if (!session || payment.amountFen > dueAt(session, now)) return null;
    // Word of a payment can come hours late, and those hours were not paid for.
    const paidAt = Math.min(now, payment.expiresAt);
    const paid = {
      paidFen: session.paidFen + payment.amountFen,
      paymentIds: [...session.paymentIds, payment.id],
      leaveBy: Math.min(paidAt + leaveWithinMs, session.exitAt ?? Infinity),
    };
    return writeIfUnchanged(db.batch(), asRead, priced({ ...session, ...paid }));
  },

  async undo(transaction, payment) {
    const session = (await transaction.get(sessionOf(payment))).data();
    if (!session) return;
    const refunded = {
      paidFen: session.paidFen - payment.amountFen,
      paymentIds: session.paymentIds.filter((id) => id !== payment.id),
      leaveBy: null,
    };
    transaction.set(sessions.doc(session.id), priced({ ...session, ...refunded }));
  },
};
