import type { WriteBatch } from 'firebase-admin/firestore';
import { secondMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { retryOnConflict, writeIfUnchanged } from './conflicts';
import { collectionOf } from './documents';
import { db } from './firebase';

/** At most `max` uses in any stretch of `perMs`. */
export interface Rate {
  max: number;
  perMs: number;
}

export const allowances = collectionOf<{ usedAt: number[]; forgetAt: number }>('allowances');

/** Refuses when a rate is used up. Otherwise gives the step that adds this use to a batch. */
export async function checkAllowance(key: string, rates: Rate[], now: number) {
  const snapshot = await allowances.doc(key).get();
  const longestMs = Math.max(...rates.map((rate) => rate.perMs));
  const usedAt = (snapshot.data()?.usedAt ?? []).filter((at) => at > now - longestMs);
  const freeAt = Math.max(...rates.map(({ max, perMs }) => (usedAt.at(-max) ?? -Infinity) + perMs));
  if (freeAt > now) refuse('tooOften', { seconds: Math.ceil((freeAt - now) / secondMs) });
  return (batch: WriteBatch) =>
    writeIfUnchanged(batch, snapshot, { usedAt: [...usedAt, now], forgetAt: now + longestMs });
}

export const spendAllowance = (key: string, rates: Rate[], now: number) =>
  retryOnConflict(async () => {
    const spend = await checkAllowance(key, rates, now);
    await spend(db.batch()).commit();
  });
