// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

const doubleTap = { ms: 400, points: 40 };
let last = { x: 0, y: 0, at: -Infinity, repeats: false };

function counts(event: Partial<GestureResponderEvent> | undefined, repeats: boolean) {
  const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place.
  if (x === 0 && y === 0) return true;

  // The event's own time, since drawing what the first tap opened can hold the second one up.
  const at = timestamp ?? event?.timeStamp ?? 0;
  const isSecond =
    Math.abs(at - last.at) < doubleTap.ms && Math.hypot(x - last.x, y - last.y) < doubleTap.points;
  if (isSecond && !(repeats && last.repeats)) return false;
  last = { x, y, at, repeats };
  return true;
}

interface Props extends PressableProps {
  onPress: () => unknown;
  /** Every quick tap counts, as on a stepper. */
  repeats?: boolean;
}

/**
 * Anything that can be tapped. The second tap of a double tap does nothing, whether it lands here
 * again or on whatever the first one brought under the finger.
 */
export function Tappable({ onPress, repeats = false, ...props }: Props) {
  return <Pressable {...props} onPress={(event) => counts(event, repeats) && onPress()} />;
}
