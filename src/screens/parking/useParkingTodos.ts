import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import { dueAt } from '../../../domain/parking';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { unsettledSessions } from '../../services/parking';
import { todosFrom } from '../home/todos';
import { lengthText, sessionRow } from './sessionRow';

/** The latest stay that has something to pay. */
export function useParkingTodos(home: Home) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return todosFrom(useLive(unsettledSessions(home, 3)), (sessions) => {
    const session = sessions.find((each) => dueAt(each, now) > 0);
    if (!session) return [];
    const { icon, tone, title, value } = sessionRow(session, now);
    return [
      {
        id: session.id,
        icon,
        tone,
        title: `${t('parking.fee')} ${value}`,
        detail: `${title} · ${lengthText(session, now)}`,
        onPress: () => navigation.navigate('ParkingSession', { sessionId: session.id }),
      },
    ];
  });
}
