import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { headingRows, tidy, type Grid, type Line } from './grid';

const detectEncodings = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'GB18030', 'Big5'];
const separators = [',', '\t', ';', '|', '，', '；', ' '];
// Blank lines do not count as rows, but there is an end to them too.
const maxLines = 4 * sheetLimits.rows;

/** The separator is the one that shows most headings, since a title above them misleads a count. */
export async function readCsv(
  bytes: Uint8Array,
  countHeadings: (rows: Line[]) => number,
): Promise<Grid> {
  const [{ detect }, { default: Papa }] = await Promise.all([
    import('jschardet'),
    import('papaparse'),
  ]);
  const encoding = detect(bytes, { detectEncodings }).encoding ?? refuse('sheetUnreadable');
  const text = new TextDecoder(encoding.replace(/-SIG$/i, ''), { fatal: true })
    .decode(bytes)
    .replace(/\r\n?/g, '\n');

  function parse(delimiter: string, preview: number) {
    const { data, errors, meta } = Papa.parse<string[]>(text, {
      delimiter,
      preview,
      newline: '\n',
      fastMode: false,
    });
    return { rows: data.map((row) => row.slice(0, sheetLimits.columns).map(tidy)), errors, meta };
  }

  const counts = separators.map((separator) => countHeadings(parse(separator, headingRows).rows));
  const separator = separators[counts.indexOf(Math.max(...counts))] ?? ',';
  const { rows, errors, meta } = parse(separator, maxLines);
  if (meta.truncated && /[\p{L}\p{N}]/u.test(text.slice(meta.cursor))) refuse('sheetTooLong');
  // An open quotation mark swallows the rows that follow it.
  const unclosed = errors.find(({ type }) => type === 'Quotes');
  if (unclosed) refuse('sheetOpenQuote', { row: (unclosed.row ?? 0) + 1 });
  return { name: '', rows, merges: new Map(), separated: true };
}
