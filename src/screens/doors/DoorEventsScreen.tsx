import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamelessEvent } from '../../../domain/doors';
import { Select } from '../../components/forms/Select';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { estateDoors, namelessEvents } from '../../services/doors';
import { EventSheet } from './EventSheet';
import { doorOption, eventRow } from './wording';

const tones = { opened: 'good', denied: 'bad', offline: 'warning' } as const;

export function DoorEventsScreen({ navigation, route }: ScreenProps<'DoorEvents'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const doorId = route.params?.doorId;
  const doors = useLive(estateDoors(estateId)).data ?? [];
  const events = useLive(namelessEvents(estateId, doorId ?? null));
  const [chosen, setChosen] = useState<NamelessEvent | null>(null);
  const tagOf = ({ result }: NamelessEvent) => ({
    label: t(`doors.results.${result}`),
    tone: tones[result],
  });

  return (
    <>
      <TablePage
        title={t('doors.events.title')}
        actions={[{ icon: 'refresh', label: t('doors.events.refresh'), onPress: events.retry }]}
        header={
          <>
            <Select
              label={t('doors.events.door')}
              options={[
                { value: undefined, label: t('doors.events.allDoors') },
                ...doors.map(doorOption),
              ]}
              value={doorId}
              onChange={(value) => navigation.setParams({ doorId: value })}
            />
            <Text variant="caption" className="px-1">
              {t('doors.events.privacy')}
            </Text>
          </>
        }
        live={events}
        empty={{
          icon: 'history',
          title: t('doors.events.emptyTitle'),
          body: t('doors.events.emptyBody'),
        }}
        columns={[
          { title: t('doors.events.door'), share: 1.5, cell: (event) => event.doorName },
          { title: t('doors.events.time'), cell: (event) => formatMoment(event.at) },
          { title: t('doors.events.method'), cell: (event) => t(`doors.methods.${event.method}`) },
          { title: t('doors.events.result'), cell: (event) => <Tag {...tagOf(event)} /> },
        ]}
        row={(event) => ({
          ...eventRow(event),
          tag: tagOf(event),
          onPress: () => setChosen(event),
        })}
      />
      {chosen && <EventSheet event={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
