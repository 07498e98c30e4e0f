import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { Portrait } from '../../components/Portrait';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { housematesOf } from '../../services/households';
import { useUid } from '../../stores/session';

export function MyHouseholdScreen({ navigation }: ScreenProps<'MyHousehold'>) {
  const { t } = useTranslation();
  const [home, uid] = [useHome(), useUid()];
  const housemates = useLive(housematesOf(home.householdId));
  const address = formatAddress(home);

  async function leave() {
    await call('households', 'leave', { householdId: home.householdId });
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
      <ConfirmButton
        danger
        className="mt-3"
        words={t('households.own.leave', { returnObjects: true, address })}
        onConfirm={leave}
      />
    </Page>
  );
}
