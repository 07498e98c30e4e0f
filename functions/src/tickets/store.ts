import type { Ticket, TicketMessage } from '../../../domain/tickets';
import { collectionOf } from '../shared/documents';

export const tickets = collectionOf<Ticket>('tickets');
export const ticketMessages = collectionOf<TicketMessage>('ticketMessages');
