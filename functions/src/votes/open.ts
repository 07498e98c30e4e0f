import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import { move } from '../../../domain/status';
import { voteStatuses, waitsToOpen, type Vote, type VoteStatus } from '../../../domain/votes';
import { householdsIn } from '../households/counts';
import { raiseNotice } from '../notices/raise';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { chainOf } from './chain';
import { headOf, turnoutOf, votes } from './store';

const moving = (stored: DocumentSnapshot<Vote>, to: VoteStatus) =>
  writeIfUnchanged(db.batch(), stored, { status: move(voteStatuses, found(stored).status, to) });

/** The batch that freezes a vote, starts its chain and tells its buildings. */
async function opening(stored: DocumentSnapshot<Vote>, opensAt: number, { now, setting }: Context) {
  const draft = found(stored);
  const { id: voteId, estateId, buildings, question, closesAt } = draft;
  const change = {
    status: move(voteStatuses, draft.status, 'open'),
    opensAt,
    households: await householdsIn(estateId, buildings),
  };
  const turnout = turnoutOf(voteId);
  const batch = writeIfUnchanged(db.batch(), stored, change)
    .create(headOf(voteId), chainOf({ ...draft, ...change }, setting('BALLOT_SECRET')).start())
    .create(turnout, { id: turnout.id, ballots: 0, counts: null });
  const values = { voteId, question, closesAt };
  raiseNotice(batch, { estateId, buildings }, { kind: 'voteOpened', values }, now);
  return batch;
}

export const open: Handlers<'votes'>['open'] = ({ estateId, voteId, savedAt }, caller) =>
  retryOnConflict(async () => {
    const { now, setting, audit } = caller;
    const stored = await votes.doc(voteId).get();
    const vote = foundIn(estateId, stored);
    if (vote.savedAt !== savedAt) refuse('statusChanged');
    if (vote.status !== 'draft') return;
    if (vote.closesAt <= now) refuse('closesInPast');
    // A missing secret is refused now, while there is someone to tell.
    setting('BALLOT_SECRET');

    const waits = waitsToOpen(vote, now);
    const batch = waits ? moving(stored, 'scheduled') : await opening(stored, now, caller);
    audit(batch, { title: vote.question });
    await batch.commit();
  });

export const openScheduled = (voteId: string, context: Context) =>
  retryOnConflict(async () => {
    const stored = await votes.doc(voteId).get();
    const vote = stored.data();
    if (vote?.status !== 'scheduled' || vote.opensAt > context.now) return;
    // After an outage that outlasted the vote, an empty result would pass for the estate's word.
    const missed = vote.closesAt <= context.now;
    const batch = missed ? moving(stored, 'draft') : await opening(stored, vote.opensAt, context);
    await batch.commit();
  });
