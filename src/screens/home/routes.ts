import type { RouteTable } from '../../navigation/routeTable';
import { ScanScreen } from './ScanScreen';

export type HomeRoutes = {
  Scan: undefined;
};

export const homeRoutes: RouteTable<HomeRoutes> = {
  Scan: { screen: ScanScreen, path: 'scan' },
};
