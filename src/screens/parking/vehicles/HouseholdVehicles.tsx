import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../../../domain/parking';
import { SectionTitle } from '../../../components/Panel';
import type { Live } from '../../../hooks/useLive';
import { VehicleRows } from './VehicleRows';
import { VehicleSheet } from './VehicleSheet';

/** A household's vehicles and permits, on the office's page for it. */
export function HouseholdVehicles({ vehicles }: { vehicles: Live<Vehicle[]> }) {
  const { t } = useTranslation();
  const empty = { title: t('vehicles.none'), detail: t('vehicles.empty.body') };
  return (
    <>
      <SectionTitle>{t('vehicles.title')}</SectionTitle>
      <VehicleRows live={vehicles} empty={empty} sheet={VehicleSheet} />
    </>
  );
}
