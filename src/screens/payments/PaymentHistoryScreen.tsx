import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdPayments } from '../../services/payments';
import { paymentRow } from './paymentRow';

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>) {
  const { t } = useTranslation();
  const payments = useLive(householdPayments(useHome()));
  return (
    <ListPage
      title={t('payments.history')}
      live={payments}
      header={
        <Text variant="caption" className="px-1">
          {t('payments.onlineOnly')}
        </Text>
      }
      empty={{ icon: 'history', title: t('payments.emptyTitle'), body: t('payments.emptyBody') }}
      renderItem={(payment) => (
        <Row
          {...paymentRow(payment)}
          onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
        />
      )}
    />
  );
}
