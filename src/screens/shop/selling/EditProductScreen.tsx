import { useTranslation } from 'react-i18next';
import { UnloadedPage } from '../../../components/UnloadedPage';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import type { ScreenProps } from '../../../navigation/routeTable';
import { productById } from '../../../services/shop';
import { ProductForm } from './ProductForm';

export const NewProductScreen = () => <ProductForm estateId={useWorkplace().estateId} />;

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>) {
  const { t } = useTranslation();
  const live = useLive(productById(route.params.productId));
  const product = live.data;
  if (product)
    return <ProductForm key={product.id} estateId={product.estateId} product={product} />;
  return <UnloadedPage title={t('selling.products.edit')} live={live} />;
}
