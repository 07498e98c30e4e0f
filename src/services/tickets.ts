import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import {
  ticketCategories,
  type Ticket,
  type TicketCategory,
  type TicketMessage,
  type TicketStatus,
} from '../../domain/tickets';
import { collectionAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { countOf, fetched, liveDoc, liveList, refetched } from './live/sources';

type HouseholdKey = Pick<Home, 'estateId' | 'householdId' | 'historyFrom'>;

const ticketsIn = (estateId: string) =>
  query(collectionAt('tickets'), where('estateId', '==', estateId));

const ticketsOf = ({ estateId, householdId, historyFrom }: HouseholdKey) =>
  query(
    ticketsIn(estateId),
    where('householdId', '==', householdId),
    where('createdAt', '>=', historyFrom),
    orderBy('createdAt', 'desc'),
  );

export const householdTickets = (
  household: HouseholdKey,
  options = { mirrored: true, pageSize: 12 },
) =>
  livePages<Ticket>(
    `householdTickets:${household.householdId}:${household.historyFrom}`,
    () => ticketsOf(household),
    options,
  );

export const ticketsInProgress = (home: Home) =>
  liveList<Ticket>(
    `ticketsInProgress:${home.householdId}:${home.historyFrom}`,
    () => query(ticketsOf(home), where('status', '==', 'inProgress'), limit(2)),
    { mirrored: true },
  );

export const ticketById = (ticketId: string, home: Home | null) =>
  liveDoc<Ticket>(`tickets/${ticketId}`, {
    listedIn: home ? [householdTickets(home), ticketsInProgress(home)] : [],
  });

export const threadOf = (ticketId: string, { mirrored }: { mirrored: boolean }) =>
  livePages<TicketMessage>(
    `threadOf:${ticketId}`,
    () =>
      query(
        collectionAt('ticketMessages'),
        where('ticketId', '==', ticketId),
        orderBy('at', 'desc'),
      ),
    { mirrored },
  );

export const queueViews = {
  unfinished: ['open', 'inProgress'],
  open: ['open'],
  inProgress: ['inProgress'],
  mine: ['open', 'inProgress'],
  closed: ['closed'],
} satisfies Record<string, TicketStatus[]>;

export interface QueueFilter {
  view: keyof typeof queueViews;
  category: TicketCategory | null;
}

/** Those who wait for an answer come first, the longest waiting at the top. */
export const ticketQueue = (estateId: string, uid: string, { view, category }: QueueFilter) =>
  livePages<Ticket>(`ticketQueue:${estateId}:${view}:${category}`, () =>
    query(
      ticketsIn(estateId),
      // Always filtering on both lets every choice share an index.
      where('status', 'in', queueViews[view]),
      where('category', 'in', category ? [category] : ticketCategories),
      ...(view === 'mine' ? [where('assigneeId', '==', uid)] : []),
      ...(view === 'closed'
        ? [orderBy('updatedAt', 'desc')]
        : [orderBy('answered'), orderBy('waitingSince')]),
    ),
  );

/** Tickets that nobody has answered or taken yet. */
export const openTicketCount = (estateId: string) =>
  refetched(
    `openTicketCount:${estateId}`,
    () => [query(ticketsIn(estateId), orderBy('updatedAt', 'desc'), limit(3))],
    () => countOf(query(ticketsIn(estateId), where('status', '==', 'open'))),
  );

export const colleaguesIn = (estateId: string) =>
  fetched(`colleaguesIn:${estateId}`, () => call('tickets', 'colleagues', { estateId }));
