import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { Arrears } from '../../domain/arrears';
import { outstandingStatuses } from '../../domain/bills';
import type { MonthTotals, Takings } from '../../domain/books';
import { addDays, startOf, type Day, type Month } from '../../domain/dates';
import { paymentPurposes, type Payment, type PaymentPurpose } from '../../domain/payments';
import { settlementMethods } from '../../domain/settlements';
import { collectionAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { countOf, liveList, refetched, sumOf } from './live/sources';

const within = (estateId: string, path: string, ...constraints: QueryConstraint[]) =>
  query(collectionAt(path), where('estateId', '==', estateId), ...constraints);

/** Changes whenever another document takes the lead, which is the cue to add things up again. */
const latest = (estateId: string, path: string, field: string) =>
  within(estateId, path, orderBy(field, 'desc'), limit(1));

const sumOfBills = (estateId: string, ...filters: QueryConstraint[]) =>
  sumOf('totalFen', within(estateId, 'bills', ...filters));

async function collected(estateId: string, ...filters: QueryConstraint[]) {
  const [paidFen, settledFen] = await Promise.all([
    sumOfBills(estateId, where('status', '==', 'paid'), ...filters),
    sumOfBills(estateId, where('settledBy', 'in', settlementMethods), ...filters),
  ]);
  return { paidFen, settledFen };
}

async function totalsOf(estateId: string, month: Month): Promise<MonthTotals> {
  const booked = where('bookedIn', '==', month);
  const [owedFen, taken] = await Promise.all([
    sumOfBills(estateId, where('status', 'in', outstandingStatuses), booked),
    collected(estateId, booked),
  ]);
  return { month, owedFen, ...taken };
}

export const overviewOf = (estateId: string, months: Month[]) =>
  refetched(
    `overviewOf:${estateId}:${months}`,
    () => [
      latest(estateId, 'bills', 'issuedAt'),
      latest(estateId, 'bills', 'closedAt'),
      query(latest(estateId, 'billRuns', 'startedAt'), where('resumeAt', '==', null)),
      latest(estateId, 'arrears', 'owedFen'),
    ],
    async () => {
      const [overdueFen, householdsInArrears, totals] = await Promise.all([
        sumOfBills(estateId, where('status', '==', 'overdue')),
        countOf(within(estateId, 'arrears')),
        Promise.all(months.map((month) => totalsOf(estateId, month))),
      ]);
      return { overdueFen, householdsInArrears, totals };
    },
  );

const byArrears = (estateId: string) => within(estateId, 'arrears', orderBy('owedFen', 'desc'));

export const largestArrears = (estateId: string) =>
  liveList<Arrears>(`largestArrears:${estateId}`, () => query(byArrears(estateId), limit(6)));

export const allArrears = (estateId: string) =>
  livePages<Arrears>(`allArrears:${estateId}`, () => byArrears(estateId));

/** Gives the number of households that had not been reminded today. */
export async function remindAll(estateId: string, after: string | null = null): Promise<number> {
  const part = await call('bills', 'remind', { estateId, after });
  return part.reminded + (part.after ? await remindAll(estateId, part.after) : 0);
}

async function takingsOn(estateId: string, day: Day, purpose: PaymentPurpose): Promise<Takings> {
  const onDay = (field: string) => [
    where(field, '>=', startOf(day)),
    where(field, '<', startOf(addDays(day, 1))),
  ];
  const paid = within(estateId, 'payments', where('purpose', '==', purpose), ...onDay('paidAt'));
  const receipts = within(
    estateId,
    'settlements',
    where('reversedAt', '==', null),
    ...onDay('settledAt'),
  );
  // Only bills can be settled at the office.
  const forBills = purpose === 'bills';

  const [receivedFen, appliedFen, settledFen, bills] = await Promise.all([
    sumOf('amountFen', paid),
    sumOf('amountFen', query(paid, where('applied', '==', true))),
    forBills ? sumOf('amountFen', receipts) : 0,
    forBills ? collected(estateId, ...onDay('closedAt')) : null,
  ]);
  const refundedFen =
    receivedFen && (await sumOf('amountFen', query(paid, where('refund.status', '==', 'done'))));
  return { day, purpose, receivedFen, appliedFen, refundedFen, settledFen, bills };
}

export const takingsOf = (estateId: string, days: Day[]) =>
  refetched(
    `takingsOf:${estateId}:${days}`,
    () => [latest(estateId, 'payments', 'paidAt'), latest(estateId, 'bills', 'closedAt')],
    () =>
      Promise.all(
        days.flatMap((day) => paymentPurposes.map((purpose) => takingsOn(estateId, day, purpose))),
      ),
  );

/** Refunds that the provider has not confirmed. */
export const openRefunds = (estateId: string) =>
  liveList<Payment>(`openRefunds:${estateId}`, () =>
    within(estateId, 'payments', where('refund.status', 'in', ['processing', 'failed']), limit(20)),
  );

/** Payments for which the provider reports another amount. */
export const disputedPayments = (estateId: string) =>
  liveList<Payment>(`disputedPayments:${estateId}`, () =>
    within(estateId, 'payments', where('reportedFen', '!=', null), limit(20)),
  );
