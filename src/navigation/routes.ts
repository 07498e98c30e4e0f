import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountRoutes, type AccountRoutes } from '../screens/accounts/routes';
import { billRoutes, type BillRoutes } from '../screens/bills/routes';
import { chatRoutes, type ChatRoutes } from '../screens/chat/routes';
import { consoleRoutes, type ConsoleRoutes } from '../screens/console/routes';
import { doorRoutes, type DoorRoutes } from '../screens/doors/routes';
import { homeRoutes, type HomeRoutes } from '../screens/home/routes';
import { householdRoutes, type HouseholdRoutes } from '../screens/households/routes';
import { noticeRoutes, type NoticeRoutes } from '../screens/notices/routes';
import { parkingRoutes, type ParkingRoutes } from '../screens/parking/routes';
import { paymentRoutes, type PaymentRoutes } from '../screens/payments/routes';
import { postingRoutes, type PostingRoutes } from '../screens/postings/routes';
import { shopRoutes, type ShopRoutes } from '../screens/shop/routes';
import { ticketRoutes, type TicketRoutes } from '../screens/tickets/routes';
import { voteRoutes, type VoteRoutes } from '../screens/votes/routes';
import type { RouteEntry } from './routeTable';
import type { TabRoutes } from './tabs';

type EntryRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type RouteParams = EntryRoutes &
  AccountRoutes &
  BillRoutes &
  ChatRoutes &
  ConsoleRoutes &
  DoorRoutes &
  HomeRoutes &
  HouseholdRoutes &
  NoticeRoutes &
  ParkingRoutes &
  PaymentRoutes &
  PostingRoutes &
  ShopRoutes &
  TicketRoutes &
  VoteRoutes;

/** Every signed-in screen that is not a tab. */
export const routes: Record<string, RouteEntry> = {
  ...accountRoutes,
  ...billRoutes,
  ...chatRoutes,
  ...consoleRoutes,
  ...doorRoutes,
  ...homeRoutes,
  ...householdRoutes,
  ...noticeRoutes,
  ...parkingRoutes,
  ...paymentRoutes,
  ...postingRoutes,
  ...voteRoutes,
  ...shopRoutes,
  ...ticketRoutes,
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is typed
    interface RootParamList extends RouteParams {}
  }
}
