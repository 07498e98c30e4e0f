import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { minuteMs } from '../../../domain/dates';
import { useLive } from '../../hooks/useLive';
import { chatMarksOf, markRoomRead } from '../../services/chat';
import { useUid } from '../../stores/session';

/**
 * Saves how far a room has been read: on entering, on leaving, and once a minute. Saving at each
 * message would cost one write for everyone who is watching.
 */
export function useReadMark(roomId: string, seenUpTo: number | null) {
  const uid = useUid();
  const marks = useLive(chatMarksOf(uid)).data;
  const reading = useIsFocused() && marks !== undefined && seenUpTo !== null;

  const save = useEffectEvent(() => {
    if (!uid || !seenUpTo || seenUpTo <= (marks?.rooms[roomId]?.readAt ?? 0)) return;
    markRoomRead(uid, roomId, seenUpTo).catch(console.warn);
  });

  useEffect(() => {
    if (!reading) return;
    save();
    const timer = setInterval(() => AppState.currentState === 'active' && save(), minuteMs);
    const following = AppState.addEventListener('change', () => save());
    return () => {
      clearInterval(timer);
      following.remove();
      save();
    };
  }, [reading]);
}
