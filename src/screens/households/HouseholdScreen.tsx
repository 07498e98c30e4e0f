import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Household } from '../../../domain/households';
import { Loaded, Waiting } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { isAwaited, useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { outstandingBills } from '../../services/bills';
import { householdById, inviteOf, membersOf } from '../../services/households';
import { householdVehicles } from '../../services/parking';
import { rosterEntryOf } from '../../services/roster';
import { householdTickets } from '../../services/tickets';
import { HouseholdBills } from '../bills/HouseholdBills';
import { HouseholdVehicles } from '../parking/vehicles/HouseholdVehicles';
import { HouseholdTickets } from '../tickets/HouseholdTickets';
import { InvitePanel } from './InvitePanel';
import { MemberRow } from './MemberRow';
import { MoveOutSheet } from './MoveOutSheet';
import { RosterPanel } from './roster/RosterPanel';

const column = 'max-w-full grow basis-96 gap-3';

function Parts({ household }: { household: Household }) {
  const { t } = useTranslation();
  const { wide } = useWorkplace();
  const { estateId, id: householdId } = household;
  const key = { estateId, householdId };
  const owed = useLive(outstandingBills(key, { mirrored: false }));
  const members = useLive(membersOf(estateId, householdId));
  const invite = useLive(inviteOf(householdId));
  const vehicles = useLive(householdVehicles(key, { mirrored: false }));
  const tickets = useLive(
    householdTickets({ ...key, historyFrom: 0 }, { mirrored: false, pageSize: 5 }),
  );
  const entry = useLive(rosterEntryOf(householdId));
  const [movingOut, setMovingOut] = useState(false);

  // The parts show together, since a late one would move the buttons below it from under a finger.
  const awaited = [owed, members, invite, vehicles, tickets, entry].find(isAwaited);
  if (awaited) return <Waiting live={awaited} />;

  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-3">
      <View className={column}>
        {wide && <SectionTitle>{t('bills.title')}</SectionTitle>}
        <HouseholdBills household={household} owed={owed} />
        <SectionTitle>{t('households.members.title')}</SectionTitle>
        <Loaded live={members} rows={1}>
          {(list) =>
            list.length ? (
              list.map((membership) => <MemberRow key={membership.id} membership={membership} />)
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
        <HouseholdVehicles vehicles={vehicles} />
        <HouseholdTickets householdId={householdId} live={tickets} />
        <SectionTitle>{t('roster.title')}</SectionTitle>
        <RosterPanel householdId={householdId} entry={entry} />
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
  );
}

export function HouseholdScreen({ navigation, route }: ScreenProps<'Household'>) {
  const { t } = useTranslation();
  const { householdId } = route.params;
  const live = useLive(householdById(householdId));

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
      <Loaded live={live}>{(household) => <Parts household={household} />}</Loaded>
    </Page>
  );
}
