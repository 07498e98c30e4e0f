import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ratings, type Rating, type Ticket } from '../../../domain/tickets';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useHome } from '../../context/place';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { ticketById } from '../../services/tickets';
import { TicketPage } from './TicketPage';

function Star({ ticket, rating }: { ticket: Ticket; rating: Rating }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { run, busy } = useAction(async () => {
    await call('tickets', 'rate', { householdId: ticket.householdId, ticketId: ticket.id, rating });
    toast(t('tickets.rating.thanks'));
  });
  const lit = busy || rating <= (ticket.rating ?? 0);

  return (
    <Tappable
      role="radio"
      aria-checked={rating === ticket.rating}
      aria-label={t('tickets.rating.stars', { count: rating })}
      onPress={run}
      className="h-[60px] max-w-[60px] flex-1 items-center justify-center active:opacity-70"
    >
      <Icon name={lit ? 'star' : 'star-border'} tone={lit ? 'warning' : 'muted'} size={34} />
    </Tappable>
  );
}

function Outcome({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function reopen() {
    await call('tickets', 'reopen', { householdId: ticket.householdId, ticketId: ticket.id });
    toast(t('tickets.reopened'));
  }

  return (
    <Panel>
      <Text variant="heading" className="text-center">
        {t('tickets.rating.ask')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('tickets.rating.ask')}
        className="flex-row justify-center"
      >
        {ratings.map((rating) => (
          <Star key={rating} ticket={ticket} rating={rating} />
        ))}
      </View>
      <Button kind="soft" icon="replay" needsNetwork label={t('tickets.reopen')} onPress={reopen} />
    </Panel>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const live = useLive(ticketById(route.params.ticketId, useHome()));
  return (
    <TicketPage title={t('tickets.ticket')} live={live} side="household">
      {(ticket) => ticket.status === 'closed' && <Outcome ticket={ticket} />}
    </TicketPage>
  );
}
