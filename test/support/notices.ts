import { randomId } from '../../functions/src/shared/ids';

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
