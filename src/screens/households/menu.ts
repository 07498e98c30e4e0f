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
  { route: 'Slips', group: 'residents', icon: 'print', label: 'slips.title', needs: 'office' },
  { route: 'Team', group: 'estate', icon: 'badge', label: 'team.title', needs: 'manager' },
  {
    route: 'AuditLog',
    group: 'estate',
    icon: 'history',
    label: 'auditLog.title',
    needs: 'manager',
  },
  {
    route: 'EstateSettings',
    group: 'estate',
    icon: 'settings',
    label: 'team.settings.title',
    needs: 'manager',
  },
];
