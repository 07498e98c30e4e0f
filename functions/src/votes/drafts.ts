import { dayMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { isPublic, longestVoteDays, waitsToOpen, type Vote } from '../../../domain/votes';
import { checkBuildings } from '../notices/audience';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { votes } from './store';

type Votes = Handlers<'votes'>;

/** Saving a scheduled vote makes it a draft again, so new words never open unconfirmed. */
export const saveDraft: Votes['saveDraft'] = ({ voteId: id, ...fields }, { now, audit }) =>
  retryOnConflict(async () => {
    const { estateId, buildings, closesAt, question } = fields;
    const [stored] = await Promise.all([votes.doc(id).get(), checkBuildings(estateId, buildings)]);
    if (stored.exists && isPublic(foundIn(estateId, stored))) refuse('voteFrozen');
    if (closesAt <= now) refuse('closesInPast', { field: 'closesAt' });
    const earliestOpening = waitsToOpen(fields, now) ? fields.opensAt : now;
    if (closesAt - earliestOpening > longestVoteDays * dayMs) {
      refuse('voteTooLong', { field: 'closesAt', days: longestVoteDays });
    }

    const draft: Vote = {
      ...fields,
      id,
      status: 'draft',
      households: 0,
      result: null,
      savedAt: now,
    };
    const batch = writeIfUnchanged(db.batch(), stored, draft);
    audit(batch, { title: question });
    await batch.commit();
  });

export const discardDraft: Votes['discardDraft'] = ({ estateId, voteId }, { audit }) =>
  retryOnConflict(async () => {
    const stored = await votes.doc(voteId).get();
    if (!stored.exists) return;
    const vote = foundIn(estateId, stored);
    if (isPublic(vote)) refuse('voteFrozen');

    const batch = db.batch().delete(stored.ref, { lastUpdateTime: stored.updateTime });
    audit(batch, { title: vote.question });
    await batch.commit();
  });
