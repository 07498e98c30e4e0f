import { dayOf, type Day, type Month } from './dates';
import type { Address } from './households';
import type { StatusTable } from './status';

export type BillStatus = 'unpaid' | 'overdue' | 'paid' | 'void';

export const billStatuses: StatusTable<BillStatus> = {
  unpaid: ['overdue', 'paid', 'void'],
  overdue: ['paid', 'void'],
  // A refund reopens what its payment had settled.
  paid: ['unpaid', 'overdue'],
  void: [],
};

export const outstandingStatuses: readonly BillStatus[] = ['unpaid', 'overdue'];
export const billTypes = ['regular', 'temporary'] as const;
export const billLimits = { items: 20, title: 60, reason: 200 };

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
  items: BillItem[];
  totalFen: number;
  dueDate: Day;
  status: BillStatus;
  issuedAt: number;
  /** The latest payment that was started for it, however that ended. */
  attemptId: string | null;
  paymentId: string | null;
  paidAt: number | null;
  voidReason: string | null;
  /** When it was paid or voided. */
  closedAt: number | null;
}

export type BillNotice =
  | {
      kind: 'billIssued';
      values: { billId: string; title: string; totalFen: number; dueDate: Day };
    }
  | { kind: 'billVoided'; values: { billId: string; title: string; reason: string } };

export const isOutstanding = (bill: Pick<Bill, 'status'>) =>
  outstandingStatuses.includes(bill.status);

/** A bill can be paid on time until its due date ends at the estate. */
export const owingStatus = (dueDate: Day, now: number) =>
  dueDate < dayOf(now) ? ('overdue' as const) : ('unpaid' as const);

/** The status to show, which does not wait for the nightly job. */
export const statusAt = (bill: Bill, now: number): BillStatus =>
  bill.status === 'unpaid' ? owingStatus(bill.dueDate, now) : bill.status;

export const totalOwedFen = (bills: readonly Bill[]) =>
  bills.filter(isOutstanding).reduce((total, bill) => total + bill.totalFen, 0);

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
