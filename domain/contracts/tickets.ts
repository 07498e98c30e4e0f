import { z } from 'zod';
import { because } from '../errors';
import { freshId, id, text } from '../fields';
import { fileIds } from '../files';
import { ratings, ticketCategories, ticketLimits, type Colleague } from '../tickets';
import { returns, type AreaContract } from './operation';

export type TicketRefusal = 'ticketClosed' | 'ticketArchived' | 'notAColleague';

export const ticketFields = z.object({
  householdId: id,
  category: z.enum(ticketCategories, because('required')),
  text: text(ticketLimits.text),
});

const newTicket = ticketFields.extend({
  ticketId: freshId,
  photoIds: fileIds(ticketLimits.photos),
});
const ownTicket = z.object({ householdId: id, ticketId: id });
const estateTicket = z.object({ estateId: id, ticketId: id });
const message = { messageId: freshId, text: text(ticketLimits.text) };

export const tickets = {
  open: { who: 'member', input: newTicket },
  reply: { who: 'member', input: ownTicket.extend(message) },
  close: { who: 'member', input: ownTicket },
  reopen: { who: 'member', input: ownTicket },
  rate: { who: 'member', input: ownTicket.extend({ rating: z.literal(ratings) }) },
  openFor: { who: 'office', input: newTicket.extend({ estateId: id }) },
  answer: { who: 'office', input: estateTicket.extend(message) },
  assign: { who: 'office', input: estateTicket.extend({ assigneeId: id.nullable() }) },
  resolve: { who: 'office', input: estateTicket },
  colleagues: { who: 'office', input: z.object({ estateId: id }), result: returns<Colleague[]>() },
} satisfies AreaContract;
