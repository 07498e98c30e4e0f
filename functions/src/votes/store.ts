import type { RollEntry, Turnout, Vote } from '../../../domain/votes';
import { collectionOf } from '../shared/documents';
import type { Ballot, Head } from './chain';

export const votes = collectionOf<Vote>('votes');

export const ballotsOf = (voteId: string) => collectionOf<Ballot>(`votes/${voteId}/ballots`);
export const rollOf = (voteId: string) => collectionOf<RollEntry>(`votes/${voteId}/roll`);
export const headOf = (voteId: string) => collectionOf<Head>(`votes/${voteId}/chain`).doc('head');
export const turnoutOf = (voteId: string) =>
  collectionOf<Turnout>(`votes/${voteId}/turnout`).doc('now');

/** Padded, so that the order of ids is the order of the chain. */
export const ballotAt = (voteId: string, position: number) =>
  ballotsOf(voteId).doc(String(position).padStart(8, '0'));
