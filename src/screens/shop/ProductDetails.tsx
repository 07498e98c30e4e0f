import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import type { Product } from '../../../domain/shop';
import { PictureViewer } from '../../components/files/PictureViewer';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { ProductPhoto } from './ProductPhoto';
import { scarcityTag } from './productRow';

const coverBox = 'aspect-[5/4] w-full rounded-hero';

function Gallery({ photos }: Pick<Product, 'photos'>) {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState<number | null>(null);
  if (photos.length === 0) return <ProductPhoto id={null} className={coverBox} />;

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((id, index) => (
        <Tappable
          key={id}
          role="button"
          aria-label={t('files.pictureOf', { number: index + 1, total: photos.length })}
          onPress={() => setViewing(index)}
          className={`active:opacity-70 ${index === 0 ? 'w-full' : ''}`}
        >
          <ProductPhoto id={id} {...(index === 0 && { size: 'full', className: coverBox })} />
        </Tappable>
      ))}
      {viewing !== null && (
        <PictureViewer fileIds={photos} first={viewing} onClose={() => setViewing(null)} />
      )}
    </View>
  );
}

export function ProductDetails({ product }: { product: Product }) {
  const { t } = useTranslation();
  const plenty = { label: t('shop.inStock', { count: product.stock }), tone: 'good' } as const;
  return (
    <>
      <Gallery photos={product.photos} />
      <Panel>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="headline" tone="accent">
            {formatYuan(product.priceFen)}
          </Text>
          <Tag {...(scarcityTag(product) ?? plenty)} />
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {product.name}
        </Text>
        {product.description ? (
          <Text selectable tone="muted">
            {product.description}
          </Text>
        ) : null}
      </Panel>
    </>
  );
}
