import { useEffect } from 'react';
import { runOutbox } from '../../services/outbox/queue';
import { useUid } from '../../stores/session';

/** Sends waiting messages whichever screen is in view. */
export function useOutboxRunner() {
  const uid = useUid();
  useEffect(() => (uid ? runOutbox(uid) : undefined), [uid]);
}
