/** A filled cell. A date is the day that the spreadsheet shows, at UTC. */
export type Cell = string | number | Date;

/** One tab of a workbook, or a whole CSV file. Row 1 is at index 0. */
export interface Grid {
  name: string;
  rows: (Cell | null)[][];
  /** Cells are told apart by a separator, so a stray one shifts the rest of its row. */
  separated: boolean;
}

export function textOf(cell: Cell) {
  if (cell instanceof Date) return (cell.toJSON() ?? '').slice(0, 10);
  // Spreadsheets show 15 digits, and store 80.1 as 80.09999999999999.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : cell;
}

/** Drops padding, invisible marks, and the `="…"` or `'` with which exports keep digits as text. */
export const tidy = (text: string) =>
  text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1') || null;
