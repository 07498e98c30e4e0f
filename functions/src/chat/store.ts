import type { Query, Timestamp } from 'firebase-admin/firestore';
import type {
  Blocks,
  ChatMarks,
  ChatMessage,
  DirectRoom,
  Knock,
  Mute,
  Report,
} from '../../../domain/chat';
import { collectionOf } from '../shared/documents';
import { db } from '../shared/firebase';

/** A phone writes it, so its time is the server's stamp. */
export type StoredMessage = Omit<ChatMessage, 'id' | 'sentAt'> & { sentAt: Timestamp };

export const rooms = collectionOf<DirectRoom>('rooms');
export const knocks = collectionOf<Knock>('knocks');
export const chatMarks = collectionOf<ChatMarks>('chatMarks');
export const blocks = collectionOf<Blocks>('blocks');
export const reports = collectionOf<Report>('reports');
export const mutes = collectionOf<Mute>('mutes');

export const messagesIn = (roomId: string) =>
  collectionOf<StoredMessage>(`rooms/${roomId}/messages`);

const everyRoom: Query = db.collectionGroup('messages');
const allMessages = everyRoom as Query<StoredMessage, StoredMessage>;

export const messagesFrom = (uid: string) => allMessages.where('senderId', '==', uid);

// The order makes its index a composite one, whose absence the tests notice.
export const messagesShowing = (pictureIds: string[]) =>
  allMessages.where('picture.id', 'in', pictureIds).orderBy('sentAt');
