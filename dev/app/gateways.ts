import type { Gateways } from '../../src/context/gateways';
import { phoneAlerts } from '../../src/gateways/phoneAlerts';
import { listedAlerts } from './listedAlerts';
import { localPush } from './localPush';

export const gateways: Gateways = {
  alerts: phoneAlerts ?? listedAlerts,
  push: localPush,
};
