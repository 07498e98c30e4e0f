import type { WriteBatch } from 'firebase-admin/firestore';
import { homeIn } from '../../../domain/access';
import type { VehicleKey } from '../../../domain/contracts/parking';
import { dayMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { cutShort, parkingLimits } from '../../../domain/parking';
import { partsOf } from '../../../domain/plate';
import { households } from '../households/store';
import { raiseNotice } from '../notices/raise';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { docsOf, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import {
  aboutCar,
  approvedVehicleOf,
  changeCar,
  openSessionOf,
  vehicleOf,
  vehicles,
} from './store';

type Parking = Handlers<'parking'>;

// Each application lands in the office's queue.
const applications = [{ max: 20, perMs: dayMs }];

/** It answers alike whoever else holds the plate, so applying reveals nothing about a car. */
export const addVehicle: Parking['addVehicle'] = (input, { uid, access, now }) =>
  retryOnConflict(async () => {
    const { householdId, plate } = input;
    const { estateId, building, unit } = homeIn(access, householdId) ?? refuse('notAllowed');
    const spend = await checkAllowance(`vehicles-${householdId}`, applications, now);
    const held = docsOf(await vehicles.where('householdId', '==', householdId).get());
    if (held.some((vehicle) => vehicle.plate === plate)) return { existed: true };
    if (held.length >= parkingLimits.vehicles)
      refuse('tooManyVehicles', { max: parkingLimits.vehicles });

    const ref = vehicleOf(input);
    await spend(db.batch())
      .create(ref, {
        id: ref.id,
        estateId,
        householdId,
        building,
        unit,
        userId: uid,
        plate,
        plateParts: partsOf(plate),
        status: 'pending',
        permits: [],
        createdAt: now,
        approvedAt: null,
      })
      .commit();
    return { existed: false };
  });

export const approveVehicle: Parking['approveVehicle'] = (key, { now, audit }) =>
  changeCar(key, now, async (batch) => {
    const [asRead, [holder]] = await Promise.all([
      vehicleOf(key).get(),
      approvedVehicleOf(key).get().then(docsOf),
    ]);
    const vehicle = foundIn(key.estateId, asRead);
    const { estateId, userId, plate, building, unit } = vehicle;
    if (vehicle.status === 'approved' || holder?.id === vehicle.id) return;
    if (holder) refuse('plateTaken', { building: holder.building, unit: holder.unit });

    writeIfUnchanged(batch, asRead, { status: 'approved', approvedAt: now });
    raiseNotice(batch, { estateId, userId }, { kind: 'vehicleApproved', values: { plate } }, now);
    audit(batch, { ...aboutCar(vehicle), building, unit });
  });

/** Deletes a vehicle, if it is still there. Should it be parked, its permit stops covering it now. */
async function endVehicle(batch: WriteBatch, key: VehicleKey, now: number) {
  const [asRead, parked] = await Promise.all([vehicleOf(key).get(), openSessionOf(key)]);
  const vehicle = asRead.data();
  batch.delete(asRead.ref);
  // A pending vehicle may be somebody else's car.
  if (parked && vehicle?.status === 'approved') {
    const permits = parked.data().permits.flatMap((permit) => cutShort(permit, now));
    writeIfUnchanged(batch, parked, { permits });
  }
  return vehicle;
}

export const deleteVehicle = (key: VehicleKey, now: number) =>
  changeCar(key, now, async (batch) => void (await endVehicle(batch, key, now)));

export const removeVehicle: Parking['removeVehicle'] = (input, { access, now }) => {
  const { estateId } = homeIn(access, input.householdId) ?? refuse('notAllowed');
  return deleteVehicle({ ...input, estateId }, now);
};

const endings = { pending: 'vehicleDeclined', approved: 'vehicleRevoked' } as const;

const endByOffice =
  (from: keyof typeof endings): Parking['declineVehicle' | 'revokeVehicle'] =>
  ({ reason, ...key }, { now, audit }) =>
    changeCar(key, now, async (batch) => {
      const { estateId, householdId, plate } = key;
      const [household, vehicle] = await Promise.all([
        households.doc(householdId).get(),
        endVehicle(batch, key, now),
      ]);
      const { building, unit } = foundIn(estateId, household);
      if (!vehicle) return;
      // Declining from a stale list must not remove what a colleague has just approved.
      if (vehicle.status !== from) refuse('statusChanged');

      const content = { kind: endings[from], values: { plate, reason } };
      raiseNotice(batch, { estateId, userId: vehicle.userId }, content, now);
      audit(batch, { ...aboutCar(vehicle), building, unit, reason });
    });

export const declineVehicle = endByOffice('pending');
export const revokeVehicle = endByOffice('approved');
