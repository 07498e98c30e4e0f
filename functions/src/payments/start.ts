import type { Attempt } from '../../../domain/contracts/payments';
import { refuse } from '../../../domain/errors';
import { sumFen } from '../../../domain/money';
import {
  maxPaymentLines,
  paymentLifeMs,
  type Checkout,
  type Payment,
} from '../../../domain/payments';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { nextCheckAt } from './backoff';
import type { Quote } from './payable';
import { concludeTrade, giveUp } from './reconcile';
import { payments } from './store';

/** An item is in at most one open payment, so earlier ones are closed at the provider first. */
export async function closeOpenAttempts(items: Quote['items'], context: Context, ownId = '') {
  const attemptIds = new Set(items.flatMap((item) => found(item).attemptId ?? []));
  // A twin of this very request may have got there first. Its payment is ours too.
  attemptIds.delete(ownId);
  await Promise.all(
    [...attemptIds].map(async (attemptId) => {
      const earlier = found(await payments.doc(attemptId).get());
      if (earlier.status !== 'created') return;
      const state = await concludeTrade(earlier, 'closed', context);
      if (state === 'paying') refuse('paymentInProgress');
    }),
  );
}

async function recordIntent(
  { paymentId, shownFen }: Attempt,
  payerId: string | null,
  quote: Quote,
  context: Context,
) {
  const { now } = context;
  const { items, alsoWrite, expiresAt = Infinity, ...terms } = quote;
  const amountFen = sumFen(terms.lines);
  if (amountFen === 0) refuse('nothingOwed');
  if (amountFen !== shownFen) refuse('totalChanged');
  if (items.length > maxPaymentLines) refuse('tooManyLines', { max: maxPaymentLines });

  // If an earlier attempt turns out paid, its items change, and the commit below starts us over.
  await closeOpenAttempts(items, context, paymentId);

  const payment: Payment = {
    ...terms,
    id: paymentId,
    payerId,
    amountFen,
    status: 'created',
    applied: false,
    refund: null,
    cashierUrl: null,
    providerTradeNo: null,
    reportedFen: null,
    createdAt: now,
    expiresAt: Math.min(expiresAt, now + paymentLifeMs),
    paidAt: null,
    checkAt: nextCheckAt(now, now),
  };
  const batch = db.batch().create(payments.doc(paymentId), payment);
  for (const item of items) writeIfUnchanged(batch, item, { attemptId: paymentId });
  alsoWrite?.(batch);
  await batch.commit();
  return payment;
}

async function openTrade(payment: Payment, context: Context) {
  const { id, amountFen, payee, expiresAt, reference, lines } = payment;
  const serverUrl = context.setting('SERVER_URL');
  const { cashierUrl } = await context.gateways.payment
    .create({
      tradeNo: id,
      amountFen,
      payee,
      expiresAt,
      description: `${reference} ${lines[0]?.title}${lines.length > 1 ? ` +${lines.length - 1}` : ''}`,
      notifyUrl: `${serverUrl}/hooks/payment`,
      returnUrl: `${serverUrl}/${payment.payerId ? 'return' : `payments/${id}`}`,
    })
    .catch(async (error: unknown) => {
      // The trade may exist all the same, so the sweep goes on asking about it.
      await giveUp(id, 'failed', payment.checkAt);
      throw error;
    });
  await payments.doc(id).update({ cashierUrl });
  return cashierUrl;
}

/**
 * The one way in for bills, parking and orders: record the intent, call the provider, record the
 * result. Repeating an attempt gives the same cashier.
 */
export async function startPayment(
  attempt: Attempt,
  payerId: string | null,
  quote: () => Promise<Quote>,
  context: Context,
): Promise<Checkout> {
  const payment = await retryOnConflict(async () => {
    const quoting = quote();
    // A repeat stands even though a fresh quote would now be refused.
    const [stored] = await Promise.all([
      payments.doc(attempt.paymentId).get(),
      Promise.allSettled([quoting]),
    ]);
    return stored.data() ?? recordIntent(attempt, payerId, await quoting, context);
  });
  if (payment.payerId !== payerId || sumFen(payment.lines) !== attempt.shownFen)
    refuse('alreadySaved');
  if (payment.status !== 'created') return { paymentId: payment.id, cashierUrl: null };
  const cashierUrl = payment.cashierUrl ?? (await openTrade(payment, context));
  return { paymentId: payment.id, cashierUrl };
}
