import { FieldPath } from 'firebase-admin/firestore';
import type { Arrears } from '../../../domain/arrears';
import { dayOf } from '../../../domain/dates';
import { notices, raiseNotice } from '../notices/raise';
import { retryOnConflict } from '../shared/conflicts';
import { docsOf, existingOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { reservedId } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { createPace, inBatches } from './batches';
import { arrears } from './store';

// Ten seconds of writing, well within a call's time.
const householdsPerCall = 5000;

/** Tells households what they owe. A notice's id holds the day, so none hears it twice. */
async function tellOnce(owing: Arrears[], now: number) {
  const noticeIdOf = ({ id }: Arrears) => reservedId('reminder', id, dayOf(now));
  const sent = await existingOf(notices, owing.map(noticeIdOf));
  const untold = owing.filter((each) => !sent.has(noticeIdOf(each)));

  const batch = db.batch();
  for (const each of untold) {
    const to = { estateId: each.estateId, householdId: each.id };
    const values = { owedFen: each.owedFen, billCount: each.bills.length };
    raiseNotice(batch, to, { kind: 'arrearsReminder', values }, now, noticeIdOf(each));
  }
  await batch.commit();
  return untold.length;
}

export const remind: Handlers<'bills'>['remind'] = async ({ estateId, after }, { now, audit }) => {
  const all = arrears.where('estateId', '==', estateId).orderBy(FieldPath.documentId());
  const owing = docsOf(await (after ? all.startAfter(after) : all).limit(householdsPerCall).get());
  if (!after) {
    const batch = db.batch();
    audit(batch, {});
    await batch.commit();
  }

  const pace = createPace();
  let reminded = 0;
  for (const some of inBatches(owing)) {
    await pace();
    reminded += await retryOnConflict(() => tellOnce(some, now));
  }
  return { reminded, after: owing[householdsPerCall - 1]?.id ?? null };
};
