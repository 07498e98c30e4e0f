import { hourMs, minuteMs } from '../../../domain/dates';
import { refuseIfLastManager } from '../households/team';
import type { Context, FollowUp } from '../shared/area';
import { deleteEach } from '../shared/bulk';
import { found, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { followUpRequests } from '../shared/followUps';
import type { Handlers } from '../shared/operations';
import { toRefusal } from '../shared/refusals';
import { redeemCode } from './codes';
import { deleteIdentity } from './identity';
import { accessOf, erasures, users, type Erasure } from './store';

// A token outlives its account by up to an hour, so a last pass clears whatever it still wrote.
const lastPassAfterMs = hourMs + 5 * minuteMs;

async function erase({ id: uid, requestedAt }: Erasure, context: Context) {
  await deleteIdentity(uid);
  await Promise.all(context.areas.map((area) => area.erase?.(uid, context)));
  await db.recursiveDelete(users.doc(uid));

  const dueAt = requestedAt + lastPassAfterMs;
  const marker = erasures.doc(uid);
  await (context.now < dueAt ? marker.set({ id: uid, requestedAt, dueAt }) : marker.delete());
}

export const eraseAccount: FollowUp = {
  name: 'eraseAccount',
  async run(uid, context) {
    const erasure = (await erasures.doc(uid).get()).data();
    if (erasure) await erase(erasure, context);
  },
};

export const deleteAccount: Handlers<'accounts'>['deleteAccount'] = async ({ code }, caller) => {
  const { uid, access, now } = caller;
  const [user] = await Promise.all([users.doc(uid).get(), refuseIfLastManager(uid, access)]);
  await redeemCode({ phone: found(user).phone, code }, caller);

  // From this commit on every phone is signed out, and the job finishes whatever is cut off.
  const erasure = { id: uid, requestedAt: now, dueAt: now + 2 * minuteMs };
  await db.batch().set(erasures.doc(uid), erasure).delete(accessOf(uid)).commit();
  await caller.handOver(eraseAccount, uid, caller).catch(toRefusal);
};

export async function finishErasures(context: Context) {
  // One that is left over may name a deleted account.
  await deleteEach(followUpRequests.where('forgetAt', '<=', context.now));
  for await (const due of pagesOf(erasures.where('dueAt', '<=', context.now), 50)) {
    // One that fails is logged and stays due, and holds up none of the others.
    for (const erasure of due) await erase(erasure.data(), context).catch(toRefusal);
  }
}
