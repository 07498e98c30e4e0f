import { homeIn, noAccess } from '../../../domain/access';
import { dayMs, hourMs } from '../../../domain/dates';
import { opensFor } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { passLimits, passTokenIn, type VisitorPass } from '../../../domain/passes';
import { accessOf } from '../accounts/store';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomId } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { refuseIfEdited } from '../shared/repeats';
import { doorsAmong, passes } from './store';

type Doors = Handlers<'doors'>;

const passesPerHousehold = [{ max: passLimits.perDay, perMs: dayMs }];

const termsOf = (pass: VisitorPass) => ({
  passId: pass.id,
  householdId: pass.householdId,
  label: pass.label,
  doorIds: pass.doorIds,
  hours: (pass.validUntil - pass.createdAt) / hourMs,
  uses: pass.usesLeft + pass.eventIds.length,
});

export const issuePass: Doors['issuePass'] = (input, { uid, access, now }) =>
  retryOnConflict(async () => {
    const { passId, householdId, label, doorIds, hours, uses } = input;
    const { estateId, building } = homeIn(access, householdId) ?? refuse('notAllowed');
    const [stored, chosen, spend] = await Promise.all([
      passes.doc(passId).get(),
      doorsAmong(estateId, doorIds),
      checkAllowance(`passes-${householdId}`, passesPerHousehold, now),
    ]);
    if (stored.exists) return refuseIfEdited(termsOf(found(stored)), input);
    if (chosen.filter((door) => opensFor(door, [building])).length < doorIds.length)
      refuse('doorNotYours', { field: 'doorIds' });

    const batch = db.batch().create(stored.ref, {
      id: passId,
      estateId,
      householdId,
      issuerId: uid,
      label,
      doorIds,
      token: randomId(),
      createdAt: now,
      validUntil: now + hours * hourMs,
      usesLeft: uses,
      eventIds: [],
      revokedAt: null,
    });
    await spend(batch).commit();
  });

/** Anyone in the household may revoke its passes. */
export const revokePass: Doors['revokePass'] = async ({ householdId, passId }, { now }) => {
  const pass = found(await passes.doc(passId).get());
  if (pass.householdId !== householdId) refuse('notFound');
  if (pass.revokedAt === null) await passes.doc(passId).update({ revokedAt: now });
};

/** The pass that a link names. `home` is null once the membership that issued it has ended. */
export async function lookUpPass(link: string) {
  const token = passTokenIn(link);
  const [snapshot] = token ? (await passes.where('token', '==', token).limit(1).get()).docs : [];
  if (!snapshot) return null;

  const pass = snapshot.data();
  const home = homeIn((await accessOf(pass.issuerId).get()).data() ?? noAccess, pass.householdId);
  // Joining again does not bring an old pass back.
  return { snapshot, pass, home: home && home.since <= pass.createdAt ? home : null };
}

export type ShownPass = Awaited<ReturnType<typeof lookUpPass>>;
