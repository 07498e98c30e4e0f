import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { acceptPrivacy } from '../../services/accounts';
import { Brand } from './Brand';
import { ReadingSettings } from './DisplaySettings';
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
      <SectionTitle>{t('privacy.title')}</SectionTitle>
      <PrivacyStatement />
    </Page>
  );
}
