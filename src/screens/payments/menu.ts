import type { MenuEntry } from '../../navigation/consoleMenu';

export const paymentMenu: MenuEntry[] = [
  {
    route: 'OfficePayments',
    group: 'money',
    icon: 'payments',
    label: 'payments.title',
    needs: 'office',
  },
];
