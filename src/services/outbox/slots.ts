import { getDocsFromServer } from 'firebase/firestore';
import { chatLimits, nextSlot } from '../../../domain/chat';
import { collectionAt } from '../backend';
import { plainDoc } from '../live/sources';

// Shuffled, since a message names its slot, and gaps would count what its sender wrote elsewhere.
const order = Array.from({ length: chatLimits.perMinute }, (_, slot) => slot).sort(
  () => Math.random() - 0.5,
);
let turn = 0;

/** The slot that this phone has left alone the longest. It costs no read, and is mostly free. */
export const likelySlot = () => String(order[turn++ % order.length]);

/** The slot that has in fact rested the longest. */
export async function longestRestedSlot(uid: string) {
  const { docs } = await getDocsFromServer(collectionAt(`users/${uid}/sendSlots`));
  const uses = docs.map(plainDoc<{ id: string; usedAt: number }>);
  return nextSlot(Object.fromEntries(uses.map(({ id, usedAt }) => [id, usedAt])));
}
