import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useTargetClass } from '../tones';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  on: boolean;
  onPress: () => void;
}

/** The list with the value added, or without it if it was there. */
export const toggled = <Value,>(list: readonly Value[], value: Value) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

/** One item of a list from which several can be chosen. */
export function CheckRow({ title, detail, value, on, onPress }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-panel border border-line bg-surface p-4 active:opacity-70 ${useTargetClass()}`}
    >
      <Icon
        name={on ? 'check-box' : 'check-box-outline-blank'}
        tone={on ? 'accent' : 'muted'}
        size={24}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full gap-0.5">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value ? <Text variant="heading">{value}</Text> : null}
      </View>
    </Tappable>
  );
}
