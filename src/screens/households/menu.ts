import type { MenuEntry } from '../../navigation/consoleMenu';
import { applicationCount } from '../../services/households';

export const householdMenu: MenuEntry[] = [
  {
    route: 'Approvals',
    group: 'today',
    icon: 'how-to-reg',
    label: 'households.approvals.title',
    needs: 'office',
    badge: applicationCount,
  },
  {
    route: 'Households',
    group: 'residents',
    icon: 'groups',
    label: 'households.title',
    needs: 'office',
  },
];
