import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountRoutes, type AccountRoutes } from '../screens/accounts/routes';
import { billRoutes, type BillRoutes } from '../screens/bills/routes';
import { chatRoutes, type ChatRoutes } from '../screens/chat/routes';
import { consoleRoutes, type ConsoleRoutes } from '../screens/console/routes';
import { homeRoutes, type HomeRoutes } from '../screens/home/routes';
import { householdRoutes, type HouseholdRoutes } from '../screens/households/routes';
import { noticeRoutes, type NoticeRoutes } from '../screens/notices/routes';
import { paymentRoutes, type PaymentRoutes } from '../screens/payments/routes';
import { ticketRoutes, type TicketRoutes } from '../screens/tickets/routes';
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
  HomeRoutes &
  HouseholdRoutes &
  NoticeRoutes &
  PaymentRoutes &
  TicketRoutes;

/** Every signed-in screen that is not a tab. */
export const routes: Record<string, RouteEntry> = {
  ...accountRoutes,
  ...billRoutes,
  ...chatRoutes,
  ...consoleRoutes,
  ...homeRoutes,
  ...householdRoutes,
  ...noticeRoutes,
  ...paymentRoutes,
  ...ticketRoutes,
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is typed
    interface RootParamList extends RouteParams {}
  }
}
