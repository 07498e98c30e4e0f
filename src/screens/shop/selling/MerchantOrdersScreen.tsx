import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/forms/Chips';
import { TablePage } from '../../../components/TablePage';
import { useSoldOrders } from './useSoldOrders';

const statuses = ['paid', 'shipped', 'done', 'cancelled'] as const;

export function MerchantOrdersScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof statuses)[number]>('paid');
  const orders = useSoldOrders(status);
  const options = statuses.map((value) => ({ value, label: t(`shop.statuses.${value}`) }));

  return (
    <TablePage
      {...orders}
      title={t('selling.orders')}
      header={
        <Chips label={t('common.status')} options={options} value={status} onChange={setStatus} />
      }
      empty={{
        icon: 'local-shipping',
        title: t('shop.orders.emptyTitle'),
        body: t('selling.noOrdersBody'),
      }}
    />
  );
}
