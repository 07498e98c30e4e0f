import { doc, serverTimestamp, setDoc, writeBatch, type Firestore } from 'firebase/firestore';
import {
  peerIn,
  roomIdOf,
  type Card,
  type ChatMarks,
  type MessageContent,
  type Room,
} from '../../../domain/chat';

export type NewMessage = Card & MessageContent & { id: string; senderId: string; slot: string };

/** A change to one room's mark, to be merged. It names the room so that the rules can check it. */
export const markOf = (roomId: string, mark: ChatMarks['rooms'][string]) => ({
  roomId,
  rooms: { [roomId]: mark },
});

/** Two writes for a room of any size, and one more in a direct chat. All are the sender's own. */
export function messageBatch(db: Firestore, room: Room, { id, ...message }: NewMessage) {
  const { senderId, slot } = message;
  const roomId = roomIdOf(room);
  const sentAt = serverTimestamp();
  const batch = writeBatch(db)
    .set(doc(db, `rooms/${roomId}/messages/${id}`), {
      sentAt,
      hidden: false,
      takenBack: false,
      ...message,
    })
    .set(doc(db, `users/${senderId}/sendSlots/${slot}`), {
      message: `${roomId}/${id}`,
      usedAt: sentAt,
    });

  const recipientId = peerIn(room, senderId);
  if (!recipientId) return batch;
  const knock = { estateId: room.estateId, roomId, messageId: id, senderId, recipientId, sentAt };
  return batch.set(doc(db, `knocks/${roomId}_${senderId}`), knock);
}

/**
 * A direct chat joins its sender's list in a write of its own. So the recipient does not wait for
 * that write, and a first message that is refused can still be found.
 */
export async function writeMessage(db: Firestore, room: Room, message: NewMessage) {
  const mark = markOf(roomIdOf(room), { wroteAt: Date.now() });
  await Promise.all([
    messageBatch(db, room, message).commit(),
    room.kind === 'direct' &&
      setDoc(doc(db, `chatMarks/${message.senderId}`), mark, { merge: true }),
  ]);
}
