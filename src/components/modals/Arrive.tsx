import { useEffect, type PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides its content into place from a little below, or from above when `from` is negative. */
export function Arrive({
  from,
  style,
  children,
}: PropsWithChildren<{ from: number; style: ViewStyle }>) {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, slide]}>{children}</Animated.View>;
}
