import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { paymentById } from '../../services/payments';
import { Receipt } from './Receipt';

export function OfficePaymentScreen({ route }: ScreenProps<'OfficePayment'>) {
  const { t } = useTranslation();
  const live = useLive(paymentById(route.params.paymentId, null));
  return (
    <Page title={t('payments.receipt')}>
      <Loaded live={live}>{(payment) => <Receipt payment={payment} />}</Loaded>
    </Page>
  );
}
