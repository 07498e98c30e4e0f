import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { closedBills, outstandingBills } from '../../services/bills';
import { BalancePanel } from './BalancePanel';
import { useStatement } from './useStatement';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>) {
  const { t } = useTranslation();
  const home = useHome();
  const owed = useLive(outstandingBills(home));
  const closed = useLive(closedBills(home));
  const statement = useStatement(owed, closed, (bill) =>
    navigation.navigate('Bill', { billId: bill.id }),
  );

  return (
    <ListPage
      {...statement}
      title={t('bills.title')}
      actions={[
        {
          icon: 'qr-code-2',
          label: t('bills.qr.show'),
          onPress: () => navigation.navigate('PayQr'),
        },
      ]}
      header={owed.data && <BalancePanel home={home} bills={owed.data} />}
    />
  );
}
