import { z } from 'zod';
import { because } from './errors';
import { megabyte } from './files';

export const sheetLimits = {
  bytes: 5 * megabyte,
  rows: 50_000,
  tabs: 600,
  /** Columns further right are not looked at. */
  columns: 200,
  /** An xlsx file is a zip archive. Reading one takes about nine times its unpacked size. */
  unpackedBytes: 30 * megabyte,
  /** Rows times columns, the empty ones between filled cells included. */
  cells: 3_000_000,
  /** How many problems are named. The rest are counted. */
  problems: 100,
};

export const xlsxType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type SheetRefusal =
  | 'sheetTooLarge'
  | 'sheetTooLong'
  | 'sheetUnpacksTooLarge'
  | 'sheetUnreadable'
  | 'sheetEncodingUnclear'
  | 'sheetOldFormat'
  | 'sheetEmpty'
  | 'sheetLacksColumn'
  | 'sheetColumnTwice'
  | 'sheetOpenQuote'
  | 'sheetHasProblems';

export type CellFault =
  | 'missing'
  | 'notABuilding'
  | 'notAUnit'
  | 'becameDate'
  | 'notANumber'
  | 'tooPrecise'
  | 'outOfRange'
  | 'notADate'
  | 'ambiguousDate'
  | 'notAPhone'
  | 'tooLong';

/** Where a row is, as the spreadsheet numbers it. `tab` is empty unless several tabs were read. */
export interface RowPlace {
  tab: string;
  row: number;
}

export type RowProblem = RowPlace &
  (
    | { kind: CellFault; heading: string; value: string }
    | { kind: 'repeats'; first: RowPlace }
    | { kind: 'extraCells' }
    | { kind: 'unknownHousehold'; value: string }
  );

export interface SheetProblems {
  /** The first few, in the sheet's order. */
  problems: RowProblem[];
  problemCount: number;
}

export const listProblems = (all: RowProblem[]): SheetProblems => ({
  problems: [...all]
    .sort((a, b) => a.tab.localeCompare(b.tab) || a.row - b.row)
    .slice(0, sheetLimits.problems),
  problemCount: all.length,
});

/** A sheet as it crosses a callable. */
export const sheetBase64 = z
  .string(because('required'))
  .max(Math.ceil(sheetLimits.bytes / 3) * 4, because('sheetTooLarge'));
