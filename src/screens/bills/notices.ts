import type { BillNotice } from '../../../domain/bills';
import { formatYuan } from '../../../domain/money';
import { i18n } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;
const linkTo = (billId: string) => ({ path: `/bills/${billId}`, label: t('bills.notices.open') });
const receiptLink = (settlementId: string) => ({
  path: `/receipts/${settlementId}`,
  label: t('bills.viewReceipt'),
});

export const billNotices: NoticeWording<BillNotice> = {
  billIssued: ({ billId, title, totalFen, dueDate }) => ({
    icon: 'receipt-long',
    tone: 'warning',
    title: t('bills.notices.issued', { title }),
    body: t('bills.notices.issuedBody', { amount: formatYuan(totalFen), day: formatDay(dueDate) }),
    link: linkTo(billId),
  }),
  billVoided: ({ billId, title, reason }) => ({
    icon: 'block',
    tone: 'muted',
    title: t('bills.notices.voided', { title }),
    body: t('bills.notices.voidedBody', { reason }),
    link: linkTo(billId),
  }),
  billsSettled: ({ settlementId, amountFen }) => ({
    icon: 'receipt',
    tone: 'good',
    title: t('bills.notices.settled', { amount: formatYuan(amountFen) }),
    body: t('bills.notices.settledBody'),
    link: receiptLink(settlementId),
  }),
  settlementReversed: ({ settlementId, amountFen, reason }) => ({
    icon: 'undo',
    tone: 'warning',
    title: t('bills.notices.reversed', { amount: formatYuan(amountFen) }),
    body: t('bills.notices.reversedBody', { reason }),
    link: receiptLink(settlementId),
  }),
  arrearsReminder: ({ owedFen, billCount }) => ({
    icon: 'schedule',
    tone: 'bad',
    title: t('bills.notices.reminder', { amount: formatYuan(owedFen) }),
    body: t('bills.notices.reminderBody', { count: billCount }),
    link: { path: '/bills', label: t('bills.notices.openAll') },
  }),
};
