import type { Reader } from '../../services/notices';
import { useCurrentHome, useUid } from '../../stores/session';

export const useReader = (): Reader => ({ uid: useUid(), home: useCurrentHome() });
