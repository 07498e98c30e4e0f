import { hourMs } from '../../../domain/dates';
import { isRefusal, refuse } from '../../../domain/errors';
import { paymentStatuses, type Payment } from '../../../domain/payments';
import { canMove } from '../../../domain/status';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { nextCheckAt } from './backoff';
import type { PaidTrade } from './gateway';
import { settle } from './settle';
import { payments } from './store';

type Ending = 'failed' | 'closed';

// Allows for the provider's clock before a trade that it never heard of counts as expired.
const expiryMarginMs = hourMs;

/** Ends an attempt on our side, unless it was paid meanwhile. */
export const giveUp = (paymentId: string, ending: Ending, checkAt: number | null) =>
  retryOnConflict(async () => {
    const snapshot = await payments.doc(paymentId).get();
    const { status: current } = found(snapshot);
    if (current === 'paid') return;
    const status = canMove(paymentStatuses, current, ending) ? ending : current;
    await writeIfUnchanged(db.batch(), snapshot, { status, checkAt, cashierUrl: null }).commit();
  });

/** Asks the provider about a trade, and settles it if it was paid. */
export async function queryTrade(paymentId: string, context: Context) {
  const trade = await context.gateways.payment.query(paymentId);
  if (trade.state === 'paid') {
    if (trade.tradeNo !== paymentId) refuse('providerUnavailable');
    await settle(trade, 'query', context);
  }
  return trade.state;
}

/** Settles a trade on the provider's notification. If that names another amount, it is asked. */
export const takeNotification = (trade: PaidTrade, context: Context) =>
  settle(trade, 'notification', context).catch(async (error: unknown) => {
    if (!isRefusal(error, 'wrongAmount')) throw error;
    if ((await queryTrade(trade.tradeNo, context)) !== 'paid') throw error;
  });

/** Settles a trade that was paid and closes one that was not. A payer in mid-payment is left be. */
export async function concludeTrade(payment: Payment, ending: Ending, context: Context) {
  const { now, gateways } = context;
  const state = await queryTrade(payment.id, context).catch(async (error: unknown) => {
    // The office must look into this one. Left open, it would bar its items from ever being paid.
    if (isRefusal(error, 'wrongAmount'))
      await giveUp(payment.id, 'closed', nextCheckAt(payment.createdAt, now));
    throw error;
  });
  if (state === 'paid' || state === 'paying') return state;

  const outcome = state === 'closed' ? state : await gateways.payment.close(payment.id);
  if (outcome === 'alreadyPaid') {
    return (await queryTrade(payment.id, context)) === 'paid' ? 'paid' : 'paying';
  }
  const expired = outcome === 'notFound' && now > payment.expiresAt + expiryMarginMs;
  const final = outcome === 'closed' || expired;
  await giveUp(payment.id, ending, final ? null : nextCheckAt(payment.createdAt, now));
  return ending;
}

/** The payer is back from the cashier. No notification tells of a cancel, so we ask. */
export async function checkReturn(paymentId: string, payerId: string | null, context: Context) {
  const payment = found(await payments.doc(paymentId).get());
  if (payment.payerId !== payerId) refuse('notFound');
  if (payment.status === 'created') await concludeTrade(payment, 'failed', context);
}
