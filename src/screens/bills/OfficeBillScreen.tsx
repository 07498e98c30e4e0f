import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutstanding, type Bill } from '../../../domain/bills';
import { voidReason } from '../../../domain/contracts/bills';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ReasonSheet } from '../../components/modals/ReasonSheet';
import { Page } from '../../components/Page';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { billById } from '../../services/bills';
import { call } from '../../services/call';
import { BillDetails } from './BillDetails';

function VoidButton({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [asking, setAsking] = useState(false);

  async function voidBill(reason: string) {
    await call('bills', 'void', { estateId: bill.estateId, billId: bill.id, reason });
    toast(t('bills.void.done'));
  }

  return (
    <>
      <Button kind="softDanger" label={t('bills.void.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          title={t('bills.void.title')}
          body={t('bills.void.body')}
          action={t('bills.void.confirm')}
          rule={voidReason}
          onConfirm={voidBill}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OfficeBillScreen({ route }: ScreenProps<'OfficeBill'>) {
  const { t } = useTranslation();
  const live = useLive(billById(route.params.billId, null));
  return (
    <Page
      title={t('bills.bill')}
      footer={live.data && isOutstanding(live.data) && <VoidButton bill={live.data} />}
    >
      <Loaded live={live}>
        {(bill) => <BillDetails bill={bill} receiptRoute="OfficePayment" />}
      </Loaded>
    </Page>
  );
}
