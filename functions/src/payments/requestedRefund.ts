import { refuse } from '../../../domain/errors';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { payables } from './payables';
import { recordRefund, sendRefund } from './refunds';
import { payments } from './store';

/** A manager gives a payment back whole, and its area takes back what the payment had settled. */
export const refund: Handlers<'payments'>['refund'] = async (input, caller) => {
  const { estateId, paymentId, reason } = input;
  const { now, audit } = caller;
  const toRefund = await db.runTransaction(async (transaction) => {
    const payment = foundIn(estateId, await transaction.get(payments.doc(paymentId)));
    if (payment.refund) return null;
    if (!payment.applied) refuse('notRefundable');

    await payables[payment.purpose].undo(transaction, payment, now);
    const { amountFen, providerTradeNo } = payment;
    audit(transaction, { receiptNo: providerTradeNo ?? paymentId, amountFen, reason });
    return recordRefund(transaction, payment, { cause: 'requested', reason }, now);
  });
  if (toRefund) await sendRefund(toRefund, caller);
};
