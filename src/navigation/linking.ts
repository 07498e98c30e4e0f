import type { LinkingOptions } from '@react-navigation/native';
import { appScheme, cashierReturnLink } from '../../domain/links';
import { routes, type RouteParams } from './routes';
import type { RouteEntry } from './routeTable';
import { tabs } from './tabs';

const pathsOf = (table: Record<string, RouteEntry>) =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [appScheme],
  // That link only closes the in-app browser. The result screen is already showing.
  filter: (url) => !url.startsWith(cashierReturnLink),
  config: {
    // A screen that is opened by its link has Home behind it.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      Tabs: { screens: pathsOf(tabs) },
      ...pathsOf(routes),
    },
  },
};
