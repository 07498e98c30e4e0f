import type { Gateways } from '../../src/context/gateways';
import { phoneAlerts } from '../../src/gateways/phoneAlerts';
import { listedAlerts } from './listedAlerts';
import { localPush } from './localPush';
import { simulatedBeacons } from './simulatedBeacons';

export const gateways: Gateways = {
  alerts: phoneAlerts ?? listedAlerts,
  beacons: simulatedBeacons,
  push: localPush,
};
