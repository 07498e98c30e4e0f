import type { MenuEntry } from '../../navigation/consoleMenu';

export const noticeMenu: MenuEntry[] = [
  {
    route: 'OfficeNotices',
    group: 'estate',
    icon: 'notifications-none',
    label: 'notices.title',
    needs: 'office',
  },
];
