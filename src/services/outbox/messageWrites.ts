import { doc, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore';
import {
  peerIn,
  roomIdOf,
  type Card,
  type ChatMarks,
  type MessageContent,
  type Room,
} from '../../../domain/chat';

export type NewMessage = Card & MessageContent & { id: string; senderId: string };

/** A change to one room's mark, to be merged. It names the room so that the rules can check it. */
export const markOf = (roomId: string, mark: ChatMarks['rooms'][string]) => ({
  roomId,
  rooms: { [roomId]: mark },
});

/** Two writes for a room of any size, and two more in a direct chat. All are the sender's own. */
export function messageBatch(
  db: Firestore,
  room: Room,
  { id, ...message }: NewMessage,
  slot: string,
) {
  const { senderId } = message;
  const roomId = roomIdOf(room);
  const sentAt = serverTimestamp();
  const rate = { message: `${roomId}/${id}`, slot, usedAt: { [slot]: sentAt } };
  const batch = writeBatch(db)
    .set(doc(db, `rooms/${roomId}/messages/${id}`), {
      sentAt,
      hidden: false,
      takenBack: false,
      ...message,
    })
    .set(doc(db, `sendRates/${senderId}`), rate, { merge: true });

  const recipientId = peerIn(room, senderId);
  if (!recipientId) return batch;
  const knock = { estateId: room.estateId, roomId, messageId: id, senderId, recipientId, sentAt };
  return batch
    .set(doc(db, `knocks/${roomId}_${senderId}`), knock)
    .set(doc(db, `chatMarks/${senderId}`), markOf(roomId, { wroteAt: Date.now() }), {
      merge: true,
    });
}
