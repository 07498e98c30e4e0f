import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oldestFirst } from '../../../domain/bills';
import type { Household } from '../../../domain/households';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/modals/Sheet';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { outstandingBills } from '../../services/bills';
import { call } from '../../services/call';
import { billRow } from './billRow';
import { OwedPanel } from './OwedPanel';
import { PayQrPanel } from './PayQrPanel';

/** What a household owes and its payment QR, on the office's page for it. */
export function HouseholdBills({ household }: { household: Household }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const navigation = useNavigation();
  const now = useNow();
  const key = { estateId: household.estateId, householdId: household.id };
  const owed = useLive(outstandingBills(key, { mirrored: false }));
  const [showingQr, setShowingQr] = useState(false);

  async function rotate() {
    const question = { title: t('bills.qr.rotateTitle'), body: t('bills.qr.rotateBody') };
    if (!(await confirm({ ...question, action: t('bills.qr.rotate'), danger: true }))) return;
    await call('households', 'rotatePayQr', key);
    toast(t('bills.qr.rotated'));
  }

  return (
    <Loaded live={owed} rows={2}>
      {(bills) => (
        <>
          <OwedPanel bills={bills} now={now}>
            <Button
              kind="veil"
              className="grow"
              icon="qr-code-2"
              label={t('bills.qr.show')}
              onPress={() => setShowingQr(true)}
            />
            {bills.length > 0 && (
              <Button
                kind="veil"
                className="grow"
                icon="point-of-sale"
                label={t('desk.take')}
                onPress={() => navigation.navigate('Desk', { householdId: household.id })}
              />
            )}
          </OwedPanel>
          {[...bills].sort(oldestFirst).map((bill) => (
            <Row
              key={bill.id}
              {...billRow(bill, now)}
              onPress={() => navigation.navigate('OfficeBill', { billId: bill.id })}
            />
          ))}
          {showingQr && (
            <Sheet title={t('bills.qr.title')} onClose={() => setShowingQr(false)}>
              <PayQrPanel household={household} />
              <Button
                kind="softDanger"
                needsNetwork
                label={t('bills.qr.rotate')}
                onPress={rotate}
              />
            </Sheet>
          )}
        </>
      )}
    </Loaded>
  );
}
