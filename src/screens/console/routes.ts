import type { RouteTable } from '../../navigation/routeTable';
import { ConsoleScreen } from './ConsoleScreen';

export type ConsoleRoutes = {
  Console: undefined;
};

export const consoleRoutes: RouteTable<ConsoleRoutes> = {
  Console: { screen: ConsoleScreen, path: 'office', needs: 'office' },
};
