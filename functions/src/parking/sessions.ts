import {
  FieldValue,
  type DocumentSnapshot,
  type Query,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { dayMs, minuteMs } from '../../../domain/dates';
import {
  carParkOf,
  parkingLimits,
  priced,
  sessionStatuses,
  takesSpace,
  type ParkingSession,
} from '../../../domain/parking';
import { newSession, type Changes } from '../../../domain/passages';
import { move } from '../../../domain/status';
import { commitPages } from '../shared/bulk';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { randomId } from '../shared/ids';
import type { BarrierAnswer } from './gateway';
import {
  approvedVehicleOf,
  carParks,
  sessions,
  sessionsOf,
  type Car,
  type HandledReport,
} from './store';

type SessionQuery = Query<ParkingSession, ParkingSession>;

const lateMs = parkingLimits.lateDays * dayMs;
export const clockSlackMs = 5 * minuteMs;

/** When a passage took place, or null when the time given for it cannot be right. */
export const believedTime = (at: number, now: number) =>
  at >= now - lateMs && at <= now + clockSlackMs ? Math.min(at, now) : null;

export const handled = (reportedAt: number, answer: BarrierAnswer, now: number): HandledReport => ({
  reportedAt,
  answeredAt: now,
  answer,
  forgetAt: now + lateMs + dayMs,
});

export const onlyRecorded: BarrierAnswer = { lift: false, cause: 'recorded', dueFen: 0 };

interface Save {
  session: ParkingSession;
  asRead?: DocumentSnapshot<ParkingSession>;
}

/** Writes sessions, and with them the change in occupied spaces, so the two cannot part. */
export function saveSessions(batch: WriteBatch, saves: Save[]) {
  const takenByEstate = new Map<string, number>();
  for (const { session, asRead } of saves) {
    const before = asRead?.data();
    if (before && before.status !== session.status)
      move(sessionStatuses, before.status, session.status);
    if (asRead) writeIfUnchanged(batch, asRead, session);
    else batch.create(sessions.doc(session.id), session);

    const taken = Number(takesSpace(session)) - Number(takesSpace(before));
    takenByEstate.set(session.estateId, (takenByEstate.get(session.estateId) ?? 0) + taken);
  }
  for (const [id, taken] of takenByEstate) {
    if (taken !== 0)
      batch.set(carParks.doc(id), { id, occupied: FieldValue.increment(taken) }, { merge: true });
  }
}

/** Changes each session that a query finds. The change must take a session out of that query. */
export const changeSessions = (query: SessionQuery, change: Partial<ParkingSession>) =>
  retryOnConflict(() =>
    commitPages(query, (batch, page) =>
      saveSessions(
        batch,
        page.map((asRead) => ({ session: priced({ ...asRead.data(), ...change }), asRead })),
      ),
    ),
  );

/** A car's last stay that began by then, and its first that began after. */
async function staysAround(car: Car, at: number) {
  const firstOf = async (query: SessionQuery) => (await query.limit(1).get()).docs[0];
  const newestFirst = sessionsOf(car).orderBy('entryAt', 'desc');
  const newest = await firstOf(newestFirst);
  // Only a report that comes late has a stay after it.
  if (!newest || newest.data().entryAt <= at) return [newest];
  return Promise.all([
    firstOf(newestFirst.where('entryAt', '<=', at)),
    firstOf(sessionsOf(car).where('entryAt', '>', at).orderBy('entryAt')),
  ]);
}

/** All that bears on a car at one instant. Cars without a plate are never taken for one another. */
export async function readSituation(car: Car, at: number) {
  const { estateId, plate } = car;
  const [carPark, approved, [before, after]] = await Promise.all([
    carParks.doc(estateId).get(),
    plate ? approvedVehicleOf(car).get() : null,
    plate ? staysAround(car, at) : [],
  ]);
  const { tariff, free } = carParkOf(carPark.data());
  const vehicle = approved?.docs[0]?.data();

  return {
    vehicle,
    full: free === 0,
    earlier: before?.data(),
    later: after?.data(),
    fresh: newSession({ id: randomId(), estateId, plate, entryAt: at, tariff }, vehicle),

    write(batch: WriteBatch, { save, drop }: Changes, alsoRead?: DocumentSnapshot<ParkingSession>) {
      const asRead = (session: ParkingSession) =>
        [before, after, alsoRead].find((snapshot) => snapshot?.id === session.id);
      saveSessions(
        batch,
        save.map((session) => ({ session, asRead: asRead(session) })),
      );
      if (drop) batch.delete(sessions.doc(drop.id));
    },
  };
}

export type Situation = Awaited<ReturnType<typeof readSituation>>;
