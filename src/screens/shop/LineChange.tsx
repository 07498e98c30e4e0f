import { useTranslation } from 'react-i18next';
import { objectionTo, type Product } from '../../../domain/shop';
import { Button } from '../../components/Button';
import { Banner } from '../../components/Message';
import { refusalText } from '../../i18n/format';
import { acceptChange, type CartLine } from '../../stores/cart';

interface Props {
  line: CartLine;
  /** The cart's products that are still on sale. Undefined while that is not known. */
  onSale: Product[] | undefined;
  onAccepted?: () => void;
}

/** Says what has changed about a line since it went into the cart, and offers to take it so. */
export function LineChange({ line, onSale, onAccepted }: Props) {
  const { t } = useTranslation();
  const product = onSale?.find(({ id }) => id === line.productId);
  const objection = onSale && objectionTo(line, product);
  if (!objection) return null;

  const left = product?.stock ?? 0;
  const keeping = objection.code === 'priceChanged' ? 'acceptPrice' : 'takeRest';
  return (
    <>
      <Banner icon="info-outline" tone="warning" text={refusalText(objection)} />
      <Button
        kind="soft"
        label={left > 0 ? t(`shop.cart.${keeping}`, { left }) : t('shop.cart.drop')}
        onPress={() => {
          acceptChange(line, product);
          onAccepted?.();
        }}
      />
    </>
  );
}
