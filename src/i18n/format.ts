import { dayOf, daysBetween, startOf, wallClock, type Day, type Month } from '../../domain/dates';
import type { Refusal } from '../../domain/errors';
import type { Address } from '../../domain/households';
import { i18n } from '.';

const { t } = i18n;

/** `30 Nov`, with the year once it is half a year away. */
export function formatDay(day: Day) {
  const near = Math.abs(daysBetween(day, dayOf(Date.now()))) < 180;
  return wallClock(startOf(day)).format(t(near ? 'common.formats.day' : 'common.formats.fullDay'));
}

export const formatMonth = (month: Month) =>
  wallClock(startOf(month)).format(t('common.formats.month'));

export const formatTime = (ms: number) => wallClock(ms).format('HH:mm');

/** `Today`, `Yesterday` or `Tomorrow`, and otherwise the date. */
export function formatNearDay(day: Day) {
  const near = (['yesterday', 'today', 'tomorrow'] as const)[
    daysBetween(dayOf(Date.now()), day) + 1
  ];
  return near ? t(`common.${near}`) : formatDay(day);
}

export const formatMoment = (ms: number) => `${formatNearDay(dayOf(ms))} ${formatTime(ms)}`;

/** For receipts and records, which must still make sense next year. */
export const formatFullMoment = (ms: number) =>
  `${wallClock(ms).format(t('common.formats.fullDay'))} ${formatTime(ms)}`;

/** `Building 3`. A building that has a name of its own keeps just that. */
export const formatBuilding = (building: string) =>
  /[\dA-Z]$/.test(building) ? t('common.formats.building', { building }) : building;

export const formatAddress = ({ building, unit }: Address) =>
  t('common.formats.address', { building: formatBuilding(building), unit });

function formatWait(seconds: number) {
  if (seconds <= 90) return t('common.seconds', { count: seconds });
  if (seconds <= 5400) return t('common.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.hours', { count: Math.ceil(seconds / 3600) });
}

export const refusalText = ({ code, values }: Pick<Refusal, 'code' | 'values'>) =>
  t(`refusals.${code}`, { replace: { ...values, wait: formatWait(Number(values.seconds ?? 0)) } });
