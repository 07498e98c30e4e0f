import type { WaitingCarKey } from '../../../domain/contracts/parking';
import { refuse } from '../../../domain/errors';
import { dueAt, priced, waived, type SessionStatus } from '../../../domain/parking';
import { carFields, placePassage } from '../../../domain/passages';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { docsOf, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { believedTime, handled, onlyRecorded, readSituation, saveSessions } from './sessions';
import {
  aboutCar,
  approvedIn,
  batchFor,
  changeCar,
  gates,
  openSessionOf,
  reports,
  sessions,
} from './store';

type Parking = Handlers<'parking'>;

const maxMatches = 10;

/** Guards read no session or vehicle directly, so every look at a resident's car leaves a trace. */
export const findPlate: Parking['findPlate'] = async ({ estateId, part }, { audit }) => {
  const [inside, approved] = await Promise.all([
    sessions
      .where('estateId', '==', estateId)
      .where('status', '==', 'open')
      .where('plateParts', 'array-contains', part)
      .orderBy('entryAt', 'desc')
      .limit(maxMatches)
      .get()
      .then(docsOf),
    approvedIn(estateId)
      .where('plateParts', 'array-contains', part)
      .limit(maxMatches)
      .get()
      .then(docsOf),
  ]);
  const batch = db.batch();
  audit(batch, aboutCar(approved.find(({ plate }) => plate === part) ?? { plate: part }));
  await batch.commit();
  return {
    inside,
    away: approved.filter(({ plate }) => inside.every((car) => car.plate !== plate)),
  };
};

export const recordPassage: Parking['recordPassage'] = (input, { now, audit }) =>
  changeCar(input, now, async (batch) => {
    const { estateId, passageId, direction, plate } = input;
    const at = believedTime(input.at ?? now, now) ?? refuse('badPassageTime', { field: 'at' });
    const [known, situation] = await Promise.all([
      // A repeat with edits is another passage, and must not pass for recorded.
      reports.doc(idFrom(estateId, passageId, direction, plate, input.at ?? 'now')).get(),
      readSituation(input, at),
    ]);
    if (known.exists) return;
    situation.write(batch, placePassage(direction, situation.fresh, situation));
    batch.create(known.ref, handled(at, onlyRecorded, now));
    audit(batch, { ...aboutCar(situation.vehicle ?? input), direction, passedAt: at });
  });

export const correctPlate: Parking['correctPlate'] = (input, { now, audit }) =>
  retryOnConflict(async () => {
    const { estateId, sessionId, plate } = input;
    const [batch, asRead] = await Promise.all([
      batchFor(input, now),
      sessions.doc(sessionId).get(),
    ]);
    const session = foundIn(estateId, asRead);
    if (session.plate === plate) return;
    if (session.status !== 'open') refuse('statusChanged');

    const [situation, inside] = await Promise.all([
      readSituation(input, session.entryAt),
      openSessionOf(input),
    ]);
    const corrected = priced({
      ...session,
      ...carFields(plate, situation.vehicle, session.entryAt),
    });
    const changes = placePassage('entry', corrected, situation);
    if (inside || changes.save.length === 0) refuse('alreadyInside', { field: 'plate' });

    situation.write(batch, changes, asRead);
    audit(batch, {
      ...aboutCar({ plate, userId: situation.vehicle?.userId ?? session.userId }),
      ...(session.plate && { misread: session.plate }),
    });
    await batch.commit();
  });

const waiveWhile =
  (status: SessionStatus): Parking['letOut'] & Parking['writeOff'] =>
  ({ estateId, sessionId, reason }, { now, audit }) =>
    retryOnConflict(async () => {
      const asRead = await sessions.doc(sessionId).get();
      const session = foundIn(estateId, asRead);
      if (session.waiver) return;
      if (session.status !== status) refuse('statusChanged');
      const batch = db.batch();
      saveSessions(batch, [{ session: waived(session, reason, now), asRead }]);
      audit(batch, { ...aboutCar(session), amountFen: dueAt(session, now), reason });
      await batch.commit();
    });

export const letOut = waiveWhile('open');
export const writeOff = waiveWhile('unpaid');

async function readWaitingCar({ estateId, gateId, reportId }: WaitingCarKey) {
  const gateAsRead = await gates.doc(gateId).get();
  const { name, waiting } = foundIn(estateId, gateAsRead);
  return waiting?.reportId === reportId ? { gateAsRead, name, waiting } : refuse('notWaiting');
}

/** The barrier's next repeat of its report is judged under the typed plate. */
export const correctWaitingPlate: Parking['correctWaitingPlate'] = (input, { now, audit }) =>
  retryOnConflict(async () => {
    const { plate } = input;
    const [{ gateAsRead, name, waiting }, { vehicle }] = await Promise.all([
      readWaitingCar(input),
      readSituation(input, now),
    ]);
    if (waiting.plate === plate) return;
    if (waiting.cause === 'letOut') refuse('statusChanged');
    const batch = writeIfUnchanged(db.batch(), gateAsRead, { waiting: { ...waiting, plate } });
    audit(batch, {
      ...aboutCar(vehicle ?? input),
      ...(waiting.plate && { misread: waiting.plate }),
      name,
    });
    await batch.commit();
  });

export const letWaitingCarOut: Parking['letWaitingCarOut'] = (input, { now, audit }) =>
  retryOnConflict(async () => {
    const { estateId, reason } = input;
    const { gateAsRead, name, waiting } = await readWaitingCar(input);
    if (waiting.cause === 'letOut') return;

    const car = { estateId, plate: waiting.plate };
    const batch = await batchFor(car, now);
    const situation = await readSituation(car, now);
    const save = placePassage('exit', situation.fresh, situation).save.map((session) =>
      waived(session, reason, now),
    );
    situation.write(batch, { save });
    writeIfUnchanged(batch, gateAsRead, { waiting: { ...waiting, cause: 'letOut', dueFen: 0 } });
    const amountFen = save[0]?.waiver?.amountFen ?? 0;
    audit(batch, { ...aboutCar(situation.vehicle ?? car), name, amountFen, reason });
    await batch.commit();
  });
