import { minuteMs } from './dates';
import type { StatusTable } from './status';

export type PaymentStatus = 'created' | 'paid' | 'failed' | 'closed';

export const paymentStatuses: StatusTable<PaymentStatus> = {
  created: ['paid', 'failed', 'closed'],
  // The provider may still take the money after we gave an attempt up.
  failed: ['paid'],
  closed: ['paid'],
  paid: [],
};

export const paymentPurposes = ['bills', 'parking', 'order'] as const;
export type PaymentPurpose = (typeof paymentPurposes)[number];

export const paymentLifeMs = 15 * minuteMs;
export const maxPaymentLines = 500;

/** One thing that a payment covers, as it stood when the payment began. */
export interface PaymentLine {
  itemId: string;
  title: string;
  amountFen: number;
}

export interface Refund {
  /**
   * `notPayable`: the money came when what it was for had been paid, voided or cancelled.
   * `wrongAmount`: the provider took more or less than was asked.
   */
  cause: 'notPayable' | 'wrongAmount' | 'requested';
  reason: string;
  status: 'processing' | 'done' | 'failed';
  requestedAt: number;
  doneAt: number | null;
}

export interface Payment {
  /** Also the trade number at the provider. */
  id: string;
  estateId: string;
  purpose: PaymentPurpose;
  payee: { kind: 'estate' | 'merchant'; id: string };
  /** Set when the whole household may see the payment. */
  householdId: string | null;
  /** Null for a payer without the app. */
  payerId: string | null;
  /** Whose payment it is, in no language: a unit, a plate or an order number. */
  reference: string;
  lines: PaymentLine[];
  /** The sum of its lines until it is paid, and from then on what the provider took. */
  amountFen: number;
  status: PaymentStatus;
  /** True while the money stands against its lines. A paid payment is applied or has a refund. */
  applied: boolean;
  refund: Refund | null;
  /** Kept only while the payment is open, since a provider may spell out a plate in it. */
  cashierUrl: string | null;
  providerTradeNo: string | null;
  /** Another amount that the provider named and has not borne out, for the office to look into. */
  reportedFen: number | null;
  createdAt: number;
  expiresAt: number;
  paidAt: number | null;
  /** When the sweep next asks the provider about it. Null once the provider's word is final. */
  checkAt: number | null;
}

/** Where to pay. The address is null when the payment has already ended. */
export interface Checkout {
  paymentId: string;
  cashierUrl: string | null;
}

export type PaymentNotice = {
  kind: 'paymentRefunded';
  values: { paymentId: string; amountFen: number };
};

export type PaymentOutcome = PaymentStatus | 'refunding' | 'refunded';

/** How a payment ended, as its payer would put it. */
export function outcomeOf({ status, refund }: Pick<Payment, 'status' | 'refund'>): PaymentOutcome {
  if (!refund) return status;
  return refund.status === 'done' ? 'refunded' : 'refunding';
}
