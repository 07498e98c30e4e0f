import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { signIn } from '../../services/accounts';
import { Brand } from './Brand';
import { ReadingSettings } from './DisplaySettings';
import { PhoneAndCode } from './PhoneAndCode';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('accounts.signIn')} top={<Brand />}>
      <ReadingSettings />
      <SectionTitle>{t('accounts.signIn')}</SectionTitle>
      <PhoneAndCode
        hint={t('accounts.signInHint')}
        action={t('accounts.signIn')}
        onProved={signIn}
      />
    </Page>
  );
}
