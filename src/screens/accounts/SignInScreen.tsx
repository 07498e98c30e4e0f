import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { signIn } from '../../services/accounts';
import { Brand } from './Brand';
import { ReadingSettings } from './DisplaySettings';
import { Headline } from './Headline';
import { PhoneAndCode } from './PhoneAndCode';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('accounts.signIn')} top={<Brand />}>
      <ReadingSettings />
      <Headline
        icon="waving-hand"
        title={t('accounts.welcome.title')}
        body={t('accounts.welcome.body')}
      />
      <PhoneAndCode
        hint={t('accounts.signInHint')}
        action={t('accounts.signIn')}
        onProved={signIn}
      />
    </Page>
  );
}
