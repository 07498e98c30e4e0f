import type { Transaction } from 'firebase-admin/firestore';
import { withHome, withoutHome } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import {
  maxHomes,
  membershipIdOf,
  membershipStatuses,
  type Membership,
} from '../../../domain/households';
import { move } from '../../../domain/status';
import { accessOf } from '../accounts/store';
import { raiseNotice } from '../notices/raise';
import { found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { households, memberships } from './store';

type Households = Handlers<'households'>;

export const approve: Households['approve'] = (input, { uid, now, audit }) =>
  db.runTransaction(async (transaction) => {
    const { estateId, relation } = input;
    const ref = memberships.doc(input.membershipId);
    const { userId, householdId, building, unit, status } = foundIn(
      estateId,
      await transaction.get(ref),
    );
    if (userId === uid) refuse('ownApplication');
    if (status === 'active') return;
    const approved = { status: move(membershipStatuses, status, 'active'), relation };

    const [access, { historyFrom }] = await Promise.all([
      transaction.get(accessOf(userId)).then(found),
      transaction.get(households.doc(householdId)).then(found),
    ]);
    if (Object.keys(access.homes).length >= maxHomes) refuse('tooManyHomes', { max: maxHomes });

    const home = { householdId, estateId, building, unit, relation, since: now, historyFrom };
    transaction.update(ref, approved).set(accessOf(userId), withHome(access, home));
    const values = { building, unit };
    raiseNotice(transaction, { estateId, userId }, { kind: 'membershipApproved', values }, now);
    audit(transaction, { building, unit, userId });
  });

async function end(transaction: Transaction, membership: Membership, ended: Membership['ended']) {
  const access = found(await transaction.get(accessOf(membership.userId)));
  const status = move(membershipStatuses, membership.status, 'removed');
  transaction
    .update(memberships.doc(membership.id), { status, ended })
    .set(accessOf(membership.userId), withoutHome(access, membership.householdId));
}

const endings = {
  declined: { from: 'pending', kind: 'membershipDeclined' },
  removed: { from: 'active', kind: 'membershipRemoved' },
} as const;

const endByOffice =
  (how: keyof typeof endings): Households['decline' | 'removeMember'] =>
  ({ estateId, membershipId, reason }, { now, audit }) =>
    db.runTransaction(async (transaction) => {
      const { from, kind } = endings[how];
      const membership = foundIn(estateId, await transaction.get(memberships.doc(membershipId)));
      const { userId, building, unit, status } = membership;
      if (status === 'removed') return;
      // Declining from a stale list must not evict someone whom a colleague just approved.
      if (status !== from) refuse('statusChanged');

      await end(transaction, membership, { how, reason, at: now });
      const values = { building, unit, reason };
      raiseNotice(transaction, { estateId, userId }, { kind, values }, now);
      audit(transaction, { ...values, userId });
    });

export const decline = endByOffice('declined');
export const removeMember = endByOffice('removed');

/** Leaves a household, or withdraws the application to join it. */
export const leave: Households['leave'] = ({ householdId }, { uid, now }) =>
  db.runTransaction(async (transaction) => {
    const ref = memberships.doc(membershipIdOf(householdId, uid));
    const membership = found(await transaction.get(ref));
    if (membership.status === 'removed') return;
    await end(transaction, membership, { how: 'left', reason: '', at: now });
  });
