import { orderBy, query, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import { everyBuilding } from '../../domain/notices';
import {
  exclusionOf,
  publicStatuses,
  type RollEntry,
  type Turnout,
  type Vote,
} from '../../domain/votes';
import type { BallotKey } from '../stores/ballots';
import { collectionAt } from './backend';
import { livePages } from './live/pages';
import { liveDoc, liveList, type Source } from './live/sources';

const votesOf = (estateId: string) =>
  query(collectionAt('votes'), where('estateId', '==', estateId));

/** Those that close last come first, which puts the open ones above the closed. */
export const publicVotes = (estateId: string) =>
  livePages<Vote>(
    `publicVotes:${estateId}`,
    () =>
      query(votesOf(estateId), where('status', 'in', publicStatuses), orderBy('closesAt', 'desc')),
    { mirrored: true, pageSize: 12 },
  );

export const officeVotes = (estateId: string) =>
  livePages<Vote>(`officeVotes:${estateId}`, () =>
    query(votesOf(estateId), orderBy('savedAt', 'desc')),
  );

export const voteById = (voteId: string, estateId: string) =>
  liveDoc<Vote>(`votes/${voteId}`, { listedIn: [publicVotes(estateId)] });

export const turnoutOf = (voteId: string) =>
  liveDoc<Turnout>(`votes/${voteId}/turnout/now`, { mirrored: true });

/**
 * The household's entry, or none while it has not voted. It is a query because, on the emulator,
 * a listener on a missing document can overlook its creation.
 */
export const rollEntriesOf = ({ voteId, householdId }: BallotKey) =>
  liveList<RollEntry>(
    `rollEntriesOf:${voteId}:${householdId}`,
    () => query(collectionAt(`votes/${voteId}/roll`), where('id', '==', householdId)),
    { mirrored: true },
  );

const closingNext = ({ estateId, building }: Home) =>
  livePages<Vote>(
    `closingNext:${estateId}:${building}`,
    () =>
      query(
        votesOf(estateId),
        where('status', '==', 'open'),
        where('buildings', 'array-contains-any', [everyBuilding, building]),
        orderBy('closesAt'),
      ),
    { pageSize: 3 },
  );

/**
 * Of the votes that close next, those in which this member can still cast the household's ballot.
 * It reads on only while it has found none, so it is empty only when no vote awaits them.
 */
export const awaitedVotes = (home: Home): Source<Vote[]> => ({
  key: `awaitedVotes:${home.householdId}:${home.since}`,
  mirrored: true,
  listen({ next, error }) {
    const open = closingNext(home);
    let stops: (() => void)[] = [];
    function followRolls(votes: Vote[], hasMore?: boolean) {
      const theirs = votes.filter((vote) => !exclusionOf(home, vote));
      const voted = new Map<string, boolean>();
      function publish() {
        if (voted.size < theirs.length) return;
        const awaited = theirs.filter(({ id }) => !voted.get(id));
        if (awaited.length === 0 && hasMore) open.loadMore?.();
        else next(awaited);
      }
      // The new listeners start before the old stop, so an entry that stays is not read again.
      const earlier = stops;
      stops = theirs.map(({ id: voteId }) =>
        rollEntriesOf({ voteId, householdId: home.householdId }).listen({
          next(entries) {
            voted.set(voteId, entries.length > 0);
            publish();
          },
          error,
        }),
      );
      earlier.forEach((stop) => stop());
      publish();
    }
    const stopVotes = open.listen({ next: followRolls, error });
    return () => [stopVotes, ...stops].forEach((stop) => stop());
  },
});
