import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { minuteMs } from '../../../domain/dates';
import type { Door } from '../../../domain/doors';
import type { TagProps } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { controllerStates } from '../../services/doors';

const tones = { online: 'good', offline: 'bad', unknown: 'muted', outOfUse: 'muted' } as const;

/** What the doors' controllers answer, asked again each minute while the screen shows. */
export function useControllers() {
  const { t } = useTranslation();
  const { data, error, retry } = useLive(controllerStates(useWorkplace().estateId));
  const askAgain = useEffectEvent(retry);
  useEffect(() => {
    const timer = setInterval(askAgain, minuteMs);
    return () => clearInterval(timer);
  }, []);

  function stateOf({ id, inUse }: Door) {
    if (!inUse) return 'outOfUse';
    if (!data || error) return 'unknown';
    return data.onlineIds.includes(id) ? 'online' : 'offline';
  }

  function tagOf(door: Door): TagProps {
    const state = stateOf(door);
    const asking = state === 'unknown' && !error;
    return { label: t(asking ? 'common.loading' : `doors.states.${state}`), tone: tones[state] };
  }

  return { tagOf, error };
}
