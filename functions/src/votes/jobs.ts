import pMap from 'p-map';
import type { Context } from '../shared/area';
import { toRefusal } from '../shared/refusals';
import { closeVote } from './close';
import { openScheduled } from './open';
import { votes } from './store';

export async function advanceVotes(context: Context) {
  const [opening, closing] = await Promise.all([
    votes.where('status', '==', 'scheduled').where('opensAt', '<=', context.now).get(),
    votes.where('status', '==', 'open').where('closesAt', '<=', context.now).get(),
  ]);
  const due = [
    ...opening.docs.map(({ id }) => ({ id, advance: openScheduled })),
    ...closing.docs.map(({ id }) => ({ id, advance: closeVote })),
  ];
  // A vote that fails is logged and met again in a minute. It must not hold up the others.
  await pMap(due, ({ id, advance }) => advance(id, context).catch(toRefusal), { concurrency: 2 });
}
