import { refuse } from './errors';

/** For each status, the statuses that may follow it. */
export type StatusTable<Status extends string> = Record<Status, readonly Status[]>;

export const canMove = <Status extends string>(
  table: StatusTable<Status>,
  from: Status,
  to: Status,
) => table[from].includes(to);

/** Returns the new status, or refuses a change that the table does not list. */
export const move = <Status extends string>(
  table: StatusTable<Status>,
  from: Status,
  to: Status,
): Status => (canMove(table, from, to) ? to : refuse('statusChanged'));
