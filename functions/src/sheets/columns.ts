import { refuse } from '../../../domain/errors';
import { readBuilding, readUnit, type CellReader } from './cells';
import { textOf, type Grid } from './grid';

export interface Column<Value = unknown> {
  /** What people head it with, best first. Case, spaces and anything in brackets are ignored. */
  headings: readonly string[];
  read: CellReader<Value>;
  /** The sheet must have the column, and each row a value in it. */
  required?: boolean;
  /** People write it once for a run of rows. */
  grouped?: boolean;
}

export type Columns = Record<string, Column>;

export const addressColumns = {
  building: {
    headings: ['楼栋', 'Building', '楼号', '栋号'],
    read: readBuilding,
    required: true,
    grouped: true,
  },
  unit: { headings: ['房号', 'Unit', '房间号', 'Room'], read: readUnit, required: true },
} as const satisfies Columns;

const keyOf = (heading: string) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*?\)|[^\p{L}\p{N}]/gu, '');

/** Finds the row of headings, and in it the place and wording of each wanted column. */
export function findHeadings({ rows }: Grid, columns: Columns) {
  for (const [index, row] of rows.slice(0, 50).entries()) {
    const texts = row.map((cell) => textOf(cell ?? ''));
    const keys = texts.map(keyOf);
    const places = Object.entries(columns).map(([name, column]) => {
      const at = keys.indexOf(column.headings.map(keyOf).find((key) => keys.includes(key)) ?? '?');
      return { name, column, at, heading: texts[at] ?? '' };
    });
    if (places.some(({ column, at }) => column.required && at < 0)) continue;
    const twice = places.find(({ at }) => at >= 0 && keys.lastIndexOf(keys[at] ?? '') !== at);
    if (twice) refuse('sheetColumnTwice', { heading: twice.heading });
    return { index, places };
  }
  return null;
}
