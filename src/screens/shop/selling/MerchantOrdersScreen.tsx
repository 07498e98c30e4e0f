import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/shop';
import { Chips } from '../../../components/forms/Chips';
import { TablePage } from '../../../components/TablePage';
import { useLive } from '../../../hooks/useLive';
import type { ScreenProps } from '../../../navigation/routeTable';
import { ordersFor } from '../../../services/shop';
import { orderRow } from '../orderRow';
import { useSeller } from './useSeller';

const statuses = ['paid', 'shipped', 'done', 'cancelled'] as const;

export function MerchantOrdersScreen({ navigation }: ScreenProps<'MerchantOrders'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof statuses)[number]>('paid');
  const orders = useLive(ordersFor(useSeller(), status));
  const options = statuses.map((value) => ({ value, label: t(`shop.statuses.${value}`) }));
  const addressOf = ({ delivery }: Order) => delivery?.address ?? t('selling.buyerGone');

  return (
    <TablePage
      title={t('selling.orders')}
      header={
        <Chips label={t('common.status')} options={options} value={status} onChange={setStatus} />
      }
      live={orders}
      empty={{
        icon: 'local-shipping',
        title: t('shop.orders.emptyTitle'),
        body: t('selling.noOrdersBody'),
      }}
      columns={[
        { title: t('selling.products.title'), share: 2.5, cell: (order) => orderRow(order).title },
        { title: t('shop.fields.address'), share: 2, cell: addressOf },
        { title: t('shop.fields.number'), share: 1.6, cell: (order) => order.number },
        { title: t('shop.fields.time'), share: 1.4, cell: (order) => orderRow(order).detail },
        { title: t('common.amount'), alignEnd: true, cell: (order) => orderRow(order).value },
      ]}
      row={(order) => ({
        ...orderRow(order),
        detail: `${addressOf(order)}\n${orderRow(order).detail}`,
        onPress: () => navigation.navigate('MerchantOrder', { orderId: order.id }),
      })}
    />
  );
}
