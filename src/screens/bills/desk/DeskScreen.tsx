import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oldestFirst, totalOwedFen, type Bill } from '../../../../domain/bills';
import { formatYuan } from '../../../../domain/money';
import { Button } from '../../../components/Button';
import { CheckRow, toggled } from '../../../components/forms/CheckRow';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/Panel';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { formatAddress } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { outstandingBills } from '../../../services/bills';
import { householdById } from '../../../services/households';
import { billRow } from '../billRow';
import { OwedPanel } from '../OwedPanel';
import { PastBillsRow } from '../PastBillsRow';
import { PayQrButton } from '../PayQrButton';
import { SettleSheet } from './SettleSheet';

/** Serves one household at the desk: its QR to scan, or cash or a transfer to record. */
export function DeskScreen({ navigation, route }: ScreenProps<'Desk'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { householdId } = route.params;
  const live = useLive(householdById(householdId));
  const household = live.data;
  const owed = useLive(
    household
      ? outstandingBills({ estateId: household.estateId, householdId }, { mirrored: false })
      : null,
  );
  const [leftOut, setLeftOut] = useState<string[]>([]);
  // A copy, so that a bill issued meanwhile cannot change the sum that the clerk has counted.
  const [settling, setSettling] = useState<Bill[]>();
  const bills = [...(owed.data ?? [])].sort(oldestFirst);
  const chosen = bills.filter(({ id }) => !leftOut.includes(id));

  const statement = (
    <>
      <OwedPanel bills={bills} now={now}>
        {household && bills.length > 0 && <PayQrButton household={household} />}
      </OwedPanel>
      {bills.length > 0 && <SectionTitle>{t('desk.chooseBills')}</SectionTitle>}
      {bills.map((bill) => {
        const { title, detail, value, tag } = billRow(bill, now);
        return (
          <CheckRow
            key={bill.id}
            title={title}
            detail={`${tag.label} · ${detail}`}
            value={value}
            on={chosen.includes(bill)}
            onPress={() => setLeftOut(toggled(leftOut, bill.id))}
          />
        );
      })}
      <PastBillsRow householdId={householdId} />
    </>
  );

  return (
    <Page
      title={household ? formatAddress(household) : t('desk.title')}
      footer={
        bills.length > 0 && (
          <Button
            needsNetwork
            disabled={chosen.length === 0}
            label={t('desk.record', { amount: formatYuan(totalOwedFen(chosen)) })}
            onPress={() => setSettling(chosen)}
          />
        )
      }
    >
      <Loaded live={live}>{() => <Loaded live={owed}>{() => statement}</Loaded>}</Loaded>
      {settling && household && (
        <SettleSheet
          household={household}
          bills={settling}
          onClose={() => setSettling(undefined)}
          onSettled={(settlementId) => navigation.replace('OfficeSettlement', { settlementId })}
        />
      )}
    </Page>
  );
}
