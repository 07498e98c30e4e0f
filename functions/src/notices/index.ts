import type { Timestamp } from 'firebase-admin/firestore';
import type { ReadCutoff } from '../../../domain/notices';
import type { Area } from '../shared/area';
import { deleteEach } from '../shared/bulk';
import { collectionOf, docsOf } from '../shared/documents';
import { serve } from '../shared/operations';
import { readership, send } from './announce';
import { notices as sent } from './raise';

const sentTo = (uid: string) => sent.where('userId', '==', uid);
const cutoffsOf = (uid: string) => collectionOf<ReadCutoff>(`users/${uid}/noticeCutoffs`);
const marksOf = (uid: string) =>
  collectionOf<{ noticeId: string; readAt: Timestamp }>(`users/${uid}/noticeReads`);

export const notices: Area = {
  name: 'notices',
  operations: serve('notices', { send, readership }),
  async erase(uid) {
    await Promise.all([
      deleteEach(sentTo(uid)),
      deleteEach(marksOf(uid)),
      deleteEach(cutoffsOf(uid)),
    ]);
  },
  async exportData(uid) {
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
  },
};
