import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import type { Estate } from '../../../domain/households';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { Loaded } from '../../components/Loaded';
import { GradientPanel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { estateById } from '../../services/households';
import { householdTickets } from '../../services/tickets';
import { ticketRow } from './ticketRow';

/** The first number in what the office typed, without a label or an extension beside it. */
const dialled = (phone: string) =>
  phone
    .normalize('NFKC')
    .replace(/[\s().‐-―-]/g, '')
    .match(/\+?\d{3,}/)?.[0];

function OfficeContact({ estate: { officePhone, officeHours } }: { estate: Estate }) {
  const { t } = useTranslation();
  const number = dialled(officePhone);
  return (
    <GradientPanel tone="accent">
      <View className="gap-1">
        <Text tone="white">{t('tickets.officeDesk')}</Text>
        <Text selectable variant="headline" tone="white">
          {officePhone}
        </Text>
        <Text tone="white">{officeHours}</Text>
      </View>
      {number ? (
        <Button
          kind="white"
          icon="call"
          label={t('tickets.call')}
          onPress={() => Linking.openURL(`tel:${number}`)}
        />
      ) : null}
    </GradientPanel>
  );
}

export function ServiceScreen({ navigation }: ScreenProps<'Service'>) {
  const { t } = useTranslation();
  const home = useHome();
  const estate = useLive(estateById(home.estateId));

  return (
    <ListPage
      title={t('tickets.title')}
      live={useLive(householdTickets(home))}
      header={
        <>
          <Loaded live={estate} rows={1}>
            {(data) => <OfficeContact estate={data} />}
          </Loaded>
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
