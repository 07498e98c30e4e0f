import fc from 'fast-check';
import { expect, test } from 'vitest';
import { owingStatus } from '../../domain/bills';
import { addDays, addMonths, dayMs, dayOf, daysBetween, startOf } from '../../domain/dates';

test("a due date ends at the estate's midnight", () => {
  expect(owingStatus('2027-01-31', Date.parse('2027-01-31T15:59:59Z'))).toBe('unpaid');
  expect(owingStatus('2027-01-31', Date.parse('2027-01-31T16:00:00Z'))).toBe('overdue');
});

test('days agree with the zone database', () => {
  const inShanghai = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Shanghai' });
  fc.assert(
    fc.property(
      fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2099-01-01') }),
      (ms) => {
        expect(dayOf(ms)).toBe(inShanghai.format(ms));
        expect(Math.floor((ms - startOf(dayOf(ms))) / dayMs)).toBe(0);
      },
    ),
  );
});

test('days and months add across a leap day and a new year', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addMonths('2027-01', -2)).toBe('2026-11');
  expect(daysBetween('2026-11-30', '2027-01-07')).toBe(38);
});
