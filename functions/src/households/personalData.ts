import { accessOf } from '../accounts/store';
import type { Context } from '../shared/area';
import { docsOf, existingOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { commitEnding } from './endings';
import { memberships, roster } from './store';

const membershipsOf = async (uid: string) =>
  docsOf(await memberships.where('userId', '==', uid).get());

/** Ends a deleted account's memberships. Its duties went with `access/{uid}`, which is their only record. */
export async function erase(uid: string, context: Context) {
  for (const membership of await membershipsOf(uid)) {
    await commitEnding(db.batch().delete(memberships.doc(membership.id)), membership, context);
  }
}

export async function exportData(uid: string) {
  const [own, access] = await Promise.all([membershipsOf(uid), accessOf(uid).get()]);
  const active = own.filter(({ status }) => status === 'active');
  const entries = await existingOf(
    roster,
    active.map(({ householdId }) => householdId),
  );
  return {
    memberships: own,
    duties: Object.entries(access.data()?.estates ?? {}).flatMap(([estateId, { duty }]) =>
      duty ? [{ estateId, duty }] : [],
    ),
    // A tenant does not get the landlord's entry.
    rosterEntries: active.flatMap(({ householdId, phone }) => {
      const entry = entries.get(householdId)?.data();
      return entry?.ownerPhone === phone ? [entry] : [];
    }),
  };
}
