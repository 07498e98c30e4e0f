import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oldestFirst, totalOwedFen, type Bill } from '../../../../domain/bills';
import { formatYuan } from '../../../../domain/money';
import { Button } from '../../../components/Button';
import { CheckRow, toggled } from '../../../components/forms/CheckRow';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/modals/Sheet';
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
import { PayQrPanel } from '../PayQrPanel';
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
  const [showingQr, setShowingQr] = useState(false);
  // A copy, so that a bill issued meanwhile cannot change the sum that the clerk has counted.
  const [settling, setSettling] = useState<Bill[]>();
  const bills = [...(owed.data ?? [])].sort(oldestFirst);
  const chosen = bills.filter(({ id }) => !leftOut.includes(id));

  const statement = (
    <>
      <OwedPanel bills={bills} now={now}>
        {bills.length > 0 && (
          <Button
            kind="veil"
            className="grow"
            icon="qr-code-2"
            label={t('bills.qr.show')}
            onPress={() => setShowingQr(true)}
          />
        )}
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
      {showingQr && household && bills.length > 0 && (
        <Sheet title={t('bills.qr.title')} onClose={() => setShowingQr(false)}>
          <PayQrPanel household={household} />
        </Sheet>
      )}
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
