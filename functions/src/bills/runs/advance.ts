import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { runStatuses, tallyOf, type BillRun } from '../../../../domain/billRuns';
import { outstandingStatuses } from '../../../../domain/bills';
import { secondMs } from '../../../../domain/dates';
import { canMove } from '../../../../domain/status';
import { deleteEach } from '../../shared/bulk';
import { retryOnConflict, writeIfUnchanged } from '../../shared/conflicts';
import { existingOf, found, foundIn } from '../../shared/documents';
import { db } from '../../shared/firebase';
import type { Handlers } from '../../shared/operations';
import { bulkTries, createPace, pacedBatchesOf } from '../batches';
import { batchIssuing, newBill } from '../issue';
import { billRuns, bills, draftsOf } from '../store';
import { batchVoiding } from '../void';
import type { Draft } from './draft';

type Bills = Handlers<'bills'>;

// A turn ends within a callable's minute. Its claim lasts a little longer, in case it was cut off.
const turnMs = 40 * secondMs;
const claimMs = 55 * secondMs;

/** A batch of work, and how the run stands after it. The two are committed as one. */
interface Step {
  batch: WriteBatch;
  progress(run: BillRun): Partial<BillRun>;
}

async function issueDrafts(
  { id: runId, estateId }: BillRun,
  draftsId: string,
  now: number,
): Promise<Step> {
  const stored = await draftsOf(runId).doc(draftsId).get();
  const drafts = JSON.parse(stored.data()?.json ?? '[]') as Draft[];
  const wanted = drafts.map(({ household, chargeId, ...terms }) => ({
    ...newBill({ ...household, estateId }, terms, now),
    runId,
    chargeId,
  }));
  const existing = await existingOf(
    bills,
    wanted.map(({ id }) => id),
  );
  // A run that started at the same moment may have issued some of them.
  const fresh = wanted.filter(({ id }) => !existing.has(id));

  return {
    batch: batchIssuing(fresh).delete(stored.ref),
    progress: ({ issued, draftIds }) => ({
      issued: tallyOf(fresh, issued),
      draftIds: draftIds.filter((id) => id !== draftsId),
    }),
  };
}

async function* issuingSteps(run: BillRun, now: number): AsyncGenerator<Step> {
  const pace = createPace();
  for (const draftsId of run.draftIds) {
    await pace();
    yield issueDrafts(run, draftsId, now);
  }
  yield { batch: db.batch(), progress: () => ({ status: 'issued', resumeAt: null }) };
}

async function* voidingSteps({ id, voidReason }: BillRun, now: number): AsyncGenerator<Step> {
  const outstanding = bills.where('runId', '==', id).where('status', 'in', outstandingStatuses);
  for await (const snapshots of pacedBatchesOf(outstanding)) {
    const batch = await batchVoiding(snapshots, voidReason ?? '', now);
    yield { batch, progress: ({ voided }) => ({ voided: tallyOf(snapshots.map(found), voided) }) };
  }
  await deleteEach(draftsOf(id));
  yield { batch: db.batch(), progress: () => ({ status: 'void', draftIds: [], resumeAt: null }) };
}

/** Commits steps for as long as nobody else has touched the run. Gives the run as it then stands. */
function committerFor(snapshot: DocumentSnapshot<BillRun, BillRun>) {
  let run = found(snapshot);
  let lastUpdateTime = snapshot.updateTime;
  return async ({ batch, progress }: Step) => {
    const change = progress(run);
    const results = await batch.update(snapshot.ref, change, { lastUpdateTime }).commit();
    lastUpdateTime = results.at(-1)?.writeTime;
    return (run = { ...run, ...change });
  };
}

/** Claims a run and works on it for one turn, unless it has ended or someone else is at it. */
export async function takeTurn(
  { id, estateId }: Pick<BillRun, 'id' | 'estateId'>,
  now: number,
  lengthMs = turnMs,
) {
  const endsAt = performance.now() + lengthMs;
  let claim: number | undefined;
  const resuming = (resumeAt: number): Step => ({
    batch: db.batch(),
    progress: () => ({ resumeAt }),
  });

  await retryOnConflict(async () => {
    const snapshot = await billRuns.doc(id).get();
    const run = foundIn(estateId, snapshot);
    const commit = committerFor(snapshot);
    if (run.resumeAt !== claim) {
      if (run.resumeAt === null || run.resumeAt > now) return;
      await commit(resuming(now + claimMs));
      claim = now + claimMs;
    }

    for await (const step of (run.status === 'issuing' ? issuingSteps : voidingSteps)(run, now)) {
      const { resumeAt } = await commit(step);
      if (resumeAt !== null && performance.now() > endsAt) return void (await commit(resuming(0)));
    }
  }, bulkTries);
}

export const advanceRun: Bills['advanceRun'] = ({ estateId, runId }, { now }) =>
  takeTurn({ estateId, id: runId }, now);

/** Stops a run, and has its outstanding bills voided. Those that were paid or settled stay. */
export const voidRun: Bills['voidRun'] = ({ estateId, runId, reason }, { audit }) =>
  retryOnConflict(async () => {
    const snapshot = await billRuns.doc(runId).get();
    const { status, title, resumeAt } = foundIn(estateId, snapshot);
    if (!canMove(runStatuses, status, 'voiding')) return;

    const change = { status: 'voiding', voidReason: reason, resumeAt: resumeAt ?? 0 } as const;
    const batch = writeIfUnchanged(db.batch(), snapshot, change);
    audit(batch, { title, reason });
    await batch.commit();
  });
