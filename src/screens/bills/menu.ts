import type { MenuEntry } from '../../navigation/consoleMenu';

export const billMenu: MenuEntry[] = [
  {
    route: 'OfficeBills',
    group: 'money',
    icon: 'receipt-long',
    label: 'bills.title',
    needs: 'office',
  },
];
