import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import { totalOwedFen, type Bill } from '../../../domain/bills';
import { Button } from '../../components/Button';
import { useCheckout } from '../../hooks/useCheckout';
import { useNow } from '../../hooks/useNow';
import { call } from '../../services/call';
import { countOverdue, OwedPanel } from './OwedPanel';

interface Props {
  home: Home;
  /** All that are outstanding. */
  bills: Bill[];
  /** Offers the QR beside Pay all, in place of the payment history. */
  withQr?: boolean;
}

/** A resident's own balance, with Pay all. */
export function BalancePanel({ home: { householdId }, bills, withQr }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout(bills.map(({ id }) => id).join());
  const now = useNow();

  const payAll = () =>
    checkout((paymentId) =>
      call('bills', 'payAll', { paymentId, householdId, shownFen: totalOwedFen(bills) }),
    );
  const qr = {
    icon: 'qr-code-2',
    label: t('bills.qr.show'),
    onPress: () => navigation.navigate('PayQr'),
  } as const;
  const history = {
    icon: 'history',
    label: t('bills.history'),
    spokenLabel: t('payments.history'),
    onPress: () => navigation.navigate('PaymentHistory'),
  } as const;

  if (withQr && bills.length === 0) return <OwedPanel bills={bills} now={now} />;
  return (
    <OwedPanel bills={bills} now={now}>
      {bills.length > 0 && (
        <Button
          kind={countOverdue(bills, now) ? 'whiteDanger' : 'white'}
          className="grow-[3]"
          needsNetwork
          label={t('bills.payAll')}
          onPress={payAll}
        />
      )}
      <Button kind="veil" className="grow" {...(withQr ? qr : history)} />
    </OwedPanel>
  );
}
