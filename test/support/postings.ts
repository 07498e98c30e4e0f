import { randomId } from '../../functions/src/shared/ids';

export const postingInput = ({ estateId }, fields = {}) => ({
  estateId,
  postingId: randomId(),
  category: 'accounts',
  title: 'Shared income',
  body: 'It came to ¥40,850.',
  fileIds: [],
  supersedesId: null,
  ...fields,
});

export async function publishPosting(estate, fields?) {
  const input = postingInput(estate, fields);
  await estate.manager.at()('postings', 'publish', input);
  return input.postingId;
}
