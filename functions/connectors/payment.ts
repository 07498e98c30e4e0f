import { z } from 'zod';
import { freshId } from '../../domain/fields';
import type { PaymentGateway } from '../src/payments/gateway';
import type { Setting } from '../src/shared/settings';
import { askerFor, readMessage } from './endpoint';

const paidTrade = z.object({
  tradeNo: freshId,
  providerTradeNo: z.string().min(1).max(64),
  amountFen: z.int(),
});

const replies = {
  create: z.object({ cashierUrl: z.url({ protocol: /^https?$/ }).max(4000) }),
  query: z.discriminatedUnion('state', [
    z.object({ state: z.enum(['unpaid', 'paying', 'closed', 'notFound']) }),
    paidTrade.extend({ state: z.literal('paid') }),
  ]),
  close: z.object({ outcome: z.enum(['closed', 'alreadyPaid', 'retryLater', 'notFound']) }),
  refund: z.object({ outcome: z.enum(['done', 'processing', 'failed']) }),
};

export const paymentEndpoint = {
  url: 'PAYMENT_URL',
  secret: 'PAYMENT_SECRET',
  timeoutMs: 8000,
} as const;

export function paymentConnector(setting: Setting): PaymentGateway {
  const ask = askerFor(setting, paymentEndpoint);
  return {
    create: (trade) => ask('trade.create', trade, replies.create),
    query: (tradeNo) => ask('trade.query', { tradeNo }, replies.query),
    close: async (tradeNo) => (await ask('trade.close', { tradeNo }, replies.close)).outcome,
    refund: async (order) => (await ask('trade.refund', order, replies.refund)).outcome,
    readNotification: (request) =>
      readMessage(setting('PAYMENT_SECRET'), request, 'trade.paid', paidTrade),
  };
}
