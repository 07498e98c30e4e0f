import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from '../../domain/phone';

test.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '+86 138 0013 8000',
  '＋８６１３８００１３８０００',
  '008613800138000',
  '8613800138000',
  '(+86) 13800138000',
  '\u202d138 0013 8000\u202c',
])('%j is one number', (text) => {
  expect(parsePhone(text)).toBe('+8613800138000');
});

test("another country's mobile keeps its code", () => {
  expect(parsePhone('+852 6123 4567')).toBe('+85261234567');
});

test.each(['', '1380013800', '138001380000', '12345678901', '010-12345678', 'call 13800138000'])(
  '%j is no mobile number',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('a number reads back from how it is shown', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+8613[5-9]\d{8}$/),
      (phone) => parsePhone(formatPhone(phone)) === phone,
    ),
  );
});
