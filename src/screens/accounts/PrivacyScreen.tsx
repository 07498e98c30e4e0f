import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { PrivacyStatement } from './PrivacyStatement';

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <PrivacyStatement />
    </Page>
  );
}
