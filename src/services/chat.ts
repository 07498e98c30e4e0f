import {
  arrayRemove,
  arrayUnion,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  muteIdOf,
  type Blocks,
  type ChatMarks,
  type ChatMessage,
  type DirectRoom,
  type Knock,
  type Mute,
  type Report,
  type ReportStatus,
} from '../../domain/chat';
import { inChunks } from '../../domain/chunks';
import { mostValuesInAFilter } from '../../domain/filters';
import { collectionAt, docAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { countOf, fetched, liveDoc, liveList, plainDoc, refetched } from './live/sources';
import { whileOnline } from './network';
import { markOf } from './outbox/messageWrites';

// Each costs three reads, and the list must open within 40 for someone who blocks 100 people too.
export const directChatsPerPage = 5;
// Counting this many costs one read.
const countCap = 1000;
// The most values that a `not-in` filter takes.
const sendersLeftOut = 10;
const looksBack = 2;

const newestIn = (roomId: string) =>
  query(collectionAt(`rooms/${roomId}/messages`), orderBy('sentAt', 'desc'));

export const messagesIn = (roomId: string) =>
  livePages<ChatMessage>(`messagesIn:${roomId}`, () => newestIn(roomId), {
    mirrored: true,
    pageSize: 25,
  });

/**
 * The newest message of anyone who is not blocked. A query can leave out only a few senders, so
 * each further look puts those whom it has met first.
 */
async function newestUnblocked(roomId: string, blockedIds: string[]) {
  const met: string[] = [];
  while (met.length <= looksBack) {
    const leftOut = [...new Set([...met, ...blockedIds])].slice(0, sendersLeftOut);
    const filters = met.length > 0 ? [where('senderId', 'not-in', leftOut)] : [];
    const { docs } = await getDocs(query(newestIn(roomId), ...filters, limit(1)));
    const [last = null] = docs.map(plainDoc<ChatMessage>);
    if (!last || !blockedIds.includes(last.senderId)) return last;
    met.push(last.senderId);
  }
  return null;
}

export const lastMessageIn = (roomId: string, blockedIds: string[]) =>
  refetched(
    `lastMessageIn:${roomId}:${blockedIds}`,
    () => [query(newestIn(roomId), limit(1))],
    () => newestUnblocked(roomId, blockedIds),
    { mirrored: true },
  );

/** Whose messages count: one person's, or those of all but a few. */
export type Senders = { only: string } | { except: string[] };

export function unreadIn(roomId: string, readAt: number, senders: Senders) {
  const unread = () =>
    query(newestIn(roomId), where('sentAt', '>', Timestamp.fromMillis(readAt)), limit(countCap));
  const countFrom = (ids: string[]) => countOf(query(unread(), where('senderId', 'in', ids)));

  async function countExcept(ids: string[]) {
    const groups = inChunks(ids, mostValuesInAFilter);
    const [all, ...unwanted] = await Promise.all([countOf(unread()), ...groups.map(countFrom)]);
    return unwanted.reduce((rest, count) => rest - count, all);
  }

  return refetched(
    `unreadIn:${roomId}:${readAt}:${Object.values(senders)}`,
    () => [query(newestIn(roomId), limit(1))],
    () => ('only' in senders ? countFrom([senders.only]) : countExcept(senders.except)),
  );
}

const knocksQuery = (estateId: string, uid: string) =>
  query(
    collectionAt('knocks'),
    where('estateId', '==', estateId),
    where('recipientId', '==', uid),
    orderBy('sentAt', 'desc'),
  );

export const knocksFor = (estateId: string, uid: string) =>
  livePages<Knock>(`knocksFor:${estateId}`, () => knocksQuery(estateId, uid), {
    mirrored: true,
    pageSize: directChatsPerPage,
  });

/** The first page of `knocksFor`, so that the badge counts no chat beyond it. */
export const newestKnocksFor = (estateId: string, uid: string) =>
  liveList<Knock>(
    `newestKnocksFor:${estateId}`,
    () => query(knocksQuery(estateId, uid), limit(directChatsPerPage)),
    { mirrored: true },
  );

export const directRoomById = (roomId: string) =>
  liveDoc<DirectRoom>(`rooms/${roomId}`, { mirrored: true });
export const muteOf = (estateId: string, uid: string) =>
  liveDoc<Mute>(`mutes/${muteIdOf(estateId, uid)}`);
export const chatMarksOf = (uid: string) =>
  liveDoc<ChatMarks>(`chatMarks/${uid}`, { mirrored: true });

export const markRoomRead = (uid: string, roomId: string, readAt: number) =>
  setDoc(docAt(`chatMarks/${uid}`), markOf(roomId, { readAt: Math.ceil(readAt) }), { merge: true });

export const blocksOf = (uid: string) => liveDoc<Blocks>(`blocks/${uid}`, { mirrored: true });
export const blockedPeople = () =>
  fetched('blockedPeople', () => call('chat', 'blockedPeople', {}));

export const setBlocked = (uid: string, otherId: string, blocked: boolean) =>
  whileOnline(
    setDoc(
      docAt(`blocks/${uid}`),
      { blockedIds: (blocked ? arrayUnion : arrayRemove)(otherId) },
      { merge: true },
    ),
  );

const reportsQuery = (estateId: string, status: ReportStatus, direction: 'asc' | 'desc') =>
  query(
    collectionAt('reports'),
    where('estateId', '==', estateId),
    where('status', '==', status),
    orderBy('reportedAt', direction),
  );

export const reportsIn = (estateId: string, status: ReportStatus) =>
  livePages<Report>(`reportsIn:${estateId}:${status}`, () =>
    reportsQuery(estateId, status, status === 'open' ? 'asc' : 'desc'),
  );

export const reportById = (reportId: string) => liveDoc<Report>(`reports/${reportId}`);

/** Reports join the queue at one end and mostly leave at the other, so both are watched. */
export const openReportCount = (estateId: string) =>
  refetched(
    `openReportCount:${estateId}`,
    () =>
      (['asc', 'desc'] as const).map((end) => query(reportsQuery(estateId, 'open', end), limit(5))),
    () => countOf(reportsQuery(estateId, 'open', 'asc')),
  );
