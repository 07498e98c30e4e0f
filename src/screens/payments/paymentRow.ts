import { formatYuan } from '../../../domain/money';
import { outcomeOf, type Payment, type PaymentOutcome } from '../../../domain/payments';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatAddress, formatMoment } from '../../i18n/format';

const { t } = i18n;

const looks: Record<PaymentOutcome, { icon: IconName; tone: Tone }> = {
  created: { icon: 'hourglass-top', tone: 'warning' },
  paid: { icon: 'check', tone: 'good' },
  failed: { icon: 'close', tone: 'bad' },
  closed: { icon: 'block', tone: 'muted' },
  refunding: { icon: 'undo', tone: 'warning' },
  refunded: { icon: 'undo', tone: 'sky' },
};

/** A parking line has no title of anyone's writing, so it is worded in the reader's language. */
export const linesOf = ({ purpose, lines }: Payment) =>
  purpose === 'parking' ? lines.map((line) => ({ ...line, title: t('parking.fee') })) : lines;

/** The server writes a household as `3 · 1202`, having no reader's language to word it in. */
export function referenceOf({ purpose, reference }: Payment) {
  const [building, unit] = reference.split(' · ');
  return purpose === 'bills' && building && unit ? formatAddress({ building, unit }) : reference;
}

/** A payment as every list shows it. */
export function paymentRow(payment: Payment) {
  const outcome = outcomeOf(payment);
  const { icon, tone } = looks[outcome];
  const title = linesOf(payment)[0]?.title ?? '';
  const others = payment.lines.length - 1;
  const stuck = payment.refund?.status === 'failed';
  return {
    icon,
    tone,
    title: others ? t('payments.andMore', { title, count: others }) : title,
    detail: formatMoment(payment.paidAt ?? payment.createdAt),
    value: formatYuan(payment.amountFen),
    tag: stuck
      ? { label: t('payments.refundStuck'), tone: 'bad' as const }
      : { label: t(`payments.outcomes.${outcome}`), tone },
  };
}
