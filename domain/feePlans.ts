import type { BillItem } from './bills';
import { addMonths, daysBetween, type Day, type Month } from './dates';
import type { RosterFacts } from './households';
import { formatYuan, plainYuan } from './money';

export const feeBases = ['area', 'fixed'] as const;
export const feeCycles = ['monthly', 'quarterly', 'yearly'] as const;
export type FeeCycle = (typeof feeCycles)[number];
export const monthsIn: Record<FeeCycle, number> = { monthly: 1, quarterly: 3, yearly: 12 };

export const planLimits = { plans: 30, title: 40, daysToPay: 365, issueDay: 28 };

export interface FeePlan {
  id: string;
  estateId: string;
  title: string;
  basis: (typeof feeBases)[number];
  /** For each m² and month, or, in a fixed plan, for each bill. */
  rateFen: number;
  /** Never changes, since periods of two lengths would overlap. */
  cycle: FeeCycle;
  /** Empty for the whole estate. */
  buildings: string[];
  /** Whether households' own rates and paid-through dates apply to this fee. */
  followsRoster: boolean;
  daysToPay: number;
  /** The day of each period's first month on which it runs by itself. */
  issueDay: number | null;
  nextRunOn: Day | null;
}

/** A period is named by its first month. Quarters and years follow the calendar. */
export const periodOf = (cycle: FeeCycle, within: Day | Month): Month =>
  addMonths(within.slice(0, 7), -((Number(within.slice(5, 7)) - 1) % monthsIn[cycle]));

/** `2027-01`, `2027 Q1` or `2027`, which read the same in any language. */
export function periodLabel(cycle: FeeCycle, period: Month) {
  const year = period.slice(0, 4);
  const quarter = Math.ceil(Number(period.slice(5)) / 3);
  return { monthly: period, quarterly: `${year} Q${quarter}`, yearly: year }[cycle];
}

/** The first issue day that comes after the given day. */
export function nextIssueDay({ cycle, issueDay }: Pick<FeePlan, 'cycle' | 'issueDay'>, after: Day) {
  if (issueDay === null) return null;
  const period = periodOf(cycle, after);
  const dayIn = (month: Month): Day => `${month}-${String(issueDay).padStart(2, '0')}`;
  return dayIn(period) > after ? dayIn(period) : dayIn(addMonths(period, monthsIn[cycle]));
}

/** What is left of a period after a paid-through date: whole months, and days of one more. */
function unpaidPart(cycle: FeeCycle, period: Month, paidThrough: Day | null) {
  const months = Array.from({ length: monthsIn[cycle] }, (_, index) => addMonths(period, index));
  const lastPaid = paidThrough?.slice(0, 7) ?? '';
  const whole = months.filter((month) => month > lastPaid).length;
  if (!paidThrough || !months.includes(lastPaid)) return { whole, days: 0, ofDays: 1 };
  const ofDays = daysBetween(lastPaid, addMonths(lastPaid, 1));
  return { whole, days: ofDays - Number(paidThrough.slice(8)), ofDays };
}

/** Multiplies and divides exactly, and rounds half up once. */
function share(factors: number[], divisor: number) {
  const product = factors.reduce((all, factor) => all * BigInt(factor), 1n);
  return Number((2n * product + BigInt(divisor)) / (2n * BigInt(divisor)));
}

export type FeeFacts = Pick<RosterFacts, 'areaCentiM2' | 'rateFen' | 'paidThrough'>;

/** One household's fee for a period, named by its own sum, or the reason why there is none. */
export function feeFor(
  plan: Pick<FeePlan, 'title' | 'basis' | 'rateFen' | 'cycle' | 'followsRoster'>,
  period: Month,
  facts: FeeFacts | undefined,
): BillItem | 'paidThrough' | 'noArea' {
  const own = plan.followsRoster ? facts : undefined;
  const { whole, days, ofDays } = unpaidPart(plan.cycle, period, own?.paidThrough ?? null);
  const parts = whole * ofDays + days;
  if (parts === 0) return 'paidThrough';
  const fraction = `${days}/${ofDays}`;
  const months = days && whole ? `(${whole} + ${fraction})` : days ? fraction : String(whole);

  if (plan.basis === 'fixed') {
    const all = monthsIn[plan.cycle];
    const sum = `${formatYuan(plan.rateFen)}${all > 1 ? ` ÷ ${all}` : ''} × ${months}`;
    const amountFen = share([plan.rateFen, parts], all * ofDays);
    return { name: whole === all ? plan.title : sum, amountFen };
  }
  if (!facts?.areaCentiM2) return 'noArea';
  const rateFen = own?.rateFen ?? plan.rateFen;
  const monthly = `${plainYuan(facts.areaCentiM2)} m² × ${formatYuan(rateFen)}`;
  return {
    name: months === '1' ? monthly : `${monthly} × ${months}`,
    amountFen: share([facts.areaCentiM2, rateFen, parts], 100 * ofDays),
  };
}
