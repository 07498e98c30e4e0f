import { useNavigation } from '@react-navigation/native';
import type { Home } from '../../../domain/access';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import { ticketsInProgress } from '../../services/tickets';
import { todosFrom } from '../home/todos';
import { ticketRow } from './ticketRow';

/** The tickets that the office is working on. */
export function useTicketTodos(home: Home) {
  const navigation = useNavigation();
  return todosFrom(useLive(ticketsInProgress(home)), (tickets) =>
    tickets.map((ticket) => {
      const { tag, ...row } = ticketRow(ticket, 'household');
      const onPress = () => navigation.navigate('Ticket', { ticketId: ticket.id });
      return {
        ...row,
        id: ticket.id,
        detail: `${tag.label} · ${formatMoment(ticket.updatedAt)}`,
        onPress,
      };
    }),
  );
}
