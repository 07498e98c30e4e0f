import { useTranslation } from 'react-i18next';
import { outcomeOf, type Payment } from '../../../domain/payments';
import { Amounts, Facts } from '../../components/Facts';
import { Summary } from '../../components/Summary';
import { useLive } from '../../hooks/useLive';
import { formatFullMoment } from '../../i18n/format';
import { estateById } from '../../services/households';
import { linesOf, paymentRow, referenceOf } from './paymentRow';
import { PaidToShop } from '../shop/PaidToShop';

export function Receipt({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const estate = useLive(estateById(payment.estateId)).data;
  const { icon, tone, value, tag } = paymentRow(payment);
  const { refund, paidAt } = payment;

  return (
    <>
      <Summary
        icon={icon}
        tone={tone}
        title={tag.label}
        value={value}
        detail={t(
          payment.reportedFen === null
            ? `payments.explanations.${outcomeOf(payment)}`
            : 'refusals.wrongAmount',
        )}
      />
      {payment.purpose === 'order' && <PaidToShop payment={payment} />}
      <Facts
        facts={[
          [t('households.estate'), estate?.name],
          [t(`payments.references.${payment.purpose}`), referenceOf(payment)],
          [t('payments.fields.started'), !paidAt && formatFullMoment(payment.createdAt)],
          [t('payments.fields.paid'), paidAt && formatFullMoment(paidAt)],
          [t('payments.fields.receiptNo'), payment.providerTradeNo],
          [
            t('payments.fields.refundReason'),
            refund &&
              (refund.cause === 'requested' ? refund.reason : t(`payments.${refund.cause}`)),
          ],
          [t('payments.fields.refunded'), refund?.doneAt && formatFullMoment(refund.doneAt)],
        ]}
      />
      <Amounts lines={linesOf(payment)} totalLabel={t('common.total')} />
    </>
  );
}
