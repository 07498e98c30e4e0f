import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';

/** One sentence of an explanation, beside its mark. */
export function Point({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone={tone} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
