import { useTranslation } from 'react-i18next';
import type { Product } from '../../../../domain/shop';
import { Banner } from '../../../components/Message';

export function TakenDownBanner({ product: { takenDown } }: { product: Product }) {
  const { t } = useTranslation();
  if (!takenDown) return null;
  const text = t('selling.products.takenDownBecause', { reason: takenDown.reason });
  return <Banner icon="gavel" tone="bad" text={text} />;
}
