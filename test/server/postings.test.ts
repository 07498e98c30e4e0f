import { beforeAll, expect, test } from 'vitest';
import { uploadAs } from '../../dev/demo/files';
import { runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { dayMs } from '../../domain/dates';
import { files } from '../../functions/src/files';
import { postings } from '../../functions/src/postings';
import { office } from '../support/cast';
import { newEstate, stored } from '../support/estate';
import { fetchFile, samplePdf, storedPicture } from '../support/files';
import { postingInput, publishPosting } from '../support/postings';
import { closeOnTime, openVote } from '../support/votes';
import { describePermissions, outcome } from './permissions';

describePermissions('postings', {
  publish: {
    allow: office,
    input: async ({ estate }) =>
      postingInput(estate, { supersedesId: await publishPosting(estate) }),
  },
});

let estate;
beforeAll(async () => {
  estate = await newEstate();
});

const publishing = (fields) => outcome(publishPosting(estate, fields));

test('a repeat is harmless, and cannot edit the posting or its attachments', async () => {
  const { id } = await storedPicture(estate.manager, 'posting');
  const input = postingInput(estate, { fileIds: [id] });
  await publishPosting(estate, input);
  const first = await stored(`postings/${input.postingId}`);

  expect(await publishing(input)).toBe('ok');
  expect(await publishing({ ...input, body: 'Another sum' })).toBe('alreadySaved');
  expect(await publishing({ ...input, fileIds: [] })).toBe('alreadySaved');
  expect(await stored(`postings/${input.postingId}`)).toEqual(first);
});

test('a correction and its original link to each other, and the original keeps its words', async () => {
  const supersedesId = await publishPosting(estate);
  const original = await stored(`postings/${supersedesId}`);
  const correctedById = await publishPosting(estate, { supersedesId, body: 'It was ¥42,650.' });

  expect(await stored(`postings/${supersedesId}`)).toEqual({ ...original, correctedById });
  expect(await stored(`postings/${correctedById}`)).toMatchObject({ supersedesId });
  expect(await publishing({ supersedesId })).toBe('alreadyCorrected');
  expect(await publishing({ supersedesId: correctedById })).toBe('ok');
});

test("the office can neither correct, forge nor pre-empt a vote's result", async () => {
  const vote = await openVote(estate);
  const resultId = `vote-${vote.voteId}`;
  expect(await publishing({ postingId: resultId })).toBe('invalidInput');
  await closeOnTime(vote);
  expect(await publishing({ supersedesId: resultId })).toBe('resultIsFinal');
  const copyId = await publishPosting(estate, {
    vote: (await stored(`postings/${resultId}`)).vote,
  });
  expect((await stored(`postings/${copyId}`)).vote).toBeNull();
});

test.each([
  [{ title: ' ' }, 'required'],
  [{ body: '字'.repeat(5001) }, 'tooLong'],
  [{ category: 'gossip' }, 'invalidInput'],
  [{ fileIds: ['0'.repeat(32)] }, 'fileGone'],
  [{ fileIds: Array(10).fill('0'.repeat(32)) }, 'tooManyFiles'],
  [{ supersedesId: 'nothing' }, 'notFound'],
])('bad input %# is refused', async (fields, code) => {
  expect(await publishing(fields)).toBe(code);
});

test("a posting and its attachments outlive its author's account, and carry nothing of them", async () => {
  const author = await estate.addStaff('clerk');
  const attached = [
    await storedPicture(author, 'posting'),
    await uploadAs(author.uid, 'posting', samplePdf, 'Accounts'),
  ];
  const input = postingInput(estate, { fileIds: attached.map(({ id }) => id) });
  await author.at()('postings', 'publish', input);
  const context = { ...runtime, now: Date.now() };
  expect(await postings.exportData(author.uid, context)).toMatchObject({
    postings: [{ id: input.postingId }],
  });

  await Promise.all([files, postings].map((area) => area.erase(author.uid, context)));
  await runJob('forgetFiles', Date.now() + 365 * dayMs);
  const posting = await stored(`postings/${input.postingId}`);
  expect(posting).toMatchObject({ body: input.body, attachments: attached });
  expect(JSON.stringify(posting)).not.toMatch(new RegExp(`${author.uid}|${author.nickname}`));
  for (const { id } of attached) expect((await fetchFile(id)).status).toBe(200);
});
