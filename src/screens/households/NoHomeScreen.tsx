import { useTranslation } from 'react-i18next';
import { Waiting } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { useMissingHome } from './useMissingHome';

/** Takes the place of any screen that needs an active membership. */
export function NoHomeScreen() {
  const { t } = useTranslation();
  const { live, missing } = useMissingHome();
  return (
    <Page title={t('households.membersOnly')}>
      {missing ? <Message {...missing} /> : <Waiting live={live} />}
    </Page>
  );
}
