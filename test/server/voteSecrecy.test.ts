import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { doc, getDocFromServer } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { receiptText, tagText } from '../../domain/ballots';
import { sha256 } from '../../functions/src/votes/chain';
import { isAllowed } from '../rules/table';
import { newEstate, stored, storedWhere } from '../support/estate';
import { fetchFile } from '../support/files';
import { addVoters, ballot, castAs, closeOnTime, openVote } from '../support/votes';
import { writtenBy } from '../support/writtenBy';
import { outcome } from './permissions';

const contentsOf = async (paths) => JSON.stringify(await Promise.all(paths.map(stored)));

/** Tries every run of 64 hex digits in sight as the salt of a receipt. Gives the choice, if any fits. */
function choiceBehind({ receiptHash, prevHash }, record, inSight) {
  for (const [, salt] of inSight.matchAll(/(?=([0-9a-f]{64}))/g)) {
    const found = record.tags.findIndex(
      (tags, optionIndex) =>
        tags.includes(sha256(tagText(salt, receiptHash))) ||
        sha256(receiptText(record.voteId, { optionIndex, salt }, prevHash)) === receiptHash,
    );
    if (found >= 0) return found;
  }
  return null;
}

let estate, voters, vote, first, byCasting, byClosing, recordText;
beforeAll(async () => {
  estate = await newEstate();
  voters = await addVoters(estate, 9);
  vote = await openVote(estate);
  byCasting = await writtenBy(async () => {
    first = await castAs(voters[0], vote, 1);
    for (const [turn, voter] of voters.slice(1).entries()) await castAs(voter, vote, turn % 2);
  });
  byClosing = await writtenBy(() => closeOnTime(vote));
  recordText = await (
    await fetchFile((await stored(`votes/${vote.voteId}`)).result.record.id)
  ).text();
});

test('someone who knows who voted first, and reads all that is published, cannot tell their choice', async () => {
  const record = JSON.parse(recordText);
  expect(record.receipts[0]).toBe(first.receipt.receiptHash);
  expect(Object.keys(record)).toEqual([
    'voteId',
    'question',
    'options',
    'opensAt',
    'closesAt',
    'receipts',
    'tags',
  ]);
  expect(record.tags).toEqual(record.tags.map((tags) => tags.toSorted()));

  expect(
    choiceBehind(first.receipt, record, recordText + (await contentsOf(byClosing))),
  ).toBeNull();
  expect(choiceBehind(first.receipt, record, first.choice.salt), 'but the voter can').toBe(1);
});

test('without the secret, the database holds no salt, and looks the same whatever was chosen', async () => {
  const everything = await contentsOf([...byCasting, ...byClosing]);
  expect(choiceBehind(first.receipt, JSON.parse(recordText), everything)).toBeNull();
  expect(voters.filter(({ uid }) => everything.includes(uid))).toEqual([]);

  const shapes = [];
  for (const optionIndex of [0, 1, 2]) {
    const other = await openVote(estate);
    const contents = await contentsOf(await writtenBy(() => castAs(voters[0], other, optionIndex)));
    shapes.push(contents.replace(/[0-9a-f]{16,}/g, ({ length }) => `${length} digits`));
  }
  expect(new Set(shapes).size).toBe(1);
});

test('a stored ballot names no household and no time', async () => {
  const fields = Object.keys(await stored(`votes/${vote.voteId}/ballots/00000000`));
  expect(fields.sort()).toEqual(['position', 'prevHash', 'receiptHash', 'sealed']);
});

test('of all that a ballot writes, with its write time, staff can read only the turnout', async () => {
  const readable = [];
  for (const path of byCasting) {
    if (await isAllowed(getDocFromServer(doc(estate.manager.db, path))))
      readable.push(await stored(path));
  }
  expect(readable).toEqual([{ id: 'now', ballots: 9, counts: null }]);
  const audited = await storedWhere('audit', 'estateId', estate.estateId);
  expect(new Set(audited.map(({ action }) => action))).toEqual(
    new Set(['votes.saveDraft', 'votes.open']),
  );
});

test('staff who enrol a friend in two flats get the same answers from one that voted and one that did not', async () => {
  const [voted, silent] = [await estate.addResident(), await estate.addResident()];
  const open = await openVote(estate);
  await castAs(voted, open, 1);
  for (const household of [voted, silent]) {
    const friend = await estate.addResident(household);
    for (const optionIndex of [0, 1, 2]) {
      const guess = ballot(open, household, optionIndex);
      expect(await outcome(estate.manager.at()('votes', 'cast', guess))).toBe('notAllowed');
      expect(await outcome(friend.at()('votes', 'cast', guess))).toBe('joinedLate');
    }
  }
});

test('the logs say nothing of a ballot, whether it is taken, refused or meets a fault', async () => {
  const [open, { uid, householdId }] = [await openVote(estate), voters[0]];
  const input = ballot(open, voters[0], 2);
  const { stdout, stderr } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'test/support/castAndLog.ts',
    JSON.stringify({ uid, input }),
  ]);
  expect((await stored(`votes/${open.voteId}/turnout/now`)).ballots).toBe(1);
  expect(stdout).toBe('');
  expect(stderr.match(/"severity"/g), 'only the fault is logged').toHaveLength(1);
  expect(stderr).not.toMatch(
    new RegExp([uid, householdId, input.salt, 'optionIndex', 'Abstain'].join('|')),
  );
});
