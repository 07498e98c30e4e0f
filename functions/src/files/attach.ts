import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import type { UploadPurpose } from '../../../domain/files';
import { describeFile, files } from './store';

const read = async (transaction: Transaction, ids: string[]) =>
  ids.length > 0 ? transaction.getAll(...ids.map((id) => files.doc(id))) : [];

/**
 * Reads files that a person uploaded for a purpose, and refuses any other. `keep`, called once the
 * transaction has done its reading, stops them from being swept away.
 */
export async function claimFiles(
  transaction: Transaction,
  ids: string[],
  { uid, purpose }: { uid: string; purpose: UploadPurpose },
) {
  const claimed = (await read(transaction, ids)).map((snapshot) => {
    const file = snapshot.data();
    const usable = file?.state === 'ready' && file.ownerId === uid && file.purpose === purpose;
    // One that is already in use would vanish from here when it is withdrawn there.
    return usable && file.forgetAt !== null ? describeFile(file) : refuse('fileGone');
  });
  function keep({ forGood = false } = {}) {
    for (const id of ids) {
      transaction.update(files.doc(id), { forgetAt: null, ownerId: forGood ? null : uid });
    }
  }
  return { files: claimed, keep };
}

/** Reads files, and gives the step that stops serving them. Files that stay for good are spared. */
export async function prepareWithdrawal(transaction: Transaction, ids: string[]) {
  const owned = (await read(transaction, ids)).filter((snapshot) => snapshot.data()?.ownerId);
  return () => {
    for (const { ref } of owned) transaction.update(ref, { state: 'withdrawn', forgetAt: 0 });
  };
}
