import { dayMs, hourMs, minuteMs } from './dates';
import type { Address } from './households';
import type { StatusTable } from './status';

export interface Tariff {
  freeMinutes: number;
  hourlyFen: number;
  dailyCapFen: number;
}

export const defaultTariff: Tariff = { freeMinutes: 30, hourlyFen: 500, dailyCapFen: 3000 };

export const parkingLimits = {
  vehicles: 5,
  permits: 12,
  permitDays: 366,
  gates: 20,
  spaces: 100_000,
  freeMinutes: 24 * 60,
  /** How long ago a passage may be, and still be recorded. */
  lateDays: 30,
  /** How long a visitor's car is counted as inside without an exit. */
  countedDays: 3,
  keptDays: 180,
};

/** After paying, a car has this long to leave. */
export const leaveWithinMs = 15 * minuteMs;
/** A car counts as waiting at an exit for this long after the barrier last said so. */
export const waitingLifeMs = 5 * minuteMs;

/** `carParks/{estateId}`. A field is missing until it is first written: read it by `carParkOf`. */
export interface CarPark {
  id: string;
  /** Zero until the office has set it. */
  spaces: number;
  /** Changed only in the same commit as the session that takes or frees a space. */
  occupied: number;
  tariff: Tariff;
}

export function carParkOf(stored: Partial<CarPark> | null | undefined) {
  const { spaces = 0, occupied = 0, tariff = defaultTariff } = stored ?? {};
  return { spaces, occupied, tariff, free: spaces ? Math.max(spaces - occupied, 0) : null };
}

export interface Span {
  startsAt: number;
  endsAt: number;
}

export interface Permit extends Span {
  billId: string;
  /** Says so even to a phone whose clock is behind the server's. */
  endedEarly?: true;
}

export type VehicleStatus = 'pending' | 'approved';

export interface Vehicle extends Address {
  id: string;
  estateId: string;
  householdId: string;
  /** Who added it. It ends with their membership. */
  userId: string;
  plate: string;
  plateParts: string[];
  status: VehicleStatus;
  permits: Permit[];
  createdAt: number;
  approvedAt: number | null;
}

export type SessionStatus = 'open' | 'unpaid' | 'paid';

export const sessionStatuses: StatusTable<SessionStatus> = {
  open: ['unpaid', 'paid'],
  unpaid: ['paid'],
  // After a refund, or when a late report shows how long the stay was.
  paid: ['unpaid'],
};

export const directions = ['entry', 'exit'] as const;
export type Direction = (typeof directions)[number];

export interface ParkingSession {
  id: string;
  estateId: string;
  /** Null when the camera read none, until staff type it. */
  plate: string | null;
  plateParts: string[];
  /** Who had the plate approved when the car came in. All three are null for a visitor. */
  householdId: string | null;
  userId: string | null;
  address: Address | null;
  /** The time of the exit, while the entry is missing. */
  entryAt: number;
  exitAt: number | null;
  /** The end of the stay that nobody saw. Its length is unknown, so it costs nothing. */
  missing: Direction | null;
  /** A visitor's stay that has been open for days. It takes no space, but its fee still runs. */
  presumedGone: boolean;
  tariff: Tariff;
  permits: Span[];
  status: SessionStatus;
  /** Final once the car has left. Until then, see `feeAt`. */
  feeFen: number;
  paidFen: number;
  /** What was paid covers the stay until this instant. */
  leaveBy: number | null;
  /** Set when staff let the car out, or wrote its fee off. */
  waiver: { reason: string; amountFen: number } | null;
  /** The latest payment that was started for it, however that ended. */
  attemptId: string | null;
  paymentIds: string[];
  forgetAt: number | null;
}

/** The car for which a barrier has stayed down. */
export interface WaitingCar {
  reportId: string;
  plate: string | null;
  cause: 'unpaid' | 'noEntry' | 'noPlate' | 'letOut';
  dueFen: number;
  /** When the camera first saw it. */
  since: number;
  seenAt: number;
}

/** `parkingGates/{gateId}`. Its id is unguessable, and is what the QR at its exit holds. */
export interface ParkingGate {
  id: string;
  estateId: string;
  name: string;
  waiting: WaitingCar | null;
}

export interface PlateMatches {
  inside: ParkingSession[];
  /** Approved vehicles that are not inside. */
  away: Vehicle[];
}

export type ParkingNotice =
  | { kind: 'vehicleApproved'; values: { plate: string } }
  | { kind: 'vehicleDeclined'; values: { plate: string; reason: string } }
  | { kind: 'vehicleRevoked'; values: { plate: string; reason: string } };

export function parkingFeeFen(entryMs: number, exitMs: number, tariff = defaultTariff): number {
  // A fee of NaN is not more than zero, so it would pass for nothing due.
  if (!Number.isFinite(exitMs - entryMs))
    throw new RangeError(`A stay needs two instants, not ${entryMs} and ${exitMs}`);
  const { freeMinutes, hourlyFen, dailyCapFen } = tariff;
  const chargeableMs = Math.max(exitMs - entryMs - freeMinutes * minuteMs, 0);
  const fullDays = Math.floor(chargeableMs / dayMs);
  const startedHours = Math.ceil((chargeableMs % dayMs) / hourMs);
  return fullDays * dailyCapFen + Math.min(startedHours * hourlyFen, dailyCapFen);
}

export const overlapMs = (a: Span, b: Span) =>
  Math.max(Math.min(a.endsAt, b.endsAt) - Math.max(a.startsAt, b.startsAt), 0);

export const permitAt = <Each extends Span>(permits: readonly Each[], at: number) =>
  permits.find(({ startsAt, endsAt }) => startsAt <= at && at < endsAt);

/** What is left of a permit that is ended now: nothing, if it had not begun. */
export const cutShort = <Each extends Span>(permit: Each, now: number): Each[] =>
  permit.startsAt < now ? [{ ...permit, endsAt: Math.min(permit.endsAt, now) }] : [];

/** What a stay costs in all, if the car has left or leaves now. Time under a permit is free. */
export function feeAt(session: ParkingSession, now: number) {
  const { entryAt, exitAt, leaveBy, paidFen, permits, tariff } = session;
  const stay = { startsAt: entryAt, endsAt: exitAt ?? now };
  const covered = leaveBy !== null && stay.endsAt <= leaveBy;
  if (covered || session.missing || session.waiver) return paidFen;
  const permittedMs = permits.reduce((total, permit) => total + overlapMs(permit, stay), 0);
  return Math.max(parkingFeeFen(entryAt, stay.endsAt - permittedMs, tariff), paidFen);
}

export const dueAt = (session: ParkingSession, now: number) =>
  feeAt(session, now) - session.paidFen;

/** A car without a plate cannot be matched with its exit, so counting it would only ever add. */
export const takesSpace = (session: ParkingSession | undefined) =>
  session?.status === 'open' && session.plate !== null && !session.presumedGone;

/** Brings a session's fee, status and expiry into line with its other fields. */
export function priced(session: ParkingSession): ParkingSession {
  const { entryAt, exitAt, missing, paidFen, plate } = session;
  const lastSeenAt = exitAt ?? entryAt;
  const forgetAt = lastSeenAt + parkingLimits.keptDays * dayMs;
  if (exitAt === null && !missing)
    return { ...session, status: 'open', feeFen: paidFen, forgetAt: plate ? null : forgetAt };
  const feeFen = feeAt(session, lastSeenAt);
  return feeFen > paidFen
    ? { ...session, status: 'unpaid', feeFen, forgetAt: null }
    : { ...session, status: 'paid', feeFen, forgetAt };
}

/** Ends a stay if it is still open, and lets off whatever it owes. */
export const waived = (session: ParkingSession, reason: string, now: number) =>
  priced({
    ...session,
    exitAt: session.exitAt ?? now,
    waiver: { reason, amountFen: dueAt(session, now) },
  });

export const waitingAt = ({ waiting }: ParkingGate, now: number) =>
  waiting && now - waiting.seenAt <= waitingLifeMs ? waiting : null;

/** What the QR at an exit holds: a page on which a visitor pays without the app. */
export const exitLink = (serverUrl: string, gateId: string) => `${serverUrl}/exit/${gateId}`;
