import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { addDays, dayOf } from '../../../../domain/dates';
import { nextIssueDay, periodOf, type FeePlan } from '../../../../domain/feePlans';
import type { Context } from '../../shared/area';
import { writeIfUnchanged } from '../../shared/conflicts';
import { docsOf } from '../../shared/documents';
import { db } from '../../shared/firebase';
import { billRuns, feePlans } from '../store';
import { takeTurn } from './advance';
import { planChargeId } from './demands';
import { batchStarting, prepareRun, runsOf } from './start';

async function startWhenDue(snapshot: QueryDocumentSnapshot<FeePlan>, now: number) {
  const plan = snapshot.data();
  const { id: planId, estateId, nextRunOn } = plan;
  if (!nextRunOn) return;
  const period = periodOf(plan.cycle, nextRunOn);
  const runId = planChargeId(planId, period);

  let batch = db.batch();
  // A period that the office has run by hand, or run and voided, is theirs to finish.
  if ((await runsOf(runId)).length === 0) {
    const dueDate = addDays(dayOf(now), plan.daysToPay);
    const source = { kind: 'plan', planId, period, dueDate } as const;
    const prepared = await prepareRun({ estateId, runId, source }, now);
    batch = await batchStarting({ ...prepared, run: { ...prepared.run, scheduled: true } });
  }
  await writeIfUnchanged(batch, snapshot, { nextRunOn: nextIssueDay(plan, nextRunOn) }).commit();
}

/** Starts the runs of plans whose day has come. One plan's failure does not hold up the others. */
export async function runFeePlans({ now }: Context) {
  const due = await feePlans.where('nextRunOn', '<=', dayOf(now)).get();
  await pMap(due.docs, (plan) => startWhenDue(plan, now), { concurrency: 1, stopOnError: false });
}

/** Carries on with runs that nobody is watching, or that were cut off. */
export async function resumeBillRuns({ now }: Context) {
  const idle = docsOf(await billRuns.where('resumeAt', '<=', now).limit(4).get());
  await pMap(idle, (run) => takeTurn(run, now), { stopOnError: false });
}
