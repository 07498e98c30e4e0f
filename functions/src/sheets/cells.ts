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

const labelReader =
  (parse: (text: string) => string | null, fault: CellFault): CellReader<string> =>
  (cell) =>
    cell instanceof Date
      ? new Unread('becameDate')
      : (parse(textOf(cell).replace(/^(\d+)\.0+$/, '$1')) ?? new Unread(fault));

export const readBuilding = labelReader(parseBuilding, 'notABuilding');
export const readUnit = labelReader(parseUnit, 'notAUnit');

// Two decimals are the most allowed, so three digits after a comma can only be thousands.
const numberForms = [
  /^(-?)(\d*|[1-9]\d{0,2}(?:[,'’]\d{3})+)(?:\.(\d*))?$/,
  /^(-?)(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
];

/** Reads a number as whole hundredths, digit by digit. `measure` matches what may stand beside it. */
export const hundredthsReader =
  (measure: RegExp, min: number, max: number): CellReader<number> =>
  (cell) => {
    const text = compact(cell).replace(measure, '').replace('。', '.');
    const [, sign, whole = '', decimals = ''] =
      numberForms.map((form) => form.exec(text)).find(Boolean) ?? [];
    if (!whole && !decimals) return new Unread('notANumber');
    if (/[1-9]/.test(decimals.slice(2))) return new Unread('tooPrecise');
    const value = Number(whole.replace(/\D/g, '') + decimals.slice(0, 2).padEnd(2, '0'));
    return sign || value < min || value > max ? new Unread('outOfRange') : value;
  };

/** Yuan, as fen. Zero is read too, as in a meter that did not move. */
export const readAmount = hundredthsReader(/¥|元|RMB|CNY/gi, 0, maxAmountFen);

const monthFrom = (year = '', month = '') => `${year}-${month.padStart(2, '0')}`;

/** A day. A month alone stands for its last day. */
export const readDate: CellReader<Day> = (cell) => {
  const serial = /^[3-7]\d{4}$/.test(compact(cell)) && Number(compact(cell));
  const text = compact(serial ? new Date(Date.UTC(1899, 11, 30) + serial * dayMs) : cell);
  const [, year, month, date] =
    /^(\d{4})[-/.年](\d\d?)(?:[-/.月](\d\d?)?[日号]?)?$/.exec(text) ?? [];
  const first = `${monthFrom(year, month)}-${(date ?? '1').padStart(2, '0')}`;
  if (!day.safeParse(first).success) return new Unread('notADate');
  return date ? first : addDays(`${addMonths(monthFrom(year, month), 1)}-01`, -1);
};

export const readPhone: CellReader<string> = (cell) =>
  parsePhone(textOf(cell)) ?? new Unread('notAPhone');

export const textReader =
  (max: number): CellReader<string> =>
  (cell) => {
    const text = textOf(cell).replace(/\s+/g, ' ');
    return lengthOf(text) > max ? new Unread('tooLong') : text;
  };
