import './stack';
import { addDays, dayOf, minuteMs } from '../../domain/dates';
import { defaultTariff } from '../../domain/parking';
import { answerReport } from '../../functions/src/parking/barrier';
import { sessionsOf } from '../../functions/src/parking/store';
import { docsOf } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { stored } from './estate';

export const ago = (minutes) => Date.now() - minutes * minuteMs;

// Above every plate of this series that a test spells out.
let serial = 20_000;
export const newPlate = () => `京A${serial++}`;

export const permitInput = ({ estateId, householdId, plate }, from = 0, until = 30) => ({
  estateId,
  householdId,
  plate,
  billId: randomId(),
  title: 'Parking permit',
  firstDay: addDays(dayOf(Date.now()), from),
  lastDay: addDays(dayOf(Date.now()), until),
  amountFen: 30_000,
});

/** Gives an estate a gate and its spaces, and plays the cars. */
export async function newCarPark(estate, spaces = 100) {
  const { estateId, manager } = estate;
  const gateId = randomId();
  await manager.at()('parking', 'configure', { estateId, spaces, ...defaultTariff });
  await manager.at()('parking', 'saveGate', { estateId, gateId, name: 'East drive' });

  const report = (direction, plate, change = {}) => ({
    estateId,
    gateId,
    eventId: randomId(),
    direction,
    plate,
    at: Date.now(),
    backfill: false,
    ...change,
  });
  const staysOf = async (plate) =>
    docsOf(await sessionsOf({ estateId, plate }).get()).sort((a, b) => a.entryAt - b.entryAt);
  const backfill = (direction, plate, at) =>
    answerReport(report(direction, plate, { at, backfill: true }), Date.now());

  async function apply(resident, plate = newPlate()) {
    const vehicle = { estateId, householdId: resident.householdId, plate };
    await resident.at()('parking', 'addVehicle', vehicle);
    return vehicle;
  }

  return {
    estateId,
    gateId,
    report,
    staysOf,
    backfill,
    apply,
    occupied: async () => (await stored(`carParks/${estateId}`)).occupied ?? 0,

    /** A vehicle that was approved a week ago. */
    async register(resident, plate?) {
      const vehicle = await apply(resident, plate);
      await manager.at(ago(7 * 24 * 60))('parking', 'approveVehicle', vehicle);
      return vehicle;
    },

    /** A car that came in some minutes ago. */
    async park(minutes, plate = newPlate()) {
      await backfill('entry', plate, ago(minutes));
      return { estateId, plate, sessionId: (await staysOf(plate)).at(-1).id };
    },

    /** Drives up to the exit. `again` is the barrier repeating its report. */
    async driveOut(plate) {
      const sighting = report('exit', plate);
      const again = (now = Date.now()) => answerReport(sighting, now);
      const answer = await again();
      const { waiting } = await stored(`parkingGates/${gateId}`);
      return { answer, again, key: { estateId, gateId, reportId: waiting?.reportId } };
    },
  };
}
