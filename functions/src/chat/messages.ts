import { belongsIn, canTakeBack, hasContent, noContent, parseRoomId } from '../../../domain/chat';
import { dayMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { prepareWithdrawal } from '../files/attach';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import type { Caller, Handlers } from '../shared/operations';
import { messagesIn, reports } from './store';

type Chat = Handlers<'chat'>;

const reportsPerPerson = [{ max: 50, perMs: dayMs }];

const reportOn = (roomId: string, messageId: string) => reports.doc(idFrom(roomId, messageId));

function enter(roomId: string, { uid, access }: Caller) {
  const room = parseRoomId(roomId);
  return room && belongsIn(room, uid, access) ? room : refuse('notAllowed');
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
    // A reported picture stays for the office to judge, until the sweep finds it in no message.
    if (message.picture && !(await transaction.get(reportOn(roomId, messageId))).exists) {
      const withdraw = await prepareWithdrawal(transaction, [message.picture.id]);
      withdraw();
    }
    transaction.update(ref, { ...noContent, takenBack: true });
  });

export const report: Chat['report'] = ({ roomId, messageId, reason }, caller) =>
  retryOnConflict(async () => {
    const { uid, now } = caller;
    const { estateId } = enter(roomId, caller);
    const [message, snapshot, spend] = await Promise.all([
      messagesIn(roomId).doc(messageId).get().then(found),
      reportOn(roomId, messageId).get(),
      checkAllowance(`report-${uid}`, reportsPerPerson, now),
    ]);
    const { senderId, nickname, avatarId, building, text, picture, sentAt } = message;
    const earlier = snapshot.data();
    if (senderId === uid) refuse('notAllowed');
    if (earlier?.reporterIds.includes(uid)) return;
    if (!hasContent(message)) refuse('notFound');

    await writeIfUnchanged(spend(db.batch()), snapshot, {
      id: snapshot.id,
      estateId,
      roomId,
      messageId,
      senderId,
      nickname,
      avatarId,
      building,
      text,
      picture,
      sentAt: sentAt.toMillis(),
      reporterIds: [...(earlier?.reporterIds ?? []), uid],
      reasons: [...new Set([...(earlier?.reasons ?? []), reason])],
      reportedAt: earlier?.status === 'open' ? earlier.reportedAt : now,
      status: 'open',
    }).commit();
  });
