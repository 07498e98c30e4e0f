import { sheetLimits } from '../../../domain/sheets';

/** A filled cell. A date is the day that the spreadsheet shows, at UTC. */
export type Cell = string | number | Date;
export type Line = (Cell | null)[];

/** One tab of a workbook, or a whole CSV file. Rows and columns count from 0. */
export interface Grid {
  name: string;
  rows: Line[];
  /** The last row of each merged range, by its first cell as `row:column`. */
  merges: Map<string, number>;
  /** Cells are told apart by a separator, so a stray one shifts the rest of its row. */
  separated: boolean;
}

/** How far down the headings may stand. */
export const headingRows = 50;
/** Blank lines do not count as rows, but there is an end to them too. */
export const maxLines = 2 * sheetLimits.rows + headingRows;

export function textOf(cell: Cell) {
  if (cell instanceof Date) return (cell.toJSON() ?? '').slice(0, 10);
  // Spreadsheets show 15 digits, and store 80.1 as 80.09999999999999.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : cell;
}

/** Drops padding, invisible marks, and the `="…"` or `'` with which exports keep digits as text. */
export const tidy = (text: string) =>
  text
    .replace(/[\p{Cf}\0]/gu, '')
    .trim()
    .replace(/^=?"(.*)"$|^'(?=[\d+])/, '$1') || null;
