import { FieldValue } from 'firebase-admin/firestore';
import type { DoorRefusal } from '../../../domain/contracts/doors';
import { opensFor, type DoorEvent } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { endingOf, type VisitorPass } from '../../../domain/passes';
import { raiseNotice } from '../notices/raise';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';
import {
  beginAttempt,
  command,
  refuseIfShut,
  shutEvent,
  type Attempt,
  type OpenRequest,
} from './attempts';
import { lookUpPass, type ShownPass } from './passes';
import { doorEvents, passes } from './store';

type Scan = OpenRequest & { code: string };
/** A guard, or a door's reader. */
type Scanner = Context & Partial<Pick<Caller, 'uid' | 'audit'>>;

/** A pass opens only what its issuer could open at this moment. */
function objectionTo(shown: ShownPass, { door, at }: Attempt): DoorRefusal | null {
  if (shown?.pass.estateId !== door.estateId) return 'passUnknown';
  const { pass, home } = shown;
  if (!home) return 'passRevoked';
  const fits = pass.doorIds.includes(door.id) && opensFor(door, [home.building]);
  return endingOf(pass, at) ?? (fits ? null : 'passWrongDoor');
}

/** Takes a use before the door is told, so that scans at once cannot share one. */
async function takeUse(scan: Scan, scanner: Scanner) {
  const [attempt, shown] = await Promise.all([
    beginAttempt(scan, 'pass', scanner),
    lookUpPass(scan.code),
  ]);
  const tookUse = shown?.pass.eventIds.includes(attempt.id);
  if (attempt.earlier) {
    // A repeat with another pass would admit it unjudged, and name its host's flat.
    if (attempt.earlier.result === 'opened' && shown && !tookUse) refuse('alreadySaved');
    return { attempt, shown, ended: attempt.earlier };
  }
  // The first delivery of this scan is still waiting for the door.
  if (tookUse) refuse('busy');

  const objection = objectionTo(shown, attempt);
  const ended = objection && shutEvent(attempt, objection);
  const batch = db.batch();
  if (ended) batch.create(doorEvents.doc(ended.id), ended);
  else if (shown) {
    writeIfUnchanged(batch, shown.snapshot, {
      usesLeft: shown.pass.usesLeft - 1,
      eventIds: [...shown.pass.eventIds, attempt.id],
    });
  }
  // The audit log is kept for good, so it does not say who had a visitor.
  scanner.audit?.(batch, { door: attempt.door.name });
  await batch.commit();
  return { attempt, shown, ended };
}

const giveUseBack = (pass: VisitorPass, attempt: Attempt) =>
  passes
    .doc(pass.id)
    .update({ usesLeft: FieldValue.increment(1), eventIds: FieldValue.arrayRemove(attempt.id) });

async function letIn(pass: VisitorPass, attempt: Attempt, context: Context) {
  let event: DoorEvent | undefined;
  try {
    event = await command(attempt, pass.issuerId, context);
  } finally {
    if (event?.result !== 'opened') await giveUseBack(pass, attempt);
  }

  const batch = db.batch().set(doorEvents.doc(event.id), event);
  if (event.result === 'opened') {
    const { id: passId, estateId, householdId, usesLeft } = pass;
    const values = { passId, doorName: event.doorName, usesLeft };
    raiseNotice(batch, { estateId, householdId }, { kind: 'passUsed', values }, event.at);
  }
  await batch.commit();
  return event;
}

/** Opens a door for a good pass. Either way it gives the stored event, and the pass as it now is. */
export async function presentPass(scan: Scan, scanner: Scanner) {
  const { attempt, shown, ended } = await retryOnConflict(() => takeUse(scan, scanner));
  if (ended) return { ...shown, event: ended };
  const { pass: before, home } = shown ?? refuse('passUnknown');
  const pass = { ...before, usesLeft: before.usesLeft - 1 };
  return { pass, home, event: await letIn(pass, attempt, scanner) };
}

export const scanPass: Handlers<'doors'>['scanPass'] = async (input, guard) => {
  const { event, pass, home } = await presentPass(input, guard);
  refuseIfShut(event);
  if (!pass || !home) return refuse('passRevoked');
  return { building: home.building, unit: home.unit, usesLeft: pass.usesLeft };
};
