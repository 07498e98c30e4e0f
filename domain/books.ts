import type { Day, Month } from './dates';
import type { PaymentPurpose } from './payments';

/** How the bills that count towards one month stand. Voided bills are in none of these. */
export interface MonthTotals {
  month: Month;
  owedFen: number;
  paidFen: number;
  settledFen: number;
}

export const collectedFen = ({ paidFen, settledFen }: MonthTotals) => paidFen + settledFen;
export const billedFen = (totals: MonthTotals) => collectedFen(totals) + totals.owedFen;

/** Rounded down, so that 100 means that nothing is owed. Null when nothing was billed. */
export const collectionPercent = (totals: MonthTotals) =>
  billedFen(totals) ? Math.floor((100 * collectedFen(totals)) / billedFen(totals)) : null;

/** What has become of the money that came in for one purpose on one day. */
export interface Takings {
  day: Day;
  purpose: PaymentPurpose;
  receivedFen: number;
  appliedFen: number;
  refundedFen: number;
  settledFen: number;
  /** The same day as the bills themselves record it. Null for other purposes. */
  bills: { paidFen: number; settledFen: number } | null;
}

export interface Gap {
  kind: 'unaccounted' | 'billsPaid' | 'billsSettled';
  amountFen: number;
}

/** Where a day's figures do not add up. */
export function gapsIn({ receivedFen, appliedFen, refundedFen, settledFen, bills }: Takings) {
  const gaps: Gap[] = [
    { kind: 'unaccounted', amountFen: receivedFen - appliedFen - refundedFen },
    { kind: 'billsPaid', amountFen: bills ? appliedFen - bills.paidFen : 0 },
    { kind: 'billsSettled', amountFen: bills ? settledFen - bills.settledFen : 0 },
  ];
  return gaps.filter(({ amountFen }) => amountFen !== 0);
}

export const reports = ['arrears', 'payments', 'refunds'] as const;
export type Report = (typeof reports)[number];
export const maxReportRows = 50_000;
