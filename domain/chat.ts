import { standingIn, type Access } from './access';
import { minuteMs } from './dates';
import type { StoredFile } from './files';

/** firestore.rules repeats `text`, `perMinute` and `blocks`. */
export const chatLimits = {
  text: 2000,
  perMinute: 60,
  blocks: 100,
  takeBackMs: 2 * minuteMs,
  picturesAtOnce: 9,
  outbox: 200,
};

/** All that neighbours see of a person. */
export interface Card {
  nickname: string;
  avatarId: string | null;
  building: string;
}

export type Room = { estateId: string } & (
  | { kind: 'estate' }
  | { kind: 'building'; building: string }
  | { kind: 'direct'; memberIds: string[] }
);

/** A room's id says who belongs in it, so neither rules nor server need a list of members. */
export function roomIdOf(room: Room) {
  const parts = [room.kind, room.estateId];
  if (room.kind === 'building') parts.push(room.building);
  if (room.kind === 'direct') parts.push(...[...room.memberIds].sort());
  return parts.join('_');
}

export function parseRoomId(roomId: string): Room | null {
  const [kind, estateId, ...rest] = roomId.split('_');
  const [first, second] = rest;
  if (!estateId || roomId.includes('/')) return null;
  if (kind === 'estate' && rest.length === 0) return { kind, estateId };
  if (kind === 'building' && rest.length === 1 && first) return { kind, estateId, building: first };
  if (kind === 'direct' && rest.length === 2 && first && second && first < second) {
    return { kind, estateId, memberIds: rest };
  }
  return null;
}

export function belongsIn(room: Room, uid: string, access: Access) {
  const { buildings } = standingIn(access, room.estateId);
  if (room.kind === 'building') return buildings.includes(room.building);
  return buildings.length > 0 && (room.kind === 'estate' || room.memberIds.includes(uid));
}

/** The other person, in a direct chat. */
export const peerIn = (room: Room, uid: string) =>
  room.kind === 'direct' ? room.memberIds.find((id) => id !== uid) : undefined;

/** `rooms/{roomId}`. Only a direct chat has a document. */
export interface DirectRoom {
  id: string;
  estateId: string;
  kind: 'direct';
  memberIds: string[];
  /** By user. Someone who has deleted their account has none. */
  cards: Record<string, Card>;
}

export type ChatPicture = Pick<StoredFile, 'id' | 'width' | 'height'>;

export interface MessageContent {
  text: string;
  picture: ChatPicture | null;
}

export const noContent: MessageContent = { text: '', picture: null };

/** `rooms/{roomId}/messages/{id}`. It carries its sender's card, so showing it reads no profile. */
export interface ChatMessage extends Card, MessageContent {
  id: string;
  senderId: string;
  sentAt: number;
  hidden: boolean;
  takenBack: boolean;
}

/** `knocks/{roomId}_{senderId}`: when someone last wrote in a direct chat. It orders the list. */
export interface Knock {
  id: string;
  estateId: string;
  roomId: string;
  messageId: string;
  senderId: string;
  recipientId: string;
  sentAt: number;
}

/** `chatMarks/{uid}`: how far a person has read each room, and when they wrote in a direct one. */
export interface ChatMarks {
  id: string;
  rooms: Record<string, { readAt?: number; wroteAt?: number }>;
}

/** `blocks/{uid}` */
export interface Blocks {
  id: string;
  blockedIds: string[];
}

/** The nickname is empty for someone who is no longer a neighbour. */
export type BlockedPerson = { id: string } & Omit<Card, 'building'>;

/** An estate's direct chats, the one last written in first. */
export function directRoomIds(estateId: string, marks: ChatMarks['rooms'], knocks: Knock[]) {
  const marked = Object.entries(marks)
    .filter(([roomId]) => roomId.startsWith(`direct_${estateId}_`))
    .map(([roomId, { readAt = 0, wroteAt = 0 }]) => ({
      roomId,
      sentAt: Math.max(readAt, wroteAt),
    }));
  const newestFirst = [...marked, ...knocks].sort((a, b) => b.sentAt - a.sentAt);
  return [...new Set(newestFirst.map(({ roomId }) => roomId))];
}

/**
 * A sender has one slot for each message of a minute, and a message takes a slot that has rested
 * for a minute. Gives the longest unused, and the most that it may still have to rest. Both come
 * from the server's times alone, so a phone's wrong clock does not matter.
 */
export function nextSlot(usedAt: Record<string, number>) {
  const times = Array.from({ length: chatLimits.perMinute }, (_, slot) => usedAt[slot] ?? 0);
  const oldest = Math.min(...times);
  const restMs = oldest && Math.max(oldest + minuteMs - Math.max(...times), 0);
  return { slot: String(times.indexOf(oldest)), restMs };
}

export const hasContent = ({ text, picture }: MessageContent) => Boolean(text || picture);

export const canTakeBack = (message: Pick<ChatMessage, 'sentAt'>, now: number) =>
  now - message.sentAt <= chatLimits.takeBackMs;

export const reportReasons = ['abuse', 'spam', 'privacy', 'other'] as const;
export const reportStatuses = ['open', 'hidden', 'muted', 'dismissed'] as const;
export type ReportStatus = (typeof reportStatuses)[number];

/** One for each reported message. Its copy of the message is all that the office can read. */
export interface Report extends Card, MessageContent {
  id: string;
  estateId: string;
  roomId: string;
  messageId: string;
  senderId: string;
  sentAt: number;
  reporterIds: string[];
  reasons: (typeof reportReasons)[number][];
  reportedAt: number;
  status: ReportStatus;
}

export const muteHours = [1, 24, 168, 720] as const;

export interface Mute {
  id: string;
  estateId: string;
  userId: string;
  until: number;
}

export const muteIdOf = (estateId: string, uid: string) => `${estateId}_${uid}`;
