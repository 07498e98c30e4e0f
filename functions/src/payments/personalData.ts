import { notices } from '../notices/raise';
import { deleteEach, writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { payments } from './store';

const paidBy = (uid: string) => payments.where('payerId', '==', uid);

/** Payments stay in the books, without their payer. */
export async function erase(uid: string) {
  // First, so that a refund from now on cannot address a notice to them.
  await writeEach(paidBy(uid), (writer, { ref }) => writer.update(ref, { payerId: null }));
  await deleteEach(notices.where('userId', '==', uid).where('kind', '==', 'paymentRefunded'));
}

export async function exportData(uid: string) {
  const made = docsOf(await paidBy(uid).get());
  return { payments: made.map(({ cashierUrl, checkAt, ...payment }) => payment) };
}
