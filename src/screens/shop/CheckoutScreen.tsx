import { useTranslation } from 'react-i18next';
import { sellerIdOf } from '../../../domain/shop';
import { Waiting } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { addressesOf } from '../../services/shop';
import { useCart } from '../../stores/cart';
import { useUid } from '../../stores/session';
import { CheckoutForm } from './CheckoutForm';
import { EmptyCart } from './EmptyCart';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const saved = useLive(addressesOf(useUid()));
  const lines = useCart().lines.filter((line) => sellerIdOf(line) === route.params.sellerId);
  const [seller] = lines;

  if (seller && saved.data)
    return <CheckoutForm seller={seller} lines={lines} saved={saved.data} />;
  return (
    <Page title={t('shop.checkout.title')}>
      {seller ? <Waiting live={saved} /> : <EmptyCart />}
    </Page>
  );
}
