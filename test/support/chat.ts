import './stack';
import { Timestamp } from 'firebase-admin/firestore';
import { parseRoomId, roomIdOf } from '../../domain/chat';
import { messagesIn } from '../../functions/src/chat/store';
import { db } from '../../functions/src/shared/firebase';
import { idFrom, randomId } from '../../functions/src/shared/ids';
import { writeMessage } from '../../src/services/outbox/messageWrites';

export const estateRoom = ({ estateId }) => roomIdOf({ kind: 'estate', estateId });
export const buildingRoom = ({ estateId, building }) =>
  roomIdOf({ kind: 'building', estateId, building });
export const directRoom = async ({ at, estateId }, { uid }) =>
  (await at()('chat', 'openDirect', { estateId, userId: uid })).roomId;

export const messageFrom = ({ uid, nickname, building = '1' }, fields = {}) => ({
  senderId: uid ?? 'nobody',
  nickname: nickname ?? '',
  avatarId: null,
  building,
  text: 'Hello',
  picture: null,
  hidden: false,
  takenBack: false,
  ...fields,
});

export const asPicture = ({ id, width, height }) => ({ text: '', picture: { id, width, height } });

const sentBy = new Map();

/** Sends as the app does, under the rules, and gives what names the message. */
export async function send(person, roomId, { id = randomId(), ...fields } = {}) {
  const count = sentBy.get(person.uid) ?? 0;
  sentBy.set(person.uid, count + 1);
  const message = { id, slot: String(count % 60), ...messageFrom(person, fields) };
  await writeMessage(person.db, parseRoomId(roomId), message);
  return { roomId, messageId: id };
}

export const pathOf = ({ roomId, messageId }) => `rooms/${roomId}/messages/${messageId}`;

/** Stores `Message 1` to `Message {count}`, a millisecond apart and ending now. */
export async function storeHistory(senders, roomId, count) {
  const start = Date.now() - count;
  for (let done = 0; done < count; done += 500) {
    const batch = db.batch();
    for (let number = done + 1; number <= Math.min(done + 500, count); number++) {
      const fields = { text: `Message ${number}`, sentAt: Timestamp.fromMillis(start + number) };
      batch.create(
        messagesIn(roomId).doc(randomId()),
        messageFrom(senders[number % senders.length], fields),
      );
    }
    await batch.commit();
  }
}

export const storedMessages = async (roomId) =>
  (await messagesIn(roomId).orderBy('sentAt').get()).docs.map((doc) => doc.data());

export async function reportMessage({ at, estateId }, message) {
  await at()('chat', 'report', { ...message, reason: 'spam' });
  return { estateId, reportId: idFrom(message.roomId, message.messageId) };
}
