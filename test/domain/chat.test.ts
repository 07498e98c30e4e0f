import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatLimits, directRoomIds, nextSlot, parseRoomId, roomIdOf } from '../../domain/chat';
import { minuteMs } from '../../domain/dates';

test.each(['estate_e', 'building_e_东3#(A)', 'direct_e_a_b'])(
  'the id %s names one room',
  (roomId) => {
    expect(roomIdOf(parseRoomId(roomId))).toBe(roomId);
  },
);

test.each([
  '',
  'estate',
  'estate_e_1',
  'building_e_',
  'building_e_a/b',
  'direct_e_b_a',
  'direct_e_a_a',
  'club_e',
])('the id "%s" names no room', (roomId) => expect(parseRoomId(roomId)).toBeNull());

test('direct chats are listed once each, by whoever wrote last, and only for this estate', () => {
  const marks = {
    estate_e: { readAt: 9 },
    direct_other_a_b: { readAt: 9 },
    direct_e_a_b: { readAt: 1 },
    direct_e_a_c: { readAt: 2, wroteAt: 5 },
  };
  const knocks = [
    { roomId: 'direct_e_a_b', sentAt: 7 },
    { roomId: 'direct_e_a_d', sentAt: 3 },
  ];
  expect(directRoomIds('e', marks, knocks)).toEqual([
    'direct_e_a_b',
    'direct_e_a_c',
    'direct_e_a_d',
  ]);
});

test('a slot is busy only after 60 messages in a minute, and is free after the rest given', () => {
  const gaps = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 130, maxLength: 200 });
  fc.assert(
    fc.property(gaps, (pauses) => {
      const [usedAt, sent] = [{}, []];
      let now = 10 * minuteMs;
      for (const pause of pauses) {
        now += pause;
        const { slot, restMs } = nextSlot(usedAt);
        const isBusy = () => now - (usedAt[slot] ?? 0) < minuteMs;
        const atLimit = sent.filter((at) => now - at < minuteMs).length >= chatLimits.perMinute;
        if (isBusy() !== atLimit) return false;
        if (isBusy()) now += restMs;
        if (isBusy()) return false;
        sent.push((usedAt[slot] = now));
      }
      return true;
    }),
  );
});
