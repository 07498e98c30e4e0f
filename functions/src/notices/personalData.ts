import type { Timestamp } from 'firebase-admin/firestore';
import type { ReadCutoff } from '../../../domain/notices';
import { deleteEach } from '../shared/bulk';
import { collectionOf, docsOf } from '../shared/documents';
import { notices } from './raise';

const sentTo = (uid: string) => notices.where('userId', '==', uid);
const cutoffsOf = (uid: string) => collectionOf<ReadCutoff>(`users/${uid}/noticeCutoffs`);
const marksOf = (uid: string) =>
  collectionOf<{ noticeId: string; readAt: Timestamp }>(`users/${uid}/noticeReads`);

export async function erase(uid: string) {
  await Promise.all([
    deleteEach(sentTo(uid)),
    deleteEach(marksOf(uid)),
    deleteEach(cutoffsOf(uid)),
  ]);
}

export async function exportData(uid: string) {
  const [own, marks, cutoffs] = await Promise.all([
    sentTo(uid).get(),
    marksOf(uid).get(),
    cutoffsOf(uid).get(),
  ]);
  return {
    notices: docsOf(own),
    noticeReads: docsOf(marks).map(({ noticeId, readAt }) => ({
      noticeId,
      readAt: readAt.toMillis(),
    })),
    noticeCutoffs: docsOf(cutoffs),
  };
}
