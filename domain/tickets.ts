import type { StoredFile } from './files';
import type { Address } from './households';
import type { StatusTable } from './status';

export const ticketCategories = ['repair', 'complaint', 'other'] as const;
export type TicketCategory = (typeof ticketCategories)[number];

export type TicketStatus = 'open' | 'inProgress' | 'closed';

export const ticketStatuses: StatusTable<TicketStatus> = {
  open: ['inProgress', 'closed'],
  inProgress: ['closed'],
  closed: ['open'],
};

export const ticketLimits = { text: 2000, photos: 3 };
export const ratings = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof ratings)[number];

export type Side = 'household' | 'office';

export interface Ticket extends Address {
  id: string;
  estateId: string;
  householdId: string;
  /** Null once the author has deleted their account, which also empties the text and photos. */
  authorId: string | null;
  openedBy: Side;
  category: TicketCategory;
  text: string;
  photos: StoredFile[];
  status: TicketStatus;
  /** The office has had the last word. */
  answered: boolean;
  /** When `answered` last changed. Asking again does not cost a household its place in the queue. */
  waitingSince: number;
  assigneeId: string | null;
  assigneeName: string;
  rating: Rating | null;
  createdAt: number;
  updatedAt: number;
}

/** A line of a ticket's thread: something said, or a change of status. */
export interface TicketMessage {
  id: string;
  estateId: string;
  ticketId: string;
  authorId: string | null;
  side: Side;
  kind: 'text' | 'closed' | 'reopened';
  text: string;
  at: number;
}

export interface Colleague {
  id: string;
  nickname: string;
}

// A notice holds nobody's words, so it can outlive their account.
type About = { ticketId: string; category: TicketCategory };

export type TicketNotice =
  | { kind: 'ticketOpened'; values: About }
  | { kind: 'ticketAnswered'; values: About }
  | { kind: 'ticketClosed'; values: About };

/** How a ticket stands once one side has written in it. */
export function afterMessage(
  ticket: Pick<Ticket, 'status' | 'answered' | 'waitingSince'>,
  side: Side,
  now: number,
): typeof ticket {
  const answered = side === 'office';
  return {
    status: answered ? 'inProgress' : ticket.status,
    answered,
    waitingSince: answered === ticket.answered ? ticket.waitingSince : now,
  };
}
