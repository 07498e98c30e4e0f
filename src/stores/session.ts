import { noAccess, type Access, type Home } from '../../domain/access';
import { createUserStore } from './persisted';

export interface Session {
  /** The version of the privacy statement that the person at this phone accepted. */
  privacyVersion: number;
  /** Kept here so that screens can open from the mirror before Auth has reached the network. */
  uid: string | null;
  /** Null until it has been read for the first time. */
  access: Access | null;
  /** Signed in for the first time, and not yet shown Join Estate. */
  newcomer: boolean;
  chosenHouseholdId: string | null;
  chosenWorkplaceId: string | null;
}

export const useSession = createUserStore<Session>('session', {
  privacyVersion: 0,
  uid: null,
  access: null,
  newcomer: false,
  chosenHouseholdId: null,
  chosenWorkplaceId: null,
});

export function currentHomeOf({ access, chosenHouseholdId }: Session): Home | null {
  const homes = Object.values(access?.homes ?? {}).sort((a, b) => a.since - b.since);
  return homes.find((home) => home.householdId === chosenHouseholdId) ?? homes[0] ?? null;
}

/** The chosen household, or null for someone who has none. */
export const useCurrentHome = () => useSession(currentHomeOf);
export const useAccess = () => useSession((session) => session.access ?? noAccess);

/** For signed-in screens. It is empty only while they are being taken down after a sign-out. */
export const useUid = () => useSession((session) => session.uid ?? '');
