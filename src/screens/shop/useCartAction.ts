import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { unitsIn } from '../../../domain/shop';
import type { TopAction } from '../../components/TopBar';
import { useCart } from '../../stores/cart';

/** The cart's button in a top bar. */
export function useCartAction(): TopAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCart(({ lines }) => unitsIn(lines));
  const label = t('shop.cart.title');
  return {
    icon: 'shopping-cart',
    label,
    spokenLabel: count ? t('shop.cart.holding', { label, count }) : label,
    badge: count,
    onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
  };
}
