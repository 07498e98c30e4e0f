import { minuteMs } from './dates';
import {
  leaveWithinMs,
  priced,
  type Direction,
  type ParkingSession,
  type Vehicle,
} from './parking';
import { partsOf } from './plate';

/** A plate's sessions on either side of an instant, by when they began. */
export interface Neighbours {
  earlier?: ParkingSession;
  later?: ParkingSession;
}

export interface Changes {
  save: ParkingSession[];
  /** An exit that stood alone, and is now part of a saved session. */
  drop?: ParkingSession;
}

const noChanges: Changes = { save: [] };

/** Cameras read one car several times as it creeps forward. */
const coincide = (a: number, b: number) => Math.abs(a - b) < minuteMs;

/** A stay that was paid for or let off is never cut in two, which could charge it again. */
const isSettled = ({ paidFen, leaveBy, waiver }: ParkingSession) =>
  paidFen > 0 || leaveBy !== null || waiver !== null;

/** If the driver paid after an entry that we learn of only now, they paid for that stay too. */
const coverLeftOver = (earlier: ParkingSession | undefined, entryAt: number) =>
  earlier?.leaveBy && earlier.leaveBy - leaveWithinMs > entryAt ? earlier.leaveBy : null;

const endedAt = (session: ParkingSession, exitAt: number | null) =>
  priced({ ...session, exitAt, missing: exitAt === null ? 'exit' : null });

const loneExit = (fresh: ParkingSession, at: number) =>
  priced({ ...fresh, entryAt: at, exitAt: at, missing: 'entry' });

/** The fields that follow from the plate. A later approval reveals nothing of an earlier stay. */
export function carFields(plate: string | null, vehicle: Vehicle | undefined, entryAt: number) {
  const owner = vehicle && (vehicle.approvedAt ?? Infinity) <= entryAt ? vehicle : null;
  return {
    plate,
    plateParts: partsOf(plate),
    householdId: owner?.householdId ?? null,
    userId: owner?.userId ?? null,
    address: owner && { building: owner.building, unit: owner.unit },
    permits: vehicle?.permits ?? [],
    presumedGone: false,
  };
}

export const newSession = (
  start: Pick<ParkingSession, 'id' | 'estateId' | 'plate' | 'entryAt' | 'tariff'>,
  vehicle?: Vehicle,
) =>
  priced({
    ...start,
    ...carFields(start.plate, vehicle, start.entryAt),
    exitAt: null,
    missing: null,
    status: 'open',
    feeFen: 0,
    paidFen: 0,
    leaveBy: null,
    waiver: null,
    attemptId: null,
    paymentIds: [],
    forgetAt: null,
  });

function placeEntry(fresh: ParkingSession, { earlier, later }: Neighbours): Changes {
  const at = fresh.entryAt;
  const repeats = (session?: ParkingSession) =>
    session &&
    session.missing !== 'entry' &&
    coincide(session.entryAt, at) &&
    at < (session.exitAt ?? Infinity);
  if (repeats(earlier) || repeats(later)) return noChanges;

  if (earlier?.exitAt && earlier.exitAt > at) {
    if (isSettled(earlier)) return noChanges;
    return { save: [endedAt(earlier, null), endedAt(fresh, earlier.exitAt)] };
  }
  const left = earlier?.status === 'open' ? [endedAt(earlier, null)] : [];
  const stay = { ...fresh, leaveBy: coverLeftOver(earlier, at) ?? fresh.leaveBy };
  if (later?.missing === 'entry') {
    const whole = endedAt({ ...stay, waiver: later.waiver }, later.exitAt);
    return { save: [...left, whole], drop: later };
  }
  return { save: [...left, later ? endedAt(stay, null) : stay] };
}

function placeExit(fresh: ParkingSession, { earlier, later }: Neighbours): Changes {
  const at = fresh.entryAt;
  if (earlier?.exitAt === null) return { save: [endedAt(earlier, at)] };
  if ([earlier, later].some((session) => session?.exitAt && coincide(session.exitAt, at)))
    return noChanges;

  if (earlier?.exitAt && earlier.exitAt > at) {
    if (isSettled(earlier)) return noChanges;
    return { save: [endedAt(earlier, at), loneExit(fresh, earlier.exitAt)] };
  }
  return { save: [loneExit(fresh, at)] };
}

/**
 * Fits one entry or exit into a plate's sessions, so that passages give the same stays in whatever
 * order they are reported. `fresh` is a session that begins at the instant of the passage.
 */
export const placePassage = (direction: Direction, fresh: ParkingSession, around: Neighbours) =>
  (direction === 'entry' ? placeEntry : placeExit)(fresh, around);
