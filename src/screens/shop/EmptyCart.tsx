import { useTranslation } from 'react-i18next';
import { Message } from '../../components/Message';
import { useBrowseAction } from './useBrowseAction';

export function EmptyCart() {
  const { t } = useTranslation();
  return (
    <Message
      icon="shopping-cart"
      title={t('shop.cart.emptyTitle')}
      body={t('shop.cart.emptyBody')}
      action={useBrowseAction()}
    />
  );
}
