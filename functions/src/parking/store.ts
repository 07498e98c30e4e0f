import type { WriteBatch } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit';
import { dayMs } from '../../../domain/dates';
import type { CarPark, ParkingGate, ParkingSession, Vehicle } from '../../../domain/parking';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { collectionOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom, randomId } from '../shared/ids';
import type { BarrierAnswer } from './gateway';

/** A passage that was dealt with, kept so that a repeat changes nothing. It holds no plate. */
export interface HandledReport {
  /** By the reporter's clock, and by ours. */
  reportedAt: number;
  answeredAt: number;
  answer: BarrierAnswer;
  forgetAt: number;
}

export const carParks = collectionOf<CarPark>('carParks');
export const gates = collectionOf<ParkingGate>('parkingGates');
export const plateTurns = collectionOf<{ turn: string; forgetAt: number }>('plateTurns');
export const reports = collectionOf<HandledReport>('parkingReports');
export const sessions = collectionOf<ParkingSession>('parkingSessions');
export const vehicles = collectionOf<Vehicle>('vehicles');

export interface Car {
  estateId: string;
  plate: string | null;
}

export const vehicleOf = ({ householdId, plate }: Pick<Vehicle, 'householdId' | 'plate'>) =>
  vehicles.doc(idFrom(householdId, plate));

export const approvedIn = (estateId: string) =>
  vehicles.where('estateId', '==', estateId).where('status', '==', 'approved');

export const approvedVehicleOf = ({ estateId, plate }: Car) =>
  approvedIn(estateId).where('plate', '==', plate).limit(1);

export const sessionsOf = ({ estateId, plate }: Car) =>
  sessions.where('estateId', '==', estateId).where('plate', '==', plate);

export const openSessionOf = async (car: Car) =>
  (await sessionsOf(car).where('status', '==', 'open').limit(1).get()).docs[0];

/**
 * A batch that fails if anything else is done about this plate between now and its commit. Queries
 * take no precondition, so this is what keeps a plate to one approval and one open session.
 */
export async function batchFor({ estateId, plate }: Car, now: number) {
  if (plate === null) return db.batch();
  const last = await plateTurns.doc(idFrom(estateId, plate)).get();
  return writeIfUnchanged(db.batch(), last, { turn: randomId(), forgetAt: now + dayMs });
}

export const changeCar = (car: Car, now: number, change: (batch: WriteBatch) => Promise<void>) =>
  retryOnConflict(async () => {
    const batch = await batchFor(car, now);
    await change(batch);
    await batch.commit();
  });

/** A car in the audit log. A resident's plate goes with their id, so that erasure can find it. */
export const aboutCar = (car: {
  plate: string | null;
  userId?: string | null;
}): AuditEntry['details'] => ({
  ...(car.plate && { plate: car.plate }),
  ...(car.userId && { userId: car.userId }),
});
