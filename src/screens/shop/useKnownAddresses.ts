import { formatPhone } from '../../../domain/phone';
import type { SavedAddress } from '../../../domain/shop';
import { formatAddress } from '../../i18n/format';
import { useAccess, useCurrentHome } from '../../stores/session';

/** What checkout can fill in: the current household, others in the estate, then saved addresses. */
export function useKnownAddresses(estateId: string, saved: SavedAddress[]): SavedAddress[] {
  const current = useCurrentHome();
  const homes = Object.values(useAccess().homes)
    .filter((home) => home.estateId === estateId)
    .sort((a, b) => Number(b === current) - Number(a === current));
  return [
    ...homes.map((home) => ({ id: home.householdId, address: formatAddress(home), phone: '' })),
    ...saved.map((each) => ({ ...each, phone: formatPhone(each.phone) })),
  ];
}
