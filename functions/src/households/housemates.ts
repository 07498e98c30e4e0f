import { maxMembers } from '../../../domain/households';
import { users } from '../accounts/store';
import { docsOf, existingOf } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { peopleOf } from './store';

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
