import { FieldPath } from 'firebase-admin/firestore';
import { hasRole, noAccess } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import type { Ticket, TicketNotice } from '../../../domain/tickets';
import { accessOf, users } from '../accounts/store';
import { households } from '../households/store';
import { raiseNotice } from '../notices/raise';
import { found, foundIn, type Writer } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';
import { tickets } from './store';
import { addMessage, closeTicket, createTicket } from './thread';

type Tickets = Handlers<'tickets'>;

const maxColleagues = 200;

const authorOf = ({ uid, now }: Caller) => ({ uid, now, side: 'office' as const });

/** Tells the household, and the audit log, what the office did. */
function announce(
  writer: Writer,
  ticket: Ticket | null,
  kind: TicketNotice['kind'],
  { now, audit }: Caller,
) {
  if (!ticket) return;
  const { id: ticketId, estateId, householdId, building, unit, category } = ticket;
  raiseNotice(writer, { estateId, householdId }, { kind, values: { ticketId, category } }, now);
  audit(writer, { building, unit });
}

export const openFor: Tickets['openFor'] = async (input, caller) => {
  const household = foundIn(input.estateId, await households.doc(input.householdId).get());
  await db.runTransaction(async (transaction) => {
    const ticket = await createTicket(transaction, input, household, authorOf(caller));
    announce(transaction, ticket, 'ticketOpened', caller);
  });
};

export const answer: Tickets['answer'] = (input, caller) =>
  db.runTransaction(async (transaction) => {
    const ticket = await addMessage(
      transaction,
      input,
      (snapshot) => foundIn(input.estateId, snapshot),
      authorOf(caller),
    );
    announce(transaction, ticket, 'ticketAnswered', caller);
  });

export const resolve: Tickets['resolve'] = ({ estateId, ticketId }, caller) =>
  db.runTransaction(async (transaction) => {
    const ticket = foundIn(estateId, await transaction.get(tickets.doc(ticketId)));
    announce(
      transaction,
      closeTicket(transaction, ticket, authorOf(caller)),
      'ticketClosed',
      caller,
    );
  });

async function colleagueName(uid: string, estateId: string) {
  const [user, access] = await Promise.all([users.doc(uid).get(), accessOf(uid).get()]);
  if (!hasRole(access.data() ?? noAccess, estateId, 'office')) refuse('notAColleague');
  return found(user).nickname;
}

export const assign: Tickets['assign'] = async (
  { estateId, ticketId, assigneeId },
  { now, audit },
) => {
  const assigneeName = assigneeId ? await colleagueName(assigneeId, estateId) : '';
  await db.runTransaction(async (transaction) => {
    const ref = tickets.doc(ticketId);
    const { status, building, unit } = foundIn(estateId, await transaction.get(ref));
    if (status === 'closed') refuse('ticketClosed');
    transaction.update(ref, {
      assigneeId,
      assigneeName,
      status: assigneeId ? 'inProgress' : status,
      updatedAt: now,
    });
    audit(transaction, { building, unit, ...(assigneeId && { userId: assigneeId }) });
  });
};

export const colleagues: Tickets['colleagues'] = async ({ estateId }, { uid }) => {
  const office = await accessOf(uid)
    .parent.where(new FieldPath('estates', estateId, 'duty'), 'in', ['clerk', 'manager'])
    .limit(maxColleagues)
    .get();
  const profiles = await Promise.all(office.docs.map(({ id }) => users.doc(id).get()));
  return profiles
    .flatMap((profile) => profile.data() ?? [])
    .map(({ id, nickname }) => ({ id, nickname }));
};
