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
  withQr?: boolean;
}

/** A resident's own balance, with Pay all. */
export function BalancePanel({ home: { householdId }, bills, withQr }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout();
  const now = useNow();
  if (bills.length === 0) return <OwedPanel bills={bills} now={now} />;

  const payAll = () =>
    checkout((paymentId) =>
      call('bills', 'payAll', { paymentId, householdId, shownFen: totalOwedFen(bills) }),
    );

  return (
    <OwedPanel bills={bills} now={now}>
      <Button
        kind={countOverdue(bills, now) ? 'whiteDanger' : 'white'}
        className="grow-[3]"
        needsNetwork
        label={t('bills.payAll')}
        onPress={payAll}
      />
      {withQr && (
        <Button
          kind="veil"
          className="grow"
          icon="qr-code-2"
          label={t('bills.qr.show')}
          onPress={() => navigation.navigate('PayQr')}
        />
      )}
    </OwedPanel>
  );
}
