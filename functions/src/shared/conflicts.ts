import { setTimeout as sleep } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';

const conflictCodes: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** Whether a write failed because someone else wrote first. A missing index shares a code with it. */
export const isConflict = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  conflictCodes.includes(error.code) &&
  !error.message.includes('index');

/**
 * Runs plain reads followed by a batch of conditional writes, again if another writer came first.
 * Unlike a transaction it holds no locks, so racing callers do not stall each other.
 */
export async function retryOnConflict<Result>(work: () => Promise<Result>, tries = 12) {
  for (let tried = 1; tried <= tries; tried++) {
    try {
      return await work();
    } catch (error) {
      if (!isConflict(error)) throw error;
      await sleep(Math.random() * Math.min(10 * 2 ** tried, 400));
    }
  }
  return refuse('busy');
}

/** Creates or updates a document, provided that it is still as it was read. */
export function writeIfUnchanged<Doc extends DocumentData>(
  batch: WriteBatch,
  { ref, updateTime }: DocumentSnapshot<Doc>,
  fields: Partial<NoInfer<Doc>>,
) {
  const untyped = ref.withConverter(null);
  if (updateTime) batch.update(untyped, fields as DocumentData, { lastUpdateTime: updateTime });
  else batch.create(untyped, fields as DocumentData);
  return batch;
}
