import { dayMs, hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { maxMembers, membershipIdOf } from '../../../domain/households';
import { users } from '../accounts/store';
import { spendAllowance } from '../shared/allowances';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { householdIdOf, invites, memberships, peopleOf } from './store';

const guesses = [
  { max: 10, perMs: hourMs },
  { max: 30, perMs: dayMs },
];

export const join: Handlers<'households'>['join'] = async (input, { uid, now }) => {
  const { code, ...application } = input;
  const householdId = householdIdOf(input.estateId, input);

  // Every try is counted before it is judged, so guesses sent at once are limited too.
  const [invite, user, people] = await Promise.all([
    invites.doc(householdId).get(),
    users.doc(uid).get(),
    peopleOf(householdId).count().get(),
    spendAllowance(`join-${uid}`, guesses, now),
  ]);
  if (invite.data()?.code !== code) refuse('wrongInviteCode', { field: 'code' });

  const membership = memberships.doc(membershipIdOf(householdId, uid));
  await db.runTransaction(async (transaction) => {
    const earlier = (await transaction.get(membership)).data();
    if (earlier?.status === 'active') refuse('alreadyMember');
    if (earlier?.status !== 'pending' && people.data().count >= maxMembers)
      refuse('householdFull', { max: maxMembers });
    transaction.set(membership, {
      ...application,
      id: membership.id,
      userId: uid,
      householdId,
      phone: found(user).phone,
      status: 'pending',
      createdAt: earlier?.status === 'pending' ? earlier.createdAt : now,
      ended: earlier?.ended ?? null,
    });
  });
  return { householdId };
};
