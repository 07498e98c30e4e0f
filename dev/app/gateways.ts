import type { Gateways } from '../../src/context/gateways';
import { localPush } from './localPush';
import { simulatedBeacons } from './simulatedBeacons';

export const gateways: Gateways = {
  beacons: simulatedBeacons,
  push: localPush,
};
