import { dayOf } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { nextIssueDay, planLimits } from '../../../domain/feePlans';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { feePlans } from './store';

type Bills = Handlers<'bills'>;

export const savePlan: Bills['savePlan'] = ({ planId: id, ...fields }, { now, audit }) =>
  retryOnConflict(async () => {
    const { estateId, title, rateFen, cycle, issueDay } = fields;
    const [snapshot, all] = await Promise.all([
      feePlans.doc(id).get(),
      feePlans.where('estateId', '==', estateId).count().get(),
    ]);
    const before = snapshot.exists ? foundIn(estateId, snapshot) : null;
    if (before && before.cycle !== cycle) refuse('cycleFrozen');
    if (!before && all.data().count >= planLimits.plans)
      refuse('tooManyPlans', { max: planLimits.plans });

    // An edit on the morning of a run must not skip that run.
    const nextRunOn =
      before?.issueDay === issueDay ? before.nextRunOn : nextIssueDay(fields, dayOf(now));
    const batch = writeIfUnchanged(db.batch(), snapshot, { ...fields, id, nextRunOn });
    audit(batch, { title, rateFen });
    await batch.commit();
  });

export const deletePlan: Bills['deletePlan'] = async ({ estateId, planId }, { audit }) => {
  const snapshot = await feePlans.doc(planId).get();
  if (!snapshot.exists) return;
  const { title } = foundIn(estateId, snapshot);
  const batch = db.batch().delete(snapshot.ref);
  audit(batch, { title });
  await batch.commit();
};
