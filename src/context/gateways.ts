import { createContext, useContext } from 'react';
import type { PushGateway } from '../gateways/push';

export interface Gateways {
  /** Without one, notices still arrive through their listeners. */
  push?: PushGateway;
}

export const GatewaysContext = createContext<Gateways>({});

export const useGateways = () => useContext(GatewaysContext);
