import { addDays, dayOf } from '../../../domain/dates';
import { randomId } from '../../../functions/src/shared/ids';
import { temporarySource } from '../../support/billing';

/** The clerk may close the run's screen and leave it to the job, or void the run midway. */
async function run({ office, clock }, dice, source) {
  const dueDate = addDays(dayOf(clock.now), dice.below(10) - 2);
  const order = { runId: randomId(), source: { ...source, dueDate } };
  const { result: shown } = await office('bills', 'previewRun', order);
  if (!shown) return;
  await office('bills', 'startRun', { ...order, shown });

  const { runId } = order;
  const voidRun = () => office('bills', 'voidRun', { runId, reason: 'Mistake' });
  if (dice.percent(40)) clock.afterMinutes(dice.below(8), voidRun);
  if (dice.percent(60)) await office('bills', 'advanceRun', { runId });
}

/** Two clerks run one plan at once. It was probably run before, too. */
function runPlan(world, dice) {
  const source = { kind: 'plan', planId: dice.pick(world.planIds), period: world.period };
  return Promise.all([run(world, dice, source), run(world, dice, source)]);
}

function billSeveral(world, dice) {
  const householdIds = Array.from({ length: 10 }, () => dice.pick(world.homes).householdId);
  return run(world, dice, temporarySource({ householdIds }));
}

export default [
  [1, runPlan],
  [2, billSeveral],
];
