import { onCall } from 'firebase-functions/https';
import { functionsRegion } from '../../domain/deployment';
import { db } from '../../functions/src/shared/firebase';

/** The benchmark's floor: one transaction, with one read and one write. */
export const bareCall = onCall({ region: functionsRegion }, () =>
  db.runTransaction(async (transaction) => {
    const counter = await transaction.get(db.doc('floors/call'));
    transaction.set(counter.ref, { calls: Number(counter.get('calls') ?? 0) + 1 });
  }),
);
