import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Card } from '../../../domain/chat';
import { Portrait } from '../../components/Portrait';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatBuilding } from '../../i18n/format';

export function NeighbourCard({ userId, card }: { userId: string; card: Card }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <Portrait size="large" userId={userId} nickname={card.nickname} avatarId={card.avatarId} />
      <View className="flex-1 gap-1.5">
        <Text variant="title">{card.nickname}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Tag tone="accent" label={formatBuilding(card.building)} />
          <Tag tone="good" label={t('chat.verified')} />
        </View>
      </View>
    </View>
  );
}
