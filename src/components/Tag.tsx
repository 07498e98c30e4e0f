import { View } from 'react-native';
import { Text } from './Text';
import { tintClasses, type Tone } from './tones';

export interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({ label, tone }: TagProps) {
  return (
    <View className={`max-w-full rounded-xl px-2.5 py-0.5 ${tintClasses[tone]}`}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A count of what is new. Its control puts the number into its own spoken label. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={`min-w-5 items-center rounded-full bg-filled-bad px-1.5 py-0.5 ${className}`}
    >
      <Text variant="tag" tone="white" numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
