import { z } from 'zod';
import { because } from '../errors';
import { freshId, id, text } from '../fields';
import type { AreaContract } from './operation';

export type PaymentRefusal =
  | 'totalChanged'
  | 'nothingOwed'
  | 'tooManyLines'
  | 'paymentInProgress'
  | 'wrongAmount'
  | 'notRefundable'
  | 'cashierBlocked';

/** Starts any payment: its new id, and the total that the payer was shown. */
export const attempt = z.object({
  paymentId: freshId,
  shownFen: z.int(because('badAmount')).min(0, because('badAmount')),
});

export type Attempt = z.infer<typeof attempt>;

export const refundReason = text(200);

export const payments = {
  /** The payer is back from the cashier: settle the trade if it was paid, else give it up. */
  check: { who: 'signedIn', input: z.object({ paymentId: id }) },
  refund: {
    who: 'manager',
    input: z.object({ estateId: id, paymentId: id, reason: refundReason }),
  },
} satisfies AreaContract;
