import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdTickets } from '../../services/tickets';
import { OfficeContact } from '../households/OfficeContact';
import { ticketRow } from './ticketRow';

export function ServiceScreen({ navigation }: ScreenProps<'Service'>) {
  const { t } = useTranslation();
  const home = useHome();

  return (
    <ListPage
      title={t('tickets.title')}
      live={useLive(householdTickets(home))}
      header={
        <>
          <OfficeContact estateId={home.estateId} />
          <SectionTitle>{t('tickets.yours')}</SectionTitle>
        </>
      }
      empty={{
        icon: 'build',
        tone: 'good',
        title: t('tickets.emptyTitle'),
        body: t('tickets.emptyBody'),
      }}
      renderItem={(ticket) => (
        <Row
          {...ticketRow(ticket, 'household')}
          onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
        />
      )}
      footer={
        <Button
          icon="add"
          label={t('tickets.new')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    />
  );
}
