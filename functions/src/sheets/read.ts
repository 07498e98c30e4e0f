import { refuse, Refusal } from '../../../domain/errors';
import { sheetLimits, type RowPlace, type RowProblem } from '../../../domain/sheets';
import { Unread } from './cells';
import { findHeadings, mayBeHeading, type Columns, type Place } from './columns';
import { readCsv } from './csv';
import { headingRows, textOf, type Cell } from './grid';
import { entriesOf, type Entry } from './table';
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
  /** The headings of the columns that were left unread. */
  ignored: string[];
}

const signatures = { zip: '504b0304', oldOffice: 'd0cf11e0' };
// Each is held against every known heading, which is slow.
const maxHeadingCandidates = 100_000;
const maxCellLength = 500;
const quotedLength = 40;

async function gridsOf(bytes: Uint8Array, columns: Columns) {
  if (bytes.length > sheetLimits.bytes) refuse('sheetTooLarge');
  if (bytes.length === 0) refuse('sheetEmpty');
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === signatures.oldOffice) refuse('sheetOldFormat');
  try {
    if (signature === signatures.zip) return await readXlsx(bytes);
    return [await readCsv(bytes, (rows) => findHeadings(rows, columns).score)];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('sheetUnreadable');
  }
}

/** Every tab that has the required headings, since some offices keep one for each building. */
async function tablesOf(bytes: Uint8Array, columns: Columns) {
  const grids = await gridsOf(bytes, columns);
  const candidates = grids.flatMap(({ rows }) => rows.slice(0, headingRows).flat());
  if (candidates.filter(mayBeHeading).length > maxHeadingCandidates) refuse('sheetUnpacksTooLarge');

  const all = grids.map((grid) => ({ grid, ...findHeadings(grid.rows, columns) }));
  const lacking = all.toSorted((a, b) => b.score - a.score)[0]?.lacking;
  if (lacking) refuse('sheetLacksColumn', { heading: lacking.headings.slice(0, 2).join(' / ') });

  const tables = all
    .filter((table) => !table.lacking)
    .map((table) => ({ ...table, entries: entriesOf(table.grid, table) }))
    .filter(({ entries }) => entries.length > 0);
  const doubled = tables.flatMap(({ places }) => places).find(({ twice }) => twice);
  if (doubled) refuse('sheetColumnTwice', { heading: doubled.heading });
  const count = tables.reduce((sum, { entries }) => sum + entries.length, 0);
  if (count === 0) refuse('sheetEmpty');
  if (count > sheetLimits.rows) refuse('sheetTooLong');
  return tables;
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** An instance serves many calls at once, and has the memory to unpack one large sheet. */
function inTurn<Result>(work: () => Promise<Result>) {
  const result = lastInLine.then(work);
  lastInLine = Promise.allSettled([result]).then(() => {});
  return result;
}

function readCell(cell: Cell | null, { column }: Place) {
  if (cell === null) return column.required ? new Unread('missing') : null;
  return textOf(cell).length > maxCellLength ? new Unread('tooLong') : column.read(cell);
}

function readEntry({ cells, overflows }: Entry, places: Place[], where: RowPlace) {
  const problems: RowProblem[] = overflows ? [{ ...where, kind: 'extraCells' }] : [];
  const values: Record<string, unknown> = {};
  let identified = !overflows;
  for (const [position, place] of places.entries()) {
    const cell = cells[position] ?? null;
    const value = readCell(cell, place);
    values[place.name] = value instanceof Unread ? null : value;
    if (!(value instanceof Unread)) continue;
    const quoted = textOf(cell ?? '').slice(0, quotedLength);
    problems.push({ ...where, kind: value.fault, heading: place.heading, value: quoted });
    if (place.column.required) identified = false;
  }
  return { values, problems, identified };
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
  const tables = await inTurn(() => tablesOf(bytes, columns));
  const unread = tables.flatMap(({ texts, places }) =>
    texts.flatMap((text, position) =>
      !text || places.some(({ at, prefixAt }) => position === at || position === prefixAt)
        ? []
        : [text.slice(0, quotedLength)],
    ),
  );
  const sheet: Sheet<CellsOf<Wanted>> = { rows: [], problems: [], ignored: [...new Set(unread)] };
  const seen = new Map<string, RowPlace>();

  for (const { grid, places, entries } of tables) {
    for (const entry of entries) {
      const where = { tab: tables.length > 1 ? grid.name : '', row: entry.row };
      const { values, problems, identified } = readEntry(entry, places, where);
      const cells = values as CellsOf<Wanted>;
      if (identify && identified) {
        const identity = identify(cells);
        const first = seen.get(identity);
        if (first) problems.push({ ...where, kind: 'repeats', first });
        else seen.set(identity, where);
      }
      if (problems.length === 0) sheet.rows.push({ ...where, cells });
      sheet.problems.push(...problems);
    }
  }
  return sheet;
}
