import type { RouteTable } from '../../navigation/routeTable';
import { PrivacyScreen } from './PrivacyScreen';

export type AccountRoutes = {
  Privacy: undefined;
};

export const accountRoutes: RouteTable<AccountRoutes> = {
  Privacy: { screen: PrivacyScreen, path: 'privacy' },
};
