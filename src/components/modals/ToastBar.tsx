import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { secondMs } from '../../../domain/dates';
import type { ToastMessage } from '../../context/feedback';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { floatingShadow } from '../tones';
import { Arrive } from './Arrive';

const icons = { good: 'check-circle', bad: 'error', accent: 'notifications' } as const;

export function ToastBar({ message, onGone }: { message: ToastMessage; onGone: () => void }) {
  const { text, tone = 'good', onPress } = message;
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onGone, (message.tone ? 6 : 3) * secondMs);
    return () => clearTimeout(timer);
  }, [message, onGone]);

  const content = (
    <View
      role="alert"
      className="min-h-12 flex-row items-center gap-2 rounded-panel border border-line bg-floating px-4 py-3"
      style={floatingShadow}
    >
      <Icon name={icons[tone]} tone={tone} />
      <Text variant="strong" className="shrink">
        {text}
      </Text>
    </View>
  );

  // It sits below the top bar and lets taps through, so it never stands between a finger and Back.
  return (
    <View
      pointerEvents={onPress ? 'box-none' : 'none'}
      className="absolute inset-x-5 items-center"
      style={{ top: top + 80 }}
    >
      <Arrive from={-24} style={{ maxWidth: '100%' }}>
        {onPress ? (
          <Tappable
            role="button"
            aria-label={text}
            className="active:opacity-70"
            onPress={() => {
              onGone();
              onPress();
            }}
          >
            {content}
          </Tappable>
        ) : (
          content
        )}
      </Arrive>
    </View>
  );
}
