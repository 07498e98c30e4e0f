import '../support/stack';
import { runJob } from '../../dev/perform';
import { addMonths, dayMs, hourMs, minuteMs, secondMs, startOf } from '../../domain/dates';
import { newClock } from './clock';
import { withStoppableWrites } from './cutOffs';
import { diceFor } from './dice';
import accounts from './errands/accounts';
import billRuns from './errands/billRuns';
import bills from './errands/bills';
import households from './errands/households';
import parking from './errands/parking';
import shop from './errands/shop';
import votes from './errands/votes';
import { foundSimulatedEstate } from './estate';
import { newServer } from './server';

// Jobs sweep the whole database. This long ago, nothing of any other test is due.
const period = '2021-03';
const monthStart = startOf(period);
const monthEnd = startOf(addMonths(period, 1));
const errandEveryMs = 10 * secondMs;
const jobsEveryMs = 4 * minuteMs;

const jobNames = [
  'advanceVotes',
  'completeOrders',
  'expireOrders',
  'finishDepartures',
  'finishErasures',
  'followMerchants',
  'markOverdue',
  'resumeBillRuns',
  'sweepPayments',
];

const errands = [accounts, billRuns, bills, households, parking, shop, votes]
  .flat()
  .flatMap(([share, errand]) => Array(share).fill(errand));

/** Errands crowd into a few evenings, since only those within minutes of each other can collide. */
function timesOf(operations) {
  const evenings = Math.min(Math.max(Math.round(operations / 150), 2), 30);
  const perEvening = Math.ceil(operations / evenings);
  return Array.from({ length: operations }, (_, index) => {
    const day = Math.round((Math.floor(index / perEvening) * 29) / (evenings - 1));
    return monthStart + day * dayMs + 19 * hourMs + (index % perEvening) * errandEveryMs;
  });
}

/**
 * Lives through a month of faults, and then lets the jobs run undisturbed. An operation is one
 * person's errand, with all the calls that it takes. The seed fixes the errands and the throws of
 * the dice; how the calls interleave is left to the machine.
 */
export async function simulateMonth({ operations, seed }) {
  const times = timesOf(operations);
  const after = (share) => times[Math.floor(share * operations)];
  const estate = await foundSimulatedEstate({
    now: monthStart,
    households: Math.min(Math.max(Math.round(operations / 25), 100), 1000),
    voteTerms: [
      { opensAt: monthStart, closesAt: after(0.4) },
      { opensAt: monthStart, closesAt: after(0.85), showResults: 'live' },
      { opensAt: after(0.25), closesAt: monthEnd + dayMs },
    ],
  });

  const clock = newClock(monthStart);
  const server = newServer(clock, diceFor(seed, 'network'));
  const { estateId, managerId } = estate;
  const office = (area, operation, input, options?) =>
    server.call(managerId, area, operation, { estateId, ...input }, options);
  const world = {
    ...estate,
    period,
    clock,
    server,
    office,
    orders: [],
    paymentIds: [],
    leavers: new Set(),
  };

  times.forEach((time, index) => {
    const dice = diceFor(seed, index);
    clock.at(time, async () => dice.pick(errands)(world, dice));
    if (time % jobsEveryMs > 0) return;
    for (const name of jobNames) clock.at(time, () => server.runJob(name));
  });
  const errors = await withStoppableWrites(clock.runOut);

  for (const now of [monthEnd, monthEnd + dayMs, monthEnd + 7 * dayMs]) {
    for (const name of jobNames) await runJob(name, now);
  }
  return { ...world, errors };
}
