import { useTranslation } from 'react-i18next';
import { formatPlate } from '../../../../domain/plate';
import { TablePage } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { useWorkplace } from '../../../context/place';
import { useChosen } from '../../../hooks/useChosen';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { formatAddress, formatMoment } from '../../../i18n/format';
import { estateVehicles } from '../../../services/parking';
import { usePlateFilter } from '../usePlateFilter';
import { staffVehicleRow, vehicleRow } from './vehicleRow';
import { VehicleSheet } from './VehicleSheet';

export function OfficeVehiclesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { status, part, noMatch, controls } = usePlateFilter(['pending', 'approved'], (each) =>
    t(`vehicles.statuses.${each}`),
  );
  const vehicles = useLive(estateVehicles(useWorkplace().estateId, status, part));
  const { chosen, choose, dismiss } = useChosen(vehicles.data);

  return (
    <>
      <TablePage
        title={t('vehicles.title')}
        header={controls}
        live={vehicles}
        empty={
          noMatch ?? {
            icon: 'directions-car',
            title: t(`vehicles.empty.${status}`),
            body: t('vehicles.empty.body'),
          }
        }
        columns={[
          { title: t('parking.plate.label'), cell: ({ plate }) => formatPlate(plate) },
          { title: t('households.household'), share: 1.2, cell: formatAddress },
          { title: t('vehicles.added'), cell: ({ createdAt }) => formatMoment(createdAt) },
          {
            title: t('vehicles.terms'),
            share: 1.4,
            cell: (vehicle) =>
              vehicle.status === 'pending' ? '–' : vehicleRow(vehicle, now).detail,
          },
          {
            title: t('common.status'),
            alignEnd: true,
            cell: (vehicle) => <Tag {...vehicleRow(vehicle, now).tag} />,
          },
        ]}
        row={(vehicle) => ({ ...staffVehicleRow(vehicle, now), onPress: () => choose(vehicle) })}
      />
      {chosen && <VehicleSheet vehicle={chosen} onClose={dismiss} />}
    </>
  );
}
