import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutstanding } from '../../../domain/bills';
import { voidReason } from '../../../domain/contracts/billFields';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ReasonButton } from '../../components/modals/ReasonButton';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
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
  const { runId, householdId } = live.data ?? {};

  return (
    <Page
      title={t('bills.bill')}
      footer={
        owed && (
          <View className="flex-row flex-wrap gap-2">
            <View className="max-w-full grow">
              <ReasonButton
                words={t('bills.void', { returnObjects: true })}
                rule={voidReason}
                onConfirm={(reason) =>
                  call('bills', 'void', { estateId: owed.estateId, billId, reason })
                }
              />
            </View>
            <Button
              className="grow-[2]"
              label={t('desk.take')}
              onPress={() => navigation.navigate('Desk', { householdId: owed.householdId })}
            />
          </View>
        )
      }
    >
      <Loaded live={live}>{(bill) => <BillDetails bill={bill} forOffice />}</Loaded>
      {householdId ? (
        <Row
          icon="home"
          title={t('bills.openHousehold')}
          onPress={() => navigation.navigate('Household', { householdId }, { pop: true })}
        />
      ) : null}
      {runId ? (
        <Row
          icon="event-repeat"
          title={t('billRuns.open')}
          onPress={() => navigation.navigate('BillRun', { runId })}
        />
      ) : null}
    </Page>
  );
}
