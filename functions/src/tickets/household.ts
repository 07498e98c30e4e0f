import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { homeIn } from '../../../domain/access';
import { dayMs, hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { move } from '../../../domain/status';
import { ticketStatuses, type Ticket } from '../../../domain/tickets';
import { households } from '../households/store';
import { spendAllowance } from '../shared/allowances';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';
import { tickets } from './store';
import { addMessage, closeTicket, createTicket, record } from './thread';

type Tickets = Handlers<'tickets'>;

const newTickets = [{ max: 20, perMs: dayMs }];
const followUps = [{ max: 60, perMs: hourMs }];

const authorOf = ({ uid, now }: Caller) => ({ uid, now, side: 'household' as const });
const homeOf = ({ access }: Caller, householdId: string) =>
  homeIn(access, householdId) ?? refuse('notAllowed');
const spendFollowUp = ({ uid, now }: Caller) =>
  spendAllowance(`ticket-reply-${uid}`, followUps, now);

/** A ticket of another household, or of this one's earlier residents, is as good as missing. */
const ownedBy = (caller: Caller, householdId: string) => (snapshot: DocumentSnapshot<Ticket>) => {
  const ticket = found(snapshot);
  const { historyFrom } = homeOf(caller, householdId);
  return ticket.householdId === householdId && ticket.createdAt >= historyFrom
    ? ticket
    : refuse('notFound');
};

export const open: Tickets['open'] = async (input, caller) => {
  await spendAllowance(`ticket-${caller.uid}`, newTickets, caller.now);
  await db.runTransaction((transaction) =>
    createTicket(transaction, input, homeOf(caller, input.householdId), authorOf(caller)),
  );
};

export const reply: Tickets['reply'] = async (input, caller) => {
  await spendFollowUp(caller);
  await db.runTransaction((transaction) =>
    addMessage(transaction, input, ownedBy(caller, input.householdId), authorOf(caller)),
  );
};

export const close: Tickets['close'] = ({ householdId, ticketId }, caller) =>
  db.runTransaction(async (transaction) => {
    const ticket = await transaction.get(tickets.doc(ticketId)).then(ownedBy(caller, householdId));
    closeTicket(transaction, ticket, authorOf(caller));
  });

export const reopen: Tickets['reopen'] = async ({ householdId, ticketId }, caller) => {
  const [{ historyFrom }] = await Promise.all([
    households.doc(householdId).get().then(found),
    spendFollowUp(caller),
  ]);
  await db.runTransaction(async (transaction) => {
    const ticket = await transaction.get(tickets.doc(ticketId)).then(ownedBy(caller, householdId));
    if (ticket.status !== 'closed') return;
    // A landlord who stayed can still read it, but its notices would go to the new tenants too.
    if (ticket.createdAt < historyFrom) refuse('ticketArchived');
    const status = move(ticketStatuses, ticket.status, 'open');
    const change = { status, answered: false, waitingSince: caller.now, rating: null };
    record(transaction, ticket, change, { kind: 'reopened' }, authorOf(caller));
  });
};

export const rate: Tickets['rate'] = ({ householdId, ticketId, rating }, caller) =>
  db.runTransaction(async (transaction) => {
    const ref = tickets.doc(ticketId);
    const { status } = await transaction.get(ref).then(ownedBy(caller, householdId));
    if (status !== 'closed') refuse('statusChanged');
    transaction.update(ref, { rating });
  });
