import { formatYuan } from '../../../domain/money';
import { dueAt, permitAt, type ParkingSession } from '../../../domain/parking';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatAddress, formatMoment } from '../../i18n/format';
import { formatLength, plateText } from './wording';

const { t } = i18n;

const looks = {
  parked: { icon: 'local-parking', tone: 'sky' },
  presumedGone: { icon: 'help-outline', tone: 'warning' },
  unpaid: { icon: 'schedule', tone: 'bad' },
  paid: { icon: 'check', tone: 'good' },
  free: { icon: 'timer', tone: 'muted' },
  permit: { icon: 'event-available', tone: 'violet' },
  waived: { icon: 'money-off', tone: 'muted' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function stateOf(session: ParkingSession, now: number): keyof typeof looks {
  const { status, waiver, paidFen, permits, entryAt, exitAt } = session;
  if (status === 'unpaid') return 'unpaid';
  if (status === 'open' && session.presumedGone) return 'presumedGone';
  if (status === 'open') return permitAt(permits, now) ? 'permit' : 'parked';
  if (waiver?.amountFen) return 'waived';
  if (paidFen > 0) return 'paid';
  return permitAt(permits, exitAt ?? entryAt) ? 'permit' : 'free';
}

export const lengthText = ({ missing, entryAt, exitAt }: ParkingSession, now: number) =>
  missing ? t(`parking.sessions.missing.${missing}`) : formatLength((exitAt ?? now) - entryAt);

export const ownerText = ({ address }: ParkingSession) =>
  address ? formatAddress(address) : t('parking.visitor');

/** A stay as every list shows it: with what is due, or once it is settled, what it cost. */
export function sessionRow(session: ParkingSession, now: number) {
  const state = stateOf(session, now);
  const { icon, tone } = looks[state];
  return {
    icon,
    tone,
    title: plateText(session.plate),
    detail: `${formatMoment(session.entryAt)} · ${lengthText(session, now)}`,
    value: formatYuan(session.status === 'paid' ? session.feeFen : dueAt(session, now)),
    tag: { label: t(`parking.sessions.states.${state}`), tone },
  };
}

/** Staff also need to know whose car it is. */
export function staffSessionRow(session: ParkingSession, now: number) {
  const row = sessionRow(session, now);
  return { ...row, detail: `${ownerText(session)}\n${row.detail}` };
}
