import type { WriteBatch } from 'firebase-admin/firestore';
import { minuteMs } from '../../../domain/dates';
import type { Context, Departure } from '../shared/area';
import { docsOf, pagesOf } from '../shared/documents';
import { toRefusal } from '../shared/refusals';
import { departures, peopleOf } from './store';

async function finish(id: string, departure: Departure, context: Context) {
  const steps = await Promise.allSettled(
    context.areas.map((area) => area.depart?.(departure, context)),
  );
  const failures = steps.filter((step) => step.status === 'rejected');
  // A failure is logged, and the record stays for the job to try again.
  for (const { reason } of failures) toRefusal(reason);
  if (failures.length === 0) await departures.doc(id).delete();
}

/** Commits the end of memberships with a record of it, then ends what was held through them. */
export async function commitDeparture(batch: WriteBatch, departure: Departure, context: Context) {
  const record = departures.doc();
  await batch
    .create(record, { ...departure, id: record.id, retryAt: context.now + minuteMs })
    .commit();
  await finish(record.id, departure, context);
}

export async function finishDepartures(context: Context) {
  for await (const page of pagesOf(departures.where('retryAt', '<=', context.now), 50)) {
    for (const record of page) {
      const { estateId, householdId, userIds, movedOut } = record.data();
      const people = docsOf(await peopleOf(householdId).get());
      // Whoever was admitted again meanwhile keeps what they now hold.
      const gone = userIds.filter(
        (id) => !people.some(({ userId, status }) => userId === id && status === 'active'),
      );
      await finish(record.id, { estateId, householdId, userIds: gone, movedOut }, context);
    }
  }
}
