import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { withHome, type Access } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import {
  maxHomes,
  membershipStatuses,
  type Membership,
  type Relation,
} from '../../../domain/households';
import { rosterLimits } from '../../../domain/roster';
import { move } from '../../../domain/status';
import { accesses } from '../accounts/store';
import { raiseNotice } from '../notices/raise';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { existingOf, found, foundIn, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';
import { households, memberships, roster } from './store';

type Households = Handlers<'households'>;
type Application = DocumentSnapshot<Membership>;

/** Admits applicants in one commit, and counts them. Whoever has too many homes is left waiting. */
async function admit(applications: Application[], relation: Relation, { now, audit }: Caller) {
  const [accounts, homes] = await Promise.all([
    existingOf(
      accesses,
      applications.map((each) => found(each).userId),
    ),
    existingOf(
      households,
      applications.map((each) => found(each).householdId),
    ),
  ]);
  const batch = db.batch();
  // One owner may be admitted to several flats at once.
  const granted = new Map<string, Access>();
  let count = 0;

  for (const application of applications) {
    const { userId, householdId, estateId, building, unit, status } = found(application);
    const access = granted.get(userId) ?? accounts.get(userId)?.data();
    if (!access || Object.keys(access.homes).length >= maxHomes) continue;
    const { historyFrom } = homes.get(householdId)?.data() ?? refuse('notFound');
    const home = { householdId, estateId, building, unit, relation, since: now, historyFrom };
    granted.set(userId, withHome(access, home));
    writeIfUnchanged(batch, application, {
      status: move(membershipStatuses, status, 'active'),
      relation,
      ended: null,
    });
    const values = { building, unit };
    raiseNotice(batch, { estateId, userId }, { kind: 'membershipApproved', values }, now);
    audit(batch, { ...values, userId });
    count++;
  }
  if (count === 0) return count;

  for (const [userId, account] of accounts)
    writeIfUnchanged(batch, account, granted.get(userId) ?? found(account));
  // A move-out at this very moment must not leave the newcomer with the last residents' history.
  for (const home of homes.values()) writeIfUnchanged(batch, home, { id: home.id });
  await batch.commit();
  return count;
}

export const approve: Households['approve'] = ({ estateId, membershipId, relation }, caller) =>
  retryOnConflict(async () => {
    const application = await memberships.doc(membershipId).get();
    const { userId, status } = foundIn(estateId, application);
    if (userId === caller.uid) refuse('ownApplication');
    if (status === 'active') return;
    if (!(await admit([application], relation, caller))) refuse('tooManyHomes', { max: maxHomes });
  });

/** Those who applied with the number that the roster has for that flat's owner. */
async function matching(applications: Application[], approverId: string) {
  const entries = await existingOf(
    roster,
    applications.map((each) => found(each).householdId),
  );
  return applications.filter((application) => {
    const { householdId, phone, status, userId, ended } = found(application);
    const isOwner = entries.get(householdId)?.data()?.ownerPhone === phone;
    // The roster may still name a seller, so whoever the office has sent away is decided singly.
    const sentAway = ended && ended.how !== 'left';
    return isOwner && !sentAway && status === 'pending' && userId !== approverId;
  });
}

export const rosterMatches: Households['rosterMatches'] = async ({ estateId }, { uid }) => {
  const waiting = memberships
    .where('estateId', '==', estateId)
    .where('status', '==', 'pending')
    .orderBy('createdAt');
  const matches: Membership[] = [];
  for await (const page of pagesOf(waiting, 200)) {
    matches.push(...(await matching(page, uid)).map(found));
    if (matches.length >= rosterLimits.approvedTogether) break;
  }
  return matches.slice(0, rosterLimits.approvedTogether);
};

export const approveMatches: Households['approveMatches'] = ({ estateId, membershipIds }, caller) =>
  retryOnConflict(async () => {
    const named = [...(await existingOf(memberships, membershipIds)).values()];
    for (const application of named) foundIn(estateId, application);
    return { count: await admit(await matching(named, caller.uid), 'owner', caller) };
  });
