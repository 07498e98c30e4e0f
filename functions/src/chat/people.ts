import { estatesWithRole, hasRole, noAccess, standingIn } from '../../../domain/access';
import { roomIdOf, type Card } from '../../../domain/chat';
import { dayMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { accessOf, users } from '../accounts/store';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict } from '../shared/conflicts';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { blocks, rooms } from './store';

type Chat = Handlers<'chat'>;

const newDirectChats = [{ max: 50, perMs: dayMs }];

async function personOf(uid: string) {
  const [user, access] = await Promise.all([users.doc(uid).get(), accessOf(uid).get()]);
  return { user: user.data(), access: access.data() ?? noAccess };
}

async function cardOf(uid: string, estateId: string): Promise<Card> {
  const { user, access } = await personOf(uid);
  const [building] = standingIn(access, estateId).buildings;
  if (!user || !building) refuse('notANeighbour');
  return { nickname: user.nickname, avatarId: user.avatarId, building };
}

/** Makes a pair's one room, or brings its cards up to date. */
export const openDirect: Chat['openDirect'] = ({ estateId, userId }, { uid, now }) =>
  retryOnConflict(async () => {
    if (userId === uid) refuse('notANeighbour');
    const room = { kind: 'direct' as const, estateId, memberIds: [uid, userId].sort() };
    const ref = rooms.doc(roomIdOf(room));
    const [{ exists }, own, theirs] = await Promise.all([
      ref.get(),
      cardOf(uid, estateId),
      cardOf(userId, estateId),
    ]);
    const batch = db
      .batch()
      .set(ref, { ...room, id: ref.id, cards: { [uid]: own, [userId]: theirs } });
    if (!exists) {
      const spend = await checkAllowance(`direct-${uid}`, newDirectChats, now);
      spend(batch);
    }
    await batch.commit();
    return { roomId: ref.id };
  });

export const blockedPeople: Chat['blockedPeople'] = async (_, caller) => {
  const blockedIds = (await blocks.doc(caller.uid).get()).data()?.blockedIds ?? [];
  const estateIds = estatesWithRole(caller.access, 'resident');
  return Promise.all(
    blockedIds.map(String).map(async (id) => {
      const { user, access } = await personOf(id);
      // Anyone can put any id on their own list, so it must reveal nobody but neighbours.
      const known = estateIds.some((estateId) => hasRole(access, estateId, 'resident')) && user;
      return known
        ? { id, nickname: known.nickname, avatarId: known.avatarId }
        : { id, nickname: '', avatarId: null };
    }),
  );
};
