import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { Portrait } from '../../components/Portrait';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { housematesOf } from '../../services/households';
import { useUid } from '../../stores/session';

export function MyHouseholdScreen({ navigation }: ScreenProps<'MyHousehold'>) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const [home, uid] = [useHome(), useUid()];
  const housemates = useLive(housematesOf(home.householdId));
  const address = formatAddress(home);
  const action = t('households.own.leave');

  async function leave() {
    const question = {
      title: t('households.own.leaveTitle', { address }),
      body: t('households.own.leaveBody'),
    };
    if (!(await confirm({ ...question, action, danger: true }))) return;
    await call('households', 'leave', { householdId: home.householdId });
    toast(t('households.own.left', { address }));
    navigation.goBack();
  }

  return (
    <Page title={address}>
      <SectionTitle>{t('households.members.title')}</SectionTitle>
      <Loaded live={housemates} rows={2}>
        {(members) =>
          members.map(({ id, nickname, avatarId, relation }) => (
            <Row
              key={id}
              leading={<Portrait userId={id} nickname={nickname} avatarId={avatarId} />}
              title={nickname}
              detail={t(`households.relations.${relation}`)}
              tag={id === uid ? { label: t('households.own.you'), tone: 'accent' } : undefined}
            />
          ))
        }
      </Loaded>
      <Text variant="caption" className="px-1">
        {t('households.own.hint')}
      </Text>
      <Button needsNetwork kind="softDanger" label={action} onPress={leave} className="mt-3" />
    </Page>
  );
}
