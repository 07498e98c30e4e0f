import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { carParkOf } from '../../../domain/parking';
import { TintedIcon } from '../../components/Icon';
import { Waiting } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { carParkIn } from '../../services/parking';
import { useIsOffline } from '../../stores/connection';
import { tariffText } from './wording';

/** The free spaces and the tariff. Offline it is left out, since an old count would mislead. */
export function SpacesPanel({ estateId }: { estateId: string }) {
  const { t } = useTranslation();
  const live = useLive(carParkIn(estateId));
  if (useIsOffline()) return null;
  if (live.data === undefined) return <Waiting live={live} rows={1} />;

  const { free, occupied, spaces, tariff } = carParkOf(live.data);
  const taken = t('parking.spaces.taken', { occupied, spaces });
  const count = free ? t('parking.spaces.free', { count: free }) : t('parking.spaces.full');

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <TintedIcon name="local-parking" tone={free === 0 ? 'bad' : 'sky'} />
        <View className="flex-1">
          <Text variant="title">{free === null ? t('parking.spaces.uncounted') : count}</Text>
          {free !== null && <Text variant="caption">{taken}</Text>}
        </View>
      </View>
      {free !== null && <ProgressBar label={taken} share={occupied / spaces} />}
      <Text variant="caption">{tariffText(tariff)}</Text>
    </Panel>
  );
}
