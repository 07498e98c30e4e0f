import { sortNaturally } from '../../domain/households';
import { formatBuilding } from '../i18n/format';
import { estateById } from '../services/households';
import { useLive } from './useLive';

/** An estate's buildings, for a picker. */
export function useBuildingOptions(estateId: string) {
  const estate = useLive(estateId ? estateById(estateId) : null);
  return sortNaturally(estate.data?.buildings ?? []).map((building) => ({
    value: building,
    label: formatBuilding(building),
  }));
}
