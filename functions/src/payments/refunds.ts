import { Refusal } from '../../../domain/errors';
import type { Payment, Refund } from '../../../domain/payments';
import { raiseNotice } from '../notices/raise';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found, type AtomicWriter } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import { nextCheckAt } from './backoff';
import { payments } from './store';

/** Records the intent to give the money back. From then on the sweep sees it through. */
export function recordRefund(
  writer: AtomicWriter,
  payment: Payment,
  why: Pick<Refund, 'cause' | 'reason'>,
  now: number,
): Payment {
  const { id, estateId, payerId, householdId, amountFen } = payment;
  const refund: Refund = { ...why, status: 'processing', requestedAt: now, doneAt: null };
  writer.update(payments.doc(id), { applied: false, refund, checkAt: nextCheckAt(now, now) });

  const content = { kind: 'paymentRefunded', values: { paymentId: id, amountFen } } as const;
  if (payerId) raiseNotice(writer, { estateId, userId: payerId }, content, now);
  else if (householdId) raiseNotice(writer, { estateId, householdId }, content, now);
  return payment;
}

/** Asks the provider for a recorded refund, always under the same number, and notes its answer. */
export async function sendRefund({ id, amountFen }: Payment, { gateways, now }: Context) {
  const asking = gateways.payment
    .refund({ tradeNo: id, refundNo: idFrom('refund', id), amountFen })
    .catch((error: unknown) => {
      // The intent is stored, so a provider that is down only delays it.
      if (error instanceof Refusal) return 'processing' as const;
      throw error;
    });
  // The payment is read while the provider answers, and again only if it changed meanwhile.
  const [status, ...readAhead] = await Promise.all([asking, payments.doc(id).get()]);

  await retryOnConflict(async () => {
    const snapshot = readAhead.pop() ?? (await payments.doc(id).get());
    const { refund } = found(snapshot);
    if (!refund || refund.status === 'done') return;
    const done = status === 'done';
    await writeIfUnchanged(db.batch(), snapshot, {
      refund: { ...refund, status, doneAt: done ? now : null },
      checkAt: done ? null : nextCheckAt(refund.requestedAt, now),
    }).commit();
  });
}
