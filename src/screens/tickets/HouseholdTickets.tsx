import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Household } from '../../../domain/households';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { householdTickets } from '../../services/tickets';
import { ticketRow } from './ticketRow';

/** A household's tickets under their own heading, on the office's page for it. */
export function HouseholdTickets({ household }: { household: Household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { estateId, id: householdId } = household;
  const live = useLive(
    householdTickets({ estateId, householdId, historyFrom: 0 }, { mirrored: false, pageSize: 5 }),
  );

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
