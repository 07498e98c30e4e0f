import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Posting } from '../../../domain/postings';
import { TintedIcon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/format';
import { categoryLooks, postingTag } from './looks';

export function Byline({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const { icon, tone } = categoryLooks[posting.category];
  const tag = postingTag(posting);
  return (
    <View className="flex-row items-center gap-3">
      <TintedIcon name={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="label" tone={tone}>
            {t(`postings.categories.${posting.category}`)}
          </Text>
          <Text variant="caption">{formatMoment(posting.publishedAt)}</Text>
        </View>
        {tag && <Tag {...tag} />}
      </View>
    </View>
  );
}
