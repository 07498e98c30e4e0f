import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLive } from '../../hooks/useLive';
import { formatTime } from '../../i18n/format';
import { ordersAwaiting } from '../../services/shop';
import { useUid } from '../../stores/session';
import { todosFrom } from '../home/todos';
import { orderLooks, orderRow } from './orderRow';

export function useOrderTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return todosFrom(useLive(ordersAwaiting(useUid())), (orders) =>
    orders.map((order) => ({
      ...orderLooks[order.status],
      id: order.id,
      title: orderRow(order).title,
      detail:
        order.status === 'created'
          ? t('shop.todo.pay', { time: formatTime(order.dueAt ?? 0) })
          : t('shop.todo.receive'),
      onPress: () => navigation.navigate('Order', { orderId: order.id }),
    })),
  );
}
