import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { randomId } from '../../functions/src/shared/ids';
import { stored } from './estate';

export const noticeInput = ({ estateId }, fields = {}) => ({
  estateId,
  noticeId: randomId(),
  to: 'estate',
  buildings: [],
  householdId: null,
  title: 'No water tomorrow',
  body: 'From 9:00 to 12:00.',
  ...fields,
});

export async function sendNotice(estate, fields?, at?) {
  const input = noticeInput(estate, fields);
  await estate.manager.at(at)('notices', 'send', input);
  return input;
}

/** The read mark that a phone would write for a stored notice. */
export async function markFor(path) {
  const { id, estateId, buildings, householdId, userId, sentAt } = await stored(path);
  return {
    noticeId: id,
    estateId,
    buildings,
    householdId,
    userId,
    sentAt,
    readAt: serverTimestamp(),
  };
}

export const readNotice = async ({ db, uid }, { noticeId }) =>
  setDoc(doc(db, `users/${uid}/noticeReads/${noticeId}`), await markFor(`notices/${noticeId}`));
