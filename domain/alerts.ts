import { dayMs, dayOf, hourMs, startOf, type Day } from './dates';

const [morningMs, eveningMs] = [9 * hourMs, 21 * hourMs];

/** The same instant, or the evening before it if it falls at night. */
const notAtNight = (at: number) => Math.min(at, startOf(dayOf(at - morningMs)) + eveningMs);

export const billAlertTimes = (dueDate: Day) =>
  [3, 0].map((daysBefore) => startOf(dueDate) - daysBefore * dayMs + morningMs);

export const voteAlertTimes = (closesAt: number) => [
  ...new Set([dayMs, 2 * hourMs].map((before) => notAtNight(closesAt - before))),
];
