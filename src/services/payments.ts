import { openAuthSessionAsync } from 'expo-web-browser';
import { orderBy, query, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import { refuse } from '../../domain/errors';
import { cashierReturnLink } from '../../domain/links';
import type { Checkout, Payment } from '../../domain/payments';
import { collectionAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { liveDoc } from './live/sources';
import { resending } from './resend';

export const householdPayments = ({ householdId, historyFrom }: Home) =>
  livePages<Payment>(
    `householdPayments:${householdId}`,
    () =>
      query(
        collectionAt('payments'),
        where('householdId', '==', householdId),
        where('createdAt', '>=', historyFrom),
        orderBy('createdAt', 'desc'),
      ),
    { mirrored: true },
  );

export const paymentById = (paymentId: string, home: Home | null) =>
  liveDoc<Payment>(`payments/${paymentId}`, { listedIn: home ? [householdPayments(home)] : [] });

export type ReceivedFilter = 'received' | 'refunded';

export const estatePayments = (estateId: string, filter: ReceivedFilter) =>
  livePages<Payment>(`estatePayments:${estateId}:${filter}`, () =>
    query(
      collectionAt('payments'),
      where('estateId', '==', estateId),
      where('status', '==', 'paid'),
      ...(filter === 'refunded' ? [where('applied', '==', false)] : []),
      orderBy('paidAt', 'desc'),
    ),
  );

/** Opens the cashier. However the payer comes back from it, the server is asked to find out. */
export async function visitCashier({ paymentId, cashierUrl }: Checkout) {
  if (!cashierUrl) return;
  // A private session spares iOS users a prompt about signing in.
  await openAuthSessionAsync(cashierUrl, cashierReturnLink, { preferEphemeralSession: true }).catch(
    () => refuse('cashierBlocked'),
  );
  await resending(() => call('payments', 'check', { paymentId }));
}
