import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdById, inviteOf, membersOf } from '../../services/households';
import { HouseholdBills } from '../bills/HouseholdBills';
import { InvitePanel } from './InvitePanel';
import { MemberRow } from './MemberRow';

export function HouseholdScreen({ navigation, route }: ScreenProps<'Household'>) {
  const { t } = useTranslation();
  const { householdId } = route.params;
  const live = useLive(householdById(householdId));
  const members = useLive(live.data ? membersOf(live.data.estateId, householdId) : null);
  const invite = useLive(inviteOf(householdId));

  return (
    <Page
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
          <>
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
          </>
        )}
      </Loaded>
    </Page>
  );
}
