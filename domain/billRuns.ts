import type { Bill } from './bills';
import type { Day, Month } from './dates';
import type { Address } from './households';
import type { SheetProblems } from './sheets';
import type { StatusTable } from './status';

export type RunStatus = 'issuing' | 'issued' | 'voiding' | 'void';

export const runStatuses: StatusTable<RunStatus> = {
  issuing: ['issued', 'voiding'],
  issued: ['voiding'],
  voiding: ['void'],
  void: [],
};

export const runLimits = { buildings: 500, chosenHouseholds: 200, billsOfOneHousehold: 200 };

export interface Tally {
  count: number;
  totalFen: number;
}

export const noBills: Tally = { count: 0, totalFen: 0 };

export const tallyOf = (bills: readonly { totalFen: number }[], before = noBills): Tally => ({
  count: before.count + bills.length,
  totalFen: bills.reduce((total, bill) => total + bill.totalFen, before.totalFen),
});

/** Many bills issued as one: a fee plan's period, a temporary bill for many, or a spreadsheet. */
export interface BillRun {
  id: string;
  estateId: string;
  kind: 'plan' | 'temporary' | 'sheet';
  /** The same for two runs of one plan and period, one temporary bill, or the same rows. */
  sourceId: string;
  planId: string | null;
  title: string;
  period: Month | null;
  dueDate: Day;
  scheduled: boolean;
  status: RunStatus;
  planned: Tally;
  issued: Tally;
  voided: Tally;
  voidReason: string | null;
  skipped: Skipped[];
  /** The documents under `drafts` whose bills are still to be issued. */
  draftIds: string[];
  startedAt: number;
  /** From when it may be worked on: 0 while nobody is at it, and null once it has ended. */
  resumeAt: number | null;
}

/** Why a household gets no bill. Those that the office should look into come first. */
export const skipReasons = [
  'noArea',
  'tooLarge',
  'billedOtherwise',
  'alreadyBilled',
  'paidThrough',
  'nothingDue',
] as const;
export type SkipReason = (typeof skipReasons)[number];

export interface Skipped {
  reason: SkipReason;
  count: number;
  first: Address[];
}

/** What a run would do. */
export interface RunPreview extends Tally, SheetProblems {
  sample: Pick<Bill, 'building' | 'unit' | 'title' | 'items' | 'dueDate' | 'totalFen'>[];
  skipped: Skipped[];
  /** An earlier run of a sheet with these very households and amounts. */
  twin: Pick<BillRun, 'title' | 'startedAt'> | null;
}
