import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import {
  parkingLimits,
  type CarPark,
  type ParkingGate,
  type ParkingSession,
  type SessionStatus,
  type Vehicle,
  type VehicleStatus,
} from '../../domain/parking';
import { collectionAt } from './backend';
import { livePages } from './live/pages';
import { countOf, liveDoc, liveList, refetched } from './live/sources';

const inEstate = (collection: string, estateId: string) =>
  query(collectionAt(collection), where('estateId', '==', estateId));

const matching = (part: string | null) =>
  part ? [where('plateParts', 'array-contains', part)] : [];

export const carParkIn = (estateId: string) => liveDoc<CarPark>(`carParks/${estateId}`);

export const gatesIn = (estateId: string) =>
  liveList<ParkingGate>(`parkingGates:${estateId}`, () =>
    query(inEstate('parkingGates', estateId), limit(parkingLimits.gates)),
  );

export const householdVehicles = (
  { estateId, householdId }: Pick<Home, 'estateId' | 'householdId'>,
  { mirrored = true } = {},
) =>
  liveList<Vehicle>(
    `householdVehicles:${householdId}`,
    () =>
      query(
        inEstate('vehicles', estateId),
        where('householdId', '==', householdId),
        limit(parkingLimits.vehicles),
      ),
    { mirrored },
  );

const sessionsOf = ({ householdId, historyFrom }: Home, statuses: SessionStatus[]) =>
  query(
    collectionAt('parkingSessions'),
    where('householdId', '==', householdId),
    where('status', 'in', statuses),
    where('entryAt', '>=', historyFrom),
    orderBy('entryAt', 'desc'),
  );

/** Cars that are inside, and the latest stays that are still owed for. */
export const unsettledSessions = (home: Home, most = 10) =>
  liveList<ParkingSession>(
    `unsettledSessions:${home.householdId}:${most}`,
    () => query(sessionsOf(home, ['open', 'unpaid']), limit(most)),
    { mirrored: true },
  );

export const pastSessions = (home: Home) =>
  livePages<ParkingSession>(`pastSessions:${home.householdId}`, () => sessionsOf(home, ['paid']), {
    mirrored: true,
    pageSize: 12,
  });

export const sessionById = (sessionId: string, home: Home) =>
  liveDoc<ParkingSession>(`parkingSessions/${sessionId}`, {
    listedIn: [unsettledSessions(home), pastSessions(home)],
  });

export const estateSessions = (estateId: string, status: SessionStatus, part: string | null) =>
  livePages<ParkingSession>(`estateSessions:${estateId}:${status}:${part}`, () =>
    query(
      inEstate('parkingSessions', estateId),
      where('status', '==', status),
      ...matching(part),
      orderBy('entryAt', 'desc'),
    ),
  );

const vehiclesIn = (estateId: string, status: VehicleStatus, part: string | null) =>
  query(
    inEstate('vehicles', estateId),
    where('status', '==', status),
    ...matching(part),
    orderBy('createdAt', 'desc'),
  );

export const estateVehicles = (estateId: string, status: VehicleStatus, part: string | null) =>
  livePages<Vehicle>(`estateVehicles:${estateId}:${status}:${part}`, () =>
    vehiclesIn(estateId, status, part),
  );

export const pendingVehicleCount = (estateId: string) =>
  refetched(
    `pendingVehicleCount:${estateId}`,
    () => [query(vehiclesIn(estateId, 'pending', null), limit(10))],
    () => countOf(vehiclesIn(estateId, 'pending', null)),
  );
