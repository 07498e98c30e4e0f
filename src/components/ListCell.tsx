import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * The cell of every `FlashList`. React Native Web picks a view's `onLayout` when it is resized, but
 * calls it a timer later. If the list has shrunk meanwhile, that handler names an index that is
 * gone, and FlashList throws. So the size goes to the handler for the row's present place.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
