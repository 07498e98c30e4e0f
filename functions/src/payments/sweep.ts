import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Payment } from '../../../domain/payments';
import type { Context } from '../shared/area';
import { isConflict, writeIfUnchanged } from '../shared/conflicts';
import { pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { toRefusal } from '../shared/refusals';
import { nextCheckAt } from './backoff';
import { concludeTrade, queryTrade } from './reconcile';
import { sendRefund } from './refunds';
import { payments } from './store';

function advance(payment: Payment, context: Context) {
  if (payment.refund) return sendRefund(payment, context);
  const payerMayStillPay = payment.status === 'created' && context.now < payment.expiresAt;
  return payerMayStillPay
    ? queryTrade(payment.id, context)
    : concludeTrade(payment, 'closed', context);
}

async function pursue(snapshot: QueryDocumentSnapshot<Payment>, context: Context) {
  const payment = snapshot.data();
  try {
    await advance(payment, context);
  } catch (error) {
    logger.warn('A payment stays open', { paymentId: payment.id, cause: toRefusal(error).code });
  }
  // A payment that moved has set its own next check, and this write then yields to that one.
  const checkAt = nextCheckAt(payment.createdAt, context.now);
  await writeIfUnchanged(db.batch(), snapshot, { checkAt })
    .commit()
    .catch((error: unknown) => {
      if (!isConflict(error)) throw error;
    });
}

/** Finishes whatever was cut off: lost notifications, abandoned cashiers, unsent refunds. */
export async function sweepPayments(context: Context) {
  for await (const due of pagesOf(payments.where('checkAt', '<=', context.now), 200)) {
    await pMap(due, (snapshot) => pursue(snapshot, context), { concurrency: 10 });
  }
}
