import type { Home } from './access';
import type { StoredFile } from './files';
import { coversBuilding } from './notices';
import type { StatusTable } from './status';

export type VoteStatus = 'draft' | 'scheduled' | 'open' | 'closed';

export const voteStatuses: StatusTable<VoteStatus> = {
  draft: ['scheduled', 'open'],
  scheduled: ['draft', 'open'],
  open: ['closed'],
  closed: [],
};

/** Residents see these, and nobody can change or delete them. */
export const publicStatuses: readonly VoteStatus[] = ['open', 'closed'];
export const resultRules = ['afterClose', 'live'] as const;
export const voterKinds = ['members', 'owners'] as const;

// With ten options at most a choice is one digit, so the size of a request says nothing of it.
export const voteLimits = { question: 120, description: 2000, option: 60, options: 10 };

/** Nothing closes a vote early, so one with a mistyped year would otherwise stay open for years. */
export const longestVoteDays = 180;

/** What freezes when a vote opens. */
export interface VoteTerms {
  question: string;
  description: string;
  options: string[];
  buildings: string[];
  voters: (typeof voterKinds)[number];
  showResults: (typeof resultRules)[number];
  opensAt: number;
  closesAt: number;
}

export interface Count {
  state: 'counted';
  counts: number[];
  lastHash: string;
  recordHash: string;
  record: StoredFile;
}

export type VoteResult = Count | { state: 'broken' };

export interface Vote extends VoteTerms {
  id: string;
  estateId: string;
  status: VoteStatus;
  /** A draft that is not timed opens when the office says so, whatever its `opensAt`. */
  timed: boolean;
  /** How many households its buildings had when it opened. */
  households: number;
  result: VoteResult | null;
  savedAt: number;
}

/** `votes/{voteId}/turnout/now`. Apart from the vote, so that a ballot wakes no list. */
export interface Turnout {
  id: string;
  ballots: number;
  /** In a live vote, by option, for the first `shownLive(ballots)` ballots. */
  counts: number[] | null;
}

export interface Receipt {
  receiptHash: string;
  prevHash: string;
}

/** `votes/{voteId}/roll/{householdId}`. It names no member and no choice. */
export interface RollEntry extends Receipt {
  id: string;
}

export type VoteNotice =
  | { kind: 'voteOpened'; values: { voteId: string; question: string; closesAt: number } }
  | { kind: 'voteClosed'; values: { voteId: string; question: string } };

export const liveStep = 5;

/**
 * How many ballots the live counts cover. They stay one whole step behind: otherwise the final
 * totals, less the last live counts, would show the choice of a lone last voter.
 */
export const shownLive = (ballots: number) =>
  Math.max(ballots - (ballots % liveStep) - liveStep, 0);

export const sumOf = (counts: readonly number[]) => counts.reduce((sum, count) => sum + count, 0);

export const isPublic = (vote: Pick<Vote, 'status'>) => publicStatuses.includes(vote.status);

/** Whether opening a draft now only schedules it. */
export const waitsToOpen = ({ timed, opensAt }: Pick<Vote, 'timed' | 'opensAt'>, now: number) =>
  timed && opensAt > now;

export type VotePhase = VoteStatus | 'counting';

/** Voting ends at `closesAt`, whether or not the count has run. */
export const phaseAt = (vote: Vote, now: number): VotePhase =>
  vote.status === 'open' && now >= vote.closesAt ? 'counting' : vote.status;

export type Exclusion = 'otherBuildings' | 'joinedLate' | 'ownersOnly';

/** Why a member casts no ballot in a vote, or null when they may. */
export function exclusionOf(home: Home, vote: Vote): Exclusion | null {
  if (home.estateId !== vote.estateId || !coversBuilding(vote.buildings, home.building)) {
    return 'otherBuildings';
  }
  if (home.since > vote.opensAt) return 'joinedLate';
  return vote.voters === 'owners' && home.relation !== 'owner' ? 'ownersOnly' : null;
}

/** Not those who joined late, or the office could enrol a friend to learn who has voted. */
export const seesRoll = (home: Home, vote: Vote) =>
  [null, 'ownersOnly'].includes(exclusionOf(home, vote));

export function parseReceipt(text: string): string | null {
  const hash = text.normalize('NFKC').replace(/[\s-]/g, '').toLowerCase();
  return /^[0-9a-f]{64}$/.test(hash) ? hash : null;
}

/** In groups of eight, which wrap on a narrow screen and can be compared by eye. */
export const formatHash = (hash: string) => hash.replace(/.{8}(?=.)/g, '$& ');
