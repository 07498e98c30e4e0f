import { useTranslation } from 'react-i18next';
import { dueAt, type ParkingSession } from '../../../domain/parking';
import { ListPage } from '../../components/ListPage';
import { Waiting } from '../../components/Loaded';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { pastSessions, unsettledSessions } from '../../services/parking';
import { CurrentStay } from './CurrentStay';
import { MyVehicles } from './vehicles/MyVehicles';
import { feeTickMs } from './PayButton';
import { sessionRow } from './sessionRow';
import { SpacesPanel } from './SpacesPanel';

export function ParkingScreen({ navigation }: ScreenProps<'Parking'>) {
  const { t } = useTranslation();
  const home = useHome();
  const now = useNow(feeTickMs);
  const unsettled = useLive(unsettledSessions(home));
  const past = useLive(pastSessions(home));

  const stays = unsettled.data ?? [];
  const main = stays.find((session) => dueAt(session, now) > 0) ?? stays[0];
  const others = stays.filter((session) => session !== main);

  const draw = (session: ParkingSession) => (
    <Row
      key={session.id}
      {...sessionRow(session, now)}
      onPress={() => navigation.navigate('ParkingSession', { sessionId: session.id })}
    />
  );

  return (
    <ListPage
      title={t('parking.title')}
      live={past}
      renderItem={draw}
      empty={{
        icon: 'history',
        title: t('parking.sessions.emptyTitle'),
        body: t('parking.sessions.emptyBody'),
      }}
      header={
        <>
          {unsettled.error && !unsettled.data && <Waiting live={unsettled} />}
          {main && <CurrentStay session={main} now={now} />}
          {others.length > 0 && <SectionTitle>{t('parking.sessions.unsettled')}</SectionTitle>}
          {others.map(draw)}
          <SpacesPanel estateId={home.estateId} />
          <MyVehicles />
          <SectionTitle>{t('parking.sessions.past')}</SectionTitle>
        </>
      }
    />
  );
}
