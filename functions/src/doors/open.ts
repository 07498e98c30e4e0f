import { standingIn } from '../../../domain/access';
import { minuteMs } from '../../../domain/dates';
import { opensFor } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { autoOpenGapMs } from '../../../domain/proximity';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict } from '../shared/conflicts';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { beginAttempt, command, record, refuseIfShut, shutEvent } from './attempts';

type Doors = Handlers<'doors'>;

// For each person and door.
const rates = {
  auto: [{ max: 1, perMs: autoOpenGapMs }],
  manual: [{ max: 20, perMs: minuteMs }],
};

export const open: Doors['open'] = async (input, caller) => {
  const { estateId, doorId, method } = input;
  const { uid, access, now } = caller;
  const attempt = await retryOnConflict(async () => {
    const [begun, spend] = await Promise.all([
      beginAttempt(input, method, caller),
      checkAllowance(`door-${idFrom(uid, doorId, method)}`, rates[method], now),
    ]);
    await spend(db.batch()).commit();
    return begun;
  });
  if (attempt.earlier) return refuseIfShut(attempt.earlier);

  const event = opensFor(attempt.door, standingIn(access, estateId).buildings)
    ? await command(attempt, uid, caller)
    : shutEvent(attempt, attempt.door.inUse ? 'doorNotYours' : 'doorOutOfUse');
  refuseIfShut(await record(event));
};

export const openForCaller: Doors['openForCaller'] = async (input, caller) => {
  const attempt = await beginAttempt(input, 'guard', caller);
  if (attempt.earlier) return refuseIfShut(attempt.earlier);
  if (!attempt.door.inUse) refuse('doorOutOfUse');

  // The entry comes first, so that no door opens without one.
  const batch = db.batch();
  caller.audit(batch, { door: attempt.door.name, reason: input.reason });
  await batch.commit();
  refuseIfShut(await record(await command(attempt, caller.uid, caller)));
};
