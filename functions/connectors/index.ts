import type { Gateways } from '../src/gateways';
import type { Setting } from '../src/shared/settings';
import { barrierConnector } from './barrier';
import { doorConnector } from './door';
import { paymentConnector } from './payment';
import { smsConnector } from './sms';

export const createConnectors = (setting: Setting): Gateways => ({
  door: doorConnector(setting),
  barrier: barrierConnector(setting),
  payment: paymentConnector(setting),
  sms: smsConnector(setting),
});
