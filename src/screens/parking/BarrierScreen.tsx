import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { GuardParking } from './GuardParking';
import { SpacesPanel } from './SpacesPanel';

export function BarrierScreen() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  return (
    <Page title={t('parking.guard.title')}>
      <SpacesPanel estateId={estateId} />
      <GuardParking />
    </Page>
  );
}
