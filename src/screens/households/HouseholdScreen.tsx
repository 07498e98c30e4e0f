import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdById, inviteOf, membersOf } from '../../services/households';
import { HouseholdBills } from '../bills/HouseholdBills';
import { HouseholdVehicles } from '../parking/vehicles/HouseholdVehicles';
import { HouseholdTickets } from '../tickets/HouseholdTickets';
import { InvitePanel } from './InvitePanel';
import { MemberRow } from './MemberRow';
import { MoveOutSheet } from './MoveOutSheet';
import { RosterPanel } from './roster/RosterPanel';

const column = 'max-w-full grow basis-96 gap-3';

export function HouseholdScreen({ navigation, route }: ScreenProps<'Household'>) {
  const { t } = useTranslation();
  const { householdId } = route.params;
  const live = useLive(householdById(householdId));
  const members = useLive(live.data ? membersOf(live.data.estateId, householdId) : null);
  const invite = useLive(inviteOf(householdId));
  const [movingOut, setMovingOut] = useState(false);
  const { wide } = useWorkplace();

  return (
    <Page
      broad
      title={live.data ? formatAddress(live.data) : t('households.household')}
      actions={[
        {
          icon: 'post-add',
          primary: true,
          label: t('bills.issue.title'),
          onPress: () => navigation.navigate('IssueBill', { householdId }),
        },
      ]}
    >
      <Loaded live={live}>
        {(household) => (
          <View className="flex-row flex-wrap gap-x-6 gap-y-3">
            <View className={column}>
              {wide && <SectionTitle>{t('bills.title')}</SectionTitle>}
              <HouseholdBills household={household} />
              <SectionTitle>{t('households.members.title')}</SectionTitle>
              <Loaded live={members} rows={1}>
                {(list) =>
                  list.length ? (
                    list.map((membership) => (
                      <MemberRow key={membership.id} membership={membership} />
                    ))
                  ) : (
                    <Panel>
                      <Text tone="muted">{t('households.members.none')}</Text>
                    </Panel>
                  )
                }
              </Loaded>
              <SectionTitle>{t('households.invite.title')}</SectionTitle>
              <Loaded live={invite} rows={1}>
                {({ code }) => <InvitePanel household={household} code={code} />}
              </Loaded>
            </View>
            <View className={column}>
              <HouseholdVehicles household={household} />
              <HouseholdTickets household={household} />
              <SectionTitle>{t('roster.title')}</SectionTitle>
              <RosterPanel householdId={householdId} />
              <Row
                icon="local-shipping"
                tone="bad"
                title={t('households.moveOut.title')}
                detail={t('households.moveOut.hint')}
                onPress={() => setMovingOut(true)}
              />
              {movingOut && members.data && (
                <MoveOutSheet
                  household={household}
                  people={members.data}
                  onClose={() => setMovingOut(false)}
                />
              )}
            </View>
          </View>
        )}
      </Loaded>
    </Page>
  );
}
