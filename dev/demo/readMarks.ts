import { Timestamp } from 'firebase-admin/firestore';
import { dayMs, hourMs } from '../../domain/dates';
import { notices } from '../../functions/src/notices/raise';
import { docsOf } from '../../functions/src/shared/documents';
import { db } from '../../functions/src/shared/firebase';
import type { Demo } from './households';

/** The demo's residents have read all but the last two days' notices. */
export async function seedReadMarks({ estateId, uids, householdOf, now }: Demo) {
  const sent = docsOf(await notices.where('estateId', '==', estateId).get());
  const batch = db.batch();
  for (const role of ['resident', 'partner', 'neighbour', 'elder'] as const) {
    for (const { id, buildings, householdId, userId, sentAt } of sent) {
      const theirs =
        buildings.length > 0 || householdId === householdOf(role) || userId === uids[role];
      if (!theirs || sentAt > now - 2 * dayMs) continue;
      const mark = { noticeId: id, estateId, buildings, householdId, userId, sentAt };
      batch.set(db.doc(`users/${uids[role]}/noticeReads/${id}`), {
        ...mark,
        readAt: Timestamp.fromMillis(sentAt + hourMs),
      });
    }
  }
  await batch.commit();
}
