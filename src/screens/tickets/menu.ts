import type { MenuEntry } from '../../navigation/consoleMenu';
import { openTicketCount } from '../../services/tickets';

export const ticketMenu: MenuEntry[] = [
  {
    route: 'OfficeTickets',
    group: 'today',
    icon: 'build',
    label: 'tickets.tickets',
    needs: 'office',
    badge: openTicketCount,
  },
];
