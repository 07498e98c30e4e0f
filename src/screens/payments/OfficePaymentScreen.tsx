import { useTranslation } from 'react-i18next';
import { refundReason } from '../../../domain/contracts/payments';
import { formatYuan } from '../../../domain/money';
import { Loaded } from '../../components/Loaded';
import { ReasonButton } from '../../components/modals/ReasonButton';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { paymentById } from '../../services/payments';
import { Receipt } from './Receipt';

export function OfficePaymentScreen({ route }: ScreenProps<'OfficePayment'>) {
  const { t } = useTranslation();
  const { estateId, duty } = useWorkplace();
  const { paymentId } = route.params;
  const live = useLive(paymentById(paymentId, null));

  return (
    <Page
      title={t('payments.receipt')}
      footer={
        duty === 'manager' &&
        live.data?.applied && (
          <ReasonButton
            words={t('payments.refund', {
              returnObjects: true,
              amount: formatYuan(live.data.amountFen),
            })}
            rule={refundReason}
            onConfirm={(reason) => call('payments', 'refund', { estateId, paymentId, reason })}
          />
        )
      }
    >
      <Loaded live={live}>{(payment) => <Receipt payment={payment} />}</Loaded>
    </Page>
  );
}
