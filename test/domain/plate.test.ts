import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatPlate,
  parsePlate,
  parsePlatePart,
  partsOf,
  provinces,
  withProvince,
} from '../../domain/plate';

const issued = [
  ...['京A12345', '苏B1LE22', '川AB123C', '京O12345'],
  ...['豫AA12345', '京AD12345', '浙ABB8888', '粤BK00001', '沪A12345F', '沪A12345D'],
  ...['鲁A1234挂', '苏A1234学', '京AB123警', '粤Z1234港', '粤ZF023澳'],
  ...['沪12345领', '沪A0023领', '224578使', '使014578', '京X2345应急'],
];

test.each(issued)('%s is a plate', (plate) => {
  expect(parsePlate(plate)).toBe(plate);
});

test.each([
  ['浙苏A12345', 'two provinces'],
  ['京A12O45', 'an O in the serial'],
  ['京A1I345', 'an I in the serial'],
  ['京A1234港', 'a Hong Kong plate outside Guangdong'],
  ['粤B1234澳', 'a Macao plate without Z'],
  ['港A12345', 'no such province'],
  ['京112345', 'no issuing office'],
  ['京A1234', 'too short'],
  ['京AD123456', 'too long'],
  ['京A123456', 'eight characters and no energy letter'],
  ['京AZ12345', 'no such energy letter'],
  ['京AD12A45', 'a letter among the last four of a new-energy plate'],
  ['京AABC12', 'three letters in the serial'],
  ['京A12345挂', 'a trailer with five digits'],
  ['京A12挂45', 'a class in the middle'],
  ['_无_', 'what a camera sends for none'],
  ['', 'nothing'],
])('%s is refused: %s', (text) => {
  expect(parsePlate(text)).toBeNull();
});

test('each of the 31 provinces issues plates', () => {
  expect(new Set(provinces.map((province) => parsePlate(`${province}A12345`))).size).toBe(31);
});

test('a plate reads the same in full width, in lower case and with separators', () => {
  const widen = (sign) =>
    sign.replace(/\w/, () => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  const spelling = fc.tuple(
    fc.boolean(),
    fc.boolean(),
    fc.constantFrom('', ' ', '　', '·', '•', '●', '・', '.', '-', '\u200b'),
  );
  const spellings = fc.array(spelling, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom(...issued), spellings, (plate, ways) => {
      const typed = [...plate].map((sign, index) => {
        const [lower, wide, gap] = ways[index];
        const cased = lower ? sign.toLowerCase() : sign;
        return (wide ? widen(cased) : cased) + gap;
      });
      expect(parsePlate(typed.join(''))).toBe(plate);
      expect(parsePlate(formatPlate(plate))).toBe(plate);
    }),
  );
});

test('any text gives 7 or 8 characters, or nothing', () => {
  const serial = fc.string({ unit: fc.constantFrom(...'0123456789DFOa· 挂领'), maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom('京A', '粤Z', '使', ''), serial, (start, rest) => {
      expect([undefined, 7, 8]).toContain(parsePlate(start + rest)?.length);
    }),
  );
});

test('any three characters in a row find a plate', () => {
  for (const typed of ['京a·1', '３４５', '京A12345'])
    expect(partsOf('京A12345')).toContain(parsePlatePart(typed));
  expect(parsePlatePart('45')).toBeNull();
});

test('choosing a province replaces the one that was typed', () => {
  expect(['A12345', '京A12345'].map((typed) => withProvince('沪', typed))).toEqual([
    '沪A12345',
    '沪A12345',
  ]);
});
