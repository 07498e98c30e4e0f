import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Source } from '../services/live/sources';
import { watch, type Reading } from '../services/live/watch';
import { onReconnect } from '../stores/connection';

export interface Live<Value> extends Reading<Value> {
  loadMore(): void;
  /** Listens or asks again. */
  retry(): void;
}

/** It has neither come nor failed yet. */
export const isAwaited = ({ data, error }: Live<unknown>) => data === undefined && !error;

interface State<Value> {
  source: Source<Value> | null;
  reading: Reading<Value>;
}

const nothingYet = { data: undefined, error: null, hasMore: false, mirroredAt: null };

function advance<Value>(state: State<Value>, change: Partial<Reading<Value>>): State<Value> {
  // On coming back to a screen, what it already holds is at least as new as the mirror.
  if (change.mirroredAt && state.reading.data !== undefined) return state;
  return { ...state, reading: { ...state.reading, ...change } };
}

/**
 * Shows a source for as long as the screen is in view. The source may be built on every render:
 * only a new key starts it anew. Pass null to read nothing.
 */
export function useLive<Value>(wanted: Source<Value> | null): Live<Value> {
  const focused = useIsFocused();
  const [state, setState] = useState<State<Value>>({ source: wanted, reading: nothingYet });
  const [tries, setTries] = useState(0);
  const changed = state.source?.key !== wanted?.key;
  if (changed) setState({ source: wanted, reading: nothingYet });
  const { source, reading } = state;

  useEffect(() => {
    if (!source || !focused) return;
    return watch(source, (change) =>
      setState((before) => (before.source === source ? advance(before, change) : before)),
    );
  }, [source, focused, tries]);

  const cutOff = reading.error?.code === 'unreachable';
  useEffect(() => {
    if (!cutOff) return;
    return onReconnect(() => setTries((count) => count + 1));
  }, [cutOff]);

  return {
    ...(changed ? nothingYet : reading),
    loadMore: () => source?.loadMore?.(),
    retry() {
      setState((before) => advance(before, { error: null }));
      setTries((count) => count + 1);
    },
  };
}
