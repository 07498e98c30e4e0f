import type { Evidence } from '../../domain/ballots';
import { createUserStore } from './persisted';

export interface BallotKey {
  voteId: string;
  householdId: string;
}

/** A choice without a receipt was sent, and is not yet known to have arrived. */
const useBallots = createUserStore<Record<string, Evidence | undefined>>('ballots', {});

const nameOf = ({ voteId, householdId }: BallotKey) => `${voteId}:${householdId}`;

export const keptBallot = (key: BallotKey) => useBallots.getState()[nameOf(key)];
export const useKeptBallot = (key: BallotKey) => useBallots((ballots) => ballots[nameOf(key)]);

/** Resolves once the change is in the phone's storage. */
export const keepBallot = async (key: BallotKey, ballot: Evidence) =>
  useBallots.setState({ [nameOf(key)]: ballot });
