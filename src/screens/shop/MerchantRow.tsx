import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatPhone } from '../../../domain/phone';
import type { Seller } from '../../../domain/shop';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { merchantOf } from '../../services/shop';
import { shopName } from './shopName';

export function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="call"
      label={t('shop.call', { phone: formatPhone(phone) })}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  );
}

/** Who sells something, and how to reach them. */
export function MerchantRow({ seller }: { seller: Seller }) {
  const { t } = useTranslation();
  const merchant = useLive(merchantOf(seller)).data;
  const phone = merchant?.servicePhone;
  return (
    <Row
      icon="storefront"
      tone="warning"
      title={shopName(merchant)}
      detail={phone ? formatPhone(phone) : t('shop.sellsAndDelivers')}
      trailing={phone ? <CallButton phone={phone} /> : null}
    />
  );
}
