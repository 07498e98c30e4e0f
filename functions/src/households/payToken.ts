import { refuse } from '../../../domain/errors';
import { randomId } from '../shared/ids';
import { households } from './store';

/** It begins with the household's id, so that the household and its bills can be read at once. */
export const newPayToken = (householdId: string) => householdId + randomId();

async function householdIdIn(token: string) {
  const named = /^([0-9a-f]{32})[0-9a-f]{32}$/.exec(token)?.[1];
  if (named) return named;
  // Codes that were printed under release 0.1.0 hold the random part alone.
  const { docs } = await households.where('payQrToken', '==', token).limit(1).get();
  return docs[0]?.id ?? refuse('qrRetired');
}

/** The household whose current token this is, and what `read` finds for it meanwhile. */
export async function readByPayToken<Found>(
  token: string,
  read: (householdId: string) => Promise<Found>,
) {
  const id = await householdIdIn(token);
  const [snapshot, found] = await Promise.all([households.doc(id).get(), read(id)]);
  const household = snapshot.data();
  return household?.payQrToken === token ? ([household, found] as const) : refuse('qrRetired');
}
