import type { RouteTable } from '../../navigation/routeTable';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ChatReportScreen } from './ChatReportScreen';
import { ChatReportsScreen } from './ChatReportsScreen';
import { RoomScreen } from './RoomScreen';

export type ChatRoutes = {
  Room: { roomId: string };
  BlockedPeople: undefined;
  ChatReports: undefined;
  ChatReport: { reportId: string };
};

export const chatRoutes: RouteTable<ChatRoutes> = {
  Room: { screen: RoomScreen, path: 'chat/:roomId', needs: 'home' },
  BlockedPeople: { screen: BlockedPeopleScreen, path: 'blocked-people' },
  ChatReports: { screen: ChatReportsScreen, path: 'office/chat-reports', needs: 'office' },
  ChatReport: { screen: ChatReportScreen, path: 'office/chat-reports/:reportId', needs: 'office' },
};
