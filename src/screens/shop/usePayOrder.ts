import { useCheckout } from '../../hooks/useCheckout';
import { call } from '../../services/call';

export function usePayOrder(orderId: string, shownFen: number) {
  const checkout = useCheckout(orderId);
  return () => checkout((paymentId) => call('shop', 'payOrder', { paymentId, orderId, shownFen }));
}
