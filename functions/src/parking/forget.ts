import { payments } from '../payments/store';
import type { Context } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { plateTurns, reports, sessions } from './store';

export async function forgetParking({ now }: Context) {
  // A payment outlives its stay, and with the plate it would still say when the car was here.
  const expired = sessions.where('forgetAt', '<=', now).select('forgetAt', 'paymentIds');
  await writeEach(expired, (writer, stay) => {
    const paymentIds: string[] = stay.get('paymentIds');
    return Promise.all(paymentIds.map((id) => writer.update(payments.doc(id), { reference: '' })));
  });
  for (const collection of [sessions, reports, plateTurns])
    await deleteEach(collection.where('forgetAt', '<=', now).select('forgetAt'));
}
