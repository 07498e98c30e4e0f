import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { withoutHome, type Access } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import { membershipIdOf, membershipStatuses, type Membership } from '../../../domain/households';
import { move } from '../../../domain/status';
import { accesses, accessOf } from '../accounts/store';
import { raiseNotice } from '../notices/raise';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { existingOf, found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { commitDeparture } from './departures';
import { newPayToken } from './payToken';
import { newInvite } from './register';
import { households, invites, memberships } from './store';

type Households = Handlers<'households'>;
type Batch = FirebaseFirestore.WriteBatch;

function end(
  batch: Batch,
  membership: DocumentSnapshot<Membership>,
  account: DocumentSnapshot<Access> | undefined,
  ended: Membership['ended'],
) {
  const { status, householdId } = found(membership);
  writeIfUnchanged(batch, membership, {
    status: move(membershipStatuses, status, 'removed'),
    ended,
  });
  // An account that is being deleted has no access left.
  if (account?.exists) writeIfUnchanged(batch, account, withoutHome(found(account), householdId));
  return batch;
}

/** Commits the end of one membership. An applicant held nothing through the household. */
export async function commitEnding(
  batch: Batch,
  { estateId, householdId, userId, status }: Membership,
  context: Context,
) {
  const departure = { estateId, householdId, userIds: [userId], movedOut: false };
  await (status === 'active' ? commitDeparture(batch, departure, context) : batch.commit());
}

const endings = {
  declined: { from: 'pending', kind: 'membershipDeclined' },
  removed: { from: 'active', kind: 'membershipRemoved' },
} as const;

const endByOffice =
  (how: keyof typeof endings): Households['decline' | 'removeMember'] =>
  ({ estateId, membershipId, reason }, caller) =>
    retryOnConflict(async () => {
      const { now, audit } = caller;
      const { from, kind } = endings[how];
      const snapshot = await memberships.doc(membershipId).get();
      const membership = foundIn(estateId, snapshot);
      const { userId, building, unit, status } = membership;
      if (status === 'removed') return;
      // Declining from a stale list must not evict someone whom a colleague just approved.
      if (status !== from) refuse('statusChanged');

      const batch = end(db.batch(), snapshot, await accessOf(userId).get(), {
        how,
        reason,
        at: now,
      });
      const values = { building, unit, reason };
      raiseNotice(batch, { estateId, userId }, { kind, values }, now);
      audit(batch, { ...values, userId });
      await commitEnding(batch, membership, caller);
    });

export const decline = endByOffice('declined');
export const removeMember = endByOffice('removed');

/** Leaves a household, or withdraws the application to join it. */
export const leave: Households['leave'] = ({ householdId }, caller) =>
  retryOnConflict(async () => {
    const [snapshot, account] = await Promise.all([
      memberships.doc(membershipIdOf(householdId, caller.uid)).get(),
      accessOf(caller.uid).get(),
    ]);
    const { status, ended } = found(snapshot);
    if (status === 'removed') return;
    // Withdrawing a new application does not wipe out how the last one ended.
    const batch = end(
      db.batch(),
      snapshot,
      account,
      ended ?? { how: 'left', reason: '', at: caller.now },
    );
    await commitEnding(batch, found(snapshot), caller);
  });

export const moveOut: Households['moveOut'] = (input, caller) =>
  retryOnConflict(async () => {
    const { estateId, householdId } = input;
    const { now, audit } = caller;
    const [snapshot, named, accounts] = await Promise.all([
      households.doc(householdId).get(),
      existingOf(
        memberships,
        input.userIds.map((userId) => membershipIdOf(householdId, userId)),
      ),
      existingOf(accesses, input.userIds),
    ]);
    const household = foundIn(estateId, snapshot);
    const leaving = [...named.values()].filter((each) => found(each).status !== 'removed');
    if (household.historyFrom !== input.historyFrom) {
      return leaving.length > 0 ? refuse('statusChanged') : undefined;
    }

    const values = { building: household.building, unit: household.unit };
    const batch = db.batch().set(invites.doc(householdId), newInvite(household));
    writeIfUnchanged(batch, snapshot, { payQrToken: newPayToken(householdId), historyFrom: now });
    for (const membership of leaving) {
      const { userId } = found(membership);
      end(batch, membership, accounts.get(userId), { how: 'movedOut', reason: '', at: now });
      raiseNotice(batch, { estateId, userId }, { kind: 'movedOut', values }, now);
    }
    audit(batch, { ...values, people: leaving.length });
    const userIds = leaving.map((membership) => found(membership).userId);
    await commitDeparture(batch, { estateId, householdId, userIds, movedOut: true }, caller);
  });
