import { statusAt, type Bill, type BillStatus } from '../../../domain/bills';
import { dayOf, daysBetween } from '../../../domain/dates';
import { formatYuan } from '../../../domain/money';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatDay } from '../../i18n/format';

const { t } = i18n;

const looks: Record<BillStatus | 'settled', { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'schedule', tone: 'bad' },
  unpaid: { icon: 'receipt-long', tone: 'warning' },
  paid: { icon: 'check', tone: 'good' },
  settled: { icon: 'check', tone: 'good' },
  void: { icon: 'block', tone: 'muted' },
};

function whenText({ status, dueDate, closedAt, settledBy }: Bill) {
  if (closedAt === null) return t('bills.due', { day: formatDay(dueDate) });
  return t(status === 'paid' || settledBy ? 'bills.paidOn' : 'bills.voidedOn', {
    day: formatDay(dayOf(closedAt)),
  });
}

/** A bill as every list shows it. */
export function billRow(bill: Bill, now: number) {
  const status = bill.settledBy ? 'settled' : statusAt(bill, now);
  const { icon, tone } = looks[status];
  const daysLate = daysBetween(bill.dueDate, dayOf(now));
  const label =
    status === 'overdue' && daysLate > 0
      ? t('bills.daysLate', { count: daysLate })
      : t(`bills.statuses.${status}`);
  return {
    icon,
    tone,
    title: bill.title,
    detail:
      bill.type === 'temporary'
        ? `${t('bills.types.temporary')} · ${whenText(bill)}`
        : whenText(bill),
    value: formatYuan(bill.totalFen),
    tag: { label, tone },
  };
}
