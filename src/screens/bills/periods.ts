import { addMonths, monthOf } from '../../../domain/dates';
import { formatMonth } from '../../i18n/format';

/** Three months ahead, back to two years ago. */
export const periodsAround = (now: number) =>
  Array.from({ length: 28 }, (_, index) => addMonths(monthOf(now), 3 - index)).map((value) => ({
    value,
    label: formatMonth(value),
  }));
