import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import {
  sellerIdOf,
  shopLimits,
  totalFenOf,
  type Product,
  type Seller,
} from '../../../domain/shop';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { stillOnSale } from '../../services/shop';
import { mostOf, removeLine, unansweredOrderOf, useCart, type CartLine } from '../../stores/cart';
import { EmptyCart } from './EmptyCart';
import { LineChange } from './LineChange';
import { ProductPhoto } from './ProductPhoto';
import { useShopName } from './shopName';
import { Stepper } from './Stepper';
import { SwipeAside } from './SwipeAside';

type OnSale = { onSale: Product[] | undefined };

function LineCard({ line, onSale }: OnSale & { line: CartLine }) {
  const { t } = useTranslation();
  const product = onSale?.find(({ id }) => id === line.productId);
  return (
    <SwipeAside label={t('shop.cart.remove')} onRemove={() => removeLine(line)}>
      <Panel>
        <View className="flex-row items-center gap-3">
          <ProductPhoto id={line.photoId} className="h-[72px] w-[72px] rounded-control" />
          <View className="flex-1 gap-1.5">
            <Text variant="strong">{line.name}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-1.5">
              <Text variant="heading" tone="accent">
                {formatYuan(line.priceFen)}
              </Text>
              <Stepper {...line} max={product ? mostOf(product) : shopLimits.quantity} />
            </View>
          </View>
        </View>
        <LineChange line={line} onSale={onSale} />
      </Panel>
    </SwipeAside>
  );
}

const useLinesOf = (seller: Seller) =>
  useCart().lines.filter((line) => sellerIdOf(line) === sellerIdOf(seller));

function CheckOutButton({ seller }: { seller: Seller }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('shop.cart.checkOut', { amount: formatYuan(totalFenOf(useLinesOf(seller))) });
  return (
    <Button
      needsNetwork
      label={label}
      spokenLabel={`${label}, ${useShopName(seller)}`}
      onPress={() => navigation.navigate('Checkout', { sellerId: sellerIdOf(seller) })}
    />
  );
}

/** One merchant's part of the cart, which becomes one order. */
function Basket({ seller, onSale }: OnSale & { seller: Seller }) {
  const lines = useLinesOf(seller);
  // The buyer's own order may be what lowered the stock, and changed lines would not repeat it.
  const toCompare = unansweredOrderOf(lines) ? undefined : onSale;
  return (
    <>
      <SectionTitle>{useShopName(seller)}</SectionTitle>
      {lines.map((line) => (
        <LineCard key={line.productId} line={line} onSale={toCompare} />
      ))}
    </>
  );
}

export function CartScreen() {
  const { t } = useTranslation();
  const { lines } = useCart();
  const productIds = lines.map(({ productId }) => productId);
  const onSale = useLive(lines.length > 0 ? stillOnSale(productIds) : null).data;
  const sellers = new Map(lines.map((line) => [sellerIdOf(line), line]));
  const soleSeller = sellers.size === 1 && lines[0];

  return (
    <Page
      title={t('shop.cart.title')}
      footer={soleSeller && <CheckOutButton seller={soleSeller} />}
    >
      {sellers.size === 0 && <EmptyCart />}
      {[...sellers].map(([sellerId, seller]) => (
        <Fragment key={sellerId}>
          <Basket seller={seller} onSale={onSale} />
          {!soleSeller && <CheckOutButton seller={seller} />}
        </Fragment>
      ))}
      {sellers.size > 1 && (
        <Text variant="caption" className="mt-2 text-center">
          {t('shop.cart.oneEach')}
        </Text>
      )}
    </Page>
  );
}
