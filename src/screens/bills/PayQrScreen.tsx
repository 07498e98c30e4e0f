import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { householdById } from '../../services/households';
import { PayQrPanel } from './PayQrPanel';

export function PayQrScreen() {
  const { t } = useTranslation();
  const live = useLive(householdById(useHome().householdId));
  return (
    <Page title={t('bills.qr.title')}>
      <Loaded live={live}>{(household) => <PayQrPanel household={household} />}</Loaded>
    </Page>
  );
}
