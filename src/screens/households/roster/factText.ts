import type { RosterFacts } from '../../../../domain/households';
import { formatYuan, plainYuan } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { startOf, wallClock, type Day } from '../../../../domain/dates';
import { i18n } from '../../../i18n';

const { t } = i18n;

export const formatArea = (centiM2: number) => t('roster.area', { area: plainYuan(centiM2) });
export const formatFullDay = (day: Day) =>
  wallClock(startOf(day)).format(t('common.formats.fullDay'));

/** Each fact in words. One that is not known is undefined. */
export function factTexts(
  facts: Partial<RosterFacts> | null | undefined,
): Record<keyof RosterFacts, string | undefined> {
  const { areaCentiM2, ownerName, ownerPhone, rateFen, paidThrough } = facts ?? {};
  return {
    areaCentiM2: areaCentiM2 ? formatArea(areaCentiM2) : undefined,
    ownerName: ownerName ?? undefined,
    ownerPhone: ownerPhone ? formatPhone(ownerPhone) : undefined,
    rateFen:
      typeof rateFen === 'number' ? t('roster.rate', { amount: formatYuan(rateFen) }) : undefined,
    paidThrough: paidThrough ? formatFullDay(paidThrough) : undefined,
  };
}
