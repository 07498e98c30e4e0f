import { useTranslation } from 'react-i18next';
import type { Door } from '../../../domain/doors';
import { useFeedback } from '../../context/feedback';
import { refusalText } from '../../i18n/format';
import { openDoor } from '../../services/doors';

/** Opens a door, and says how it went. */
export function useOpenDoor() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return async (door: Door, method: 'manual' | 'auto') => {
    const refusal = await openDoor(door, method);
    if (refusal) toast(refusalText(refusal), { tone: 'bad' });
    else toast(t('doors.opened', { door: door.name }));
  };
}
