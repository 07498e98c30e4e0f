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
 * number of times: the money is applied whole, once, or else refunded whole.
 */
export async function settle(trade: PaidTrade, context: Context) {
  const { now } = context;
  const outcome = await db.runTransaction(async (transaction) => {
    const ref = payments.doc(trade.tradeNo);
    const payment = found(await transaction.get(ref));
    if (trade.amountFen !== payment.amountFen) {
      logger.error('The provider reports another amount', { paymentId: payment.id });
      transaction.update(ref, { reportedFen: trade.amountFen });
      return 'wrongAmount';
    }
    if (!canMove(paymentStatuses, payment.status, 'paid')) return null;

    const applied = await payables[payment.purpose].apply(transaction, payment, now);
    const { providerTradeNo } = trade;
    transaction.update(ref, {
      status: 'paid',
      applied,
      cashierUrl: null,
      providerTradeNo,
      reportedFen: null,
      paidAt: now,
      checkAt: null,
    });
    return applied
      ? null
      : recordRefund(transaction, payment, { cause: 'notPayable', reason: '' }, now);
  });
  if (outcome === 'wrongAmount') refuse(outcome);
  if (outcome) await sendRefund(outcome, context);
}
