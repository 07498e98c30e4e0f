import { addDays, addMonths, dayMs, type Day } from '../../../domain/dates';
import { day, lengthOf } from '../../../domain/fields';
import { parseBuilding, parseUnit } from '../../../domain/households';
import { maxAmountFen } from '../../../domain/money';
import { parsePhone } from '../../../domain/phone';
import type { CellFault } from '../../../domain/sheets';
import { textOf, type Cell } from './grid';

/** Why a cell could not be read. */
export class Unread {
  constructor(readonly fault: CellFault) {}
}

export type CellReader<Value> = (cell: Cell) => Value | Unread;

const compact = (cell: Cell) => textOf(cell).normalize('NFKC').replace(/\s/g, '');

const monthNames = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const monthName = `(${monthNames.join('|')})[a-z]*`;
// What a spreadsheet makes of unit 1-2.
const accidentalDate = new RegExp(`^(\\d+月\\d+日|${monthName}-\\d+|\\d+-${monthName})$`, 'i');

/** A number as its plain digits, where an export wrote `12.0` or `8.95E+01`. */
const plainDigits = (text: string) =>
  /^\d(E\+|\.\d+E[+-])\d\d?$/i.test(text)
    ? textOf(Number(text))
    : text.replace(/^(\d+)\.00?$/, '$1');

const labelReader =
  (parse: (text: string) => string | null, fault: CellFault): CellReader<string> =>
  (cell) =>
    cell instanceof Date || accidentalDate.test(compact(cell))
      ? new Unread('becameDate')
      : (parse(plainDigits(compact(cell))) ?? new Unread(fault));

export const readBuilding = labelReader(parseBuilding, 'notABuilding');
export const readUnit = labelReader(parseUnit, 'notAUnit');

// Two decimals are the most allowed, so three digits after a comma can only be thousands.
const numberForms = [
  /^(-?)(\d*|[1-9]\d{0,2}(?:[,'’]\d{3})+)(?:\.(\d*))?$/,
  /^(-?)(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
];

/** Reads a number as whole hundredths. `measure` matches what may stand beside it. */
export const hundredthsReader =
  (measure: RegExp, min: number, max: number): CellReader<number> =>
  (cell) => {
    const text = plainDigits(compact(cell).replace(measure, '').replace('。', '.'));
    const [, sign, whole = '', decimals = ''] =
      numberForms.map((form) => form.exec(text)).find(Boolean) ?? [];
    if (!whole && !decimals) return new Unread('notANumber');
    // Shifted as text and cut to a spreadsheet's 15 digits, so 64.34999999999999 is 6,435.
    const value = Number(textOf(Number(`${whole.replace(/\D/g, '')}.${decimals}e2`)));
    if (!Number.isInteger(value)) return new Unread('tooPrecise');
    return sign || value < min || value > max ? new Unread('outOfRange') : value;
  };

/** Yuan, as fen. Zero is read too, as in a meter that did not move. */
export const readAmount = hundredthsReader(/¥|元|RMB|CNY/gi, 0, maxAmountFen);

const serialEpoch = Date.UTC(1899, 11, 30);
const dateForms = [
  /^(?<year>\d{4})[-/.年](?<month>\d\d?)(?:[-/.月](?<date>\d\d?)?[日号底]?)?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<date>\d\d)?$/,
  new RegExp(`^(?<date>\\d\\d?)?-?(?<month>${monthName})[-,.]?(?<year>\\d{4})$`),
  new RegExp(`^(?<month>${monthName})\\.?(?<date>\\d\\d?),(?<year>\\d{4})$`),
];

function partsOfDate(text: string): Record<string, string | undefined> | Unread {
  const [, one, other, year] = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/.exec(text) ?? [];
  if (!year) return dateForms.map((form) => form.exec(text)?.groups).find(Boolean) ?? {};
  if (Number(other) > 12) return { year, month: one, date: other };
  if (Number(one) > 12 || Number(one) === Number(other)) return { year, month: other, date: one };
  return new Unread('ambiguousDate');
}

// With a zone, only midnight is surely on the day that is written.
const timeOfDay = /[ T](\d\d?:\d\d(:\d\d)?( ?[AP]M)?|00:00:00(\.0+)?(Z|\+\d\d:?\d\d)?)$/i;

/** A day. A month alone stands for its last day. */
export const readDate: CellReader<Day> = (cell) => {
  const text = compact(textOf(cell).replace(timeOfDay, '')).toLowerCase();
  if (/^[3-7]\d{4}$/.test(text)) return readDate(new Date(serialEpoch + Number(text) * dayMs));
  // Taken for a number, October's 2027.10 is saved as January's 2027.1.
  const parts = /^\d{4}\.1$/.test(text) ? new Unread('ambiguousDate') : partsOfDate(text);
  if (parts instanceof Unread) return parts;

  const { year, month: written = '', date } = parts;
  const number = monthNames.indexOf(written.slice(0, 3)) + 1 || written;
  const month = `${year}-${String(number).padStart(2, '0')}`;
  const named = `${month}-${(date ?? '1').padStart(2, '0')}`;
  if (!day.safeParse(named).success) return new Unread('notADate');
  return date ? named : addDays(`${addMonths(month, 1)}-01`, -1);
};

/** A mobile number. Of several in one cell, the first. */
export const readPhone: CellReader<string> = (cell) => {
  const text = textOf(cell).replace(/\.0$/, '');
  for (const part of [text, ...text.split(/[^\p{N}+-]+/u, 4)]) {
    const phone = parsePhone(part);
    if (phone) return phone;
  }
  return new Unread('notAPhone');
};

export const textReader =
  (max: number): CellReader<string> =>
  (cell) => {
    const text = textOf(cell)
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ');
    return lengthOf(text) > max ? new Unread('tooLong') : text;
  };
