import { useTranslation } from 'react-i18next';
import { minuteMs } from '../../../domain/dates';
import type { Door } from '../../../domain/doors';
import { Button } from '../../components/Button';
import { Row, type RowProps } from '../../components/Row';
import { useLook } from '../../context/look';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import { formatMoment, refusalText } from '../../i18n/format';
import { useDoorActivity, type DoorAttempt } from '../../stores/doors';
import { DoorHelp } from './DoorHelp';
import { useOpenDoor } from './useOpenDoor';

// After this long, a failure says little about the door.
const failureShownMs = 5 * minuteMs;

function stateOf(door: Door, attempt: DoorAttempt | undefined, now: number): Partial<RowProps> {
  const { t } = i18n;
  if (attempt?.refusal && now - attempt.at < failureShownMs)
    return { icon: 'cloud-off', tone: 'warning', detail: refusalText(attempt.refusal) };
  if (!attempt || attempt.refusal)
    return { detail: t(door.beaconId ? 'doors.withBeacon' : 'doors.byTapOnly') };
  const moment = formatMoment(attempt.at);
  const justNow = now - attempt.at < minuteMs;
  return {
    tone: 'good',
    detail: justNow ? t('doors.justOpened') : t('doors.lastOpened', { moment }),
  };
}

export function DoorRow({ door }: { door: Door }) {
  const { t } = useTranslation();
  const open = useOpenDoor();
  const attempt = useDoorActivity(({ attempts }) => attempts[door.id]);
  const { icon = 'meeting-room', tone, detail } = stateOf(door, attempt, useNow());
  return (
    <>
      <Row
        icon={useLook().largeText ? undefined : icon}
        tone={tone}
        title={door.name}
        detail={detail}
        trailing={
          <Button
            needsNetwork
            className="min-w-20"
            label={t('doors.open')}
            spokenLabel={t('doors.openNamed', { door: door.name })}
            onPress={() => open(door, 'manual')}
          />
        }
      />
      {tone === 'warning' && <DoorHelp />}
    </>
  );
}
