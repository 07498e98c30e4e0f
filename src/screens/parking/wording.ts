import { dayOf, minuteMs } from '../../../domain/dates';
import { formatYuan } from '../../../domain/money';
import type { Span, Tariff } from '../../../domain/parking';
import { formatPlate } from '../../../domain/plate';
import { i18n } from '../../i18n';
import { formatDay } from '../../i18n/format';

const { t } = i18n;

export const plateText = (plate: string | null) =>
  plate ? formatPlate(plate) : t('parking.plate.unread');

/** `1 h 40 min`, or `2 d 3 h`. */
export function formatLength(ms: number) {
  const total = Math.max(Math.floor(ms / minuteMs), 0);
  const parts = [
    ['days', Math.floor(total / (24 * 60))],
    ['hours', Math.floor(total / 60) % 24],
    ['minutes', total % 60],
  ] as const;
  return parts
    .filter(([unit, count]) => count > 0 || (total === 0 && unit === 'minutes'))
    .slice(0, 2)
    .map(([unit, count]) => t(`parking.length.${unit}`, { count }))
    .join(' ');
}

export function tariffText({ freeMinutes: minutes, hourlyFen, dailyCapFen }: Tariff) {
  if (dailyCapFen === 0) return t('parking.tariff.free');
  const rates = { hourly: formatYuan(hourlyFen), cap: formatYuan(dailyCapFen) };
  return (
    (minutes ? t('parking.tariff.freeStart', { minutes }) : '') + t('parking.tariff.rates', rates)
  );
}

export const firstDayText = ({ startsAt }: Span) => formatDay(dayOf(startsAt));
export const lastDayText = ({ endsAt }: Span) => formatDay(dayOf(endsAt - 1));
