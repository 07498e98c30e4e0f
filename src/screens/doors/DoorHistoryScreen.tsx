import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DoorEvent } from '../../../domain/doors';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import { myOpenings } from '../../services/doors';
import { useUid } from '../../stores/session';
import { eventRow } from './wording';

function Opening({ event }: { event: DoorEvent }) {
  const { t } = useTranslation();
  const revealed = event.reveals.length > 0;
  return (
    <View className={`rounded-panel ${revealed ? 'bg-warning-tint' : 'bg-surface'}`}>
      <Row {...eventRow(event)} />
      {event.reveals.map(({ at, reason }) => (
        <Text key={at} variant="label" tone="warning" className="px-4 py-3">
          {t('doors.history.revealed', { moment: formatMoment(at), reason })}
        </Text>
      ))}
    </View>
  );
}

export function DoorHistoryScreen() {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t('doors.history.title')}
      live={useLive(myOpenings(useUid()))}
      header={
        <Text variant="caption" className="px-1">
          {t('doors.history.privacy')}
        </Text>
      }
      empty={{
        icon: 'history',
        title: t('doors.history.emptyTitle'),
        body: t('doors.history.emptyBody'),
      }}
      renderItem={(event) => <Opening event={event} />}
    />
  );
}
