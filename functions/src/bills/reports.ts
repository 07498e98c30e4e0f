import type { DocumentData, Query } from 'firebase-admin/firestore';
import { outstandingStatuses } from '../../../domain/bills';
import { maxReportRows, type Report } from '../../../domain/books';
import { addDays, startOf, wallClock, type Day } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import type { Address } from '../../../domain/households';
import type { Payment, PaymentLine } from '../../../domain/payments';
import { receiptNumberOf, type Settlement } from '../../../domain/settlements';
import { payments } from '../payments/store';
import { fieldsOfEach, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { writeSheet, type WrittenCell } from '../sheets/write';
import { reportWords, type ReportWords } from './reportWords';
import { bills, settlements } from './store';

type Heading = keyof ReportWords['headings'];
type Row = Partial<Record<Heading, WrittenCell>>;

interface Scope {
  estateId: string;
  from: Day;
  to: Day;
  say: ReportWords;
}

const aboutMoney = ['purpose', 'payee', 'method', 'reference', 'titles', 'amount'] as const;
const columns: Record<Report, Heading[]> = {
  arrears: [
    'building',
    'unit',
    'overdue',
    'notYetDue',
    'owed',
    'billCount',
    'oldestDueDate',
    'titles',
  ],
  payments: ['paidAt', ...aboutMoney, 'kept', 'status', 'receiptNo'],
  refunds: ['requestedAt', 'doneAt', ...aboutMoney, 'status', 'reason', 'paidAt', 'receiptNo'],
};
const widths: Partial<Record<Heading, number>> = {
  titles: 48,
  reason: 36,
  receiptNo: 24,
  method: 20,
};

const titlesListed = 12;
const listed = (titles: string[], count = titles.length) =>
  titles.slice(0, titlesListed).join('; ') + (count > titlesListed ? '; …' : '');
const titlesOf = (lines: PaymentLine[]) => listed(lines.map(({ title }) => title));
const momentOf = (ms?: number | null) => (ms ? wallClock(ms).format('YYYY-MM-DD HH:mm') : null);

const debtFields = [
  'householdId',
  'building',
  'unit',
  'status',
  'totalFen',
  'dueDate',
  'title',
] as const;

/** One row for each household that owes anything, largest arrears first. */
async function arrearsRows({ estateId }: Scope): Promise<Row[]> {
  type Debt = Address & {
    overdueFen: number;
    owedFen: number;
    count: number;
    oldest: Day;
    titles: string[];
  };
  const debts = new Map<string, Debt>();
  const owed = bills.where('estateId', '==', estateId).where('status', 'in', outstandingStatuses);
  for await (const bill of fieldsOfEach(owed, ...debtFields)) {
    const { householdId, building, unit, status, totalFen, dueDate, title } = bill;
    const none = {
      building,
      unit,
      overdueFen: 0,
      owedFen: 0,
      count: 0,
      oldest: dueDate,
      titles: [],
    };
    const debt: Debt = debts.get(householdId) ?? none;
    if (status === 'overdue') debt.overdueFen += totalFen;
    if (dueDate < debt.oldest) debt.oldest = dueDate;
    if (debt.count++ < titlesListed) debt.titles.push(title);
    debt.owedFen += totalFen;
    debts.set(householdId, debt);
  }
  return [...debts.values()]
    .sort((a, b) => b.overdueFen - a.overdueFen || b.owedFen - a.owedFen)
    .map(({ building, unit, overdueFen, owedFen, count, oldest, titles }) => ({
      building,
      unit,
      overdue: { fen: overdueFen },
      notYetDue: { fen: owedFen - overdueFen },
      owed: { fen: owedFen },
      billCount: count,
      oldestDueDate: oldest,
      titles: listed(titles.sort(), count),
    }));
}

const paymentRow = ({ refund, amountFen, ...payment }: Payment, say: ReportWords): Row => ({
  paidAt: momentOf(payment.paidAt),
  purpose: say.purposes[payment.purpose],
  payee: say.payees[payment.payee.kind],
  method: say.methods.online,
  reference: payment.reference,
  titles: titlesOf(payment.lines),
  amount: { fen: amountFen },
  kept: { fen: payment.applied ? amountFen : 0 },
  status: say.statuses[refund?.status ?? 'kept'],
  receiptNo: payment.providerTradeNo,
  requestedAt: momentOf(refund?.requestedAt),
  doneAt: momentOf(refund?.doneAt),
  reason: refund && (refund.cause === 'requested' ? refund.reason : say[refund.cause]),
});

const settlementRow = (
  { reversedAt, amountFen, ...settlement }: Settlement,
  say: ReportWords,
): Row => ({
  paidAt: momentOf(settlement.settledAt),
  purpose: say.purposes.bills,
  payee: say.payees.estate,
  method: say.methods[settlement.method],
  reference: `${settlement.building} · ${settlement.unit}`,
  titles: titlesOf(settlement.lines),
  amount: { fen: amountFen },
  kept: { fen: reversedAt ? 0 : amountFen },
  status: say.statuses[reversedAt ? 'reversed' : 'kept'],
  receiptNo: receiptNumberOf(settlement),
  requestedAt: momentOf(reversedAt),
  doneAt: momentOf(reversedAt),
  reason: settlement.reversalReason,
});

/** Online payments and the office's receipts together, in the order of the given fields' times. */
async function moneyRows(
  { estateId, from, to, say }: Scope,
  paymentTime: string,
  settlementTime: string,
) {
  const timed: { at: number; row: Row }[] = [];
  async function gather<Doc extends DocumentData>(
    all: Query<Doc, Doc>,
    time: string,
    rowOf: (doc: Doc, say: ReportWords) => Row,
  ) {
    const inScope = all
      .where('estateId', '==', estateId)
      .where(time, '>=', startOf(from))
      .where(time, '<', startOf(addDays(to, 1)));
    for await (const page of pagesOf(inScope)) {
      timed.push(
        ...page.map((doc) => ({ at: Number(doc.get(time)), row: rowOf(doc.data(), say) })),
      );
      if (timed.length > maxReportRows) refuse('reportTooLong');
    }
  }
  await Promise.all([
    gather(payments, paymentTime, paymentRow),
    gather(settlements, settlementTime, settlementRow),
  ]);
  return timed.sort((a, b) => a.at - b.at).map(({ row }) => row);
}

const rowsOf: Record<Report, (scope: Scope) => Promise<Row[]>> = {
  arrears: arrearsRows,
  payments: (scope) => moneyRows(scope, 'paidAt', 'settledAt'),
  refunds: (scope) => moneyRows(scope, 'refund.requestedAt', 'reversedAt'),
};

export const exportReport: Handlers<'bills'>['exportReport'] = async (
  { report, language, ...scope },
  { audit },
) => {
  const say = reportWords[language];
  const rows = await rowsOf[report]({ ...scope, say });
  const workbook = await writeSheet({
    name: say[report],
    columns: columns[report].map((name) => ({ heading: say.headings[name], width: widths[name] })),
    rows: rows.map((row) => columns[report].map((name) => row[name] ?? null)),
  });

  const batch = db.batch();
  audit(batch, { title: say[report], count: rows.length });
  await batch.commit();
  return { base64: workbook.toString('base64'), rowCount: rows.length };
};
