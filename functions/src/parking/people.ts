import { FieldValue } from 'firebase-admin/firestore';
import { priced, type ParkingNotice, type Vehicle } from '../../../domain/parking';
import { formatPlate, partsOf } from '../../../domain/plate';
import { notices } from '../notices/raise';
import { payments } from '../payments/store';
import type { Context, Departure } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { retryOnConflict } from '../shared/conflicts';
import { docsOf, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { auditLog } from '../shared/operations';
import { saveSession } from './sessions';
import { gates, sessions, vehicles, type Car } from './store';
import { deleteVehicle } from './vehicles';

const vehiclesAddedBy = (uid: string) => vehicles.where('userId', '==', uid);
const staysOf = (uid: string) => sessions.where('userId', '==', uid);

const noticeKinds: ParkingNotice['kind'][] = [
  'vehicleApproved',
  'vehicleDeclined',
  'vehicleRevoked',
];

const endAll = (owned: Vehicle[], now: number) =>
  Promise.all(owned.map((vehicle) => deleteVehicle(vehicle, now)));

export async function depart({ householdId, userIds }: Departure, { now }: Context) {
  for (const uid of userIds) {
    const owned = await vehiclesAddedBy(uid).where('householdId', '==', householdId).get();
    await endAll(docsOf(owned), now);
    // A car that is still inside becomes a visitor's, so the household cannot see when it leaves.
    await writeEach(
      staysOf(uid).where('householdId', '==', householdId).where('status', '==', 'open'),
      (writer, { ref }) => writer.update(ref, { householdId: null, address: null }),
    );
  }
}

/**
 * Stays and their payments remain for the books, without the plate. A car that is inside is then
 * one whose plate was not read, for the guard to settle at the exit.
 */
async function eraseStays(uid: string) {
  for await (const page of pagesOf(staysOf(uid), 100)) {
    const batch = db.batch();
    for (const asRead of page) {
      const nobody = { plate: null, userId: null, householdId: null, address: null };
      saveSession(
        batch,
        priced({ ...asRead.data(), ...nobody, plateParts: partsOf(null) }),
        asRead,
      );
    }
    await batch.commit();
  }
}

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
    deleteEach(notices.where('userId', '==', uid).where('kind', 'in', noticeKinds)),
  ]);
  // These go last: a second run finds the plates through them.
  await endAll(owned, now);
  await retryOnConflict(() => eraseStays(uid));
}

export async function exportData(uid: string) {
  const [owned, stays] = await Promise.all([vehiclesAddedBy(uid).get(), staysOf(uid).get()]);
  return { vehicles: docsOf(owned), parkingSessions: docsOf(stays) };
}
