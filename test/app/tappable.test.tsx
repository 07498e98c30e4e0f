import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '../../src/components/Tappable';

let now = 0;

test.each([
  ['a quick one at the same place does nothing', { afterMs: 200 }, 0],
  ['a later one counts', { afterMs: 450 }, 1],
  ['a quick one on the next button counts', { afterMs: 200, pageX: 144 }, 1],
  ['a screen reader’s counts', { afterMs: 200, pageX: 0, pageY: 0 }, 1],
  ['a quick one on a stepper counts', { afterMs: 200, repeats: [true, true] }, 1],
  [
    'one on a stepper that has just come up does nothing',
    { afterMs: 200, repeats: [false, true] },
    0,
  ],
])('after a tap, %s', (_, { afterMs, repeats = [], ...place }, presses) => {
  const second = jest.fn();
  render(
    <>
      <Tappable testID="first" repeats={repeats[0]} onPress={() => {}} />
      <Tappable testID="second" repeats={repeats[1]} onPress={second} />
    </>,
  );
  const touch = { pageX: 100, pageY: 100, timestamp: (now += 10_000) };
  fireEvent.press(screen.getByTestId('first'), { nativeEvent: touch });
  fireEvent.press(screen.getByTestId('second'), {
    nativeEvent: { ...touch, ...place, timestamp: now + afterMs },
  });
  expect(second).toHaveBeenCalledTimes(presses);
});
