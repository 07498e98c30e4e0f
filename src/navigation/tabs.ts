import type { ParseKeys } from 'i18next';
import type { IconName } from '../components/Icon';
import { MeScreen } from '../screens/accounts/MeScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { useChatBadge } from '../screens/chat/useUnread';
import { DoorScreen } from '../screens/doors/DoorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import type { RouteEntry } from './routeTable';

export type TabRoutes = {
  Home: undefined;
  Door: undefined;
  Shop: undefined;
  Chat: undefined;
  Me: undefined;
};

export interface TabEntry extends RouteEntry {
  icon: IconName;
  label: ParseKeys;
  useBadge?: () => number;
}

export const tabs: Record<keyof TabRoutes, TabEntry> = {
  Home: { screen: HomeScreen, path: '', icon: 'home', label: 'home.title' },
  Door: {
    screen: DoorScreen,
    path: 'door',
    needs: 'home',
    icon: 'meeting-room',
    label: 'doors.tab',
  },
  Chat: {
    screen: ChatsScreen,
    path: 'chat',
    needs: 'home',
    icon: 'forum',
    label: 'chat.title',
    useBadge: useChatBadge,
  },
  Shop: { screen: ShopScreen, path: 'shop', icon: 'storefront', label: 'shop.title' },
  Me: { screen: MeScreen, path: 'me', icon: 'person', label: 'accounts.me' },
};
