import { dayMs } from '../../../domain/dates';
import { parkingLimits } from '../../../domain/parking';
import { payments } from '../payments/store';
import type { Context } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { changeSessions } from './sessions';
import { plateTurns, reports, sessions } from './store';

// Payments are kept for good, so each run looks back only far enough to make up for missed ones.
const lookBackMs = 14 * dayMs;

export async function forgetParking({ now }: Context) {
  // With the plate, even a payment that was cancelled would still say when the car was here.
  const cutOff = now - parkingLimits.keptDays * dayMs;
  const old = payments
    .where('purpose', '==', 'parking')
    .where('createdAt', '>', cutOff - lookBackMs)
    .where('createdAt', '<=', cutOff);
  await writeEach(old, async (writer, payment) => {
    if (payment.data().reference) await writer.update(payment.ref, { reference: '' });
  });
  for (const collection of [sessions, reports, plateTurns])
    await deleteEach(collection.where('forgetAt', '<=', now).select('forgetAt'));
}

/**
 * A plate that is misread, coming or going, leaves a stay that no exit will end. Counted for ever,
 * such stays would fill the car park and turn every visitor away.
 */
export const releaseUnseenCars = ({ now }: Context) =>
  changeSessions(
    sessions
      .where('status', '==', 'open')
      .where('householdId', '==', null)
      .where('presumedGone', '==', false)
      .where('entryAt', '<', now - parkingLimits.countedDays * dayMs),
    { presumedGone: true },
  );
