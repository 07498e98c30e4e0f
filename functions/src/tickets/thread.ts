import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Contracts } from '../../../domain/contracts';
import type { ParsedInputOf } from '../../../domain/contracts/operation';
import { refuse } from '../../../domain/errors';
import type { Address } from '../../../domain/households';
import { move } from '../../../domain/status';
import {
  afterMessage,
  ticketStatuses,
  type Side,
  type Ticket,
  type TicketMessage,
} from '../../../domain/tickets';
import { claimFiles } from '../files/attach';
import { randomId } from '../shared/ids';
import { ticketMessages, tickets } from './store';

// What the household and the office both do to a ticket. Each step gives the ticket that it
// changed, or null for a repeat, which changes nothing.

export interface Author {
  uid: string | null;
  side: Side;
  now: number;
}

export async function createTicket(
  transaction: Transaction,
  { ticketId, householdId, category, text, photoIds }: ParsedInputOf<Contracts['tickets']['open']>,
  { estateId, building, unit }: Address & { estateId: string },
  { uid, side, now }: Author & { uid: string },
) {
  const asked = { householdId, category, text, authorId: uid };
  const earlier = (await transaction.get(tickets.doc(ticketId))).data();
  if (earlier) {
    // A repeat with edits must not pass for saved.
    const saved = { ...earlier, photoIds: earlier.photos.map(({ id }) => id) };
    return isDeepStrictEqual({ ...saved, ...asked, photoIds }, saved)
      ? null
      : refuse('alreadySaved');
  }
  const { files, keep } = await claimFiles(transaction, photoIds, { uid, purpose: 'ticket' });
  const ticket: Ticket = {
    ...asked,
    id: ticketId,
    estateId,
    building,
    unit,
    openedBy: side,
    photos: files,
    status: 'open',
    answered: false,
    waitingSince: now,
    assigneeId: null,
    assigneeName: '',
    rating: null,
    createdAt: now,
    updatedAt: now,
  };
  keep();
  transaction.create(tickets.doc(ticketId), ticket);
  return ticket;
}

/** Changes a ticket, and adds the line that says so to its thread. */
export function record(
  transaction: Transaction,
  { id: ticketId, estateId }: Ticket,
  change: Partial<Ticket>,
  { id = randomId(), kind, text = '' }: Pick<TicketMessage, 'kind'> & Partial<TicketMessage>,
  { uid: authorId, side, now: at }: Author,
) {
  transaction
    .update(tickets.doc(ticketId), { ...change, updatedAt: at })
    .create(ticketMessages.doc(id), { id, estateId, ticketId, authorId, side, kind, text, at });
}

/** `admit` refuses a ticket that is not this author's to write in. */
export async function addMessage(
  transaction: Transaction,
  { ticketId, messageId: id, text }: { ticketId: string; messageId: string; text: string },
  admit: (snapshot: DocumentSnapshot<Ticket>) => Ticket,
  author: Author,
) {
  const [snapshot, sent] = await transaction.getAll<object, object>(
    tickets.doc(ticketId),
    ticketMessages.doc(id),
  );
  const ticket = admit(snapshot as DocumentSnapshot<Ticket>);
  if (sent?.exists) {
    return sent.get('ticketId') === ticketId && sent.get('text') === text
      ? null
      : refuse('alreadySaved');
  }
  if (ticket.status === 'closed') refuse('ticketClosed');
  const change = afterMessage(ticket, author.side, author.now);
  record(transaction, ticket, change, { id, kind: 'text', text }, author);
  return ticket;
}

export function closeTicket(transaction: Transaction, ticket: Ticket, author: Author) {
  if (ticket.status === 'closed') return null;
  const status = move(ticketStatuses, ticket.status, 'closed');
  record(transaction, ticket, { status }, { kind: 'closed' }, author);
  return ticket;
}
