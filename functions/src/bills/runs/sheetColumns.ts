import { billLimits, type Bill } from '../../../../domain/bills';
import type { Month } from '../../../../domain/dates';
import { addressKey } from '../../../../domain/households';
import { readAmount, readDate, textReader, Unread, type CellReader } from '../../sheets/cells';
import { addressColumns, headed } from '../../sheets/columns';
import { readSheet } from '../../sheets/read';

/** `202701`, `2027年1月`, or any day of the month, which is how a spreadsheet stores one. */
const readMonth: CellReader<Month> = (cell) => {
  const day = readDate(cell);
  return day instanceof Unread ? day : day.slice(0, 7);
};

/** The template takes each column's first heading in Chinese, and its second in English. */
export const billColumns = {
  ...addressColumns,
  amountFen: {
    // What is still owed comes before what was once due, since a list of arrears has both.
    headings: headed(`金额, Amount, 欠费金额, 欠缴金额, 未缴金额, 欠费, Arrears, Amount owed, Owed,
      应缴金额, 应交金额, 应收金额, 合计金额, 费用, Amount due, Charge`),
    read: readAmount,
    required: true,
  },
  title: {
    headings: ['费用名称', 'Title', '收费项目', '费用项目', '账单名称', 'Item'],
    read: textReader(billLimits.title),
  },
  period: {
    headings: ['账期', 'Period', '月份', '所属月份', '费用月份', 'Month'],
    read: readMonth,
  },
  dueDate: {
    headings: ['到期日', 'Due date', '缴费截止日', '缴费截止日期', '缴费期限', 'Pay by'],
    read: readDate,
  },
} as const;

/** A sheet charges a household once for a title and a period, however the title is spaced or cased. */
export const subjectOf = ({ title, period }: Pick<Bill, 'title' | 'period'>) =>
  `${period} ${title.normalize('NFKC').replace(/\s/g, '').toLowerCase()}`;

/** A sheet's rows as bills. What a row leaves out comes from `usual`. */
export async function readBillSheet(
  bytes: Uint8Array,
  usual: Pick<Bill, 'title' | 'period' | 'dueDate'>,
) {
  const termsOf = (cells: Record<keyof typeof usual, string | null>) => ({
    title: cells.title ?? usual.title,
    period: cells.period ?? usual.period,
    dueDate: cells.dueDate ?? usual.dueDate,
  });
  const { rows, problems } = await readSheet(
    bytes,
    billColumns,
    (cells) => `${addressKey(cells)} ${subjectOf(termsOf(cells))}`,
  );
  return {
    rows: rows.map(({ cells, ...place }) => ({ place, ...cells, ...termsOf(cells) })),
    problems,
  };
}
