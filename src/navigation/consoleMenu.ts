import type { ParseKeys } from 'i18next';
import { hasRole, type EstateRole } from '../../domain/access';
import type { IconName } from '../components/Icon';
import { useAccess } from '../stores/session';
import type { RouteParams } from './routes';

export interface MenuEntry {
  route: keyof RouteParams;
  icon: IconName;
  label: ParseKeys;
  needs: EstateRole;
}

const menu: MenuEntry[] = [
  { route: 'Console', icon: 'dashboard', label: 'console.overview', needs: 'office' },
  { route: 'Approvals', icon: 'how-to-reg', label: 'households.approvals.title', needs: 'office' },
  { route: 'Households', icon: 'groups', label: 'households.title', needs: 'office' },
  { route: 'OfficeBills', icon: 'receipt-long', label: 'bills.title', needs: 'office' },
  { route: 'OfficePayments', icon: 'payments', label: 'payments.title', needs: 'office' },
];

/** The console screens that this person may open in an estate. */
export function useConsoleMenu(estateId: string) {
  const access = useAccess();
  return menu.filter(({ needs }) => hasRole(access, estateId, needs));
}
