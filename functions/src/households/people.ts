import { maxMembers } from '../../../domain/households';
import { accessOf, users } from '../accounts/store';
import type { Context } from '../shared/area';
import { docsOf, existingOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { commitEnding } from './endings';
import { memberships, peopleOf, roster } from './store';

const membershipsOf = async (uid: string) =>
  docsOf(await memberships.where('userId', '==', uid).get());

export const housemates: Handlers<'households'>['housemates'] = async ({ householdId }) => {
  const members = docsOf(await peopleOf(householdId).limit(maxMembers).get())
    .filter(({ status }) => status === 'active')
    .sort((a, b) => a.createdAt - b.createdAt);
  const profiles = await existingOf(
    users,
    members.map(({ userId }) => userId),
  );
  return members.flatMap(({ userId: id, relation }) => {
    const user = profiles.get(id)?.data();
    return user ? [{ id, nickname: user.nickname, avatarId: user.avatarId, relation }] : [];
  });
};

/** For a deleted account. Its duties went with `access/{uid}`, which is their only record. */
export async function endMemberships(uid: string, context: Context) {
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
