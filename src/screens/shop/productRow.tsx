import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import type { Product } from '../../../domain/shop';
import type { Column } from '../../components/TablePage';
import { Tag, type TagProps } from '../../components/Tag';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { ProductPhoto } from './ProductPhoto';

const { t } = i18n;

const fewUnits = 5;

export function scarcityTag({ stock }: Product): TagProps | null {
  if (stock === 0) return { label: t('shop.soldOut'), tone: 'muted' };
  return stock > fewUnits ? null : { label: t('shop.fewLeft', { count: stock }), tone: 'warning' };
}

function listingTag(product: Product): TagProps {
  if (product.takenDown) return { label: t('selling.products.takenDown'), tone: 'bad' };
  if (!product.listed) return { label: t('selling.products.hidden'), tone: 'muted' };
  return scarcityTag(product) ?? { label: t('selling.products.onSale'), tone: 'good' };
}

/** A product as the consoles list it. */
export const productRow = (product: Product) => ({
  leading: <ProductPhoto id={product.photos[0]} />,
  title: product.name,
  detail: t('shop.inStock', { count: product.stock }),
  value: formatYuan(product.priceFen),
  tag: listingTag(product),
});

export const productColumns = (): Column<Product>[] => [
  {
    title: t('shop.fields.name'),
    share: 3,
    cell: ({ name, photos }) => (
      <View className="max-w-full flex-row items-center gap-3">
        <ProductPhoto id={photos[0]} />
        <Text variant="strong" className="shrink">
          {name}
        </Text>
      </View>
    ),
  },
  { title: t('shop.fields.category'), cell: ({ category }) => t(`shop.categories.${category}`) },
  { title: t('shop.fields.stock'), cell: ({ stock }) => String(stock) },
  { title: t('common.status'), cell: (product) => <Tag {...listingTag(product)} /> },
  { title: t('shop.fields.price'), alignEnd: true, cell: ({ priceFen }) => formatYuan(priceFen) },
];
