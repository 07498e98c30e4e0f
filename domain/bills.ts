import { dayOf, monthOf, type Day, type Month } from './dates';
import type { Address } from './households';
import type { PaymentLine } from './payments';
import type { SettlementMethod } from './settlements';
import type { StatusTable } from './status';

export type BillStatus = 'unpaid' | 'overdue' | 'paid' | 'void';

export const billStatuses: StatusTable<BillStatus> = {
  unpaid: ['overdue', 'paid', 'void'],
  overdue: ['paid', 'void'],
  // A refund reopens what its payment had settled.
  paid: ['unpaid', 'overdue'],
  // Only a bill settled at the office, when a manager reverses its receipt.
  void: ['unpaid', 'overdue'],
};

export const outstandingStatuses: readonly BillStatus[] = ['unpaid', 'overdue'];
export const billTypes = ['regular', 'temporary'] as const;
export const billLimits = { items: 20, title: 60, reason: 200, reference: 60 };
export const usualDaysToPay = 14;

export interface BillItem {
  name: string;
  amountFen: number;
}

export interface Bill extends Address {
  id: string;
  estateId: string;
  householdId: string;
  type: (typeof billTypes)[number];
  title: string;
  period: Month | null;
  /** The month whose figures it counts towards. */
  bookedIn: Month;
  items: BillItem[];
  totalFen: number;
  dueDate: Day;
  status: BillStatus;
  issuedAt: number;
  runId: string | null;
  /** What a run's bill is for, such as a plan's period. A household is charged for it once. */
  chargeId: string | null;
  /** The latest payment that was started for it, however that ended. */
  attemptId: string | null;
  paymentId: string | null;
  paidAt: number | null;
  voidReason: string | null;
  /** Both are set on a bill that is void because it was settled at the office. */
  settlementId: string | null;
  settledBy: SettlementMethod | null;
  /** When it was paid or voided. */
  closedAt: number | null;
}

export type BillNotice =
  | {
      kind: 'billIssued';
      values: { billId: string; title: string; totalFen: number; dueDate: Day };
    }
  | { kind: 'billVoided'; values: { billId: string; title: string; reason: string } }
  | { kind: 'billsSettled'; values: { settlementId: string; amountFen: number } }
  | {
      kind: 'settlementReversed';
      values: { settlementId: string; amountFen: number; reason: string };
    }
  | { kind: 'arrearsReminder'; values: { owedFen: number; billCount: number } };

export const isOutstanding = (bill: Pick<Bill, 'status'>) =>
  outstandingStatuses.includes(bill.status);

/** A bill can be paid on time until its due date ends at the estate. */
export const owingStatus = (dueDate: Day, now: number) =>
  dueDate < dayOf(now) ? ('overdue' as const) : ('unpaid' as const);

/** How a bill stands when it is new, and again once the money for it has gone back. */
export const openState = (dueDate: Day, now: number) => ({
  status: owingStatus(dueDate, now),
  paymentId: null,
  paidAt: null,
  voidReason: null,
  settlementId: null,
  settledBy: null,
  closedAt: null,
});

/** Old debts that are entered today count towards their own month, not this one. */
export function bookingMonth({ period, dueDate }: Pick<Bill, 'period' | 'dueDate'>, now: number) {
  return period ?? (dueDate < dayOf(now) ? dueDate.slice(0, 7) : monthOf(now));
}

/** The status to show, which does not wait for the nightly job. */
export const statusAt = (bill: Bill, now: number): BillStatus =>
  bill.status === 'unpaid' ? owingStatus(bill.dueDate, now) : bill.status;

export const totalOwedFen = (bills: readonly Bill[]) =>
  bills.filter(isOutstanding).reduce((total, bill) => total + bill.totalFen, 0);

export const paymentLineOf = ({ id, title, totalFen }: Bill): PaymentLine => ({
  itemId: id,
  title,
  amountFen: totalFen,
});

export function oldestFirst(a: Bill, b: Bill) {
  if (a.dueDate === b.dueDate) return a.issuedAt - b.issuedAt;
  return a.dueDate < b.dueDate ? -1 : 1;
}

/** What a household's QR shows to whoever scans it. It names no person. */
export interface QrBalance extends Address {
  estateName: string;
  totalFen: number;
  billCount: number;
}
