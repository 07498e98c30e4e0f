import { isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import { noBills, skipReasons, tallyOf, type BillRun } from '../../../../domain/billRuns';
import type { RunOrder } from '../../../../domain/contracts/billRuns';
import { refuse } from '../../../../domain/errors';
import { listProblems } from '../../../../domain/sheets';
import { retryOnConflict } from '../../shared/conflicts';
import { docsOf } from '../../shared/documents';
import { db } from '../../shared/firebase';
import type { Handlers } from '../../shared/operations';
import { inBatches } from '../batches';
import { billRuns, draftsOf } from '../store';
import { demandOf } from './demands';
import { draftBills, type Draft, type Skip } from './draft';

type Bills = Handlers<'bills'>;

const examples = 3;

export const runsOf = async (sourceId: string) =>
  docsOf(await billRuns.where('sourceId', '==', sourceId).get());

const summaryOf = (skips: Skip[]) =>
  skipReasons.flatMap((reason) => {
    const all = skips.filter((skip) => skip.reason === reason).map(({ household }) => household);
    const first = all.slice(0, examples).map(({ building, unit }) => ({ building, unit }));
    return all.length > 0 ? { reason, count: all.length, first } : [];
  });

/** Works out all that a run would issue, and writes nothing. */
export async function prepareRun(order: RunOrder, now: number) {
  const demand = await demandOf(order);
  const { sourceId, title, period, problems } = demand;
  const [{ drafts, skips }, earlier] = await Promise.all([draftBills(demand), runsOf(sourceId)]);
  const others = earlier.filter(({ id }) => id !== order.runId);
  if (others.some(({ resumeAt }) => resumeAt !== null)) refuse('runUnderWay');

  const run: BillRun = {
    id: order.runId,
    estateId: order.estateId,
    kind: order.source.kind,
    sourceId,
    planId: order.source.kind === 'plan' ? order.source.planId : null,
    title,
    period,
    dueDate: order.source.dueDate,
    scheduled: false,
    status: 'issuing',
    planned: tallyOf(drafts),
    issued: noBills,
    voided: noBills,
    voidReason: null,
    skipped: summaryOf(skips),
    draftIds: [],
    startedAt: now,
    resumeAt: 0,
  };
  // A voided run that is repeated as it was is no twin: the bills that it spared are skipped.
  const isTwin = (other: BillRun) =>
    other.kind === 'sheet' &&
    other.issued.count > other.voided.count &&
    (other.status !== 'void' || other.title !== title || other.period !== period);
  const twin = drafts.length > 0 ? others.find(isTwin) : undefined;
  return { run, drafts, problems, twin };
}

/** Stores a run's drafts, and gives the batch that brings the run itself into being. */
export async function batchStarting({ run, drafts }: { run: BillRun; drafts: Draft[] }) {
  async function store(some: Draft[]) {
    return (await draftsOf(run.id).add({ json: JSON.stringify(some) })).id;
  }
  const draftIds = await pMap(inBatches(drafts), store, { concurrency: 8 });
  return db.batch().create(billRuns.doc(run.id), { ...run, draftIds });
}

export const previewRun: Bills['previewRun'] = async (order, { now }) => {
  const { run, drafts, problems, twin } = await prepareRun(order, now);
  return {
    ...run.planned,
    ...listProblems(problems),
    sample: drafts
      .slice(0, examples)
      .map(({ household: { building, unit }, title, items, dueDate, totalFen }) => {
        return { building, unit, title, items, dueDate, totalFen };
      }),
    skipped: run.skipped,
    twin: twin ? { title: twin.title, startedAt: twin.startedAt } : null,
  };
};

export const startRun: Bills['startRun'] = ({ shown, despiteTwin, ...order }, { now, audit }) =>
  retryOnConflict(async () => {
    const stored = (await billRuns.doc(order.runId).get()).data();
    if (stored) {
      if (stored.estateId === order.estateId && isDeepStrictEqual(stored.planned, shown)) return;
      refuse('alreadySaved');
    }

    const prepared = await prepareRun(order, now);
    const { title, planned } = prepared.run;
    if (prepared.problems.length > 0) refuse('sheetHasProblems');
    if (planned.count === 0) refuse('nothingToBill');
    if (!isDeepStrictEqual(planned, shown)) refuse('runChanged');
    if (prepared.twin && !despiteTwin) refuse('sheetBilledBefore');

    const batch = await batchStarting(prepared);
    audit(batch, { title, count: planned.count, amountFen: planned.totalFen });
    await batch.commit();
  });
