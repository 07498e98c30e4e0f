import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { estateDoors } from '../../services/doors';
import { GuardParking } from '../parking/GuardParking';
import { SpacesPanel } from '../parking/SpacesPanel';
import { GuardDoors } from './GuardDoors';

/** All of a guard's work, on one screen. */
export function GuardScreen() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const live = useLive(estateDoors(estateId));
  return (
    <Page title={t('doors.guard.title')}>
      <Loaded live={live} rows={2}>
        {(doors) => <GuardDoors doors={doors.filter((door) => door.inUse)} />}
      </Loaded>
      <GuardParking />
      <SpacesPanel estateId={estateId} />
    </Page>
  );
}
