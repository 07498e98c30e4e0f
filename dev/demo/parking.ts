import { addDays, dayMs, dayOf, hourMs, minuteMs } from '../../domain/dates';
import { defaultTariff, dueAt, type Direction } from '../../domain/parking';
import { answerReport } from '../../functions/src/parking/barrier';
import { openSessionOf } from '../../functions/src/parking/store';
import { randomId } from '../../functions/src/shared/ids';
import type { Demo } from './households';
import { payAtProvider } from './payments';
import { demoPlates } from './plates';

export async function seedParking({ as, say, now, foundedAt, estateId, householdOf }: Demo) {
  const office = as('clerk', foundedAt);
  const gateId = randomId();
  await office('parking', 'configure', { estateId, spaces: 48, ...defaultTariff });
  await office('parking', 'saveGate', { estateId, gateId, name: say('东门车道', 'East drive') });

  async function register(role: 'resident' | 'partner' | 'neighbour') {
    const vehicle = { estateId, householdId: householdOf(role), plate: demoPlates[role] };
    await as(role, foundedAt)('parking', 'addVehicle', vehicle);
    await office('parking', 'approveVehicle', vehicle);
    return vehicle;
  }

  const pass = (direction: Direction, plate: string | null, at: number) =>
    answerReport(
      { estateId, gateId, eventId: randomId(), direction, plate, at, backfill: true },
      at,
    );

  async function paidStay(daysAgo: number, minutes: number) {
    const plate = demoPlates.resident;
    const entryAt = now - daysAgo * dayMs - 9 * hourMs;
    const paidAt = entryAt + minutes * minuteMs;
    await pass('entry', plate, entryAt);
    const session = (await openSessionOf({ estateId, plate }))?.data();
    if (session && dueAt(session, paidAt) > 0) {
      const checkout = await as('resident', paidAt)('parking', 'pay', {
        householdId: householdOf('resident'),
        sessionId: session.id,
        paymentId: randomId(),
        shownFen: dueAt(session, paidAt),
      });
      await payAtProvider(checkout, paidAt);
    }
    await pass('exit', plate, paidAt + 4 * minuteMs);
  }

  async function residentsCars() {
    await register('resident');
    await register('partner');
    await paidStay(9, 200);
    await paidStay(4, 18);
    await paidStay(2, 75);
    await pass('entry', demoPlates.resident, now - 100 * minuteMs);
  }

  async function neighboursCars() {
    const firstDay = addDays(dayOf(now), -5);
    await as('clerk', now - 5 * dayMs)('parking', 'grantPermit', {
      ...(await register('neighbour')),
      billId: randomId(),
      title: say('停车包期费', 'Parking permit'),
      firstDay,
      lastDay: addDays(firstDay, 89),
      amountFen: 90_000,
    });
    await pass('entry', demoPlates.neighbour, now - 14 * hourMs);
    const applied = { householdId: householdOf('elder'), plate: demoPlates.applied };
    await as('elder', now - 5 * hourMs)('parking', 'addVehicle', applied);
  }

  async function visitorsCars() {
    await pass('entry', demoPlates.debtor, now - 3 * dayMs);
    await pass('exit', demoPlates.debtor, now - 3 * dayMs + 3 * hourMs);
    await pass('entry', demoPlates.visitor, now - 190 * minuteMs);
    await pass('entry', null, now - 50 * minuteMs);
    await pass('entry', demoPlates.courier, now - 12 * minuteMs);
  }

  await Promise.all([residentsCars(), neighboursCars(), visitorsCars()]);
}
