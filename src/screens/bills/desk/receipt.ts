import type { Estate } from '../../../../domain/households';
import { formatYuan } from '../../../../domain/money';
import { receiptNumberOf, type Settlement } from '../../../../domain/settlements';
import type { TagProps } from '../../../components/Tag';
import { i18n } from '../../../i18n';
import { formatAddress, formatFullMoment } from '../../../i18n/format';
import { html, paper } from '../../../utils/html';

const { t } = i18n;

export const settlementTag = ({ method, reversedAt }: Settlement): TagProps =>
  reversedAt
    ? { label: t('desk.reversed'), tone: 'muted' }
    : { label: t(`desk.methods.${method}`), tone: 'good' };

/** What a receipt states, on the screen and on paper. */
export function receiptFacts(settlement: Settlement, estate?: Estate | null) {
  const { method, reference, settledAt, reversedAt, reversalReason } = settlement;
  const facts: [label: string, value: string][] = [
    [t('households.estate'), estate?.name ?? ''],
    [t('households.household'), formatAddress(settlement)],
    [t('desk.receivedAt'), formatFullMoment(settledAt)],
    [t('desk.method'), t(`desk.methods.${method}`)],
    [t('desk.reference'), reference],
    [t('payments.fields.receiptNo'), receiptNumberOf(settlement)],
    [t('desk.reversedAt'), reversedAt ? formatFullMoment(reversedAt) : ''],
    [t('common.reason'), reversalReason ?? ''],
  ];
  return facts.filter(([, value]) => value);
}

const styles = `
main { max-width: 150mm; margin: 0 auto; padding: 8mm; border: 1px solid; }
h1 { margin: 0; font-size: 18pt; }
h1, h1 + p { text-align: center; }
table { width: 100%; margin-top: 4mm; border-collapse: collapse; }
th { font-weight: normal; text-align: left; }
th, td { padding: 1.5mm 0; }
td { text-align: right; }
.lines tr { border-top: 1px solid silver; }
.lines td { white-space: nowrap; }
.lines tr:last-child * { font-size: 14pt; font-weight: bold; }
footer { margin-top: 14mm; padding-top: 2mm; width: 70mm; border-top: 1px solid; }`;

const line = ([label, value]: [string, string]) =>
  html`<tr>
    <th>${label}</th>
    <td>${value}</td>
  </tr>`;

export function receiptPaper(settlement: Settlement, estate?: Estate | null) {
  const { lines, amountFen, reversedAt } = settlement;
  const amounts = [...lines, { title: t('common.total'), amountFen }];
  return paper(
    `${t('payments.receipt')} ${receiptNumberOf(settlement)}`,
    styles,
    html`<main>
      <h1>${t('payments.receipt')}</h1>
      <p>${t(reversedAt ? 'desk.reversed' : 'bills.statuses.settled')}</p>
      <table>
        ${receiptFacts(settlement, estate).map(line)}
      </table>
      <table class="lines">
        ${amounts.map((each) => line([each.title, formatYuan(each.amountFen)]))}
      </table>
      <footer>${t('desk.signature')}</footer>
    </main>`,
  );
}
