import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { Portrait } from '../../components/Portrait';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { signOut, userById } from '../../services/accounts';
import { useUid } from '../../stores/session';
import { Workplaces } from '../console/Workplaces';
import { MyHomes } from '../households/MyHomes';
import { DisplaySettings } from './DisplaySettings';

export function MeScreen() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const me = useLive(userById(useUid()));

  async function leave() {
    const question = { title: t('accounts.signOutTitle'), body: t('accounts.signOutBody') };
    if (await confirm({ ...question, action: t('accounts.signOut') })) await signOut();
  }

  return (
    <Page title={t('accounts.me')}>
      <Loaded live={me} rows={1}>
        {(user) => (
          <Row
            leading={
              <Portrait
                size="large"
                userId={user.id}
                nickname={user.nickname}
                avatarId={user.avatarId}
              />
            }
            title={user.nickname}
            detail={formatPhone(user.phone)}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </Loaded>
      <Workplaces />
      <SectionTitle>{t('households.mine')}</SectionTitle>
      <MyHomes />
      <SectionTitle>{t('accounts.display')}</SectionTitle>
      <DisplaySettings />
      <SectionTitle>{t('accounts.account')}</SectionTitle>
      <Row
        icon="manage-accounts"
        title={t('accounts.profile')}
        onPress={() => navigation.navigate('Account')}
      />
      <Row
        icon="block"
        tone="bad"
        title={t('chat.blocks.title')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
      <Row
        icon="shield"
        tone="good"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row icon="logout" tone="muted" title={t('accounts.signOut')} onPress={leave} />
    </Page>
  );
}
