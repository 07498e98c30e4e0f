import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Order, OrderStatus } from '../../../../domain/shop';
import type { Column } from '../../../components/TablePage';
import { useLive } from '../../../hooks/useLive';
import { ordersFor } from '../../../services/shop';
import { orderRow } from '../orderRow';
import { useSeller } from './useSeller';

/** The merchant's orders of one status, as a table's columns and a phone's rows. */
export function useSoldOrders(status: OrderStatus) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useLive(ordersFor(useSeller(), status));
  const addressOf = ({ delivery }: Order) => delivery?.address ?? t('selling.buyerGone');

  const columns: Column<Order>[] = [
    { title: t('selling.products.title'), share: 2.5, cell: (order) => orderRow(order).title },
    { title: t('shop.fields.address'), share: 2, cell: addressOf },
    { title: t('shop.fields.number'), share: 1.6, cell: (order) => order.number },
    { title: t('shop.fields.time'), share: 1.4, cell: (order) => orderRow(order).detail },
    { title: t('common.amount'), alignEnd: true, cell: (order) => orderRow(order).value },
  ];
  const row = (order: Order) => ({
    ...orderRow(order),
    detail: `${addressOf(order)}\n${orderRow(order).detail}`,
    onPress: () => navigation.navigate('MerchantOrder', { orderId: order.id }),
  });
  return { live, columns, row };
}
