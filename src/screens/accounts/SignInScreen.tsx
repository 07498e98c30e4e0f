import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { signIn } from '../../services/accounts';
import { Brand } from './Brand';
import { CodeStep } from './CodeStep';
import { ReadingSettings } from './DisplaySettings';
import { PhoneStep } from './PhoneStep';

export function SignInScreen() {
  const { t } = useTranslation();
  const [phone, setPhone] = useState<string | null>(null);

  return (
    <Page title={t('accounts.signIn')} top={<Brand />}>
      <ReadingSettings />
      <SectionTitle>{t('accounts.signIn')}</SectionTitle>
      <Panel>
        {phone ? (
          <>
            <CodeStep
              phone={phone}
              action={{ label: t('accounts.signIn') }}
              onCode={(code) => signIn(phone, code)}
            />
            <Button kind="plain" label={t('accounts.otherNumber')} onPress={() => setPhone(null)} />
          </>
        ) : (
          <PhoneStep hint={t('accounts.signInHint')} onSent={setPhone} />
        )}
      </Panel>
    </Page>
  );
}
