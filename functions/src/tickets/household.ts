import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { homeIn } from '../../../domain/access';
import { dayMs, hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { move } from '../../../domain/status';
import { ticketStatuses, type Ticket } from '../../../domain/tickets';
import { households } from '../households/store';
import { checkAllowance, type Rate } from '../shared/allowances';
import { writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import type { Caller, Handlers } from '../shared/operations';
import { tickets } from './store';
import {
  addMessage,
  closeTicket,
  commitChange,
  createTicket,
  readTicketWith,
  record,
} from './thread';

type Tickets = Handlers<'tickets'>;

const rates = {
  ticket: [{ max: 20, perMs: dayMs }],
  'ticket-reply': [{ max: 60, perMs: hourMs }],
} satisfies Record<string, Rate[]>;

const authorOf = ({ uid, now }: Caller) => ({ uid, now, side: 'household' as const });
const homeOf = ({ access }: Caller, householdId: string) =>
  homeIn(access, householdId) ?? refuse('notAllowed');

/** A ticket of another household, or of this one's earlier residents, is as good as missing. */
const ownedBy = (caller: Caller, householdId: string) => (snapshot: DocumentSnapshot<Ticket>) => {
  const ticket = found(snapshot);
  const { historyFrom } = homeOf(caller, householdId);
  return ticket.householdId === householdId && ticket.createdAt >= historyFrom
    ? ticket
    : refuse('notFound');
};

/** Only a change counts against the allowance, so a repeat or a refusal costs nothing. */
const commitRationed = (
  kind: keyof typeof rates,
  { uid, now }: Caller,
  work: (batch: WriteBatch) => Promise<Ticket | null>,
) =>
  commitChange(async (batch) => {
    const allowance = checkAllowance(`${kind}-${uid}`, rates[kind], now);
    const [ticket] = await Promise.all([work(batch), Promise.allSettled([allowance])]);
    if (!ticket) return null;
    const spend = await allowance;
    spend(batch);
    return ticket;
  });

export const open: Tickets['open'] = (input, caller) =>
  commitRationed('ticket', caller, async (batch) => {
    const snapshot = await tickets.doc(input.ticketId).get();
    return createTicket(
      batch,
      snapshot,
      input,
      homeOf(caller, input.householdId),
      authorOf(caller),
    );
  });

export const reply: Tickets['reply'] = (input, caller) =>
  commitRationed('ticket-reply', caller, (batch) =>
    addMessage(batch, input, ownedBy(caller, input.householdId), authorOf(caller)),
  );

export const close: Tickets['close'] = ({ householdId, ticketId }, caller) =>
  commitChange((batch) =>
    closeTicket(batch, ticketId, ownedBy(caller, householdId), authorOf(caller)),
  );

export const reopen: Tickets['reopen'] = ({ householdId, ticketId }, caller) =>
  commitRationed('ticket-reply', caller, async (batch) => {
    const [snapshot, household] = await readTicketWith(ticketId, households.doc(householdId));
    const ticket = ownedBy(caller, householdId)(snapshot);
    if (ticket.status !== 'closed') return null;
    // A landlord who stayed can still read it, but its notices would go to the new tenants too.
    if (ticket.createdAt < found(household).historyFrom) refuse('ticketArchived');
    const status = move(ticketStatuses, ticket.status, 'open');
    const change = { status, answered: false, waitingSince: caller.now, rating: null };
    return record(batch, snapshot, change, { kind: 'reopened' }, authorOf(caller));
  });

export const rate: Tickets['rate'] = ({ householdId, ticketId, rating }, caller) =>
  commitChange(async (batch) => {
    const snapshot = await tickets.doc(ticketId).get();
    const ticket = ownedBy(caller, householdId)(snapshot);
    if (ticket.status !== 'closed') refuse('statusChanged');
    writeIfUnchanged(batch, snapshot, { rating });
    return ticket;
  });
