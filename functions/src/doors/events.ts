import { FieldValue } from 'firebase-admin/firestore';
import { doorRecordLifeMs, withoutName, type RevealedPerson } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { users } from '../accounts/store';
import { memberships } from '../households/store';
import { docsOf, foundIn, logPage } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { doorEvents } from './store';

type Doors = Handlers<'doors'>;

const pageSize = 30;

export const listEvents: Doors['listEvents'] = async ({ estateId, doorId, after }, { now }) => {
  const keptFrom = now - doorRecordLifeMs;
  if (after && after.at < keptFrom) return { events: [], hasMore: false };

  const ofEstate = doorEvents.where('estateId', '==', estateId);
  const ofDoor = doorId ? ofEstate.where('doorId', '==', doorId) : ofEstate;
  const { entries, hasMore } = await logPage(ofDoor.where('at', '>=', keptFrom), pageSize, after);
  return { events: entries.map(withoutName), hasMore };
};

/** Someone as the office knew them at the time. A guard who lives elsewhere has only a nickname. */
async function whoWas(userId: string, estateId: string, at: number): Promise<RevealedPerson> {
  const [user, all] = await Promise.all([
    users.doc(userId).get(),
    memberships.where('userId', '==', userId).where('estateId', '==', estateId).get().then(docsOf),
  ]);
  const held = all.filter(
    ({ status, createdAt, ended }) =>
      createdAt <= at &&
      (status === 'active' || (ended && ended.how !== 'declined' && ended.at >= at)),
  );
  return {
    name: held[0]?.applicantName ?? user.data()?.nickname ?? refuse('nobodyToReveal'),
    addresses: held.map(({ building, unit }) => ({ building, unit })),
  };
}

export const reveal: Doors['reveal'] = async ({ estateId, eventId, reason }, { now, audit }) => {
  const event = foundIn(estateId, await doorEvents.doc(eventId).get());
  if (event.at < now - doorRecordLifeMs) refuse('notFound');
  if (!event.userId || !withoutName(event).canReveal) refuse('nobodyToReveal');
  const person = await whoWas(event.userId, estateId, event.at);

  const reveals = FieldValue.arrayUnion({ at: now, reason });
  const batch = db.batch().update(doorEvents.doc(eventId), { reveals });
  // Without the person: the audit log outlasts the event, and has other readers.
  audit(batch, { door: event.doorName, reason });
  await batch.commit();
  return person;
};
