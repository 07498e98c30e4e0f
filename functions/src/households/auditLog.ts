import { teamLimits } from '../../../domain/team';
import { users } from '../accounts/store';
import { existingOf, logPage } from '../shared/documents';
import { auditLog, type Handlers } from '../shared/operations';

/** Names are looked up rather than stored, so a deleted account leaves none behind. */
export const readAuditLog: Handlers<'households'>['auditLog'] = async ({
  estateId,
  actorId,
  after,
}) => {
  const ofEstate = auditLog.where('estateId', '==', estateId);
  const ofActor = actorId ? ofEstate.where('actorId', '==', actorId) : ofEstate;
  const { entries, hasMore } = await logPage(ofActor, teamLimits.auditPage, after);

  const userIds = new Set(
    entries.flatMap((entry) => [entry.actorId, String(entry.details.userId || entry.actorId)]),
  );
  const profiles = await existingOf(users, [...userIds]);
  const nameOf = (id: unknown) => profiles.get(String(id))?.data()?.nickname ?? null;
  return {
    entries: entries.map((entry) => ({
      ...entry,
      actorName: nameOf(entry.actorId),
      personName: nameOf(entry.details.userId),
    })),
    hasMore,
  };
};
