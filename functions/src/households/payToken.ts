import { refuse } from '../../../domain/errors';
import { randomId } from '../shared/ids';
import { households } from './store';

/** It begins with the household's id, so that finding the household takes no search. */
export const newPayToken = (householdId: string) => householdId + randomId();

export async function householdByPayToken(token: string) {
  const id = /^([0-9a-f]{32})[0-9a-f]{32}$/.exec(token)?.[1];
  // Codes that were printed under release 0.1.0 hold the random part alone.
  const snapshot = id
    ? await households.doc(id).get()
    : (await households.where('payQrToken', '==', token).limit(1).get()).docs[0];
  const household = snapshot?.data();
  return household?.payQrToken === token ? household : refuse('qrRetired');
}
