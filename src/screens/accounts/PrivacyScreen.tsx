import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useCurrentHome } from '../../stores/session';
import { OfficeContact } from '../households/OfficeContact';
import { PrivacyStatement } from './PrivacyStatement';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  return (
    <Page title={t('privacy.title')}>
      <Text variant="strong" className="px-1">
        {t('privacy.summary')}
      </Text>
      <PrivacyStatement />
      {home && <OfficeContact estateId={home.estateId} />}
    </Page>
  );
}
