import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHash } from '../../../domain/votes';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useCopy } from '../../hooks/useCopy';

export function Hash({ label, hash }: { label: string; hash: string }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-raised p-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Text variant="caption" selectable>
          {formatHash(hash)}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        label={t('votes.copy', { label })}
        onPress={() => copy(hash)}
      />
    </View>
  );
}
