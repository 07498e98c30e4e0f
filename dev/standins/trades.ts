import { setTimeout as sleep } from 'node:timers/promises';
import { HTTPException } from 'hono/http-exception';
import type { NewTrade, RefundOrder } from '../../functions/src/payments/gateway';
import { randomCode } from '../../functions/src/shared/ids';
import { localSettings } from '../settings';
import { sendSigned } from './protocol';

export interface Trade extends NewTrade {
  state: 'unpaid' | 'paying' | 'paid' | 'closed';
  providerTradeNo?: string;
  /** Fen given back, by refund number. */
  refunds: Record<string, number>;
}

/** How the provider misbehaves for one trade. `down` fails every request about it. */
export interface Faults {
  down?: boolean;
  /** It does not know the trade until it is paid, as Alipay does not. */
  unknownUntilPaid?: boolean;
  close?: 'retryLater';
  refund?: 'processing' | 'failed';
}

export interface Delivery {
  /** How many times the notification is sent. 0 drops it. */
  times?: number;
  delayMs?: number;
}

export const trades = new Map<string, Trade>();
export const faults = new Map<string, Faults>();

function lookUp(tradeNo: string) {
  const fault = faults.get(tradeNo) ?? {};
  if (fault.down) throw new HTTPException(503);
  const trade = trades.get(tradeNo);
  return { fault, trade: fault.unknownUntilPaid && trade?.state !== 'paid' ? undefined : trade };
}

export const providerAnswers = {
  'trade.create'(trade: NewTrade) {
    lookUp(trade.tradeNo);
    if (!trades.has(trade.tradeNo))
      trades.set(trade.tradeNo, { ...trade, state: 'unpaid', refunds: {} });
    return { cashierUrl: new URL(`/cashier/${trade.tradeNo}`, localSettings.PAYMENT_URL).href };
  },
  'trade.query': ({ tradeNo }: { tradeNo: string }) =>
    lookUp(tradeNo).trade ?? { state: 'notFound' },
  'trade.close'({ tradeNo }: { tradeNo: string }) {
    const { trade, fault } = lookUp(tradeNo);
    if (!trade) return { outcome: 'notFound' };
    if (trade.state === 'paid') return { outcome: 'alreadyPaid' };
    if (fault.close || trade.state === 'paying') return { outcome: 'retryLater' };
    trade.state = 'closed';
    return { outcome: 'closed' };
  },
  'trade.refund'({ tradeNo, refundNo, amountFen }: RefundOrder) {
    const { trade, fault } = lookUp(tradeNo);
    if (trade?.state !== 'paid') return { outcome: 'failed' };
    if (fault.refund) return { outcome: fault.refund };
    trade.refunds[refundNo] = amountFen;
    return { outcome: 'done' };
  },
};

/** Sends a paid trade's notification, its repeats all at once, and gives the server's statuses. */
export async function notify(trade: Trade, { times = 1, delayMs = 0 }: Delivery) {
  const { tradeNo, providerTradeNo, amountFen, notifyUrl } = trade;
  await sleep(delayMs);
  const send = async () => {
    const data = { tradeNo, providerTradeNo, amountFen };
    return (await sendSigned(notifyUrl, localSettings.PAYMENT_SECRET, 'trade.paid', data, tradeNo))
      .status;
  };
  return Promise.all(Array.from({ length: times }, send));
}

/** Takes the money, unless the trade is over. */
export function takeMoney(trade: Trade) {
  if (trade.state === 'paid' || trade.state === 'closed') return false;
  trade.state = 'paid';
  trade.providerTradeNo = `42${randomCode({ alphabet: '0123456789', length: 16 })}`;
  return true;
}
