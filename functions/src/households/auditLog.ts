import { FieldPath } from 'firebase-admin/firestore';
import { teamLimits } from '../../../domain/team';
import { users } from '../accounts/store';
import { docsOf, existingOf } from '../shared/documents';
import { auditLog, type Handlers } from '../shared/operations';

/** Names are looked up rather than stored, so a deleted account leaves none behind. */
export const readAuditLog: Handlers<'households'>['auditLog'] = async ({
  estateId,
  actorId,
  after,
}) => {
  const ofEstate = auditLog.where('estateId', '==', estateId);
  const ordered = (actorId ? ofEstate.where('actorId', '==', actorId) : ofEstate)
    .orderBy('at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(teamLimits.auditPage + 1);
  const read = docsOf(await (after ? ordered.startAfter(after.at, after.id) : ordered).get());
  const page = read.slice(0, teamLimits.auditPage);

  const userIds = new Set(
    page.flatMap((entry) => [entry.actorId, String(entry.details.userId || entry.actorId)]),
  );
  const profiles = await existingOf(users, [...userIds]);
  const nameOf = (id: unknown) => profiles.get(String(id))?.data()?.nickname ?? null;
  return {
    entries: page.map((entry) => ({
      ...entry,
      actorName: nameOf(entry.actorId),
      personName: nameOf(entry.details.userId),
    })),
    hasMore: read.length > page.length,
  };
};
