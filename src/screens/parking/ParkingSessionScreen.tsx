import { useTranslation } from 'react-i18next';
import { dueAt } from '../../../domain/parking';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Summary } from '../../components/Summary';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { sessionById } from '../../services/parking';
import { feeTickMs, PayButton } from './PayButton';
import { SessionFacts } from './SessionFacts';
import { sessionRow } from './sessionRow';

export function ParkingSessionScreen({ navigation, route }: ScreenProps<'ParkingSession'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const now = useNow(feeTickMs);
  const live = useLive(sessionById(sessionId, useHome()));
  const dueFen = live.data ? dueAt(live.data, now) : 0;

  return (
    <Page
      title={t('parking.sessions.one')}
      live={live}
      footer={dueFen > 0 && <PayButton sessionId={sessionId} shownFen={dueFen} />}
    >
      <Loaded live={live}>
        {(session) => (
          <>
            <Summary {...sessionRow(session, now)} detail={undefined} />
            <SessionFacts
              session={session}
              now={now}
              onReceipt={(paymentId) => navigation.navigate('Payment', { paymentId })}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
