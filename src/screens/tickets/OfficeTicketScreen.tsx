import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ticket } from '../../../domain/tickets';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/modals/Sheet';
import { Portrait } from '../../components/Portrait';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { colleaguesIn, ticketById } from '../../services/tickets';
import { TicketPage } from './TicketPage';

function AssignSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const live = useLive(colleaguesIn(ticket.estateId));

  async function assign(assigneeId: string | null) {
    await call('tickets', 'assign', { estateId: ticket.estateId, ticketId: ticket.id, assigneeId });
    onClose();
    toast(t('common.saved'));
  }

  return (
    <Sheet title={t('tickets.assign')} onClose={onClose}>
      <Loaded live={live} rows={2}>
        {(colleagues) =>
          colleagues.map(({ id, nickname }) => (
            <Row
              key={id}
              leading={<Portrait userId={id} nickname={nickname} />}
              title={nickname}
              tag={
                id === ticket.assigneeId
                  ? { tone: 'accent', label: t('tickets.assignee') }
                  : undefined
              }
              onPress={() => assign(id)}
            />
          ))
        }
      </Loaded>
      {ticket.assigneeId ? (
        <Button kind="plain" label={t('tickets.unassign')} onPress={() => assign(null)} />
      ) : null}
    </Sheet>
  );
}

export function OfficeTicketScreen({ navigation, route }: ScreenProps<'OfficeTicket'>) {
  const { t } = useTranslation();
  const live = useLive(ticketById(route.params.ticketId, null));
  const [assigning, setAssigning] = useState(false);

  return (
    <TicketPage
      title={live.data ? formatAddress(live.data) : t('tickets.ticket')}
      live={live}
      side="office"
    >
      {(ticket) => (
        <>
          {ticket.rating && (
            <Row
              icon="star"
              tone="warning"
              title={t('tickets.rating.given')}
              value={t('tickets.rating.stars', { count: ticket.rating })}
            />
          )}
          <View className="flex-row flex-wrap gap-2">
            {ticket.status !== 'closed' && (
              <Button
                kind="soft"
                className="grow"
                icon="person-add-alt"
                needsNetwork
                label={t('tickets.assign')}
                onPress={() => setAssigning(true)}
              />
            )}
            <Button
              kind="soft"
              className="grow"
              icon="home"
              label={t('tickets.toHousehold')}
              onPress={() => navigation.navigate('Household', { householdId: ticket.householdId })}
            />
          </View>
          {assigning && <AssignSheet ticket={ticket} onClose={() => setAssigning(false)} />}
        </>
      )}
    </TicketPage>
  );
}
