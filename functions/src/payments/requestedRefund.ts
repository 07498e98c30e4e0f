import { refuse } from '../../../domain/errors';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { payables } from './payables';
import { recordRefund } from './refunds';
import { payments } from './store';

/**
 * A manager gives a payment back whole, and its area takes back what the payment had settled.
 * The next sweep asks the provider, so the office does not wait for it.
 */
export const refund: Handlers<'payments'>['refund'] = (input, { now, audit }) =>
  db.runTransaction(async (transaction) => {
    const { estateId, paymentId, reason } = input;
    const ref = payments.doc(paymentId);
    const payment = foundIn(estateId, await transaction.get(ref));
    if (payment.refund) return;
    if (!payment.applied) refuse('notRefundable');

    await payables[payment.purpose].undo(transaction, payment, now);
    recordRefund(transaction, payment, { cause: 'requested', reason }, now);
    transaction.update(ref, { checkAt: now });
    const { amountFen, providerTradeNo } = payment;
    audit(transaction, { receiptNo: providerTradeNo ?? paymentId, amountFen, reason });
  });
