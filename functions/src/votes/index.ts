import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { cast, findReceipt } from './cast';
import { discardDraft, saveDraft } from './drafts';
import { advanceVotes } from './jobs';
import { open } from './open';

/** Nothing here names a person, so there is nothing to erase, export or end on a move-out. */
export const votes: Area = {
  name: 'votes',
  operations: serve('votes', { saveDraft, discardDraft, open, cast, findReceipt }),
  jobs: { advanceVotes: { schedule: 'every 1 minutes', run: advanceVotes } },
};
