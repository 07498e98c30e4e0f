import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { takeDownReason } from '../../../../domain/contracts/shop';
import type { Product } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { ReasonSheet } from '../../../components/modals/ReasonSheet';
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
  const [asking, setAsking] = useState(false);
  const key = { estateId, productId: product.id };
  const { done, ...question } = t('merchants.takeDown', { returnObjects: true });

  async function takeDown(reason: string) {
    await call('shop', 'takeDownProduct', { ...key, reason });
    toast(done);
  }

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
          <Button
            kind="softDanger"
            needsNetwork
            label={question.action}
            onPress={() => setAsking(true)}
          />
        ))}
      {asking && (
        <ReasonSheet
          {...question}
          rule={takeDownReason}
          onConfirm={takeDown}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
