import type { RouteTable } from '../../navigation/routeTable';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';
import { OfficeNoticeScreen } from './OfficeNoticeScreen';
import { OfficeNoticesScreen } from './OfficeNoticesScreen';
import { SendNoticeScreen } from './SendNoticeScreen';

export type NoticeRoutes = {
  Notices: undefined;
  Notice: { noticeId: string };
  OfficeNotices: undefined;
  OfficeNotice: { noticeId: string };
  SendNotice: undefined;
};

export const noticeRoutes: RouteTable<NoticeRoutes> = {
  Notices: { screen: NoticesScreen, path: 'notices' },
  Notice: { screen: NoticeScreen, path: 'notices/:noticeId' },
  OfficeNotices: { screen: OfficeNoticesScreen, path: 'office/notices', needs: 'office' },
  OfficeNotice: { screen: OfficeNoticeScreen, path: 'office/notices/:noticeId', needs: 'office' },
  SendNotice: { screen: SendNoticeScreen, path: 'office/new-notice', needs: 'office' },
};
