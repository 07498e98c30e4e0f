import { and, limit, or, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import { everyBuilding, type Notice, type NoticeRead } from '../../domain/notices';
import { collectionAt, docAt } from './backend';
import { livePages } from './live/pages';
import { countOf, liveDoc, liveList, refetched } from './live/sources';

/** Whose notices: a person's own, and those of the household that they have chosen. */
export interface Reader {
  uid: string;
  home: Home | null;
}

const keyOf = ({ uid, home }: Reader) => `${uid}:${home?.householdId}:${home?.since}`;
const marksPath = (uid: string) => `users/${uid}/noticeReads`;

/** Notices, or read marks, for a reader. Those to the home count only from the given time. */
function addressedTo({ uid, home }: Reader, path: string, from = 0) {
  const personal = where('userId', '==', uid);
  const newestFirst = orderBy('sentAt', 'desc');
  if (!home) return query(collectionAt(path), personal, newestFirst);
  const household = and(
    where('householdId', '==', home.householdId),
    where('sentAt', '>=', Math.max(from, home.historyFrom)),
  );
  const neighbourhood = and(
    where('estateId', '==', home.estateId),
    where('buildings', 'array-contains-any', [everyBuilding, home.building]),
    where('sentAt', '>=', from),
  );
  return query(collectionAt(path), or(personal, household, neighbourhood), newestFirst);
}

const paging = { mirrored: true, pageSize: 15 };

export const noticesFor = (reader: Reader) =>
  livePages<Notice>(`noticesFor:${keyOf(reader)}`, () => addressedTo(reader, 'notices'), paging);

export const newestNotice = (reader: Reader) =>
  liveList<Notice>(`newestNotice:${keyOf(reader)}`, () =>
    query(addressedTo(reader, 'notices', reader.home?.since), limit(1)),
  );

/** In the notices' order, so its first pages hold every mark for their first pages. */
export const readMarksOf = (reader: Reader) =>
  livePages<NoticeRead>(
    `readMarksOf:${keyOf(reader)}`,
    () => addressedTo(reader, marksPath(reader.uid)),
    paging,
  );

export const noticeById = (noticeId: string, reader: Reader) =>
  liveDoc<Notice>(`notices/${noticeId}`, { listedIn: [noticesFor(reader)] });

/** What was sent to a home before the reader joined it does not count as unread. */
export const predatesReader = (notice: Notice, { uid, home }: Reader) =>
  notice.userId !== uid && notice.sentAt < (home?.since ?? 0);

/** Notices less marks, both counted by the server: exact, at the same cost for any backlog. */
export function unreadCount(reader: Reader) {
  const counted = () =>
    ['notices', marksPath(reader.uid)].map((path) => addressedTo(reader, path, reader.home?.since));
  return refetched(
    `unreadCount:${keyOf(reader)}`,
    () => counted().map((all) => query(all, limit(1))),
    async () => {
      const [sent = 0, read = 0] = await Promise.all(counted().map(countOf));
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
