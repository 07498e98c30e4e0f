import { useTranslation } from 'react-i18next';
import type { Door } from '../../../domain/doors';
import { sortNaturally } from '../../../domain/households';
import { everyBuilding } from '../../../domain/notices';
import { Banner } from '../../components/Message';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatBuilding, refusalText } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { estateDoors } from '../../services/doors';
import { useControllers } from './useControllers';
import { formatThreshold, noDoorsMessage } from './wording';

export function OfficeDoorsScreen({ navigation }: ScreenProps<'OfficeDoors'>) {
  const { t } = useTranslation();
  const doors = useLive(estateDoors(useWorkplace().estateId));
  const { tagOf, error } = useControllers();
  const add = { label: t('doors.office.add'), onPress: () => navigation.navigate('EditDoor') };

  const whoMayOpen = ({ buildings }: Door) =>
    buildings.includes(everyBuilding)
      ? t('doors.office.everyBuilding')
      : sortNaturally(buildings).map(formatBuilding).join(' · ');

  return (
    <TablePage
      title={t('doors.office.title')}
      actions={[{ icon: 'add', primary: true, ...add }]}
      header={error && <Banner icon="cloud-off" tone="warning" text={refusalText(error)} />}
      live={doors}
      empty={{ ...noDoorsMessage(), body: t('doors.office.emptyBody'), action: add }}
      columns={[
        { title: t('doors.fields.name'), share: 1.5, cell: (door) => door.name },
        { title: t('doors.fields.buildings'), share: 2, cell: whoMayOpen },
        {
          title: t('doors.auto.name'),
          cell: ({ beaconId, thresholdDbm }) =>
            beaconId ? formatThreshold(thresholdDbm) : t('doors.office.noBeacon'),
        },
        { title: t('common.status'), cell: (door) => <Tag {...tagOf(door)} /> },
      ]}
      row={(door) => ({
        icon: 'meeting-room',
        title: door.name,
        detail: whoMayOpen(door),
        tag: tagOf(door),
        onPress: () => navigation.navigate('EditDoor', { doorId: door.id }),
      })}
    />
  );
}
