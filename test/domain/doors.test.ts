import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { beaconIdIn, parseBeaconId } from '../../domain/beacons';
import { passLink, passTokenIn } from '../../domain/passes';
import { createApproachDetector, defaultThresholdDbm } from '../../domain/proximity';

/** The signal at a distance in free space, where it halves in amplitude as the distance doubles. */
const at = (metres) => defaultThresholdDbm - 20 * Math.log10(metres / 2);
const wobble = fc.sample(fc.integer({ min: -7, max: 7 }), { numRuns: 40_000, unbiased: true });

/** The seconds at which a detector fires, over stretches of `[seconds, rssi or null for silence]`. */
function openings(
  stretches,
  { perSecond = 2, noisy = false, lossy = false, threshold = defaultThresholdDbm } = {},
) {
  const detect = createApproachDetector(threshold);
  return stretches
    .flatMap(([seconds, rssi]) => Array(seconds * perSecond).fill(rssi))
    .flatMap((rssi, index) => {
      if (rssi === null || (lossy && index % 3 === 0)) return [];
      const second = index / perSecond;
      return detect(rssi + (noisy ? wobble[index] : 0), second * 1000) ? [second] : [];
    });
}

describe.each([
  { perSecond: 2, noisy: true, lossy: false },
  { perSecond: 2, noisy: true, lossy: true },
  { perSecond: 10, noisy: true, lossy: false },
  { perSecond: 10, noisy: true, lossy: true },
])('the detector, with %j', (radio) => {
  const walkUp = [12, 9, 7, 6, 5, 4].map((metres) => [1, at(metres)]);

  test('opens once, soon after someone reaches the door', () => {
    const [first, ...more] = openings([...walkUp, [120, at(1)]], radio);
    expect(first).toBeGreaterThanOrEqual(6);
    expect(first).toBeLessThan(10);
    expect(more).toEqual([]);
  });

  test('stays shut through an hour at 5 m', () => {
    expect(openings([[3600, at(5)]], radio)).toEqual([]);
  });

  test('does not open again for a flat beside the gate', () => {
    expect(
      openings(
        [
          [10, at(1)],
          [3600, at(3)],
        ],
        radio,
      ),
    ).toHaveLength(1);
  });

  test('does not take a few seconds in the shade of a body for leaving', () => {
    const atTheDoor = [40, at(1)];
    expect(openings([atTheDoor, [5, -90], atTheDoor], radio)).toHaveLength(1);
  });

  test.each([at(20), null])('opens again for someone who left and came back: %s', (away) => {
    expect(
      openings(
        [
          [10, at(1)],
          [40, away],
          [10, at(1)],
        ],
        radio,
      ),
    ).toHaveLength(2);
  });
});

test('a second approach waits out the 30 s', () => {
  const [first, second] = openings([
    [5, -50],
    [10, -90],
    [30, -50],
  ]);
  expect(second - first).toBe(30);
});

test("a door's own threshold counts", () => {
  expect(openings([[10, -72]])).toEqual([]);
  expect(openings([[10, -72]], { threshold: -75 })).toHaveLength(1);
});

test('no single reading opens a door, and impossible ones count for nothing', () => {
  fc.assert(
    fc.property(fc.integer({ min: -128, max: 127 }), (rssi) => {
      expect(
        openings([
          [0.5, rssi],
          [5, -80],
          [0.5, rssi],
          [60, null],
          [0.5, rssi],
        ]),
      ).toEqual([]);
    }),
  );
  expect(openings([0, 42, 127, NaN].map((rssi) => [5, rssi]))).toEqual([]);
});

test('whatever is heard, openings are 30 s apart', () => {
  const stretch = fc.tuple(fc.nat(30), fc.option(fc.integer({ min: -100, max: -30 })));
  fc.assert(
    fc.property(fc.array(stretch), (stretches) =>
      openings(stretches).every((second, index, all) => !index || second - all[index - 1] >= 30),
    ),
  );
});

test.each([
  ['EDD1EBEAC04E5DEFA017-00000000000A', 'edd1ebeac04e5defa01700000000000a'],
  ['0xedd1ebeac04e5defa017 0x００００００００００0Ａ', 'edd1ebeac04e5defa01700000000000a'],
  ['edd1ebeac04e5defa017', null],
  ['gdd1ebeac04e5defa01700000000000a', null],
])('the beacon id %s reads as %s', (typed, id) => expect(parseBeaconId(typed)).toBe(id));

test('the id in a frame is the id as typed', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (id) => {
      const typed = Buffer.from(id).toString('hex').toUpperCase().replace(/..\B/g, '$&:');
      expect(beaconIdIn(Uint8Array.of(0x00, 0xee, ...id))).toBe(parseBeaconId(typed) ?? 'an id');
    }),
  );
});

test("only a pass's link gives a token", () => {
  const token = 'ab'.repeat(16);
  expect(passTokenIn(`${passLink('https://estate.example', token)}\r\n`)).toBe(token);
  expect(passTokenIn(`https://estate.example/pay/${token}`)).toBeNull();
});
