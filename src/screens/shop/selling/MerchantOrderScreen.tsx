import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../../domain/phone';
import type { Order } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Loaded } from '../../../components/Loaded';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useLive } from '../../../hooks/useLive';
import type { ScreenProps } from '../../../navigation/routeTable';
import { call } from '../../../services/call';
import { orderById } from '../../../services/shop';
import { useUid } from '../../../stores/session';
import { LinesPanel } from '../LinesPanel';
import { CallButton } from '../MerchantRow';
import { OrderProgress } from '../OrderProgress';
import { OrderState } from '../OrderState';
import { RefundSheet } from './RefundSheet';

function ShipOrRefund({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [refunding, setRefunding] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="softDanger"
        className="grow"
        needsNetwork
        label={t('selling.refund.action')}
        onPress={() => setRefunding(true)}
      />
      <ConfirmButton
        className="grow-[2]"
        words={t('selling.ship', { returnObjects: true })}
        onConfirm={() => call('shop', 'shipOrder', { estateId: order.estateId, orderId: order.id })}
      />
      {refunding && <RefundSheet order={order} onClose={() => setRefunding(false)} />}
    </View>
  );
}

function Destination({ delivery }: Pick<Order, 'delivery'>) {
  const { t } = useTranslation();
  if (!delivery) return <Row icon="person-off" tone="muted" title={t('selling.buyerGone')} />;
  const { address, phone, note } = delivery;
  return (
    <>
      <Row
        icon="place"
        title={address}
        detail={formatPhone(phone) || t('selling.noPhone')}
        trailing={phone ? <CallButton phone={phone} /> : null}
      />
      {note ? (
        <Row icon="sticky-note-2" tone="warning" title={note} detail={t('shop.fields.note')} />
      ) : null}
    </>
  );
}

export function MerchantOrderScreen({ route }: ScreenProps<'MerchantOrder'>) {
  const { t } = useTranslation();
  const live = useLive(orderById(route.params.orderId, useUid()));
  return (
    <Page
      title={t('shop.order.title')}
      footer={live.data?.status === 'paid' && <ShipOrRefund order={live.data} />}
    >
      <Loaded live={live}>
        {(order) => (
          <>
            <OrderState order={order} side="merchant" />
            <Destination delivery={order.delivery} />
            <LinesPanel lines={order.lines} />
            <OrderProgress order={order} />
            <Facts facts={[[t('shop.fields.number'), order.number]]} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
