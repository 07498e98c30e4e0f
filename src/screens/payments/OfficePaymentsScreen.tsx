import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/forms/Chips';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { estatePayments, type ReceivedFilter } from '../../services/payments';
import { useExport } from '../bills/books/useExport';
import { paymentRow, referenceOf } from './paymentRow';

const filters: ReceivedFilter[] = ['received', 'refunded'];

export function OfficePaymentsScreen({ navigation }: ScreenProps<'OfficePayments'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReceivedFilter>('received');
  const payments = useLive(estatePayments(useWorkplace().estateId, filter));
  const exporting = useExport(filter === 'received' ? 'payments' : 'refunds');
  const options = filters.map((value) => ({ value, label: t(`payments.filters.${value}`) }));

  return (
    <>
      <TablePage
        title={t('payments.title')}
        actions={[exporting.action]}
        header={
          <Chips label={t('common.status')} options={options} value={filter} onChange={setFilter} />
        }
        live={payments}
        empty={
          filter === 'received'
            ? { icon: 'payments', title: t('payments.emptyTitle'), body: t('payments.emptyBody') }
            : {
                icon: 'undo',
                title: t('payments.noRefundsTitle'),
                body: t('payments.noRefundsBody'),
              }
        }
        columns={[
          { title: t('payments.fields.for'), share: 1.5, cell: referenceOf },
          {
            title: t('bills.fields.title'),
            share: 2.5,
            cell: (payment) => paymentRow(payment).title,
          },
          {
            title: t('payments.fields.paid'),
            share: 1.4,
            cell: (payment) => paymentRow(payment).detail,
          },
          { title: t('common.status'), cell: (payment) => <Tag {...paymentRow(payment).tag} /> },
          {
            title: t('common.amount'),
            alignEnd: true,
            cell: (payment) => paymentRow(payment).value,
          },
        ]}
        row={(payment) => {
          const row = paymentRow(payment);
          const onPress = () => navigation.navigate('OfficePayment', { paymentId: payment.id });
          return { ...row, detail: `${referenceOf(payment)}\n${row.detail}`, onPress };
        }}
      />
      {exporting.sheet}
    </>
  );
}
