import type { Checkout } from '../../domain/payments';
import { queryTrade } from '../../functions/src/payments/reconcile';
import { local } from '../local';
import { runtime } from '../runtime';
import { steererFor } from '../steer';

/** Pays at the stand-in provider, and lets the server learn of it at the given time. */
export async function payAtProvider({ paymentId }: Checkout, now: number) {
  await steererFor(local.standInsUrl)(`/trades/${paymentId}/pay`, { times: 0 });
  await queryTrade(paymentId, { ...runtime, now });
}
