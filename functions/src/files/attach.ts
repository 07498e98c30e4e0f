import type { DocumentSnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import type { UploadPurpose } from '../../../domain/files';
import { writeIfUnchanged } from '../shared/conflicts';
import { snapshotsOf } from '../shared/documents';
import { describeFile, files, type FileEntry } from './store';

interface Claim {
  uid: string;
  purpose: UploadPurpose;
}

function claimable(snapshot: DocumentSnapshot<FileEntry>, { uid, purpose }: Claim) {
  const file = snapshot.data();
  const usable = file?.state === 'ready' && file.ownerId === uid && file.purpose === purpose;
  // One that is already in use would vanish from here when it is withdrawn there.
  return usable && file.forgetAt !== null ? describeFile(file) : refuse('fileGone');
}

/**
 * Reads files that a person uploaded for a purpose, and refuses any other. `keep`, called once the
 * transaction has done its reading, stops them from being swept away.
 */
export async function claimFiles(transaction: Transaction, ids: string[], claim: Claim) {
  const snapshots = await snapshotsOf(files, ids, transaction);
  function keep({ forGood = false } = {}) {
    for (const { ref } of snapshots) {
      transaction.update(ref, { forgetAt: null, ownerId: forGood ? null : claim.uid });
    }
  }
  return { files: snapshots.map((snapshot) => claimable(snapshot, claim)), keep };
}

/** `claimFiles`, for work under `retryOnConflict`. */
export async function claimFilesInBatch(ids: string[], claim: Claim) {
  const snapshots = await snapshotsOf(files, ids);
  function keep(batch: WriteBatch) {
    for (const snapshot of snapshots) writeIfUnchanged(batch, snapshot, { forgetAt: null });
  }
  return { files: snapshots.map((snapshot) => claimable(snapshot, claim)), keep };
}

/** Reads files, and gives the step that stops serving them. Files that stay for good are spared. */
export async function prepareWithdrawal(transaction: Transaction, ids: string[]) {
  const snapshots = await snapshotsOf(files, ids, transaction);
  const owned = snapshots.filter((snapshot) => snapshot.data()?.ownerId);
  return () => {
    for (const { ref } of owned) transaction.update(ref, { state: 'withdrawn', forgetAt: 0 });
  };
}
