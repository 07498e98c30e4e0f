import { inChunks } from '../../../domain/chunks';
import { mostValuesInAFilter } from '../../../domain/filters';
import { files } from '../files/store';
import { docsOf, snapshotsOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { messagesShowing } from './store';

const keepOrWithdraw = (ids: string[]) =>
  db.runTransaction(async (transaction) => {
    const entries = await snapshotsOf(files, ids, transaction);
    const messages = docsOf(await transaction.get(messagesShowing(ids).select('picture')));
    const shown = new Set(messages.map(({ picture }) => picture?.id));
    const ready = entries.filter((entry) => entry.data()?.state === 'ready');
    for (const { id, ref } of ready)
      transaction.update(ref, shown.has(id) ? { forgetAt: null } : { state: 'withdrawn' });
    return ready.map(({ id }) => id).filter((id) => shown.has(id));
  });

/**
 * A phone writes its own messages, so no server step claims their pictures. Of those that are due
 * to be forgotten, this keeps the ones that a message shows and gives their ids. The others are
 * withdrawn, so that no message still can.
 */
export async function keepThoseShown(ids: string[]) {
  const kept = await Promise.all(inChunks(ids, mostValuesInAFilter).map(keepOrWithdraw));
  return kept.flat();
}
