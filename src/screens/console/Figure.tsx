import { View } from 'react-native';
import { TintedIcon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';

interface Props {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress: () => void;
}

/** One headline number of the overview. */
export function Figure({ icon, tone, value, label, onPress }: Props) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-w-56 max-w-full grow basis-56 flex-row items-center gap-3 rounded-panel border border-line bg-surface p-4 active:opacity-70"
    >
      <TintedIcon name={icon} tone={tone} />
      <View className="shrink">
        <Text variant="headline">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Tappable>
  );
}
