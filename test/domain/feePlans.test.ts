import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeFor, nextIssueDay, periodLabel, periodOf } from '../../domain/feePlans';

const usual = { title: 'Fee', basis: 'area', rateFen: 180, cycle: 'monthly', followsRoster: true };
const flat = { areaCentiM2: 8010, rateFen: null, paidThrough: null };
const fee = (plan, facts, period = '2027-01') =>
  feeFor({ ...usual, ...plan }, period, { ...flat, ...facts });
const quarterly = { cycle: 'quarterly' };

test.each([
  [{}, {}, '80.10 m² × ¥1.80', 14_418],
  [quarterly, {}, '80.10 m² × ¥1.80 × 3', 43_254],
  [{ cycle: 'yearly' }, {}, '80.10 m² × ¥1.80 × 12', 173_016],
  [{ rateFen: 185 }, {}, '80.10 m² × ¥1.85', 14_819],
  // Once for the line: three rounded months would be 44,457.
  [{ rateFen: 185, ...quarterly }, {}, '80.10 m² × ¥1.85 × 3', 44_456],
  [{}, { rateFen: 120 }, '80.10 m² × ¥1.20', 9612],
  [{}, { rateFen: 0 }, '80.10 m² × ¥0.00', 0],
  [{ followsRoster: false }, { rateFen: 0, paidThrough: '2030-01-01' }, '80.10 m² × ¥1.80', 14_418],
  [{}, { paidThrough: '2026-12-31' }, '80.10 m² × ¥1.80', 14_418],
  [{}, { paidThrough: '2027-01-15' }, '80.10 m² × ¥1.80 × 16/31', 7442],
  [quarterly, { paidThrough: '2027-01-31' }, '80.10 m² × ¥1.80 × 2', 28_836],
  [quarterly, { paidThrough: '2027-02-14' }, '80.10 m² × ¥1.80 × (1 + 14/28)', 21_627],
  [
    { basis: 'fixed', rateFen: 10_000, cycle: 'yearly' },
    { areaCentiM2: null, rateFen: 1 },
    'Fee',
    10_000,
  ],
  [
    { basis: 'fixed', rateFen: 10_000, ...quarterly },
    { paidThrough: '2027-01-31' },
    '¥100.00 ÷ 3 × 2',
    6667,
  ],
])('%j for %j is %s', (plan, facts, name, amountFen) => {
  expect(fee(plan, facts)).toEqual({ name, amountFen });
});

test('a period that is paid through, or an unknown area, gives no fee', () => {
  expect(fee(quarterly, { paidThrough: '2027-03-31' })).toBe('paidThrough');
  expect(fee({}, { paidThrough: '2028-06-10' })).toBe('paidThrough');
  expect(fee({}, { areaCentiM2: null })).toBe('noArea');
  expect(feeFor(usual, '2027-01', undefined)).toBe('noArea');
});

test('any area at any rate is rounded half up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10_000_000 }),
      fc.integer({ min: 1, max: 100_000 }),
      (areaCentiM2, rateFen) => {
        const excess = fee({ rateFen }, { areaCentiM2 }).amountFen * 100 - areaCentiM2 * rateFen;
        return excess > -50 && excess <= 50;
      },
    ),
  );
});

test('a year costs what its months cost, wherever the paid-through date falls', () => {
  const anyDay = fc.date({
    min: new Date('2027-12-01'),
    max: new Date('2029-01-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyDay, (date) => {
      const facts = { paidThrough: date.toISOString().slice(0, 10) };
      const months = Array.from(
        { length: 12 },
        (_, index) => fee({}, facts, `2028-${String(index + 1).padStart(2, '0')}`).amountFen ?? 0,
      );
      expect(fee({ cycle: 'yearly' }, facts, '2028-01').amountFen ?? 0).toBe(
        months.reduce((a, b) => a + b),
      );
    }),
  );
});

test.each([
  ['monthly', '2027-12-31', '2027-12'],
  ['quarterly', '2027-06-30', '2027 Q2'],
  ['quarterly', '2027-10', '2027 Q4'],
  ['yearly', '2027-12-31', '2027'],
])('%s, %s falls in %s', (cycle, day, label) => {
  expect(periodLabel(cycle, periodOf(cycle, day))).toBe(label);
});

test.each([
  ['monthly', 5, '2027-01-04', '2027-01-05'],
  ['monthly', 5, '2027-01-05', '2027-02-05'],
  ['monthly', 28, '2027-01-31', '2027-02-28'],
  ['quarterly', 10, '2027-11-01', '2028-01-10'],
  ['yearly', 1, '2027-01-01', '2028-01-01'],
  ['monthly', null, '2027-01-01', null],
])('a %s plan for day %s, after %s, next runs on %s', (cycle, issueDay, after, next) => {
  expect(nextIssueDay({ cycle, issueDay }, after)).toBe(next);
});
