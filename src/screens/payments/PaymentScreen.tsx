import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/payments';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { paymentById, visitCashier } from '../../services/payments';
import { useCurrentHome, useUid } from '../../stores/session';
import { Receipt } from './Receipt';

function WhileWaiting({ payment: { id: paymentId, cashierUrl } }: { payment: Payment }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        needsNetwork
        disabled={!cashierUrl}
        label={t('payments.toCashier')}
        onPress={() => visitCashier({ paymentId, cashierUrl })}
      />
      <Button
        kind="soft"
        needsNetwork
        label={t('payments.checkNow')}
        onPress={() => call('payments', 'check', { paymentId })}
      />
    </>
  );
}

/** A payment's result, and later its receipt. It shows only what the server has recorded. */
export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const uid = useUid();
  const live = useLive(paymentById(route.params.paymentId, useCurrentHome()));
  const payment = live.data;
  const mineToFinish = payment?.status === 'created' && payment.payerId === uid;

  return (
    <Page
      title={t(payment?.status === 'paid' ? 'payments.receipt' : 'payments.payment')}
      live={live}
      footer={
        mineToFinish ? (
          <WhileWaiting payment={payment} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <Loaded live={live}>{(loaded) => <Receipt payment={loaded} />}</Loaded>
    </Page>
  );
}
