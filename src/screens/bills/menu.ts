import type { MenuEntry } from '../../navigation/consoleMenu';

export const billMenu: MenuEntry[] = [
  {
    route: 'FrontDesk',
    group: 'money',
    icon: 'point-of-sale',
    label: 'desk.title',
    needs: 'office',
  },
  {
    route: 'OfficeBills',
    group: 'money',
    icon: 'receipt-long',
    label: 'bills.title',
    needs: 'office',
  },
  {
    route: 'BillRuns',
    group: 'money',
    icon: 'event-repeat',
    label: 'billRuns.title',
    needs: 'office',
  },
];
