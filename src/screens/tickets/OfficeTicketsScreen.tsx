import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ticketCategories, type Ticket } from '../../../domain/tickets';
import { Chips } from '../../components/forms/Chips';
import { Select } from '../../components/forms/Select';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress, formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { queueViews, ticketQueue, type QueueFilter } from '../../services/tickets';
import { useUid } from '../../stores/session';
import { ticketRow, ticketTag } from './ticketRow';

const views = Object.keys(queueViews) as QueueFilter['view'][];
const sinceOf = (ticket: Ticket) =>
  formatMoment(ticket.status === 'closed' ? ticket.updatedAt : ticket.waitingSince);

export function OfficeTicketsScreen({ navigation }: ScreenProps<'OfficeTickets'>) {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const [view, setView] = useState<QueueFilter['view']>('unfinished');
  const [category, setCategory] = useState<QueueFilter['category']>(null);
  const queue = useLive(ticketQueue(estateId, useUid(), { view, category }));
  const ViewPicker = wide ? Chips : Select;

  return (
    <TablePage
      title={t('tickets.tickets')}
      actions={[
        {
          icon: 'add',
          primary: true,
          label: t('tickets.new'),
          onPress: () => navigation.navigate('NewOfficeTicket'),
        },
      ]}
      header={
        <View className="flex-row flex-wrap items-center gap-2">
          <View className={wide ? 'grow-[6]' : 'grow basis-40'}>
            <ViewPicker
              label={t('common.status')}
              options={views.map((value) => ({ value, label: t(`tickets.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </View>
          <View className="grow basis-40">
            <Select
              label={t('tickets.category')}
              options={[null, ...ticketCategories].map((value) => ({
                value,
                label: t(`tickets.categories.${value ?? 'all'}`),
              }))}
              value={category}
              onChange={setCategory}
            />
          </View>
        </View>
      }
      live={queue}
      empty={{
        icon: 'task-alt',
        tone: 'good',
        title: t('tickets.queue.emptyTitle'),
        body: t('tickets.queue.emptyBody'),
      }}
      columns={[
        { title: t('households.household'), share: 1.4, cell: formatAddress },
        {
          title: t('tickets.queue.request'),
          share: 2.4,
          cell: (ticket) => ticketRow(ticket, 'office').title,
        },
        {
          title: t('tickets.category'),
          cell: (ticket) => t(`tickets.categories.${ticket.category}`),
        },
        { title: t('tickets.assignee'), share: 1.2, cell: (ticket) => ticket.assigneeName || '–' },
        {
          title: t('common.status'),
          share: 1.2,
          cell: (ticket) => <Tag {...ticketTag(ticket, 'office')} />,
        },
        { title: t('tickets.queue.since'), share: 1.3, cell: sinceOf },
      ]}
      row={(ticket) => ({
        ...ticketRow(ticket, 'office'),
        detail: `${formatAddress(ticket)} · ${sinceOf(ticket)}`,
        onPress: () => navigation.navigate('OfficeTicket', { ticketId: ticket.id }),
      })}
    />
  );
}
