import { StackActions, useNavigation } from '@react-navigation/native';
import { minuteMs } from '../../domain/dates';
import type { Refusal } from '../../domain/errors';
import type { Checkout } from '../../domain/payments';
import { visitCashier } from '../services/payments';
import { createRequestIds } from '../services/requestIds';

// A retry takes up the payment whose answer was lost, while its cashier is still open.
const withId = createRequestIds(5 * minuteMs);

/**
 * Starts a payment, opens the cashier, and leaves the result screen waiting behind it. `subject`
 * names what is paid for, since a retry must not take up the payment of something else.
 */
export function useCheckout(subject: string) {
  const navigation = useNavigation();

  return async (start: (paymentId: string) => Promise<Checkout>) => {
    const attempt = () => withId(subject, start);
    // If the total has changed since, that payment is of no use.
    const checkout = await attempt().catch((refusal: Refusal) =>
      refusal.code === 'alreadySaved' ? attempt() : Promise.reject(refusal),
    );
    navigation.dispatch(StackActions.push('Payment', { paymentId: checkout.paymentId }));
    await visitCashier(checkout);
  };
}
