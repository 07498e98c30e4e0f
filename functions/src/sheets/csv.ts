import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { headingRows, maxLines, tidy, type Grid, type Line } from './grid';

const encodings = 'utf-8 utf-8-sig utf-16 utf-16-le utf-16-be gb18030 big5'.split(' ');
const separators = [',', '\t', ';', '|', '，', '；', ' '];

async function decode(bytes: Uint8Array) {
  const { chardet } = await import('jschardet');
  // A few Chinese names can pass for Western text, which never has three accents in a row.
  const western = /[\x80-\xff]{3}/.test(Buffer.from(bytes).toString('latin1')) ? [] : ['cp1252'];
  const includeEncodings = [...encodings, ...western];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: sheetLimits.bytes });
  // TextDecoder spells these otherwise, and takes plain UTF-16 for little-endian.
  const label = bytes[0] === 0xfe ? 'utf-16be' : encoding?.replace(/-sig$|-(?=[lb]e$)/i, '');
  return new TextDecoder(label ?? refuse('sheetUnreadable'), { fatal: true }).decode(bytes);
}

/** The separator is the one that shows most headings, since a title above them misleads a count. */
export async function readCsv(
  bytes: Uint8Array,
  countHeadings: (rows: Line[]) => number,
): Promise<Grid> {
  const { default: Papa } = await import('papaparse');
  const text = (await decode(bytes)).replace(/\r\n?/g, '\n');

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
