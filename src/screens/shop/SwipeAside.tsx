import type { PropsWithChildren } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';

interface Props {
  label: string;
  onRemove: () => unknown;
}

/**
 * A card that slides left to show a remove button. It is a shortcut for the thumb: the card must
 * offer the same by a control of its own, for keyboards and screen readers.
 */
export function SwipeAside({ label, onRemove, children }: PropsWithChildren<Props>) {
  const { run } = useAction(onRemove);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _offset, row) => (
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            row.close();
            void run();
          }}
          className="ml-2 min-w-[76px] items-center justify-center gap-1 rounded-panel bg-filled-bad px-2 active:opacity-70"
        >
          <Icon name="delete-outline" tone="white" />
          <Text variant="tag" tone="white">
            {label}
          </Text>
        </Tappable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
