import type { DocumentReference, DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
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
import { claimFilesInBatch } from '../files/attach';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomId } from '../shared/ids';
import { refuseIfEdited } from '../shared/repeats';
import { ticketMessages, tickets } from './store';

// What the household and the office both do to a ticket. Each step adds its writes to a batch and
// gives the ticket, or null for a repeat, which changes nothing.

export interface Author {
  uid: string | null;
  side: Side;
  now: number;
}

/** Refuses a ticket that is not this caller's to change. */
type Admit = (snapshot: DocumentSnapshot<Ticket>) => Ticket;

/** Commits what `work` adds to a batch, and starts again if someone else wrote first. */
export const commitChange = (work: (batch: WriteBatch) => Promise<Ticket | null>) =>
  retryOnConflict(async () => {
    const batch = db.batch();
    if (await work(batch)) await batch.commit();
  });

export async function createTicket(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Ticket>,
  { householdId, category, text, photoIds }: ParsedInputOf<Contracts['tickets']['open']>,
  { estateId, building, unit }: Address & { estateId: string },
  { uid, side, now }: Author & { uid: string },
) {
  const asked = { householdId, category, text, authorId: uid };
  const earlier = snapshot.data();
  if (earlier) {
    const saved = { ...earlier, photoIds: earlier.photos.map(({ id }) => id) };
    refuseIfEdited(saved, { ...asked, photoIds });
    return null;
  }
  const { files, keep } = await claimFilesInBatch(photoIds, { uid, purpose: 'ticket' });
  const ticket: Ticket = {
    ...asked,
    id: snapshot.id,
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
  keep(batch);
  batch.create(snapshot.ref, ticket);
  return ticket;
}

/** Changes a ticket, and adds the line that says so to its thread. */
export function record(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Ticket>,
  change: Partial<Ticket>,
  { id = randomId(), kind, text = '' }: Pick<TicketMessage, 'kind'> & Partial<TicketMessage>,
  { uid: authorId, side, now: at }: Author,
) {
  const ticket = found(snapshot);
  const { id: ticketId, estateId } = ticket;
  writeIfUnchanged(batch, snapshot, { ...change, updatedAt: at });
  batch.create(ticketMessages.doc(id), { id, estateId, ticketId, authorId, side, kind, text, at });
  return ticket;
}

/** A ticket and one more document, in one request. */
export const readTicketWith = <Doc>(ticketId: string, other: DocumentReference<Doc>) =>
  db.getAll(tickets.doc(ticketId), other as DocumentReference) as Promise<
    [DocumentSnapshot<Ticket>, DocumentSnapshot<Doc>]
  >;

export async function addMessage(
  batch: WriteBatch,
  { ticketId, messageId: id, text }: { ticketId: string; messageId: string; text: string },
  admit: Admit,
  author: Author,
) {
  const [snapshot, sent] = await readTicketWith(ticketId, ticketMessages.doc(id));
  const ticket = admit(snapshot);
  const earlier = sent.data();
  if (earlier) {
    refuseIfEdited(earlier, { ticketId, text });
    return null;
  }
  if (ticket.status === 'closed') refuse('ticketClosed');
  const change = afterMessage(ticket, author.side, author.now);
  return record(batch, snapshot, change, { id, kind: 'text', text }, author);
}

export async function closeTicket(
  batch: WriteBatch,
  ticketId: string,
  admit: Admit,
  author: Author,
) {
  const snapshot = await tickets.doc(ticketId).get();
  const ticket = admit(snapshot);
  if (ticket.status === 'closed') return null;
  const status = move(ticketStatuses, ticket.status, 'closed');
  return record(batch, snapshot, { status }, { kind: 'closed' }, author);
}
