import { useTranslation } from 'react-i18next';
import type { Product } from '../../../../domain/shop';
import { IconButton } from '../../../components/IconButton';
import { TablePage } from '../../../components/TablePage';
import type { ScreenProps } from '../../../navigation/routeTable';
import { call } from '../../../services/call';
import { productsOf } from '../../../services/shop';
import { productColumns, productRow } from '../productRow';
import { useProductSearch } from '../useProductSearch';
import { useSeller } from './useSeller';

function ShowOrHide({ product: { id: productId, estateId, name, visible } }: { product: Product }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={visible ? 'visibility' : 'visibility-off'}
      label={t(visible ? 'selling.products.hide' : 'selling.products.show', { name })}
      onPress={() => call('shop', 'showProduct', { estateId, productId, visible: !visible })}
    />
  );
}

export function MerchantProductsScreen({ navigation }: ScreenProps<'MerchantProducts'>) {
  const { t } = useTranslation();
  const seller = useSeller();
  const add = {
    icon: 'add',
    label: t('selling.products.add'),
    onPress: () => navigation.navigate('NewProduct'),
  } as const;
  const { live, empty, searchBox } = useProductSearch((search) => productsOf(seller, search), {
    icon: 'inventory-2',
    title: t('selling.products.emptyTitle'),
    body: t('selling.products.emptyBody'),
    action: add,
  });

  return (
    <TablePage
      title={t('selling.products.title')}
      actions={[{ ...add, primary: true }]}
      header={searchBox}
      live={live}
      empty={empty}
      columns={productColumns()}
      row={(product) => ({
        ...productRow(product),
        trailing: <ShowOrHide product={product} />,
        onPress: () => navigation.navigate('EditProduct', { productId: product.id }),
      })}
    />
  );
}
