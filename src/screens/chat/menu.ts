import type { MenuEntry } from '../../navigation/consoleMenu';
import { openReportCount } from '../../services/chat';

export const chatMenu: MenuEntry[] = [
  {
    route: 'ChatReports',
    group: 'today',
    icon: 'flag',
    label: 'chat.reports.title',
    needs: 'office',
    badge: openReportCount,
  },
];
