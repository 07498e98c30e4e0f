import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const secondMs = 1000;
export const minuteMs = 60 * secondMs;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export const estateTimeZone = 'Asia/Shanghai';
// China keeps no summer time, so a fixed offset is exact and needs no zone data on the phone.
const estateOffsetMs = 8 * hourMs;

/** A calendar day at the estate, as `2027-01-31`. */
export type Day = string;
/** A calendar month at the estate, as `2027-01`. */
export type Month = string;

/** What the estate's clocks show at an instant. For formatting, not for arithmetic on instants. */
export const wallClock = (ms: number) => dayjs.utc(ms + estateOffsetMs);

export const dayOf = (ms: number): Day => wallClock(ms).format('YYYY-MM-DD');
export const monthOf = (ms: number): Month => wallClock(ms).format('YYYY-MM');

/** The instant at which a day or a month begins at the estate. */
export const startOf = (period: Day | Month) => dayjs.utc(period).valueOf() - estateOffsetMs;

export const addDays = (from: Day, days: number): Day => dayOf(startOf(from) + days * dayMs);
export const addMonths = (from: Month, months: number): Month =>
  dayjs.utc(from).add(months, 'month').format('YYYY-MM');
export const daysBetween = (from: Day, to: Day) => (startOf(to) - startOf(from)) / dayMs;
