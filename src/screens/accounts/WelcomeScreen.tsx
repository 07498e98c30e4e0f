import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { acceptPrivacy } from '../../services/accounts';
import { Brand } from './Brand';
import { ReadingSettings } from './DisplaySettings';
import { Headline } from './Headline';
import { PrivacyStatement } from './PrivacyStatement';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Page
      title={t('privacy.title')}
      top={<Brand />}
      footer={<Button needsNetwork label={t('privacy.accept')} onPress={acceptPrivacy} />}
    >
      <ReadingSettings />
      <Headline icon="shield" title={t('privacy.title')} body={t('privacy.summary')} />
      <PrivacyStatement />
    </Page>
  );
}
