import { limit, orderBy, query, where } from 'firebase/firestore';
import {
  maxHomes,
  maxMembers,
  nameSpellings,
  parseUnit,
  splitAddress,
  type Building,
  type Estate,
  type Household,
  type Invite,
  type Membership,
} from '../../domain/households';
import { parsePhone } from '../../domain/phone';
import { collectionAt } from './backend';
import { call } from './call';
import { joinedLists } from './live/joined';
import { livePages } from './live/pages';
import { countOf, fetched, liveDoc, liveList, refetched, type Source } from './live/sources';
import { householdsByName, householdsByPhone, type ListedHousehold } from './roster';
import { startsWith } from './startsWith';

export const estatesNamed = (start: string) =>
  livePages<Estate>(`estatesNamed:${start}`, () =>
    query(collectionAt('estates'), ...startsWith('searchName', start.trim().toLowerCase())),
  );

export const estateById = (estateId: string) =>
  liveDoc<Estate>(`estates/${estateId}`, { mirrored: true });

export const buildingOf = (estateId: string, building: string) =>
  liveDoc<Building>(`estates/${estateId}/buildings/${building}`);

export const householdById = (householdId: string) =>
  liveDoc<Household>(`households/${householdId}`);

export const inviteOf = (householdId: string) => liveDoc<Invite>(`invites/${householdId}`);

export interface HouseholdFilter {
  /** Empty for every building. */
  building: string;
  /** As typed: the start of a unit, perhaps after its building, or of a name; or a phone number. */
  unit: string;
}

function householdsByAddress(estateId: string, filter: HouseholdFilter): Source<ListedHousehold[]> {
  const { building, unit } = (!filter.building && splitAddress(filter.unit)) || filter;
  const unitStart = parseUnit(unit) ?? unit.trim();
  return livePages<ListedHousehold>(`householdsIn:${estateId}:${building}:${unitStart}`, () =>
    query(
      collectionAt('households'),
      where('estateId', '==', estateId),
      ...(building ? [where('building', '==', building)] : []),
      ...(unitStart ? startsWith('unit', unitStart) : []),
      orderBy('sortKey'),
    ),
  );
}

export function householdsIn(estateId: string, filter: HouseholdFilter) {
  const phone = parsePhone(filter.unit);
  if (phone) return householdsByPhone(estateId, phone);
  // Letters alone can be either: `A` starts a unit, and 王国栋 reads like a building.
  return joinedLists([
    householdsByAddress(estateId, filter),
    ...nameSpellings(filter.unit).map((name) => householdsByName(estateId, filter.building, name)),
  ]);
}

export const myApplications = (uid: string) =>
  liveList<Membership>(
    `myApplications:${uid}`,
    () =>
      query(
        collectionAt('memberships'),
        where('userId', '==', uid),
        where('status', '==', 'pending'),
        limit(maxHomes),
      ),
    { mirrored: true },
  );

const pendingIn = (estateId: string) =>
  query(
    collectionAt('memberships'),
    where('estateId', '==', estateId),
    where('status', '==', 'pending'),
    orderBy('createdAt'),
  );

export const applicationsTo = (estateId: string) =>
  livePages<Membership>(`applicationsTo:${estateId}`, () => pendingIn(estateId));

export const applicationCount = (estateId: string) =>
  refetched(
    `applicationCount:${estateId}`,
    () => [query(pendingIn(estateId), limit(10))],
    () => countOf(pendingIn(estateId)),
  );

export const rosterMatches = (estateId: string) =>
  refetched(
    `rosterMatches:${estateId}`,
    () => [query(pendingIn(estateId), limit(20))],
    () => call('households', 'rosterMatches', { estateId }),
  );

export const membersOf = (estateId: string, householdId: string) =>
  liveList<Membership>(`membersOf:${householdId}`, () =>
    query(
      collectionAt('memberships'),
      where('estateId', '==', estateId),
      where('householdId', '==', householdId),
      where('status', 'in', ['pending', 'active']),
      limit(maxMembers),
    ),
  );

export const housematesOf = (householdId: string) =>
  fetched(`housematesOf:${householdId}`, () => call('households', 'housemates', { householdId }));
