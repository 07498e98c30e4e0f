import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { hasRole, noAccess } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import type { Ticket, TicketNotice } from '../../../domain/tickets';
import { accessOf, users } from '../accounts/store';
import { households } from '../households/store';
import { staffOf } from '../households/team';
import { raiseNotice } from '../notices/raise';
import { writeIfUnchanged } from '../shared/conflicts';
import { found, foundIn, snapshotsOf } from '../shared/documents';
import type { Caller, Handlers } from '../shared/operations';
import { tickets } from './store';
import { addMessage, closeTicket, commitChange, createTicket, readTicketWith } from './thread';

type Tickets = Handlers<'tickets'>;

const authorOf = ({ uid, now }: Caller) => ({ uid, now, side: 'office' as const });
const within = (estateId: string) => (snapshot: DocumentSnapshot<Ticket>) =>
  foundIn(estateId, snapshot);

/** Tells the household, and the audit log, what the office did. */
const commitAnnounced = (
  kind: TicketNotice['kind'],
  { now, audit }: Caller,
  work: (batch: WriteBatch) => Promise<Ticket | null>,
) =>
  commitChange(async (batch) => {
    const ticket = await work(batch);
    if (!ticket) return null;
    const { id: ticketId, estateId, householdId, building, unit, category } = ticket;
    raiseNotice(batch, { estateId, householdId }, { kind, values: { ticketId, category } }, now);
    audit(batch, { building, unit });
    return ticket;
  });

export const openFor: Tickets['openFor'] = (input, caller) =>
  commitAnnounced('ticketOpened', caller, async (batch) => {
    const { estateId, householdId, ticketId } = input;
    const [snapshot, household] = await readTicketWith(ticketId, households.doc(householdId));
    return createTicket(batch, snapshot, input, foundIn(estateId, household), authorOf(caller));
  });

export const answer: Tickets['answer'] = (input, caller) =>
  commitAnnounced('ticketAnswered', caller, (batch) =>
    addMessage(batch, input, within(input.estateId), authorOf(caller)),
  );

export const resolve: Tickets['resolve'] = ({ estateId, ticketId }, caller) =>
  commitAnnounced('ticketClosed', caller, (batch) =>
    closeTicket(batch, ticketId, within(estateId), authorOf(caller)),
  );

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
  await commitChange(async (batch) => {
    const snapshot = await tickets.doc(ticketId).get();
    const ticket = foundIn(estateId, snapshot);
    const { status, building, unit } = ticket;
    if (status === 'closed') refuse('ticketClosed');
    writeIfUnchanged(batch, snapshot, {
      assigneeId,
      assigneeName,
      status: assigneeId ? 'inProgress' : status,
      updatedAt: now,
    });
    audit(batch, { building, unit, ...(assigneeId && { userId: assigneeId }) });
    return ticket;
  });
};

export const colleagues: Tickets['colleagues'] = async ({ estateId }) => {
  const office = await staffOf(estateId, ['clerk', 'manager']);
  const profiles = await snapshotsOf(
    users,
    office.docs.map(({ id }) => id),
  );
  return profiles
    .flatMap((profile) => profile.data() ?? [])
    .map(({ id, nickname }) => ({ id, nickname }));
};
