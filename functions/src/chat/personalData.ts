import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { commitPages, deleteEach, writeEach } from '../shared/bulk';
import { docsOf, pagesOf } from '../shared/documents';
import { blocks, chatMarks, knocks, messagesFrom, mutes, reports, rooms } from './store';

const reportsBy = (uid: string) => reports.where('reporterIds', 'array-contains', uid);
const reportsOn = (uid: string) => reports.where('senderId', '==', uid);
const roomsOf = (uid: string) => rooms.where('memberIds', 'array-contains', uid);
const mutesOf = (uid: string) => mutes.where('userId', '==', uid);

/** A page to a commit. One by one, each would make every open room fetch another in its place. */
const deleteMessages = (uid: string) =>
  commitPages(messagesFrom(uid).select(), (batch, page) =>
    page.forEach(({ ref }) => batch.delete(ref)),
  );

export async function erase(uid: string) {
  // Messages go first, so that no new report can copy one.
  await deleteMessages(uid);
  const without = FieldValue.arrayRemove(uid);
  await Promise.all([
    writeEach(reportsOn(uid), (writer, { ref }) => writer.delete(ref)),
    writeEach(reportsBy(uid), (writer, { ref }) => writer.update(ref, { reporterIds: without })),
    writeEach(blocks.where('blockedIds', 'array-contains', uid), (writer, { ref }) =>
      writer.update(ref, { blockedIds: without }),
    ),
    writeEach(roomsOf(uid), (writer, { ref }) =>
      writer.update(ref, new FieldPath('cards', uid), FieldValue.delete()),
    ),
    deleteEach(knocks.where('senderId', '==', uid)),
    deleteEach(knocks.where('recipientId', '==', uid)),
    deleteEach(mutesOf(uid)),
    ...[blocks, chatMarks].map((own) => own.doc(uid).delete()),
  ]);
}

async function exportMessages(uid: string) {
  const messages = [];
  for await (const page of pagesOf(messagesFrom(uid))) {
    for (const doc of page) {
      const { sentAt, ...message } = doc.data();
      messages.push({ ...message, roomId: doc.ref.parent.parent?.id, sentAt: sentAt.toMillis() });
    }
  }
  return messages;
}

export async function exportData(uid: string) {
  const [messages, direct, made, received, muted, blocked, marks] = await Promise.all([
    exportMessages(uid),
    roomsOf(uid).get().then(docsOf),
    reportsBy(uid).get().then(docsOf),
    reportsOn(uid).get().then(docsOf),
    mutesOf(uid).get().then(docsOf),
    blocks.doc(uid).get(),
    chatMarks.doc(uid).get(),
  ]);
  return {
    messages,
    directChats: direct.map(({ id, cards }) => ({ id, shownAs: cards[uid] })),
    reportsMade: made.map(({ roomId, messageId, status }) => ({ roomId, messageId, status })),
    // Who reported a message is not its sender's to know.
    messagesReported: received.map(({ text, sentAt, status }) => ({ text, sentAt, status })),
    mutes: muted,
    blockedIds: blocked.data()?.blockedIds ?? [],
    chatMarks: marks.data()?.rooms ?? {},
  };
}
