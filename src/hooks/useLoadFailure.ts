import { useEffect, useState } from 'react';
import { onReconnect } from '../stores/connection';

/** Whether the picture at an address failed to load. It gets another try when the network is back. */
export function useLoadFailure(uri: string | null) {
  const [failedUri, setFailedUri] = useState<string | null>();
  const failed = failedUri === uri;
  useEffect(() => (failed ? onReconnect(() => setFailedUri(undefined)) : undefined), [failed]);
  return { failed, onError: () => setFailedUri(uri) };
}
