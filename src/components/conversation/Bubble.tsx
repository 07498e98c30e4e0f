import { View } from 'react-native';
import { Text } from '../Text';

/** What someone said. Its square corner points to their side. */
export function Bubble({ own, text }: { own: boolean; text: string }) {
  const side = own
    ? 'rounded-tr-md border-filled bg-filled'
    : 'rounded-tl-md border-line bg-surface';
  return (
    <View className={`max-w-full rounded-[20px] border px-4 py-2.5 ${side}`}>
      <Text tone={own ? 'white' : 'ink'}>{text}</Text>
    </View>
  );
}

/** A centred line between bubbles: a date, or something that happened. */
export function Aside({ text, marked }: { text: string; marked?: boolean }) {
  return (
    <View
      className={`my-1 max-w-full self-center rounded-xl px-3 py-1 ${marked ? 'bg-accent-tint' : 'bg-transparent'}`}
    >
      <Text variant="tag" tone={marked ? 'accent' : 'muted'} className="text-center">
        {text}
      </Text>
    </View>
  );
}
