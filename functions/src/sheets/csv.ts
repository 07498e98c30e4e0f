import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { headingRows, maxLines, tidy, type Grid, type Line } from './grid';

const encodings = 'utf-8 utf-8-sig utf-16 utf-16-le utf-16-be gb18030'.split(' ');
const separators = [',', '\t', ';', '|', '，', '；', ' '];

// Punctuation, the characters of GB 2312, and ㎡.
const everydayGbk = /[\xa1-\xa3\xb0-\xf7][\xa1-\xfe]|\xa9\x4f/g;

/** A few Chinese words, such as a 栋 on every row, can pass for Big5 or for Western text. */
function encodingsFor(bytes: Uint8Array) {
  const raw = Buffer.from(bytes).toString('latin1');
  const traditional = /[\x80-\xff]/.test(raw.replace(everydayGbk, '')) ? ['big5'] : [];
  // Western text never has three accents in a row.
  const western = /[\x80-\xff]{3}/.test(raw) || traditional.length === 0 ? [] : ['cp1252'];
  return [...encodings, ...traditional, ...western];
}

async function decode(file: Uint8Array) {
  const { chardet } = await import('jschardet');
  // Old exports end with Ctrl-Z.
  const bytes = file.at(-1) === 0x1a ? file.subarray(0, -1) : file;
  const includeEncodings = encodingsFor(bytes);
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: sheetLimits.bytes });
  // TextDecoder spells these otherwise, and takes plain UTF-16 for little-endian.
  const label = bytes[0] === 0xfe ? 'utf-16be' : encoding?.replace(/-sig$|-(?=[lb]e$)/i, '');
  return new TextDecoder(label ?? 'gb18030', { fatal: true }).decode(bytes);
}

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
