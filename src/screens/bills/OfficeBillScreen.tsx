import { useTranslation } from 'react-i18next';
import { isOutstanding } from '../../../domain/bills';
import { voidReason } from '../../../domain/contracts/billFields';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ReasonButton } from '../../components/modals/ReasonButton';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { billById } from '../../services/bills';
import { call } from '../../services/call';
import { BillDetails } from './BillDetails';

export function OfficeBillScreen({ navigation, route }: ScreenProps<'OfficeBill'>) {
  const { t } = useTranslation();
  const { billId } = route.params;
  const live = useLive(billById(billId, null));
  const owed = live.data && isOutstanding(live.data) && live.data;
  const runId = live.data?.runId;

  return (
    <Page
      title={t('bills.bill')}
      footer={
        owed && (
          <>
            <Button
              label={t('desk.take')}
              onPress={() => navigation.navigate('Desk', { householdId: owed.householdId })}
            />
            <ReasonButton
              words={t('bills.void', { returnObjects: true })}
              rule={voidReason}
              onConfirm={(reason) =>
                call('bills', 'void', { estateId: owed.estateId, billId, reason })
              }
            />
          </>
        )
      }
    >
      <Loaded live={live}>{(bill) => <BillDetails bill={bill} forOffice />}</Loaded>
      {runId ? (
        <Button
          kind="plain"
          label={t('billRuns.open')}
          onPress={() => navigation.navigate('BillRun', { runId })}
        />
      ) : null}
    </Page>
  );
}
