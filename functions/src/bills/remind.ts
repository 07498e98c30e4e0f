import { FieldPath } from 'firebase-admin/firestore';
import type { Arrears } from '../../../domain/arrears';
import { dayOf } from '../../../domain/dates';
import { raiseNotice } from '../notices/raise';
import { isConflict } from '../shared/conflicts';
import { docsOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { arrears } from './store';

// Ten seconds of writing, well within a call's time.
const householdsPerCall = 5000;

/** Tells each household in arrears what it owes. A notice's id holds the day, so none hears twice. */
export const remind: Handlers<'bills'>['remind'] = async ({ estateId, after }, { now, audit }) => {
  const all = arrears.where('estateId', '==', estateId).orderBy(FieldPath.documentId());
  const owing = docsOf(await (after ? all.startAfter(after) : all).limit(householdsPerCall).get());
  if (!after) {
    const batch = db.batch();
    audit(batch, {});
    await batch.commit();
  }

  const writer = db.bulkWriter();
  async function tell({ id: householdId, owedFen, bills }: Arrears) {
    const content = {
      kind: 'arrearsReminder',
      values: { owedFen, billCount: bills.length },
    } as const;
    const noticeId = idFrom('reminder', householdId, dayOf(now));
    try {
      await raiseNotice(writer, { estateId, householdId }, content, now, noticeId);
      return true;
    } catch (error) {
      if (isConflict(error)) return false;
      throw error;
    }
  }
  const [told] = await Promise.all([Promise.all(owing.map(tell)), writer.close()]);
  return { reminded: told.filter(Boolean).length, after: owing[householdsPerCall - 1]?.id ?? null };
};
