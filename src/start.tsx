import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { App } from '../App';
import { pressChoicesWithSpace } from './components/spaceKey';
import { followAlerts } from './services/alerts';
import { connectBackend, type Backend } from './services/backend';
import { followSession } from './services/session';

/** Starts the app on the backend and the gateways that an entry point hands in. */
export function start({ gateways, Frame, ...backend }: Backend & ComponentProps<typeof App>) {
  void preventAutoHideAsync();
  pressChoicesWithSpace();
  connectBackend(backend);
  void followSession();
  if (gateways.alerts) void followAlerts(gateways.alerts);
  registerRootComponent(() => <App gateways={gateways} Frame={Frame} />);
}
