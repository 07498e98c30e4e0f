import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  belongsIn,
  canTakeBack,
  hasContent,
  noContent,
  parseRoomId,
  type MessageContent,
} from '../../../domain/chat';
import { dayMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { prepareWithdrawal } from '../files/attach';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import type { Caller, Handlers } from '../shared/operations';
import { messagesIn, reports, type StoredMessage } from './store';

type Chat = Handlers<'chat'>;

const reportsPerPerson = [{ max: 50, perMs: dayMs }];

function enter(roomId: string, { uid, access }: Caller) {
  const room = parseRoomId(roomId);
  return room && belongsIn(room, uid, access) ? room : refuse('notAllowed');
}

/** Leaves only a trace of a message in its room, and stops serving its picture. */
export async function emptyMessage(
  transaction: Transaction,
  ref: DocumentReference<StoredMessage, StoredMessage>,
  { picture }: MessageContent,
  why: { hidden: true } | { takenBack: true },
) {
  const withdraw = await prepareWithdrawal(transaction, picture ? [picture.id] : []);
  withdraw();
  transaction.update(ref, { ...noContent, ...why });
}

export const takeBack: Chat['takeBack'] = ({ roomId, messageId }, caller) =>
  db.runTransaction(async (transaction) => {
    enter(roomId, caller);
    const ref = messagesIn(roomId).doc(messageId);
    const message = found(await transaction.get(ref));
    if (message.senderId !== caller.uid) refuse('notAllowed');
    if (!hasContent(message)) return;
    if (!canTakeBack({ sentAt: message.sentAt.toMillis() }, caller.now))
      refuse('tooLateToTakeBack');
    await emptyMessage(transaction, ref, message, { takenBack: true });
  });

export const report: Chat['report'] = ({ roomId, messageId, reason }, caller) =>
  retryOnConflict(async () => {
    const { uid, now } = caller;
    const { estateId } = enter(roomId, caller);
    const [{ hidden, takenBack, sentAt, ...message }, snapshot, spend] = await Promise.all([
      messagesIn(roomId).doc(messageId).get().then(found),
      reports.doc(idFrom(roomId, messageId)).get(),
      checkAllowance(`report-${uid}`, reportsPerPerson, now),
    ]);
    const earlier = snapshot.data();
    if (message.senderId === uid) refuse('notAllowed');
    if (earlier?.reporterIds.includes(uid)) return;
    if (hidden || takenBack) refuse('notFound');

    await writeIfUnchanged(spend(db.batch()), snapshot, {
      ...message,
      id: snapshot.id,
      estateId,
      roomId,
      messageId,
      sentAt: sentAt.toMillis(),
      reporterIds: [...(earlier?.reporterIds ?? []), uid],
      reasons: [...new Set([...(earlier?.reasons ?? []), reason])],
      reportedAt: earlier?.status === 'open' ? earlier.reportedAt : now,
      status: 'open',
    }).commit();
  });
