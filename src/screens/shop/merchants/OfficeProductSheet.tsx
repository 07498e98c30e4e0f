import { useTranslation } from 'react-i18next';
import { takeDownReason } from '../../../../domain/contracts/shop';
import type { Product } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { ReasonButton } from '../../../components/modals/ReasonButton';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { call } from '../../../services/call';
import { ProductDetails } from '../ProductDetails';
import { TakenDownBanner } from '../selling/TakenDownBanner';

/** A product as buyers see it, which a manager can take down or allow again. */
export function OfficeProductSheet({
  product,
  onClose,
}: {
  product: Product;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId, duty } = useWorkplace();
  const key = { estateId, productId: product.id };

  async function restore() {
    await call('shop', 'restoreProduct', key);
    toast(t('merchants.restored'));
  }

  return (
    <Sheet title={t('shop.product')} onClose={onClose}>
      <ProductDetails product={product} />
      <TakenDownBanner product={product} />
      {duty === 'manager' &&
        (product.takenDown ? (
          <Button kind="soft" needsNetwork label={t('merchants.restore')} onPress={restore} />
        ) : (
          <ReasonButton
            words={t('merchants.takeDown', { returnObjects: true })}
            rule={takeDownReason}
            onConfirm={(reason) => call('shop', 'takeDownProduct', { ...key, reason })}
          />
        ))}
    </Sheet>
  );
}
