import { FieldPath } from 'firebase-admin/firestore';
import {
  duties,
  estatesWithRole,
  standingIn,
  withStanding,
  type Access,
  type Duty,
} from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import { teamLimits } from '../../../domain/team';
import { enrol } from '../accounts/enrol';
import { accesses, accessOf, users } from '../accounts/store';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { existingOf, found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';

type Households = Handlers<'households'>;

// `access` is the only record of a duty, so the list cannot disagree with what people may do.
export const staffOf = (estateId: string, among: readonly Duty[] = duties) =>
  accesses.where(new FieldPath('estates', estateId, 'duty'), 'in', among).get();

/** An estate is never left without a manager, not even by a deleted account. */
export async function refuseIfLastManager(uid: string, access: Access) {
  const teams = await Promise.all(
    estatesWithRole(access, 'manager').map((estateId) => staffOf(estateId, ['manager'])),
  );
  if (teams.some(({ docs }) => docs.every(({ id }) => id === uid))) refuse('lastManager');
}

const setDuty = (estateId: string, userId: string, duty: Duty | null, { audit }: Caller) =>
  retryOnConflict(async () => {
    const [account, staff] = await Promise.all([accessOf(userId).get(), staffOf(estateId)]);
    const before = standingIn(found(account), estateId).duty;
    if (before === duty) return;
    if (!before && staff.size >= teamLimits.staff) refuse('teamFull', { max: teamLimits.staff });

    const batch = writeIfUnchanged(
      db.batch(),
      account,
      withStanding(found(account), estateId, { duty }),
    );
    if (before === 'manager') {
      const successor =
        staff.docs.find(
          (each) => each.id !== userId && standingIn(each.data(), estateId).duty === 'manager',
        ) ?? refuse('lastManager');
      // Of two managers who remove each other at once, only one gets past this.
      writeIfUnchanged(batch, successor, successor.data());
    }
    audit(batch, { userId, duty: duty ?? before ?? '' });
    await batch.commit();
  });

export const appoint: Households['appoint'] = async (
  { estateId, phone, duty, language },
  caller,
) => {
  const { user } = await enrol(phone, language, caller.now);
  await setDuty(estateId, user.id, duty, caller);
};

export const dismiss: Households['dismiss'] = ({ estateId, userId }, caller) =>
  setDuty(estateId, userId, null, caller);

export const team: Households['team'] = async ({ estateId }) => {
  const { docs } = await staffOf(estateId);
  const profiles = await existingOf(
    users,
    docs.map(({ id }) => id),
  );
  return docs
    .flatMap((account) => {
      const { duty } = standingIn(account.data(), estateId);
      const user = profiles.get(account.id)?.data();
      if (!user || !duty) return [];
      const { id, nickname, avatarId, phone, privacyAcceptedAt } = user;
      return [{ id, nickname, avatarId, phone, duty, hasSignedIn: privacyAcceptedAt !== null }];
    })
    .sort(
      (a, b) =>
        duties.indexOf(b.duty) - duties.indexOf(a.duty) ||
        a.nickname.localeCompare(b.nickname, 'zh'),
    );
};
