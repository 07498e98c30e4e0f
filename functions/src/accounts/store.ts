import type { Access } from '../../../domain/access';
import type { User } from '../../../domain/accounts';
import { collectionOf } from '../shared/documents';

/** The last code sent to a number. Its id and its hash are keyed, so it reveals neither. */
export interface Challenge {
  codeHash: string;
  expiresAt: number;
  triesLeft: number;
  /** Ties the used code to the request that used it, if that had an id. */
  usedBy?: string;
  /** Wrong tries since the last sign-in, across resends. */
  failures: number;
  forgetAt: number;
}

/** An account that is being deleted. */
export interface Erasure {
  /** The user's. */
  id: string;
  requestedAt: number;
  /** When the next pass runs. */
  dueAt: number;
}

export const erasures = collectionOf<Erasure>('erasures');
export const users = collectionOf<User>('users');
export const challenges = collectionOf<Challenge>('challenges');
export const accesses = collectionOf<Access>('access');
export const accessOf = (uid: string) => accesses.doc(uid);
