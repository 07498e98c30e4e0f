import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../../domain/tickets';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import type { Live } from '../../hooks/useLive';
import { ticketRow } from './ticketRow';

/** A household's tickets under their own heading, on the office's page for it. */
export function HouseholdTickets({
  householdId,
  live,
}: {
  householdId: string;
  live: Live<Ticket[]>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle>{t('tickets.tickets')}</SectionTitle>
      <Loaded live={live} rows={1}>
        {(tickets) =>
          tickets.map((ticket) => (
            <Row
              key={ticket.id}
              {...ticketRow(ticket, 'office')}
              onPress={() => navigation.navigate('OfficeTicket', { ticketId: ticket.id })}
            />
          ))
        }
      </Loaded>
      <MoreButton live={live} />
      <Button
        kind="soft"
        icon="add"
        label={t('tickets.new')}
        onPress={() => navigation.navigate('NewOfficeTicket', { householdId })}
      />
    </>
  );
}
