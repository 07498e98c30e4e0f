import { createContext, useContext } from 'react';
import type { AlertsGateway } from '../gateways/alerts';
import type { BeaconGateway } from '../gateways/beacons';
import type { PushGateway } from '../gateways/push';

export interface Gateways {
  /** A browser has none. */
  alerts?: AlertsGateway;
  /** A browser has none, and so no auto open. */
  beacons?: BeaconGateway;
  /** Without one, notices still arrive through their listeners. */
  push?: PushGateway;
}

export const GatewaysContext = createContext<Gateways>({});

export const useGateways = () => useContext(GatewaysContext);
