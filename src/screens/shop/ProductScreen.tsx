import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Product } from '../../../domain/shop';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { stillOnSale } from '../../services/shop';
import { addOne, mostOf, useQuantityInCart } from '../../stores/cart';
import { MerchantRow } from './MerchantRow';
import { ProductDetails } from './ProductDetails';
import { Stepper } from './Stepper';
import { useBrowseAction } from './useBrowseAction';
import { useCartAction } from './useCartAction';

function Buying({ product, openCart }: { product: Product; openCart: () => unknown }) {
  const { t } = useTranslation();
  const { id, name, stock } = product;
  const qty = useQuantityInCart(id);
  if (qty === 0) {
    return (
      <Button
        icon="add-shopping-cart"
        disabled={stock === 0}
        label={t(stock === 0 ? 'shop.soldOut' : 'shop.cart.add')}
        onPress={() => addOne(product)}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-3">
      <Stepper productId={id} name={name} qty={qty} max={mostOf(product)} />
      <Button className="grow" label={t('shop.cart.open')} onPress={openCart} />
    </View>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const cart = useCartAction();
  const browse = useBrowseAction();
  const live = useLive(stillOnSale([route.params.productId]));
  const product = live.data?.[0];

  return (
    <Page
      title={t('shop.product')}
      actions={[cart]}
      live={live}
      footer={product && <Buying product={product} openCart={cart.onPress} />}
    >
      <Loaded live={live}>
        {() =>
          product ? (
            <>
              <ProductDetails product={product} />
              <MerchantRow seller={product} />
            </>
          ) : (
            <Message
              icon="remove-shopping-cart"
              tone="muted"
              title={t('shop.goneTitle')}
              body={t('shop.goneBody')}
              action={browse}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
