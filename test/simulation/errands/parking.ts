import { minuteMs } from '../../../domain/dates';
import { openSessionOf } from '../../../functions/src/parking/store';
import { randomId } from '../../../functions/src/shared/ids';
import { stored } from '../../support/estate';
import { checkOut, visitCashier } from '../cashier';
import { newQueues } from '../turns';

const shortestTripMs = 20 * minuteMs;
const queueAt = newQueues();

/** A resident pays in the app, and a visitor on the page behind the exit's QR. */
async function payForStay(world, dice, { plate, home }, gateId, shownFen) {
  const stay = (await openSessionOf({ estateId: world.estateId, plate }))?.data();
  if (!stay) return;
  const { id: sessionId, householdId } = stay;
  const paymentId = randomId();
  if (householdId) {
    const input = { paymentId, shownFen, householdId, sessionId };
    return checkOut(world, dice, dice.pick(home.userIds), 'parking', 'pay', input);
  }
  const body = new URLSearchParams({ paymentId, shownFen });
  const { result } = await world.server.post('exit page', `/exit/${gateId}/${sessionId}`, { body });
  if (result?.headers.get('location')?.includes('/cashier/')) {
    await visitCashier(world, dice, paymentId);
  }
}

async function askTheGuard({ office }, gateId) {
  const { waiting } = await stored(`parkingGates/${gateId}`);
  if (!waiting) return;
  const input = { gateId, reportId: waiting.reportId, reason: 'Could not pay' };
  await office('parking', 'letWaitingCarOut', input, { patience: 100 });
}

/** Plays a barrier with a car before it, and tells whether the car passed. */
async function passes(world, dice, car, gateId) {
  const { server, clock, estateId } = world;
  const direction = car.inside ? 'exit' : 'entry';
  const seen = { estateId, gateId, direction, plate: car.plate, at: clock.now };
  const report = { ...seen, eventId: randomId() };
  const send = (change, options) =>
    server.hook('barrier', 'barrier.report', { ...report, ...change }, options);

  async function ask() {
    if (server.happens(8, 'barrier report dropped')) return undefined;
    return (await send({}, { lateCopies: false })).result?.json();
  }

  let answer = await ask();
  if (answer?.cause === 'full') return false;
  if (answer?.cause === 'unpaid') {
    await payForStay(world, dice, car, gateId, answer.dueFen);
    answer = await ask();
  }
  if (['unpaid', 'noEntry'].includes(answer?.cause)) {
    await askTheGuard(world, gateId);
    answer = await ask();
  }
  // Left without the word to lift, a barrier lifts by itself and reports the passage later.
  const backfill = () => send({ backfill: true }, { patience: 100 });
  if (!answer?.lift) clock.afterMinutes(dice.pick([1, 10, 60]), backfill);
  return true;
}

async function drive(world, dice) {
  const { cars, gateIds, clock } = world;
  const car = dice.pick(cars.filter(({ restsUntil }) => restsUntil <= clock.now));
  if (!car) return;
  car.restsUntil = Infinity;

  const gateId = dice.pick(gateIds);
  const leaveLane = await queueAt(gateId);
  if (await passes(world, dice, car, gateId).finally(leaveLane)) car.inside = !car.inside;
  car.restsUntil = clock.now + shortestTripMs;
}

export default [[20, drive]];
