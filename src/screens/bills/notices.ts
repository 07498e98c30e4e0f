import type { BillNotice } from '../../../domain/bills';
import { formatYuan } from '../../../domain/money';
import { i18n } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;
const linkTo = (billId: string) => ({ path: `/bills/${billId}`, label: t('bills.notices.open') });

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
};
