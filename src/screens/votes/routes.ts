import type { RouteTable } from '../../navigation/routeTable';
import { CheckBallotScreen } from './CheckBallotScreen';
import { OfficeVoteScreen } from './OfficeVoteScreen';
import { OfficeVotesScreen } from './OfficeVotesScreen';
import { VoteDraftScreen } from './VoteDraftScreen';
import { VoteScreen } from './VoteScreen';
import { VotesScreen } from './VotesScreen';

export type VoteRoutes = {
  Votes: undefined;
  Vote: { voteId: string };
  CheckBallot: { voteId: string };
  OfficeVotes: undefined;
  OfficeVote: { voteId: string };
  VoteDraft: { voteId?: string } | undefined;
};

export const voteRoutes: RouteTable<VoteRoutes> = {
  Votes: { screen: VotesScreen, path: 'votes', needs: 'home' },
  Vote: { screen: VoteScreen, path: 'votes/:voteId', needs: 'home' },
  CheckBallot: { screen: CheckBallotScreen, path: 'votes/:voteId/check', needs: 'home' },
  OfficeVotes: { screen: OfficeVotesScreen, path: 'office/votes', needs: 'office' },
  OfficeVote: { screen: OfficeVoteScreen, path: 'office/votes/:voteId', needs: 'office' },
  VoteDraft: { screen: VoteDraftScreen, path: 'office/vote-draft', needs: 'office' },
};
