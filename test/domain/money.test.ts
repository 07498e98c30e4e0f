import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatYuan, parseYuan, plainYuan } from '../../domain/money';

test.each([
  ['19.90', 1990],
  ['19.9', 1990],
  ['0.07', 7],
  ['.5', 50],
  ['5.', 500],
  ['0', 0],
  ['１９．９０', 1990],
  ['19。90', 1990],
  [' ￥ 19.90 ', 1990],
  ['19.90元', 1990],
  ['¥1,234.50', 123_450],
  ['１，２３４', 123_400],
  ['1 234.5', 123_450],
  ['RMB 80', 8000],
])('%j is %i fen', (text, fen) => {
  expect(parseYuan(text)).toBe(fen);
});

test.each([
  '',
  '.',
  '¥',
  '0.015',
  '-5',
  '1e3',
  '12,5',
  '1,23,456',
  '12 50',
  '1.2.3',
  '五元',
  '0x10',
  '9'.repeat(20),
])('%j is no amount', (text) => {
  expect(parseYuan(text)).toBeNull();
});

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [123_450, '¥1,234.50'],
  [100_000_000, '¥1,000,000.00'],
  [-1990, '-¥19.90'],
])('%i fen is shown as %s', (fen, shown) => {
  expect(formatYuan(fen)).toBe(shown);
});

test('any amount reads back to the fen, however it is written', () => {
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (fen) => {
      for (const text of [formatYuan(fen), plainYuan(fen), `${fullWidth(plainYuan(fen))}　元`])
        expect(parseYuan(text)).toBe(fen);
    }),
  );
});

test('any text gives whole fen or nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-e ¥元') }), (text) => {
      const fen = parseYuan(text) ?? 0;
      expect(Number.isSafeInteger(fen) && fen >= 0).toBe(true);
    }),
  );
});
