import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import type { Product } from '../../../domain/shop';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { addOne, useQuantityInCart } from '../../stores/cart';
import { ProductPhoto } from './ProductPhoto';
import { scarcityTag } from './productRow';

/** One cell of the grid. A card that is `alone` in its row has a lower picture. */
export function ProductCard({ product, alone }: { product: Product; alone: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: productId, name } = product;
  const count = useQuantityInCart(productId);
  const scarcity = scarcityTag(product);
  const label = t('shop.cart.addNamed', { name });

  return (
    <View className="grow overflow-hidden rounded-panel border border-line bg-surface">
      <Tappable
        role="button"
        onPress={() => navigation.navigate('Product', { productId })}
        className="grow active:opacity-70"
      >
        <ProductPhoto
          id={product.photos[0]}
          className={alone ? 'aspect-[4/3] w-full' : 'aspect-square w-full'}
        />
        <Text variant="strong" numberOfLines={2} className="mx-3.5 mt-3">
          {name}
        </Text>
        {scarcity && (
          <View className="absolute left-3 top-3">
            <Tag {...scarcity} />
          </View>
        )}
      </Tappable>
      <View className="flex-row flex-wrap items-center justify-between gap-1 pb-2.5 pl-3.5 pr-2.5 pt-1.5">
        <Text variant="heading" tone="accent">
          {formatYuan(product.priceFen)}
        </Text>
        <IconButton
          filled
          icon="add"
          label={label}
          spokenLabel={count ? t('shop.cart.holding', { label, count }) : label}
          badge={count}
          disabled={product.stock === 0}
          repeats
          onPress={() => addOne(product)}
        />
      </View>
    </View>
  );
}
