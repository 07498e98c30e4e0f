/** Text, a plain number, or money, which is shown as yuan and can be summed. */
export type WrittenCell = string | number | { fen: number } | null;

export interface WrittenTab {
  name: string;
  /** `width` is in characters. */
  columns: { heading: string; width?: number }[];
  rows: WrittenCell[][];
}

function styled(cell: WrittenCell) {
  if (cell === null || typeof cell === 'number') return cell;
  // The text format keeps `=1+1` and `1-1202` as they are, even after someone edits the cell.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  return { type: Number, value: cell.fen / 100, format: '#,##0.00' };
}

/** An xlsx workbook, in which text is never a formula. */
export async function writeSheet(...tabs: WrittenTab[]): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const sheets = tabs.map(({ name, columns, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width = 16 }) => ({ width })),
    data: [
      columns.map(({ heading }) => ({ type: String, value: heading, fontWeight: 'bold' as const })),
      ...rows.map((row) => row.map(styled)),
    ],
  }));
  return writeWorkbook(sheets).toBuffer();
}
