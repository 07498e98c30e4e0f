import { duties } from '../../../../domain/access';
import { formatYuan } from '../../../../domain/money';
import type { NamedAuditEntry } from '../../../../domain/team';
import { i18n } from '../../../i18n';
import { formatAddress, formatBuilding, formatFullMoment } from '../../../i18n/format';
import { formatArea, formatFullDay } from '../roster/factText';

const { t } = i18n;

/** Entries outlive the code that wrote them, so a key may have no words. */
const wordsFor = (key: string) => (i18n.exists(key) ? t(key, { defaultValue: '' }) : '');

export const nameText = (name: string | null) => name ?? t('auditLog.deletedAccount');

export const actionText = ({ action }: NamedAuditEntry) =>
  wordsFor(action.replace('.', '.audit.')) || t('auditLog.otherAction');

/** A value is told by the end of its key: `…Fen` is money, and `…At` an instant. */
function valueText(key: string, value: string | number) {
  if (typeof value === 'number') {
    if (key.endsWith('Fen')) return formatYuan(value);
    if (key.endsWith('At')) return formatFullMoment(value);
    return key.endsWith('M2') ? formatArea(value) : t('roster.number', { count: value });
  }
  const duty = key === 'duty' && duties.find((each) => each === value);
  if (duty) return t(`console.roles.${duty}`);
  if (key === 'direction') return wordsFor(`auditLog.directions.${value}`);
  return /(Date|Through)$/.test(key) ? formatFullDay(value) : value;
}

// These say what they are without a label.
const plainKeys = ['title', 'name', 'door', 'plate', 'amountFen', 'duty'];

export interface Detail {
  label: string;
  text: string;
  plain: boolean;
}

export function detailsOf({ details, personName }: NamedAuditEntry): Detail[] {
  const { building, unit, userId, ...others } = details;
  const place =
    building &&
    (unit
      ? formatAddress({ building: String(building), unit: String(unit) })
      : formatBuilding(String(building)));
  return [
    ...(place ? [{ label: t('households.household'), text: place, plain: true }] : []),
    ...(userId ? [{ label: t('auditLog.person'), text: nameText(personName), plain: true }] : []),
    ...Object.entries(others)
      .filter(([key, value]) => value !== '' && !key.endsWith('Id'))
      .map(([key, value]) => {
        const label = wordsFor(`auditLog.labels.${key}`);
        return {
          label: label || t('auditLog.details'),
          text: valueText(key, value),
          plain: !label || plainKeys.includes(key),
        };
      })
      .sort((a, b) => Number(b.plain) - Number(a.plain)),
  ];
}

export const detailLine = (entry: NamedAuditEntry) =>
  detailsOf(entry)
    .map(({ label, text, plain }) => (plain ? text : t('roster.labelled', { label, value: text })))
    .join(' · ');
