import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { decode } from './encoding';
import { headingRows, maxLines, tidy, type Grid, type Line } from './grid';

const separators = [',', '\t', ';', '|', '，', '；', ' '];

/** The separator is the one that shows most headings, since a title above them misleads a count. */
export async function readCsv(
  bytes: Uint8Array,
  countHeadings: (rows: Line[]) => number,
): Promise<Grid> {
  const { default: Papa } = await import('papaparse');
  const text = (await decode(bytes)).replace(/\r\n?/g, '\n');

  function parse(delimiter: string, preview: number) {
    // Spaces that line columns up count as one.
    const source = delimiter === ' ' ? text.replace(/^ +|(?<= ) +/gm, '') : text;
    const { data, errors, meta } = Papa.parse<string[]>(source, {
      delimiter,
      preview,
      newline: '\n',
      fastMode: false,
    });
    const rows = data.map((row) => row.slice(0, sheetLimits.columns).map(tidy));
    return { rows, errors, rest: meta.truncated ? source.slice(meta.cursor) : '' };
  }

  const counts = separators.map((separator) => countHeadings(parse(separator, headingRows).rows));
  const separator = separators[counts.indexOf(Math.max(...counts))] ?? ',';
  const { rows, errors, rest } = parse(separator, maxLines);
  if (/[\p{L}\p{N}]/u.test(rest)) refuse('sheetTooLong');
  // An open quotation mark swallows the rows that follow it.
  const unclosed = errors.find(({ type }) => type === 'Quotes');
  if (unclosed) refuse('sheetOpenQuote', { row: (unclosed.row ?? 0) + 1 });
  return { name: '', rows, merges: new Map(), separated: true };
}
