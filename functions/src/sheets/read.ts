import { refuse, Refusal } from '../../../domain/errors';
import { sheetLimits, type RowPlace, type RowProblem } from '../../../domain/sheets';
import { Unread } from './cells';
import { findHeadings, type Columns } from './columns';
import { readCsv } from './csv';
import { textOf, type Cell } from './grid';
import { readXlsx } from './xlsx';

/** A row's values by column. One that is not required is null where the sheet lacks it. */
export type CellsOf<Wanted extends Columns> = {
  [Name in keyof Wanted]:
    | Exclude<ReturnType<Wanted[Name]['read']>, Unread>
    | (Wanted[Name] extends { required: true } ? never : null);
};

export type SheetRow<Cells> = RowPlace & { cells: Cells };

export interface Sheet<Cells> {
  /** The rows without a problem. */
  rows: SheetRow<Cells>[];
  problems: RowProblem[];
}

/**
 * Reads the wanted columns of an xlsx or CSV file, past titles, blank rows and totals.
 * Two rows for which `identify` gives the same text repeat each other.
 */
export async function readSheet<const Wanted extends Columns>(
  bytes: Uint8Array,
  columns: Wanted,
  identify?: (cells: CellsOf<Wanted>) => string,
): Promise<Sheet<CellsOf<Wanted>>> {
  if (bytes.length > sheetLimits.bytes) refuse('sheetTooLarge');
  const zipped = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const grids = await (
    zipped ? readXlsx(bytes) : readCsv(bytes, (grid) => findHeadings(grid, columns) !== null)
  ).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('sheetUnreadable');
  });
  const [grid = refuse('sheetEmpty')] = grids;
  const required = Object.values(columns).filter((column) => column.required);
  const { index, places } =
    findHeadings(grid, columns) ??
    refuse('sheetLacksColumn', { heading: required.map(({ headings }) => headings[0]).join(', ') });
  if (grid.rows.length - index - 1 > sheetLimits.rows) refuse('sheetTooLong');

  const sheet: Sheet<CellsOf<Wanted>> = { rows: [], problems: [] };
  const seen = new Map<string, RowPlace>();
  const above: Record<string, Cell | null> = {};
  for (const [offset, line] of grid.rows.slice(index + 1).entries()) {
    const opening = line.find((cell) => cell !== null);
    if (opening === undefined || /^(合计|总计|total)$/i.test(textOf(opening))) continue;
    const place = { tab: '', row: index + offset + 2 };
    const before = sheet.problems.length;
    const values = places.map(({ name, column, at, heading }) => {
      const cell = (above[name] = line[at] ?? (column.grouped ? (above[name] ?? null) : null));
      const absent = column.required ? new Unread('missing') : null;
      const value = cell === null ? absent : column.read(cell);
      if (value instanceof Unread)
        sheet.problems.push({ ...place, kind: value.fault, heading, value: textOf(cell ?? '') });
      return [name, value];
    });
    if (sheet.problems.length > before) continue;
    const cells = Object.fromEntries(values) as CellsOf<Wanted>;
    const identity = identify?.(cells) ?? String(place.row);
    const first = seen.get(identity);
    if (first) sheet.problems.push({ ...place, kind: 'repeats', first });
    else sheet.rows.push({ ...place, cells });
    seen.set(identity, first ?? place);
  }
  return sheet;
}
