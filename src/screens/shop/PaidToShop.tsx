import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/payments';
import { Row } from '../../components/Row';
import { useUid } from '../../stores/session';
import { useShopName } from './shopName';

/** On an order's receipt: the shop. It leads the buyer to the order, and the office to the shop. */
export function PaidToShop({ payment: { estateId, payee, payerId, lines } }: { payment: Payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useUid() === payerId;
  const merchantId = payee.id;
  const orderId = lines[0]?.itemId ?? '';
  return (
    <Row
      icon="storefront"
      tone="warning"
      title={useShopName({ estateId, merchantId })}
      detail={t(mine ? 'shop.order.open' : 'merchants.open')}
      onPress={() =>
        mine
          ? navigation.navigate('Order', { orderId }, { pop: true })
          : navigation.navigate('OfficeMerchant', { merchantId }, { pop: true })
      }
    />
  );
}
