import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/forms/Chips';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { ordersOf } from '../../services/shop';
import { useUid } from '../../stores/session';
import { orderRow } from './orderRow';
import { useBrowseAction } from './useBrowseAction';

const filters = ['all', 'created', 'paid', 'shipped'] as const;

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const orders = useLive(ordersOf(useUid(), filter));
  const browse = useBrowseAction();
  const options = filters.map((value) => ({ value, label: t(`shop.statuses.${value}`) }));

  return (
    <ListPage
      title={t('shop.orders.title')}
      actions={[
        {
          icon: 'place',
          label: t('shop.addresses.title'),
          onPress: () => navigation.navigate('Addresses'),
        },
      ]}
      header={
        <Chips label={t('common.status')} options={options} value={filter} onChange={setFilter} />
      }
      live={orders}
      empty={{
        icon: 'receipt-long',
        title: t('shop.orders.emptyTitle'),
        body: t('shop.orders.emptyBody'),
        action: browse,
      }}
      renderItem={(order) => (
        <Row
          {...orderRow(order)}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      )}
    />
  );
}
