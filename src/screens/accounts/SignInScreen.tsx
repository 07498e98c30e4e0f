import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useLook } from '../../context/look';
import { signIn } from '../../services/accounts';
import { Brand } from './Brand';
import { ReadingSettings } from './DisplaySettings';
import { Headline } from './Headline';
import { PhoneAndCode } from './PhoneAndCode';

export function SignInScreen() {
  const { t } = useTranslation();
  const { largeText } = useLook();
  return (
    <Page title={t('accounts.signIn')} top={<Brand />}>
      <ReadingSettings />
      {/* In large text it would push the field under the keyboard. */}
      {!largeText && (
        <Headline
          icon="waving-hand"
          title={t('accounts.welcome.title')}
          body={t('accounts.welcome.body')}
        />
      )}
      <PhoneAndCode
        hint={t('accounts.signInHint')}
        action={t('accounts.signIn')}
        onProved={signIn}
      />
    </Page>
  );
}
