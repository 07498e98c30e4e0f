import type { SmsGateway } from './accounts/gateway';
import type { DoorGateway } from './doors/gateway';
import type { BarrierGateway } from './parking/gateway';
import type { PaymentGateway } from './payments/gateway';

/** The outside world, as the server knows it. An entry point hands these in. */
export interface Gateways {
  door: DoorGateway;
  barrier: BarrierGateway;
  payment: PaymentGateway;
  sms: SmsGateway;
}

/** A request from outside, untouched, since its signature covers the exact bytes. */
export interface SignedRequest {
  body: string;
  headers: Record<string, string>;
}
