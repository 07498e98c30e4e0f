import type {
  Address,
  Building,
  Estate,
  Household,
  Invite,
  Membership,
  RosterEntry,
} from '../../../domain/households';
import { collectionOf } from '../shared/documents';
import { idFrom } from '../shared/ids';

export const estates = collectionOf<Estate>('estates');
export const households = collectionOf<Household>('households');
export const invites = collectionOf<Invite>('invites');
export const memberships = collectionOf<Membership>('memberships');
export const roster = collectionOf<RosterEntry>('roster');

export const buildingsOf = (estateId: string) =>
  collectionOf<Building>(`estates/${estateId}/buildings`);

export const householdIdOf = (estateId: string, { building, unit }: Address) =>
  idFrom(estateId, building, unit);
