import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import type { Order } from '../../../domain/shop';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Loaded } from '../../components/Loaded';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { orderById } from '../../services/shop';
import { addLinesOf, noteOrderPlaced } from '../../stores/cart';
import { useUid } from '../../stores/session';
import { LinesPanel } from './LinesPanel';
import { MerchantRow } from './MerchantRow';
import { OrderProgress } from './OrderProgress';
import { OrderState } from './OrderState';
import { useCartAction } from './useCartAction';
import { usePayOrder } from './usePayOrder';

function PayOrCancel({ order: { id: orderId, totalFen } }: { order: Order }) {
  const { t } = useTranslation();
  const pay = usePayOrder(orderId, totalFen);

  return (
    <View className="flex-row flex-wrap gap-2">
      <ConfirmButton
        danger
        kind="soft"
        className="grow"
        words={t('shop.order.cancel', { returnObjects: true })}
        onConfirm={() => call('shop', 'cancelOrder', { orderId })}
      />
      <Button
        className="grow-[2]"
        needsNetwork
        label={t('shop.order.pay', { amount: formatYuan(totalFen) })}
        onPress={pay}
      />
    </View>
  );
}

function ConfirmReceipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      words={t('shop.order.receive', { returnObjects: true })}
      onConfirm={() => call('shop', 'confirmReceipt', { orderId: order.id })}
    />
  );
}

function OrderAgain({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { onPress: openCart } = useCartAction();

  function refill() {
    addLinesOf(order);
    openCart();
  }

  return <Button kind="soft" icon="replay" label={t('shop.order.again')} onPress={refill} />;
}

function nextStepOf(order: Order) {
  if (order.status === 'created') return <PayOrCancel order={order} />;
  if (order.status === 'shipped') return <ConfirmReceipt order={order} />;
  return order.status !== 'paid' && <OrderAgain order={order} />;
}

export function OrderScreen({ navigation, route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const live = useLive(orderById(route.params.orderId, useUid()));
  const { id, paymentId, delivery } = live.data ?? {};
  // A buyer whose checkout got no answer may find the order here instead.
  useEffect(() => void (id && noteOrderPlaced(id)), [id]);

  return (
    <Page title={t('shop.order.title')} live={live} footer={live.data && nextStepOf(live.data)}>
      <Loaded live={live}>
        {(order) => (
          <>
            <OrderState order={order} side="buyer" />
            <LinesPanel lines={order.lines} />
            <OrderProgress order={order} />
            <MerchantRow seller={order} />
            <Facts
              facts={[
                [t('shop.fields.number'), order.number],
                [t('shop.fields.address'), delivery?.address],
                [t('shop.fields.phone'), delivery && formatPhone(delivery.phone)],
                [t('shop.fields.note'), delivery?.note],
              ]}
            />
            {paymentId ? (
              <Button
                kind="soft"
                icon="receipt"
                label={t('bills.viewReceipt')}
                onPress={() => navigation.navigate('Payment', { paymentId })}
              />
            ) : null}
          </>
        )}
      </Loaded>
    </Page>
  );
}
