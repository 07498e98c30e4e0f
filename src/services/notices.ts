import {
  and,
  getDocs,
  getFirestore,
  limit,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { Home } from '../../domain/access';
import {
  everyBuilding,
  type Announcement,
  type Notice,
  type NoticeRead,
  type ReadCutoff,
} from '../../domain/notices';
import { collectionAt, docAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { countOf, fetched, liveDoc, liveList, plainDoc, refetched } from './live/sources';
import { whileOnline } from './network';

/** Whose notices: a person's own, and those of the household that they have chosen. */
export interface Reader {
  uid: string;
  home: Home | null;
}

const keyOf = ({ uid, home }: Reader) => `${uid}:${home?.householdId}:${home?.since}`;
const marksPath = (uid: string) => `users/${uid}/noticeReads`;
const cutoffsPath = (uid: string) => `users/${uid}/noticeCutoffs`;
const cutoffIds = ({ uid, home }: Reader) => (home ? [uid, home.householdId] : [uid]);

/** The earliest `sentAt` of the notices to the reader alone, and of those to their home. */
const wholeHistory = { own: 0, home: 0 };

/** Nothing is unread from before "mark all as read", or from before the reader joined their home. */
function unreadFrom({ uid, home }: Reader, cutoffs: ReadCutoff[] = []) {
  const cutoff = (id?: string) => cutoffs.find((each) => each.id === id)?.unreadFrom ?? 0;
  return { own: cutoff(uid), home: Math.max(cutoff(home?.householdId), home?.since ?? 0) };
}

/** Notices, or read marks, for a reader. */
function addressedTo({ uid, home }: Reader, path: string, from = wholeHistory) {
  const personal = and(where('userId', '==', uid), where('sentAt', '>=', from.own));
  const newestFirst = orderBy('sentAt', 'desc');
  if (!home) return query(collectionAt(path), personal, newestFirst);
  const household = and(
    where('householdId', '==', home.householdId),
    where('sentAt', '>=', Math.max(from.home, home.historyFrom)),
  );
  const neighbourhood = and(
    where('estateId', '==', home.estateId),
    where('buildings', 'array-contains-any', [everyBuilding, home.building]),
    where('sentAt', '>=', from.home),
  );
  return query(collectionAt(path), or(personal, household, neighbourhood), newestFirst);
}

const paging = { mirrored: true, pageSize: 12 };

export const noticesFor = (reader: Reader) =>
  livePages<Notice>(`noticesFor:${keyOf(reader)}`, () => addressedTo(reader, 'notices'), paging);

export const newestNotice = (reader: Reader) =>
  liveList<Notice>(`newestNotice:${keyOf(reader)}`, () =>
    query(addressedTo(reader, 'notices', unreadFrom(reader)), limit(1)),
  );

export const readMarksOf = (reader: Reader) =>
  livePages<NoticeRead>(
    `readMarksOf:${keyOf(reader)}`,
    () => addressedTo(reader, marksPath(reader.uid)),
    paging,
  );

export const noticeById = (noticeId: string, reader: Reader) =>
  liveDoc<Notice>(`notices/${noticeId}`, { listedIn: [noticesFor(reader)] });

const cutoffsQuery = (reader: Reader) =>
  query(collectionAt(cutoffsPath(reader.uid)), where('id', 'in', cutoffIds(reader)));

export const cutoffsOf = (reader: Reader) =>
  liveList<ReadCutoff>(`cutoffsOf:${keyOf(reader)}`, () => cutoffsQuery(reader), {
    mirrored: true,
  });

export function isUnread(
  notice: Notice,
  reader: Reader,
  marks: NoticeRead[],
  cutoffs: ReadCutoff[],
) {
  const from = unreadFrom(reader, cutoffs)[notice.userId ? 'own' : 'home'];
  return notice.sentAt >= from && !marks.some(({ noticeId }) => noticeId === notice.id);
}

/** Notices less marks, both counted by the server: exact, at the same cost for any backlog. */
export function unreadCount(reader: Reader) {
  const counted = (cutoffs?: ReadCutoff[]) =>
    ['notices', marksPath(reader.uid)].map((path) =>
      addressedTo(reader, path, unreadFrom(reader, cutoffs)),
    );
  return refetched(
    `unreadCount:${keyOf(reader)}`,
    () => [cutoffsQuery(reader), ...counted().map((all) => query(all, limit(1)))],
    async () => {
      // The listener on this query answers it, so it costs no read.
      const cutoffs = (await getDocs(cutoffsQuery(reader))).docs.map(plainDoc<ReadCutoff>);
      const [sent = 0, read = 0] = await Promise.all(counted(cutoffs).map(countOf));
      return Math.max(sent - read, 0);
    },
    { mirrored: true },
  );
}

export function markRead(uid: string, notice: Notice) {
  const { id, estateId, buildings, householdId, userId, sentAt } = notice;
  const mark = { noticeId: id, estateId, buildings, householdId, userId, sentAt };
  return setDoc(docAt(`${marksPath(uid)}/${id}`), { ...mark, readAt: serverTimestamp() });
}

/** Goes by the newest notice in view and not by a clock, so one that is on its way stays unread. */
export function markAllRead(reader: Reader, newest: Notice) {
  const batch = writeBatch(getFirestore());
  for (const id of cutoffIds(reader)) {
    batch.set(docAt(`${cutoffsPath(reader.uid)}/${id}`), { id, unreadFrom: newest.sentAt + 1 });
  }
  return whileOnline(batch.commit());
}

export type SentNotice = Notice & Announcement;

export const sentNotices = (estateId: string) =>
  livePages<SentNotice>(`sentNotices:${estateId}`, () =>
    query(
      collectionAt('notices'),
      where('estateId', '==', estateId),
      where('kind', '==', 'announcement'),
      orderBy('sentAt', 'desc'),
    ),
  );

export const sentNoticeById = (noticeId: string) => liveDoc<SentNotice>(`notices/${noticeId}`);

export const readershipOf = ({ id: noticeId, estateId }: Notice) =>
  fetched(`readershipOf:${noticeId}`, () => call('notices', 'readership', { estateId, noticeId }));
