import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { oldestFirst, type Bill } from '../../../domain/bills';
import type { Household } from '../../../domain/households';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Row } from '../../components/Row';
import type { Live } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { call } from '../../services/call';
import { billRow } from './billRow';
import { OwedPanel } from './OwedPanel';
import { PastBillsRow } from './PastBillsRow';
import { PayQrButton } from './PayQrButton';

/** What a household owes and its payment QR, on the office's page for it. */
export function HouseholdBills({ household, owed }: { household: Household; owed: Live<Bill[]> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const key = { estateId: household.estateId, householdId: household.id };

  return (
    <Loaded live={owed} rows={2}>
      {(bills) => (
        <>
          <OwedPanel bills={bills} now={now}>
            <PayQrButton household={household}>
              <ConfirmButton
                danger
                words={t('bills.qr.rotate', { returnObjects: true })}
                onConfirm={() => call('households', 'rotatePayQr', key)}
              />
            </PayQrButton>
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
          <PastBillsRow householdId={household.id} />
        </>
      )}
    </Loaded>
  );
}
