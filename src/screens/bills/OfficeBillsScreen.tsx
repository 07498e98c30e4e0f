import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../../../domain/money';
import { Chips } from '../../components/forms/Chips';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatAddress, formatDay } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { estateBills } from '../../services/bills';
import { billRow } from './billRow';
import { useExport } from './books/useExport';
import { useIssueMenu } from './useIssueMenu';

const filters = ['all', 'overdue', 'unpaid', 'paid', 'void'] as const;

export function OfficeBillsScreen({ navigation }: ScreenProps<'OfficeBills'>) {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const bills = useLive(estateBills(useWorkplace().estateId, filter));
  const [exporting, issuing] = [useExport('arrears'), useIssueMenu()];
  const options = filters.map((value) => ({
    value,
    label: value === 'all' ? t('common.all') : t(`bills.statuses.${value}`),
  }));

  return (
    <>
      <TablePage
        title={t('bills.title')}
        actions={[exporting.action, issuing.action]}
        header={
          <Chips label={t('common.status')} options={options} value={filter} onChange={setFilter} />
        }
        live={bills}
        empty={
          filter === 'all'
            ? {
                icon: 'receipt-long',
                title: t('bills.emptyTitle'),
                body: t('bills.office.firstBody'),
                action: issuing.action,
              }
            : {
                icon: 'receipt-long',
                title: t('bills.office.emptyTitle'),
                body: t('bills.office.emptyBody'),
              }
        }
        columns={[
          { title: t('households.household'), share: 1.3, cell: formatAddress },
          { title: t('bills.fields.title'), share: 2, cell: (bill) => bill.title },
          { title: t('bills.fields.dueDate'), cell: (bill) => formatDay(bill.dueDate) },
          { title: t('common.status'), cell: (bill) => <Tag {...billRow(bill, now).tag} /> },
          { title: t('common.amount'), alignEnd: true, cell: (bill) => formatYuan(bill.totalFen) },
        ]}
        row={(bill) => ({
          ...billRow(bill, now),
          detail: formatAddress(bill),
          onPress: () => navigation.navigate('OfficeBill', { billId: bill.id }),
        })}
      />
      {exporting.sheet}
      {issuing.sheet}
    </>
  );
}
