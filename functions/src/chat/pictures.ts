import type { DocumentReference } from 'firebase-admin/firestore';
import type { FileEntry } from '../files/store';
import { db } from '../shared/firebase';
import { messagesShowing } from './store';

/**
 * A phone writes its own messages, so no server step claims their pictures. One that is due to be
 * forgotten is kept here if a message shows it, and is otherwise withdrawn, so that none still can.
 */
export const keepIfShown = (ref: DocumentReference<FileEntry, FileEntry>) =>
  db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).data()?.state !== 'ready') return false;
    const shown = !(await transaction.get(messagesShowing(ref.id).limit(1))).empty;
    transaction.update(ref, shown ? { forgetAt: null } : { state: 'withdrawn' });
    return shown;
  });
