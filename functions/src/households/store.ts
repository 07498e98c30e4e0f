import type {
  Address,
  Building,
  Estate,
  Household,
  Invite,
  Membership,
  RosterEntry,
} from '../../../domain/households';
import type { Departure } from '../shared/area';
import { collectionOf } from '../shared/documents';
import { idFrom } from '../shared/ids';

export const estates = collectionOf<Estate>('estates');
export const households = collectionOf<Household>('households');
export const invites = collectionOf<Invite>('invites');
export const memberships = collectionOf<Membership>('memberships');
export const roster = collectionOf<RosterEntry>('roster');
/** Departures whose steps have not all run yet. */
export const departures = collectionOf<Departure & { id: string; retryAt: number }>('departures');

/** By estate. Adding a household deletes it, and whoever next needs it counts again. */
export const householdCounts = collectionOf<{ buildings: { id: string; households: number }[] }>(
  'householdCounts',
);

export const buildingsOf = (estateId: string) =>
  collectionOf<Building>(`estates/${estateId}/buildings`);

export const householdIdOf = (estateId: string, { building, unit }: Address) =>
  idFrom(estateId, building, unit);

/** A household's members and applicants. */
export const peopleOf = (householdId: string) =>
  memberships.where('householdId', '==', householdId).where('status', 'in', ['pending', 'active']);
