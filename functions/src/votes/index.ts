import pMap from 'p-map';
import type { Area, Context } from '../shared/area';
import { serve } from '../shared/operations';
import { toRefusal } from '../shared/refusals';
import { cast, findReceipt } from './cast';
import { closeVote } from './close';
import { discardDraft, saveDraft } from './drafts';
import { open, openScheduled } from './open';
import { votes as stored } from './store';

async function advanceVotes(context: Context) {
  const [opening, closing] = await Promise.all([
    stored.where('status', '==', 'scheduled').where('opensAt', '<=', context.now).get(),
    stored.where('status', '==', 'open').where('closesAt', '<=', context.now).get(),
  ]);
  const due = [
    ...opening.docs.map(({ id }) => ({ id, advance: openScheduled })),
    ...closing.docs.map(({ id }) => ({ id, advance: closeVote })),
  ];
  // A vote that fails is logged and met again in a minute. It must not hold up the others.
  await pMap(due, ({ id, advance }) => advance(id, context).catch(toRefusal), { concurrency: 2 });
}

/** Nothing here names a person, so there is nothing to erase, export or end on a move-out. */
export const votes: Area = {
  name: 'votes',
  operations: serve('votes', { saveDraft, discardDraft, open, cast, findReceipt }),
  jobs: { advanceVotes: { schedule: 'every 1 minutes', run: advanceVotes } },
};
