import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { billStatuses, type Bill } from '../../../domain/bills';
import { inChunks } from '../../../domain/chunks';
import { secondMs } from '../../../domain/dates';
import { move } from '../../../domain/status';
import { writeIfUnchanged } from '../shared/conflicts';
import { found, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { enterArrears, readArrears } from './arrears';

// Bulk work on bills goes in batches, since `BulkWriter` could store a bill without its notice or
// its arrears. With those and their index entries, this many stay well under a commit's 10 MiB.
const billsPerBatch = 200;
// What Firestore allows a collection that has not been warmed up, and where `BulkWriter` starts.
const billsPerSecond = 500;

/** Residents go on paying during bulk work, so it starts over more often than a single action may. */
export const bulkTries = 100;

export const inBatches = <Item>(items: Item[]) => inChunks(items, billsPerBatch);

/** Gives the wait to take before each batch. The first second's worth goes at once. */
export function createPace() {
  let freeAt = performance.now() - secondMs;
  return async () => {
    freeAt += (billsPerBatch / billsPerSecond) * secondMs;
    if (freeAt > performance.now()) await sleep(freeAt - performance.now());
  };
}

export async function* pacedBatchesOf(query: Query<Bill, Bill>) {
  const pace = createPace();
  // The stream reads the next page while this one is written.
  const pages: AsyncIterable<DocumentSnapshot<Bill, Bill>[]> = Readable.from(pagesOf(query), {
    highWaterMark: 1,
  });
  for await (const page of pages) {
    for (const snapshots of inBatches(page)) {
      await pace();
      yield snapshots;
    }
  }
}

/** A batch that makes one change to bills, provided that they are all still as they were read. */
export async function batchChanging(
  snapshots: DocumentSnapshot<Bill>[],
  change: Partial<Bill> & Pick<Bill, 'status'>,
) {
  const before = snapshots.map(found);
  for (const { status } of before) move(billStatuses, status, change.status);
  const overdue = before.filter(({ status }) => status === 'overdue');
  const leaveArrears = await readArrears(overdue.map(({ householdId }) => householdId));

  const batch = db.batch();
  for (const snapshot of snapshots) writeIfUnchanged(batch, snapshot, change);
  leaveArrears(batch, overdue);
  enterArrears(
    batch,
    before.map((bill) => ({ ...bill, ...change })),
  );
  return batch;
}
