import { doorRecordLifeMs } from '../../../domain/doors';
import type { Context, Departure } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { doorEvents, passes } from './store';

const passesBy = (uid: string) => passes.where('issuerId', '==', uid);
const openingsBy = (uid: string) => doorEvents.where('userId', '==', uid);

// With no precondition, so a pass that is being scanned goes too.
const withdraw = (issued: ReturnType<typeof passesBy>) =>
  writeEach(issued, (writer, { ref }) => writer.delete(ref));

export async function forgetDoorRecords({ now }: Context) {
  const cutOff = now - doorRecordLifeMs;
  await Promise.all([
    deleteEach(doorEvents.where('at', '<', cutOff).select('at')),
    deleteEach(passes.where('createdAt', '<', cutOff).select('createdAt')),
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
