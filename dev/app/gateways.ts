import type { Gateways } from '../../src/context/gateways';
import { localPush } from './localPush';

export const gateways: Gateways = {
  push: localPush,
};
