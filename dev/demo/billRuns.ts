import type { RunSource } from '../../domain/contracts/billRuns';
import { randomId } from '../../functions/src/shared/ids';
import type { performAs } from '../perform';

type Perform = ReturnType<typeof performAs>;

/** Previews a run and starts it, as the office's screens do. */
export async function startRun(perform: Perform, estateId: string, source: RunSource) {
  const order = { estateId, runId: randomId(), source };
  const { count, totalFen } = await perform('bills', 'previewRun', order);
  await perform('bills', 'startRun', { ...order, shown: { count, totalFen } });
  return { estateId, runId: order.runId };
}

export async function runBills(perform: Perform, estateId: string, source: RunSource) {
  const run = await startRun(perform, estateId, source);
  await perform('bills', 'advanceRun', run);
  return run;
}
