import * as logger from 'firebase-functions/logger';
import { refuse } from '../../../domain/errors';
import { paymentStatuses } from '../../../domain/payments';
import { canMove } from '../../../domain/status';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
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
  // A notification and the payer's return arrive together, and two transactions would deadlock.
  const toRefund = await retryOnConflict(async () => {
    const asRead = await payments.doc(trade.tradeNo).get();
    const payment = found(asRead);
    const unsettled = canMove(paymentStatuses, payment.status, 'paid');
    const asAsked = amountFen === payment.amountFen;
    if (!asAsked) {
      logger.error('The provider reports another amount', { paymentId: payment.id });
      if (!unsettled || heardBy !== 'query' || amountFen < 1) {
        await writeIfUnchanged(db.batch(), asRead, { reportedFen: amountFen }).commit();
        refuse('wrongAmount');
      }
    }
    if (!unsettled) return null;

    const applying = asAsked ? await payables[payment.purpose].apply(payment, now) : null;
    const applied = applying !== null;
    const batch = writeIfUnchanged(applying ?? db.batch(), asRead, {
      status: 'paid',
      amountFen,
      applied,
      cashierUrl: null,
      providerTradeNo,
      reportedFen: null,
      paidAt: now,
      checkAt: null,
    });
    const why = { cause: asAsked ? 'notPayable' : 'wrongAmount', reason: '' } as const;
    const refunded = applied ? null : recordRefund(batch, { ...payment, amountFen }, why, now);
    await batch.commit();
    return refunded;
  });
  if (toRefund) await sendRefund(toRefund, context);
}
