import { expect, test } from 'vitest';
import { billAlertTimes, voteAlertTimes } from '../../domain/alerts';
import { startOf, wallClock } from '../../domain/dates';

const atTheEstate = (times) => times.map((at) => wallClock(at).format('D HH:mm'));

test('a bill is recalled on the mornings of three days before and of its due date', () => {
  expect(atTheEstate(billAlertTimes('2027-01-31'))).toEqual(['28 09:00', '31 09:00']);
});

test.each([
  ['2027-01-20T20:00', ['19 20:00', '20 18:00']],
  ['2027-01-20T23:59', ['19 21:00', '20 21:00']],
  ['2027-01-20T08:00', ['18 21:00', '19 21:00']],
  ['2027-01-20T10:00', ['19 10:00', '19 21:00']],
])('a vote that closes at %s is recalled twice, never at night', (closing, times) => {
  expect(atTheEstate(voteAlertTimes(startOf(closing)))).toEqual(times);
});
