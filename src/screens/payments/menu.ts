import type { MenuEntry } from '../../navigation/consoleMenu';

export const paymentMenu: MenuEntry[] = [
  {
    route: 'OfficePayments',
    group: 'money',
    icon: 'payments',
    label: 'payments.title',
    needs: 'office',
  },
  {
    route: 'Reconciliation',
    group: 'money',
    icon: 'balance',
    label: 'books.reconciliation',
    needs: 'office',
  },
];
