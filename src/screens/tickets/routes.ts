import type { TicketCategory } from '../../../domain/tickets';
import type { RouteTable } from '../../navigation/routeTable';
import { NewOfficeTicketScreen } from './NewOfficeTicketScreen';
import { NewTicketScreen } from './NewTicketScreen';
import { OfficeTicketScreen } from './OfficeTicketScreen';
import { OfficeTicketsScreen } from './OfficeTicketsScreen';
import { ServiceScreen } from './ServiceScreen';
import { TicketScreen } from './TicketScreen';

export type TicketRoutes = {
  Service: undefined;
  NewTicket: { category?: TicketCategory } | undefined;
  Ticket: { ticketId: string };
  OfficeTickets: undefined;
  OfficeTicket: { ticketId: string };
  NewOfficeTicket: { householdId?: string } | undefined;
};

export const ticketRoutes: RouteTable<TicketRoutes> = {
  Service: { screen: ServiceScreen, path: 'service', needs: 'home' },
  NewTicket: { screen: NewTicketScreen, path: 'service/new', needs: 'home' },
  Ticket: { screen: TicketScreen, path: 'service/tickets/:ticketId', needs: 'home' },
  OfficeTickets: { screen: OfficeTicketsScreen, path: 'office/tickets', needs: 'office' },
  OfficeTicket: { screen: OfficeTicketScreen, path: 'office/tickets/:ticketId', needs: 'office' },
  NewOfficeTicket: { screen: NewOfficeTicketScreen, path: 'office/new-ticket', needs: 'office' },
};
