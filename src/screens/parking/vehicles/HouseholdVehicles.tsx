import { useTranslation } from 'react-i18next';
import type { Household } from '../../../../domain/households';
import { SectionTitle } from '../../../components/Panel';
import { useLive } from '../../../hooks/useLive';
import { householdVehicles } from '../../../services/parking';
import { VehicleRows } from './VehicleRows';
import { VehicleSheet } from './VehicleSheet';

/** A household's vehicles and permits, on the office's page for it. */
export function HouseholdVehicles({ household }: { household: Household }) {
  const { t } = useTranslation();
  const key = { estateId: household.estateId, householdId: household.id };
  const vehicles = useLive(householdVehicles(key, { mirrored: false }));
  const empty = { title: t('vehicles.none'), detail: t('vehicles.empty.body') };
  return (
    <>
      <SectionTitle>{t('vehicles.title')}</SectionTitle>
      <VehicleRows live={vehicles} empty={empty} sheet={VehicleSheet} />
    </>
  );
}
