import { View } from 'react-native';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useTargetClass } from '../tones';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row is the target, which the platform's own is too small to be. */
export function Toggle({ label, on, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className={`flex-row items-center justify-between gap-3 active:opacity-70 ${useTargetClass()}`}
    >
      <Text variant="strong" className="shrink">
        {label}
      </Text>
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${on ? 'items-end bg-filled' : 'items-start bg-field-line'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
