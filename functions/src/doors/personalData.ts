import { doorRecordLifeMs } from '../../../domain/doors';
import { mostValuesInAFilter } from '../../../domain/filters';
import { notices } from '../notices/raise';
import type { Context, Departure } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { docsOf, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { doorEvents, passes } from './store';

const passesBy = (uid: string) => passes.where('issuerId', '==', uid);
const openingsBy = (uid: string) => doorEvents.where('userId', '==', uid);

// With no precondition, so a pass that is being scanned goes too.
const withdraw = (issued: ReturnType<typeof passesBy>) =>
  writeEach(issued, (writer, { ref }) => writer.delete(ref));

/** The notice of a visitor names the door and the time, just as the event does. */
async function forgetVisits(cutOff: number) {
  const old = notices.where('kind', '==', 'passUsed').where('sentAt', '<', cutOff).select('sentAt');
  for await (const page of pagesOf(old, mostValuesInAFilter)) {
    // A mark without its notice would hide an unread one from the count.
    const ids = page.map(({ id }) => id);
    const marks = await db.collectionGroup('noticeReads').where('noticeId', 'in', ids).get();
    const batch = db.batch();
    for (const { ref } of [...page, ...marks.docs]) batch.delete(ref);
    await batch.commit();
  }
}

export async function forgetDoorRecords({ now }: Context) {
  const cutOff = now - doorRecordLifeMs;
  await Promise.all([
    deleteEach(doorEvents.where('at', '<', cutOff).select('at')),
    deleteEach(passes.where('createdAt', '<', cutOff).select('createdAt')),
    forgetVisits(cutOff),
  ]);
}

export async function depart({ householdId, userIds }: Departure) {
  await Promise.all(
    userIds.map((uid) => withdraw(passesBy(uid).where('householdId', '==', householdId))),
  );
}

/** That a door opened stays on record, without the person or what the office wrote of them. */
export async function erase(uid: string) {
  await Promise.all([
    withdraw(passesBy(uid)),
    writeEach(openingsBy(uid), (writer, { ref }) =>
      writer.update(ref, { userId: null, reveals: [] }),
    ),
  ]);
}

export async function exportData(uid: string) {
  const [doorOpenings, issued] = await Promise.all([
    openingsBy(uid).get().then(docsOf),
    passesBy(uid).get().then(docsOf),
  ]);
  // A file that is passed around must open no door.
  return { doorOpenings, visitorPasses: issued.map(({ token, ...pass }) => pass) };
}
