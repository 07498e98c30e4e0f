import { useTranslation } from 'react-i18next';
import type { Door } from '../../../domain/doors';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { call, newId } from '../../services/call';

const callers = [
  ['resident', 'home'],
  ['visitor', 'person'],
  ['delivery', 'local-shipping'],
  ['worker', 'engineering'],
  ['emergency', 'medical-services'],
] as const;

/** One tap gives the reason and opens the door, since someone is waiting at it. */
export function CallerSheet({ door, onClose }: { door: Door; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function open(reason: string) {
    const { id: doorId, estateId } = door;
    await call('doors', 'openForCaller', { estateId, doorId, reason, requestId: newId() });
    onClose();
    toast(t('doors.opened', { door: door.name }));
  }

  return (
    <Sheet title={t('doors.openNamed', { door: door.name })} onClose={onClose}>
      <Text tone="muted">{t('doors.guard.forWhom')}</Text>
      {callers.map(([caller, icon]) => {
        const reason = t(`doors.guard.callers.${caller}`);
        return (
          <Button
            key={caller}
            kind="soft"
            needsNetwork
            icon={icon}
            label={reason}
            onPress={() => open(reason)}
          />
        );
      })}
    </Sheet>
  );
}
