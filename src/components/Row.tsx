import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/look';
import { useAction } from '../hooks/useAction';
import { Icon, TintedIcon, type IconName } from './Icon';
import { Tag, type TagProps } from './Tag';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { Tone } from './tones';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: a portrait or a picture. */
  leading?: ReactNode;
  /** An amount, shown at the end. */
  value?: string;
  tag?: TagProps;
  /** A control of its own at the end. It is not part of what `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** One item of a list, as a card. */
export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  tag,
  trailing,
  onPress,
}: RowProps) {
  const { run } = useAction(onPress);
  const { largeText } = useLook();
  const figures = Boolean(value || tag) && (
    <View
      className={
        largeText ? 'mt-1 flex-row flex-wrap items-center gap-2' : 'max-w-[45%] items-end gap-1'
      }
    >
      {value ? <Text variant="heading">{value}</Text> : null}
      {tag && <Tag {...tag} />}
    </View>
  );
  const content = (
    <>
      {leading ?? (icon && <TintedIcon name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {largeText && figures}
      </View>
      {!largeText && figures}
      {onPress && !figures && !trailing && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  const layout = 'flex-1 flex-row items-center gap-3 rounded-panel p-4';

  return (
    <View className="flex-row items-center rounded-panel border border-line bg-surface">
      {onPress ? (
        <Tappable role="button" onPress={run} className={`active:opacity-70 ${layout}`}>
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing ? <View className="max-w-[45%] py-2 pr-4">{trailing}</View> : null}
    </View>
  );
}
