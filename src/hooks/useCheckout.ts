import { StackActions, useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { minuteMs } from '../../domain/dates';
import type { Refusal } from '../../domain/errors';
import type { Checkout } from '../../domain/payments';
import { visitCashier } from '../services/payments';
import { createRequestIds } from '../services/requestIds';

// A retry takes up the payment whose answer was lost, while its cashier is still open.
const withId = createRequestIds(5 * minuteMs);

/**
 * Starts a payment, opens the cashier, and leaves the result screen waiting behind it. Name the
 * item if the retry can come from another screen.
 */
export function useCheckout(itemId?: string) {
  const navigation = useNavigation();
  const buttonId = useId();

  return async (start: (paymentId: string) => Promise<Checkout>) => {
    const attempt = () => withId(itemId ?? buttonId, start);
    // If the total has changed since, that payment is of no use.
    const checkout = await attempt().catch((refusal: Refusal) =>
      refusal.code === 'alreadySaved' ? attempt() : Promise.reject(refusal),
    );
    navigation.dispatch(StackActions.push('Payment', { paymentId: checkout.paymentId }));
    await visitCashier(checkout);
  };
}
