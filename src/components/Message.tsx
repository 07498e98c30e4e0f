import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { i18n } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { Icon, TintedIcon, type IconName } from './Icon';
import { Text } from './Text';
import { tintClasses, type Tone } from './tones';

export interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  body: string;
  action?: ButtonProps;
}

/** What a list says when a search finds nothing. */
export const noMatch = (): MessageProps => ({
  icon: 'search-off',
  title: i18n.t('common.noMatch.title'),
  body: i18n.t('common.noMatch.body'),
});

/** Fills the place of content that is empty, missing or locked. */
export function Message({
  icon,
  tone,
  title,
  body,
  action,
  children,
}: PropsWithChildren<MessageProps>) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <TintedIcon name={icon} tone={tone} size="hero" />
      <Text role="heading" aria-level={2} variant="title" className="mt-2 text-center">
        {title}
      </Text>
      {children}
      <Text tone="muted" className="text-center">
        {body}
      </Text>
      {action && <Button {...action} className="mt-3 max-w-full" />}
    </View>
  );
}

/** One tinted line above or below content. Screen readers say it when it appears. */
export function Banner({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-control px-4 py-2.5 ${tintClasses[tone]}`}
    >
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="label" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
