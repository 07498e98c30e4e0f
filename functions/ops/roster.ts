import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Command } from 'commander';
import { Refusal } from '../../domain/errors';
import type { Address, RosterFacts } from '../../domain/households';
import {
  listProblems,
  sheetLimits,
  type CellFault,
  type RowPlace,
  type RowProblem,
  type SheetRefusal,
} from '../../domain/sheets';
import { readRoster } from '../src/households/rosterSheet';

const faults: Record<CellFault, string> = {
  missing: 'is missing',
  notABuilding: 'is not a building, such as 3 or A',
  notAUnit: 'is not a unit, such as 1202 or 1-1202',
  becameDate: 'has turned into a date; format the column as text and type it again',
  notANumber: 'is not a number',
  tooPrecise: 'has more than two decimals',
  outOfRange: 'is too small or too large',
  notADate: 'is not a date, such as 2027-03-31',
  ambiguousDate: 'can be read as two dates; write it as in 2027-03-31',
  notAPhone: 'is not a mobile number',
  tooLong: 'is too long',
};

const placeText = ({ tab, row }: RowPlace) => (tab ? `row ${row} of "${tab}"` : `row ${row}`);

function problemText(problem: RowProblem) {
  if (problem.kind === 'repeats') return `repeats ${placeText(problem.first)}`;
  if (problem.kind === 'extraCells')
    return 'has more cells than there are headings; look for a stray separator';
  if (problem.kind === 'unknownHousehold') return 'names no household';
  const value = problem.value && ` "${problem.value}"`;
  return `${problem.heading}${value} ${faults[problem.kind]}`;
}

function refusalText({ code, values: { heading, row, one, other } }: Refusal) {
  const texts: Partial<Record<string, string>> = {
    sheetTooLarge: 'the file is over 5 MB; split it',
    sheetTooLong: 'the file has more than 50,000 rows; split it',
    sheetUnpacksTooLarge:
      'the file unpacks to more than 30 MB or 3 million cells; save the list alone, or as CSV',
    sheetUnreadable:
      'the file cannot be read as a spreadsheet; save it as xlsx, or as CSV in UTF-8',
    sheetEncodingUnclear: `the encoding is unclear: "${one}" can also be read as "${other}"; save it as xlsx, or as CSV in UTF-8`,
    sheetOldFormat: 'this is an old xls file, or it has a password; save it as xlsx or CSV',
    sheetEmpty: 'the file has no rows of households',
    sheetLacksColumn: `no column is headed "${heading}"`,
    sheetColumnTwice: `two columns are headed "${heading}"`,
    sheetOpenQuote: `a quotation mark in row ${row} is unclosed or out of place`,
    sheetHasProblems: 'some rows have problems',
  } satisfies Record<SheetRefusal, string>;
  return texts[code] ?? code;
}

const fromHundredths = (value: number | null) => (value === null ? null : value / 100);

const printed = ({ building, unit, areaCentiM2, rateFen, ...others }: Address & RosterFacts) => ({
  building,
  unit,
  areaM2: fromHundredths(areaCentiM2),
  ...others,
  rateYuan: fromHundredths(rateFen),
});

export const rosterCommand: Command = new Command('roster')
  .description('print what a list of households reads as, without a database')
  .argument('<file>', 'an xlsx or CSV file')
  .action(async (file: string) => {
    // One byte past the limit is enough to refuse a file of any size.
    const bytes = await buffer(createReadStream(file, { end: sheetLimits.bytes }));
    const sheet = await readRoster(bytes).catch((error: unknown) => {
      throw error instanceof Refusal ? new Error(refusalText(error)) : error;
    });

    const { problems, problemCount } = listProblems(sheet.problems);
    const lines = problems.map((problem) => `${placeText(problem)}: ${problemText(problem)}`);
    if (problemCount > lines.length) lines.push(`and ${problemCount - lines.length} more`);
    if (problemCount > 0) rosterCommand.error(lines.join('\n'));

    const rows = sheet.rows.map(({ cells }) => printed(cells));
    console.log(JSON.stringify(rows, (_, value: unknown) => value ?? undefined, 1));
  });
