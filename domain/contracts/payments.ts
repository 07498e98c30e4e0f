import { z } from 'zod';
import { because } from '../errors';
import { freshId, id } from '../fields';
import type { AreaContract } from './operation';

export type PaymentRefusal =
  | 'totalChanged'
  | 'nothingOwed'
  | 'tooManyLines'
  | 'paymentInProgress'
  | 'wrongAmount'
  | 'cashierBlocked';

/** Starts any payment: its new id, and the total that the payer was shown. */
export const attempt = z.object({
  paymentId: freshId,
  shownFen: z.int(because('badAmount')).min(0, because('badAmount')),
});

export type Attempt = z.infer<typeof attempt>;

export const payments = {
  /** The payer is back from the cashier: settle the trade if it was paid, else give it up. */
  check: { who: 'signedIn', input: z.object({ paymentId: id }) },
} satisfies AreaContract;
