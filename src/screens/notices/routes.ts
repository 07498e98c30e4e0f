import type { RouteTable } from '../../navigation/routeTable';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export type NoticeRoutes = {
  Notices: undefined;
  Notice: { noticeId: string };
};

export const noticeRoutes: RouteTable<NoticeRoutes> = {
  Notices: { screen: NoticesScreen, path: 'notices' },
  Notice: { screen: NoticeScreen, path: 'notices/:noticeId' },
};
