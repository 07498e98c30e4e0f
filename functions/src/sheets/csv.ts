import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { tidy, type Grid } from './grid';

const encodings = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'GB18030', 'Big5'];
const separators = [',', '\t', ';', '|', '，'];

/** `hasHeadings` picks the separator, since a title above the table misleads any count. */
export async function readCsv(bytes: Uint8Array, hasHeadings: (grid: Grid) => boolean) {
  const [{ detect }, { default: Papa }] = await Promise.all([
    import('jschardet'),
    import('papaparse'),
  ]);
  const encoding =
    detect(bytes, { detectEncodings: encodings }).encoding ?? refuse('sheetUnreadable');
  const text = new TextDecoder(encoding.replace(/-SIG$/i, '')).decode(bytes);
  const parse = (delimiter: string, preview: number): Grid => ({
    name: '',
    separated: true,
    rows: Papa.parse<string[]>(text, { delimiter, preview }).data.map((row) => row.map(tidy)),
  });
  const separator = separators.find((each) => hasHeadings(parse(each, 50))) ?? ',';
  return [parse(separator, 2 * sheetLimits.rows)];
}
