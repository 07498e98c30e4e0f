import { useTranslation } from 'react-i18next';
import { formatYuan } from '../../../domain/money';
import { SectionTitle } from '../../components/Panel';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { closedBills } from '../../services/bills';
import { householdById } from '../../services/households';
import { billRow } from './billRow';

/** What a household has paid, or had voided. The office also sees earlier residents' bills. */
export function PastBillsScreen({ navigation, route }: ScreenProps<'PastBills'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const { householdId } = route.params;
  const now = useNow();
  const household = useLive(householdById(householdId)).data;
  const bills = useLive(
    closedBills({ estateId, householdId, historyFrom: 0 }, { mirrored: false }),
  );

  return (
    <TablePage
      title={t('bills.past.title')}
      header={household && <SectionTitle>{formatAddress(household)}</SectionTitle>}
      live={bills}
      empty={{
        icon: 'history',
        title: t('bills.past.emptyTitle'),
        body: t('bills.past.emptyBody'),
      }}
      columns={[
        { title: t('bills.fields.title'), share: 2, cell: (bill) => bill.title },
        { title: t('bills.past.when'), share: 1.5, cell: (bill) => billRow(bill, now).detail },
        {
          title: t('common.status'),
          share: 1.3,
          cell: (bill) => <Tag {...billRow(bill, now).tag} />,
        },
        { title: t('common.amount'), alignEnd: true, cell: (bill) => formatYuan(bill.totalFen) },
      ]}
      row={(bill) => ({
        ...billRow(bill, now),
        onPress: () => navigation.navigate('OfficeBill', { billId: bill.id }),
      })}
    />
  );
}
