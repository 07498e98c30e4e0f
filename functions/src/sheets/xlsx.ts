import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { tidy, type Grid } from './grid';

function asCell(value: unknown) {
  if (value === null || typeof value === 'number' || value instanceof Date) return value;
  return tidy(String(value));
}

export async function readXlsx(bytes: Uint8Array): Promise<Grid[]> {
  const [{ unzipSync }, { default: readWorkbook }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/node'),
  ]);
  let unpacked = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) < 0 });
  if (unpacked > sheetLimits.unpackedBytes) refuse('sheetUnpacksTooLarge');
  const tabs = await readWorkbook(Buffer.from(bytes));
  return tabs.map(({ sheet, data }) => ({
    name: sheet,
    separated: false,
    rows: data.map((row) => row.map(asCell)),
  }));
}
