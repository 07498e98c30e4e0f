import type { Door, DoorEvent } from '../../../domain/doors';
import type { VisitorPass } from '../../../domain/passes';
import type { IconName } from '../../components/Icon';
import type { MessageProps } from '../../components/Message';
import { i18n } from '../../i18n';
import { formatMoment } from '../../i18n/format';

const { t } = i18n;

const methodIcons: Record<DoorEvent['method'], IconName> = {
  manual: 'touch-app',
  auto: 'bluetooth',
  pass: 'qr-code-2',
  guard: 'badge',
};

export const doorOption = ({ id, name }: Door) => ({ value: id, label: name });

export const eventRow = (event: Pick<DoorEvent, 'doorName' | 'method' | 'at'>) => ({
  icon: methodIcons[event.method],
  title: event.doorName,
  detail: `${formatMoment(event.at)} · ${t(`doors.methods.${event.method}`)}`,
});

export const passTitle = ({ label }: VisitorPass) => label || t('doors.pass.title');

export const passTerms = ({ validUntil, usesLeft }: VisitorPass) => [
  t('doors.pass.until', { moment: formatMoment(validUntil) }),
  t('doors.pass.usesLeft', { count: usesLeft }),
];

export const formatThreshold = (dbm: number) => `−${-dbm} dBm`;

export const noDoorsMessage = (): MessageProps => ({
  icon: 'no-meeting-room',
  title: t('doors.none.title'),
  body: t('doors.none.body'),
});
