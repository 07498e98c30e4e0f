import type { Payment, Refund } from '../../../domain/payments';
import type { SignedRequest } from '../gateways';

export interface NewTrade extends Pick<Payment, 'amountFen' | 'payee' | 'expiresAt'> {
  tradeNo: string;
  description: string;
  notifyUrl: string;
  returnUrl: string;
}

/** The provider's signed word that it took the money. */
export interface PaidTrade {
  tradeNo: string;
  providerTradeNo: string;
  amountFen: number;
}

/** `notFound` does not prove a trade dead: some providers know it only once the payer proceeds. */
export type TradeState =
  { state: 'unpaid' | 'paying' | 'closed' | 'notFound' } | ({ state: 'paid' } & PaidTrade);

export type CloseOutcome = 'closed' | 'alreadyPaid' | 'retryLater' | 'notFound';

export interface RefundOrder {
  tradeNo: string;
  refundNo: string;
  amountFen: number;
}

/** Every call is safe to repeat with the same numbers. */
export interface PaymentGateway {
  create(trade: NewTrade): Promise<{ cashierUrl: string }>;
  query(tradeNo: string): Promise<TradeState>;
  close(tradeNo: string): Promise<CloseOutcome>;
  refund(order: RefundOrder): Promise<Refund['status']>;
  /** Refuses a notification that the provider did not sign. */
  readNotification(request: SignedRequest): PaidTrade;
}
