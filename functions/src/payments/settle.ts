import * as logger from 'firebase-functions/logger';
import { refuse } from '../../../domain/errors';
import { paymentStatuses } from '../../../domain/payments';
import { canMove } from '../../../domain/status';
import type { Context } from '../shared/area';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { PaidTrade } from './gateway';
import { payables } from './payables';
import { recordRefund, sendRefund } from './refunds';
import { payments } from './store';

/**
 * The only place where anything becomes paid. Notifications and query replies both end here, any
 * number of times: the money is applied whole, once, or else refunded whole. A payment has only one
 * refund, so an amount that was not asked for is taken only from a query.
 */
export async function settle(
  trade: PaidTrade,
  heardBy: 'notification' | 'query',
  context: Context,
) {
  const { now } = context;
  const { providerTradeNo, amountFen } = trade;
  const outcome = await db.runTransaction(async (transaction) => {
    const ref = payments.doc(trade.tradeNo);
    const payment = found(await transaction.get(ref));
    const unsettled = canMove(paymentStatuses, payment.status, 'paid');
    const asAsked = amountFen === payment.amountFen;
    if (!asAsked) {
      logger.error('The provider reports another amount', { paymentId: payment.id });
      if (!unsettled || heardBy !== 'query' || amountFen < 1) {
        transaction.update(ref, { reportedFen: amountFen });
        return 'wrongAmount';
      }
    }
    if (!unsettled) return null;

    const applied = asAsked && (await payables[payment.purpose].apply(transaction, payment, now));
    transaction.update(ref, {
      status: 'paid',
      amountFen,
      applied,
      cashierUrl: null,
      providerTradeNo,
      reportedFen: null,
      paidAt: now,
      checkAt: null,
    });
    if (applied) return null;
    const cause = asAsked ? 'notPayable' : 'wrongAmount';
    return recordRefund(transaction, { ...payment, amountFen }, { cause, reason: '' }, now);
  });
  if (outcome === 'wrongAmount') refuse(outcome);
  if (outcome) await sendRefund(outcome, context);
}
