import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '../context/look';
import { Icon, TintedIcon, type IconName } from './Icon';
import { CountBadge } from './Tag';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { Tone } from './tones';

const widths = { 2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4' };

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  spokenLabel?: string;
  badge?: number;
  locked?: boolean;
  /** How many share a row. With large text, two do. */
  abreast: keyof typeof widths;
  onPress: () => unknown;
}

/** A way into a screen. */
export function Tile({
  icon,
  tone,
  label,
  spokenLabel,
  badge = 0,
  abreast,
  onPress,
  locked = false,
}: Props) {
  const { fontScale } = useWindowDimensions();
  const width = widths[useLook().largeText || fontScale > 1.2 ? 2 : abreast];
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      className={`items-center gap-1.5 px-0.5 py-2.5 active:opacity-70 ${width}`}
    >
      <View>
        <TintedIcon size="tile" name={icon} tone={locked ? 'muted' : tone} />
        {locked && (
          <View className="absolute -bottom-1 -right-1.5 rounded-full bg-surface p-1">
            <Icon name="lock" tone="muted" size={14} />
          </View>
        )}
        <CountBadge count={badge} className="absolute -right-2 -top-1.5" />
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}

export const TilePanel = ({ children }: PropsWithChildren) => (
  <View className="flex-row flex-wrap rounded-panel border border-line bg-surface p-2">
    {children}
  </View>
);
