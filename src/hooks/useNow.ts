import { useEffect, useState } from 'react';
import { minuteMs } from '../../domain/dates';

/** The time, kept current at the given pace. */
export function useNow(everyMs = minuteMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
