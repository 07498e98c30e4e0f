import { dayOf } from '../../../domain/dates';
import type { Context } from '../shared/area';
import { retryOnConflict } from '../shared/conflicts';
import { batchChanging, bulkTries, pacedBatchesOf } from './batches';
import { bills } from './store';

/** A bill paid a moment ago fails its batch. The next try finds only what is still to do. */
export const markOverdue = ({ now }: Context) =>
  retryOnConflict(async () => {
    const late = bills.where('status', '==', 'unpaid').where('dueDate', '<', dayOf(now));
    for await (const snapshots of pacedBatchesOf(late)) {
      await (await batchChanging(snapshots, { status: 'overdue' })).commit();
    }
  }, bulkTries);
