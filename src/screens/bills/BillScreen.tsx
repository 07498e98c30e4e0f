import { useTranslation } from 'react-i18next';
import { isOutstanding, type Bill } from '../../../domain/bills';
import { formatYuan } from '../../../domain/money';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useHome } from '../../context/place';
import { useCheckout } from '../../hooks/useCheckout';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { billById } from '../../services/bills';
import { call } from '../../services/call';
import { BillDetails } from './BillDetails';

function PayButton({ bill: { id: billId, householdId, totalFen } }: { bill: Bill }) {
  const { t } = useTranslation();
  const checkout = useCheckout(billId);
  const pay = () =>
    checkout((paymentId) =>
      call('bills', 'payOne', { paymentId, householdId, billId, shownFen: totalFen }),
    );
  return (
    <Button needsNetwork label={t('bills.pay', { amount: formatYuan(totalFen) })} onPress={pay} />
  );
}

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { t } = useTranslation();
  const live = useLive(billById(route.params.billId, useHome()));
  return (
    <Page
      title={t('bills.bill')}
      live={live}
      footer={live.data && isOutstanding(live.data) && <PayButton bill={live.data} />}
    >
      <Loaded live={live}>{(bill) => <BillDetails bill={bill} />}</Loaded>
    </Page>
  );
}
