import type { MenuEntry } from '../../navigation/consoleMenu';

export const consoleMenu: MenuEntry[] = [
  {
    route: 'Console',
    group: 'today',
    icon: 'dashboard',
    label: 'console.overview',
    needs: 'office',
  },
];
