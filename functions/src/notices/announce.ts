import { isDeepStrictEqual } from 'node:util';
import { hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { everyBuilding } from '../../../domain/notices';
import { householdsIn } from '../households/counts';
import { households } from '../households/store';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { checkBuildings } from './audience';
import { notices, raiseNotice } from './raise';

type Notices = Handlers<'notices'>;

const noticesPerPerson = [{ max: 120, perMs: hourMs }];

async function recipientsOf({ estateId, to, ...chosen }: Parameters<Notices['send']>[0]) {
  if (to === 'household' && chosen.householdId) {
    const { id, building, unit } = foundIn(
      estateId,
      await households.doc(chosen.householdId).get(),
    );
    return { recipients: { estateId, householdId: id }, address: { building, unit } };
  }
  const buildings = to === 'estate' ? [everyBuilding] : chosen.buildings;
  await checkBuildings(estateId, buildings);
  return { recipients: { estateId, buildings }, address: null };
}

export const send: Notices['send'] = (input, { uid, now, audit }) =>
  retryOnConflict(async () => {
    const { noticeId, title, body } = input;
    const [{ recipients, address }, earlier, spend] = await Promise.all([
      recipientsOf(input),
      notices.doc(noticeId).get(),
      checkAllowance(`notice-${uid}`, noticesPerPerson, now),
    ]);
    const content = { kind: 'announcement', values: { title, body, address } } as const;
    const sent = earlier.data();
    if (sent) {
      if (!isDeepStrictEqual({ ...sent, ...recipients, ...content }, sent)) refuse('alreadySaved');
      return;
    }
    const batch = spend(db.batch());
    raiseNotice(batch, recipients, content, now, noticeId);
    // The title of a notice to one household may well name someone.
    audit(batch, address ?? { title });
    await batch.commit();
  });

export const readership: Notices['readership'] = async ({ estateId, noticeId }) => {
  const { kind, householdId, buildings } = foundIn(estateId, await notices.doc(noticeId).get());
  // When the notice of a bill or a vote is opened is none of the office's business.
  if (kind !== 'announcement') refuse('notFound');

  const [marks, addressed] = await Promise.all([
    db.collectionGroup('noticeReads').where('noticeId', '==', noticeId).count().get(),
    householdId ? 1 : householdsIn(estateId, buildings),
  ]);
  return { readers: marks.data().count, households: addressed };
};
