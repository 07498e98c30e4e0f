import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayMs, hourMs, minuteMs, secondMs } from '../../domain/dates';
import { defaultTariff, dueAt, feeAt, parkingFeeFen, takesSpace } from '../../domain/parking';
import { newSession, placePassage } from '../../domain/passages';

let made = 0;
const sessionFrom = (entryAt, change = {}) => ({
  ...newSession({
    id: `s${made++}`,
    estateId: 'e',
    plate: '京A12345',
    entryAt,
    tariff: defaultTariff,
  }),
  ...change,
});

describe('the fee', () => {
  test.each([
    ['no time', 0, 0],
    ['an exit before the entry', -hourMs, 0],
    ['30:00', 30 * minuteMs, 0],
    ['30:01', 30 * minuteMs + secondMs, 500],
    ['80 min', 80 * minuteMs, 500],
    ['90 min', 90 * minuteMs, 500],
    ['100 min', 100 * minuteMs, 1000],
    ['12 h', 12 * hourMs, 3000],
    ['24 h 30 min', dayMs + 30 * minuteMs, 3000],
    ['24 h 31 min', dayMs + 31 * minuteMs, 3500],
    ['10 days', 10 * dayMs, 30_000],
  ])('%s', (_, stayMs, fen) => {
    expect(parkingFeeFen(1000, 1000 + stayMs)).toBe(fen);
  });

  test.each([NaN, Infinity, undefined])('there is none for an exit at %s', (exitMs) => {
    expect(() => parkingFeeFen(0, exitMs)).toThrow(RangeError);
  });

  const tariffs = fc.record({
    freeMinutes: fc.nat(1440),
    hourlyFen: fc.nat(5000),
    dailyCapFen: fc.nat(200_000),
  });
  // Fees step at whole minutes, so the instants crowd around them.
  const instants = fc
    .tuple(fc.nat(5 * 24 * 60), fc.nat(2))
    .map(([minutes, ms]) => minutes * minuteMs + ms);

  test('a longer stay never costs less, under any tariff', () => {
    fc.assert(
      fc.property(tariffs, instants, instants, (tariff, stayMs, moreMs) => {
        const fee = parkingFeeFen(0, stayMs, tariff);
        expect(Number.isSafeInteger(fee) && fee >= 0).toBe(true);
        expect(parkingFeeFen(0, stayMs + moreMs, tariff)).toBeGreaterThanOrEqual(fee);
      }),
    );
  });

  test('nor with a permit, which never makes it cost more', () => {
    const times = fc.tuple(instants, instants, instants, instants);
    fc.assert(
      fc.property(tariffs, times, (tariff, [stayMs, moreMs, startsAt, lengthMs]) => {
        const session = sessionFrom(0, {
          tariff,
          permits: [{ startsAt, endsAt: startsAt + lengthMs }],
        });
        expect(feeAt(session, stayMs + moreMs)).toBeGreaterThanOrEqual(feeAt(session, stayMs));
        expect(feeAt(session, stayMs)).toBeLessThanOrEqual(parkingFeeFen(0, stayMs, tariff));
      }),
    );
  });

  test('only the time after a permit ran out is charged', () => {
    const session = sessionFrom(0, { permits: [{ startsAt: -dayMs, endsAt: dayMs }] });
    expect([dayMs, dayMs + 100 * minuteMs].map((now) => dueAt(session, now))).toEqual([0, 1000]);
  });

  test('a paid car owes nothing until its time to leave, and then the difference', () => {
    const leaveBy = 100 * minuteMs;
    const session = sessionFrom(0, { paidFen: 500, leaveBy });
    expect([leaveBy, leaveBy + 1].map((now) => dueAt(session, now))).toEqual([0, 500]);
  });
});

describe('passages', () => {
  function replay(passages, sessions = []) {
    for (const { direction, at } of passages) {
      const { save, drop } = placePassage(direction, sessionFrom(at), {
        earlier: sessions.findLast(({ entryAt }) => entryAt <= at),
        later: sessions.find(({ entryAt }) => entryAt > at),
      });
      const replaced = [...save, drop].map((session) => session?.id);
      sessions = [...sessions.filter(({ id }) => !replaced.includes(id)), ...save].sort(
        (a, b) => a.entryAt - b.entryAt,
      );
    }
    return sessions.map(({ id, ...session }) => session);
  }

  // Any run of directions, so some entries and some exits were never seen.
  const histories = fc
    .array(fc.tuple(fc.constantFrom('entry', 'exit'), fc.integer({ min: 2, max: 2000 })))
    .map((steps) => {
      let at = 0;
      return steps.map(([direction, minutes]) => ({ direction, at: (at += minutes * minuteMs) }));
    });

  test('repeated and in any order, they give the same stays, fees and occupied spaces', () => {
    const deliveries = histories.chain((passages) => {
      const twice = [...passages, ...passages];
      return fc.tuple(
        fc.constant(passages),
        fc.shuffledSubarray(twice, { minLength: twice.length }),
      );
    });
    fc.assert(
      fc.property(deliveries, ([passages, delivered]) => {
        const sessions = replay(delivered);
        expect(sessions).toEqual(replay(passages));
        expect(sessions.filter(takesSpace)).toHaveLength(
          passages.at(-1)?.direction === 'entry' ? 1 : 0,
        );
      }),
    );
  });

  test('a second reading of the same car is no passage', () => {
    const readings = [
      { direction: 'entry', at: hourMs },
      { direction: 'entry', at: hourMs + 4 * secondMs },
      { direction: 'exit', at: 2 * hourMs },
      { direction: 'exit', at: 2 * hourMs + 4 * secondMs },
    ];
    expect(replay(readings)).toMatchObject([{ entryAt: hourMs, exitAt: 2 * hourMs, feeFen: 500 }]);
  });

  test('a stay that was paid is not charged again for a trip that is reported late', () => {
    const paid = sessionFrom(0, { exitAt: 9 * hourMs, status: 'paid', paidFen: 3000 });
    const trip = [
      { direction: 'exit', at: 2 * hourMs },
      { direction: 'entry', at: 3 * hourMs },
    ];
    expect(replay(trip, [paid])).toMatchObject([{ exitAt: 9 * hourMs, status: 'paid' }]);
  });
});
