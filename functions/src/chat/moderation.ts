import { muteIdOf, noContent } from '../../../domain/chat';
import { hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { prepareWithdrawal } from '../files/attach';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { messagesIn, mutes, reports } from './store';

type Chat = Handlers<'chat'>;

export const hide: Chat['hide'] = ({ estateId, reportId }, { audit }) =>
  db.runTransaction(async (transaction) => {
    const ref = reports.doc(reportId);
    const report = foundIn(estateId, await transaction.get(ref));
    if (report.status === 'hidden') return;
    const message = messagesIn(report.roomId).doc(report.messageId);
    const withdraw = await prepareWithdrawal(
      transaction,
      report.picture ? [report.picture.id] : [],
    );
    withdraw();
    transaction.update(message, { ...noContent, hidden: true });
    transaction.update(ref, { status: 'hidden', picture: null });
    audit(transaction, { userId: report.senderId });
  });

export const dismiss: Chat['dismiss'] = ({ estateId, reportId }, { audit }) =>
  db.runTransaction(async (transaction) => {
    const ref = reports.doc(reportId);
    const { status, senderId } = foundIn(estateId, await transaction.get(ref));
    if (status === 'dismissed') return;
    if (status !== 'open') refuse('statusChanged');
    transaction.update(ref, { status: 'dismissed' });
    audit(transaction, { userId: senderId });
  });

export const mute: Chat['mute'] = ({ estateId, reportId, hours }, { now, audit }) =>
  db.runTransaction(async (transaction) => {
    const ref = reports.doc(reportId);
    const { status, senderId: userId } = foundIn(estateId, await transaction.get(ref));
    const id = muteIdOf(estateId, userId);
    transaction.set(mutes.doc(id), { id, estateId, userId, until: now + hours * hourMs });
    if (status !== 'hidden') transaction.update(ref, { status: 'muted' });
    audit(transaction, { userId, hours });
  });

export const unmute: Chat['unmute'] = async ({ estateId, reportId }, { audit }) => {
  const { senderId: userId } = foundIn(estateId, await reports.doc(reportId).get());
  const batch = db.batch().delete(mutes.doc(muteIdOf(estateId, userId)));
  audit(batch, { userId });
  await batch.commit();
};
