import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Product } from '../../../domain/shop';
import type { Browsing } from '../../../domain/shopSearch';
import { ListPage } from '../../components/ListPage';
import { Message } from '../../components/Message';
import { Page, type PageProps } from '../../components/Page';
import { useLook } from '../../context/look';
import { shelfOf } from '../../services/shop';
import { useCart } from '../../stores/cart';
import { useAccess, useCurrentHome } from '../../stores/session';
import { EstatePicker } from '../households/EstatePicker';
import { CategoryStrip } from './CategoryStrip';
import { ProductCard } from './ProductCard';
import { useCartAction } from './useCartAction';
import { useProductSearch } from './useProductSearch';

const inRows = (products: Product[], width: number) =>
  Array.from({ length: Math.ceil(products.length / width) }, (_, row) => ({
    id: String(row),
    cells: products.slice(row * width, (row + 1) * width),
  }));

type ShelfProps = PropsWithChildren<Pick<PageProps, 'title' | 'actions'> & { estateId: string }>;

function Shelf({ estateId, children, ...page }: ShelfProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const large = useLook().largeText || fontScale > 1.2;
  const [category, setCategory] = useState<Browsing['category']>('all');
  const { live, empty, searchBox, searching } = useProductSearch(
    (search) => shelfOf(estateId, { category, search }),
    {
      icon: 'storefront',
      title: t('shop.emptyTitle'),
      body: t(category === 'all' ? 'shop.emptyBody' : 'shop.emptyCategoryBody'),
    },
  );

  return (
    <ListPage
      {...page}
      live={{ ...live, data: live.data && inRows(live.data, large ? 1 : 2) }}
      empty={empty}
      header={
        <>
          {children}
          {searchBox}
          {!searching && <CategoryStrip folded={large} value={category} onChange={setCategory} />}
        </>
      }
      renderItem={({ cells }) => (
        <View className="-mx-1.5 flex-row">
          {cells.map((product) => (
            <View key={product.id} className={`px-1.5 ${large ? 'w-full' : 'w-1/2'}`}>
              <ProductCard product={product} alone={large} />
            </View>
          ))}
        </View>
      )}
    />
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const picked = useCart((cart) => cart.pickedEstateId);
  const [workplace] = Object.keys(useAccess().estates);
  const estateId = home?.estateId ?? picked ?? workplace;

  const page = {
    title: t('shop.title'),
    actions: [
      {
        icon: 'receipt-long',
        label: t('shop.orders.title'),
        onPress: () => navigation.navigate('Orders'),
      } as const,
      useCartAction(),
    ],
  };
  const picker = !home && (
    <EstatePicker
      value={estateId ?? ''}
      onChange={(pickedEstateId) => useCart.setState({ pickedEstateId })}
    />
  );

  return estateId ? (
    <Shelf {...page} estateId={estateId}>
      {picker}
    </Shelf>
  ) : (
    <Page {...page}>
      <Message icon="storefront" title={t('shop.pickTitle')} body={t('shop.pickBody')} />
      {picker}
    </Page>
  );
}
