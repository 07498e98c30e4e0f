import { hourMs, minuteMs } from '../../../domain/dates';

/** The longer a question has been open, the less often the provider is asked. */
export const nextCheckAt = (openSince: number, now: number) =>
  now + Math.round(Math.min(Math.max((now - openSince) / 4, minuteMs), 6 * hourMs));
