import { FieldValue } from 'firebase-admin/firestore';
import type { Vehicle } from '../../../domain/parking';
import { formatPlate, partsOf } from '../../../domain/plate';
import { payments } from '../payments/store';
import type { Context, Departure } from '../shared/area';
import { writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { auditLog } from '../shared/operations';
import { changeSessions } from './sessions';
import { gates, sessions, vehicles, type Car } from './store';
import { deleteVehicle } from './vehicles';

const vehiclesAddedBy = (uid: string) => vehicles.where('userId', '==', uid);
const staysOf = (uid: string) => sessions.where('userId', '==', uid);

const endAll = (owned: Vehicle[], now: number) =>
  Promise.all(owned.map((vehicle) => deleteVehicle(vehicle, now)));

export async function depart({ householdId, userIds }: Departure, { now }: Context) {
  for (const uid of userIds) {
    const owned = vehiclesAddedBy(uid).where('householdId', '==', householdId);
    await Promise.all([
      owned.get().then((found) => endAll(docsOf(found), now)),
      // A car that is still inside becomes a visitor's, so the household cannot see when it leaves.
      writeEach(
        staysOf(uid).where('householdId', '==', householdId).where('status', '==', 'open'),
        (writer, { ref }) => writer.update(ref, { householdId: null, address: null }),
      ),
    ]);
  }
}

/**
 * Stays and their payments remain for the books, without the plate. A car that is inside is then
 * one whose plate was not read, for the guard to settle at the exit.
 */
const eraseStays = (uid: string) =>
  changeSessions(staysOf(uid), {
    plate: null,
    plateParts: partsOf(null),
    userId: null,
    householdId: null,
    address: null,
  });

async function erasePlate({ estateId, plate }: Car) {
  if (plate === null) return;
  const paid = payments
    .where('estateId', '==', estateId)
    .where('reference', '==', formatPlate(plate));
  const holding = gates.where('estateId', '==', estateId).where('waiting.plate', '==', plate);
  await writeEach(paid, (writer, { ref }) => writer.update(ref, { reference: '' }));
  await writeEach(holding, (writer, { ref }) => writer.update(ref, { waiting: null }));
}

export async function erase(uid: string, { now }: Context) {
  const { vehicles: owned, parkingSessions: stays } = await exportData(uid);
  // A pending vehicle may be somebody else's car.
  const approved = owned.filter(({ status }) => status === 'approved');
  const cars = new Map([...approved, ...stays].map((car) => [car.estateId + car.plate, car]));

  const gone = FieldValue.delete();
  await Promise.all([
    ...[...cars.values()].map(erasePlate),
    writeEach(auditLog.where('details.userId', '==', uid), (writer, { ref }) =>
      writer.update(ref, 'details.plate', gone, 'details.misread', gone),
    ),
  ]);
  // These go last: a second run finds the plates through them.
  await endAll(owned, now);
  await eraseStays(uid);
}

export async function exportData(uid: string) {
  const [owned, stays] = await Promise.all([vehiclesAddedBy(uid).get(), staysOf(uid).get()]);
  return { vehicles: docsOf(owned), parkingSessions: docsOf(stays) };
}
