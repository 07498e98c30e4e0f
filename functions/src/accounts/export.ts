import { Timestamp } from 'firebase-admin/firestore';
import { dayMs } from '../../../domain/dates';
import { spendAllowance } from '../shared/allowances';
import { fieldsOfAll, found } from '../shared/documents';
import { auditLog, type Handlers } from '../shared/operations';
import { users } from './store';

const downloads = [{ max: 10, perMs: dayMs }];

async function profileOf(uid: string) {
  const stored = await users.doc(uid).get();
  // The app records the acceptance of a new version with the server's own stamp.
  const at: unknown = stored.get('privacyAcceptedAt');
  return { ...found(stored), privacyAcceptedAt: at instanceof Timestamp ? at.toMillis() : at };
}

export const exportData: Handlers<'accounts'>['exportData'] = async (_, caller) => {
  const { uid, access, areas, now } = caller;
  await spendAllowance(`export-${uid}`, downloads, now);
  const [profile, actionsAsStaff, actionsOfStaff, ...byArea] = await Promise.all([
    profileOf(uid),
    // The details of these are about other people.
    fieldsOfAll(auditLog.where('actorId', '==', uid), 'estateId', 'action', 'at'),
    fieldsOfAll(auditLog.where('details.userId', '==', uid), 'estateId', 'action', 'at', 'details'),
    ...areas.map((area) => area.exportData?.(uid, caller)),
  ]);
  const own = { exportedAt: now, profile, access, actionsAsStaff, actionsOfStaff };
  return Object.assign(own, ...byArea);
};
