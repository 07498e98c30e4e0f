import { StackActions, useNavigation } from '@react-navigation/native';
import type { Checkout } from '../../domain/payments';
import { newId } from '../services/call';
import { visitCashier } from '../services/payments';

/**
 * Starts a payment, opens the cashier, and leaves the result screen waiting behind it. With
 * `replace`, going back from the result skips the screen that started it.
 */
export function useCheckout({ replace = false } = {}) {
  const navigation = useNavigation();
  return async (start: (paymentId: string) => Promise<Checkout>) => {
    const checkout = await start(newId());
    const show = replace ? StackActions.replace : StackActions.push;
    navigation.dispatch(show('Payment', { paymentId: checkout.paymentId }));
    await visitCashier(checkout);
  };
}
