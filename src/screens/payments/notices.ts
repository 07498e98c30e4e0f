import { formatYuan } from '../../../domain/money';
import type { PaymentNotice } from '../../../domain/payments';
import { i18n } from '../../i18n';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;

export const paymentNotices: NoticeWording<PaymentNotice> = {
  paymentRefunded: ({ paymentId, amountFen }) => ({
    icon: 'undo',
    tone: 'sky',
    title: t('payments.notices.refunded', { amount: formatYuan(amountFen) }),
    body: t('payments.explanations.refunding'),
    link: { path: `/payments/${paymentId}`, label: t('payments.notices.open') },
  }),
};
