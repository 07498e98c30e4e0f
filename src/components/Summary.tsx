import { View } from 'react-native';
import { TintedIcon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  value?: string;
  tag?: TagProps;
}

/** The head of a detail screen: what it is, how much, and how it stands. */
export function Summary({ icon, tone, title, detail, value, tag }: Props) {
  return (
    <Panel>
      <View aria-live="polite" className="items-center gap-2 py-3">
        <TintedIcon size="hero" name={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="title" className="mt-1 max-w-full text-center">
          {title}
        </Text>
        {value ? (
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
        ) : null}
        {tag && <Tag {...tag} />}
        {detail ? (
          <Text tone="muted" className="max-w-full text-center">
            {detail}
          </Text>
        ) : null}
      </View>
    </Panel>
  );
}
