import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/bills';
import { Button } from '../../components/Button';
import { Amounts, Facts } from '../../components/Facts';
import { SectionTitle } from '../../components/Panel';
import { Summary } from '../../components/Summary';
import { useNow } from '../../hooks/useNow';
import { formatAddress, formatDay, formatFullMoment, formatMonth } from '../../i18n/format';
import { billRow } from './billRow';

export function BillDetails({ bill, forOffice }: { bill: Bill; forOffice?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentId, settlementId, settledBy } = bill;

  function showReceipt() {
    if (paymentId) navigation.navigate(forOffice ? 'OfficePayment' : 'Payment', { paymentId });
    if (settlementId)
      navigation.navigate(forOffice ? 'OfficeSettlement' : 'Settlement', { settlementId });
  }

  return (
    <>
      <Summary {...billRow(bill, useNow())} detail={formatAddress(bill)} />
      <SectionTitle>{t('bills.fields.items')}</SectionTitle>
      <Amounts
        totalLabel={t('common.total')}
        lines={bill.items.map(({ name, amountFen }) => ({ title: name, amountFen }))}
      />
      <Facts
        facts={[
          [t('bills.fields.type'), t(`bills.types.${bill.type}`)],
          [t('bills.fields.period'), bill.period && formatMonth(bill.period)],
          [t('bills.fields.dueDate'), formatDay(bill.dueDate)],
          [t('bills.fields.issued'), formatFullMoment(bill.issuedAt)],
          [t('bills.fields.paid'), bill.paidAt && formatFullMoment(bill.paidAt)],
          [t('desk.method'), settledBy && t(`desk.methods.${settledBy}`)],
          [t('bills.fields.voidReason'), !settledBy && bill.voidReason],
        ]}
      />
      {paymentId || settlementId ? (
        <Button kind="soft" icon="receipt" label={t('bills.viewReceipt')} onPress={showReceipt} />
      ) : null}
    </>
  );
}
