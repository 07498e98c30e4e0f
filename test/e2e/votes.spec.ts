import { readFile } from 'node:fs/promises';
import { dayMs, dayOf } from '../../domain/dates';
import { formatHash } from '../../domain/votes';
import { sha256 } from '../../functions/src/votes/chain';
import { ballotAt, headOf, rollOf } from '../../functions/src/votes/store';
import { stored, storedWhere } from '../support/estate';
import { local } from '../support/stack';
import { addVoters, castAs, closeOnTime, draftVote, openVote } from '../support/votes';
import {
  button,
  dialog,
  downloaded,
  expect,
  press,
  restartOffline,
  see,
  tap,
  tapAndConfirm,
  test,
  tick,
  type,
} from './fixtures';

const option = (page, name) => page.getByRole('radio', { name, exact: true });
const bar = (page, name) => page.getByRole('progressbar', { name });
const receiptOf = async ({ voteId }, { householdId }) =>
  (await stored(`votes/${voteId}/roll/${householdId}`)).receiptHash;

async function voteFor(page, name) {
  await press(option(page, name));
  await tap(page, 'Cast the ballot');
  await see(page, `Vote for “${name}”?`);
}
const confirm = (page) => tap(dialog(page), /^Vote$/);

test('acceptance 6: a second member’s ballot is refused, and the original receipt is shown', async ({
  estate,
  open,
}) => {
  const owner = await estate.addResident();
  const partner = await estate.addResident(owner, { relation: 'family' });
  const vote = await openVote(estate);
  const [first, second] = await Promise.all([open(owner), open(partner, `/votes/${vote.voteId}`)]);
  await voteFor(second, 'No');

  await tap(first, /Build a charging shelter.*Not voted/);
  await voteFor(first, 'Yes');
  await confirm(first);
  await see(first, 'Your household has voted');
  const receipt = formatHash(await receiptOf(vote, owner));
  await see(first, receipt);

  await confirm(second);
  await see(second, 'Your household has already voted');
  await see(second, receipt);
  expect((await closeOnTime(vote)).result.counts).toEqual([1, 0, 0]);

  await tap(first, 'Check my ballot');
  await see(first, 'Your ballot is counted under “Yes”');
  await tap(second, 'Check my ballot');
  await see(second, 'Your household’s ballot was counted');
  await see(second, 'Only the phone that cast it can check that');
});

test('acceptance 7: counts are hidden while a vote is open, and match the ballots after it closes', async ({
  estate,
  open,
}) => {
  await openVote(estate, { question: 'Before their time?' });
  const [resident, voters] = await Promise.all([estate.addResident(), addVoters(estate, 11)]);
  const vote = await openVote(estate);
  for (const [turn, voter] of voters.entries()) await castAs(voter, vote, turn < 7 ? 0 : 1);
  const page = await open(resident, `/votes/${vote.voteId}`);
  await see(page, 'Nobody sees the counts until the vote closes');
  await expect(page.getByRole('progressbar')).toHaveAccessibleName('Turnout: 11 of 12 households');

  const { result } = await closeOnTime(vote);
  for (const name of ['Yes: 7 ballots', 'No: 4 ballots', 'Abstain: 0 ballots'])
    await expect(bar(page, name)).toBeVisible();
  await see(page, 'Your household did not vote');

  await tap(page, 'Look up a receipt');
  for (const [receipt, answer] of [
    ['12345', 'A receipt is 64 digits'],
    [sha256('made up'), 'No ballot of this vote has this receipt'],
    [formatHash(await receiptOf(vote, voters[3])), 'This receipt is in the published record'],
  ]) {
    await type(page, 'Receipt', receipt);
    await tap(page, 'Look it up');
    await see(page, answer);
  }

  await page.goto('/votes');
  await see(page, 'Yes: 7');
  await tap(page, 'Before their time?');
  await see(page, 'only earlier members see whether your household voted');
  await page.goto('/postings');
  await tap(page, /Vote result.*Yes: 7 · No: 4/);
  await see(page, formatHash(result.recordHash));
  const download = await downloaded(page, 'Download the record');
  expect(sha256(await readFile(await download.path(), 'utf8'))).toBe(result.recordHash);
});

test('a ballot survives a dead network, a restart, a busy chain and a lost reply', async ({
  estate,
  open,
}) => {
  test.skip(process.env.ROUGH === 'lost-answers', 'It loses answers of its own.');
  const resident = await estate.addResident();
  const vote = await openVote(estate);
  const page = await open(resident, '/votes');
  const sent = [];
  let answer = (route) => route.abort();
  await page.route(local.functionUrl('votes'), (route) => {
    sent.push(route.request().postData());
    return answer(route);
  });
  await tap(page, /Build a charging shelter.*Not voted/);
  await voteFor(page, 'No');
  await confirm(page);
  await see(page, 'This ballot has no receipt yet');

  const reconnect = await restartOffline(page);
  await see(page, 'You are offline');
  await expect(option(page, 'No')).toBeChecked();
  await expect(option(page, 'Yes')).toBeDisabled();
  await expect(button(page, 'Send it again')).toBeDisabled();

  const busy = { error: { status: 'ABORTED', message: 'busy', details: { code: 'busy' } } };
  answer = (route) => {
    answer = (next) => next.fetch().then(() => next.abort());
    return route.fulfill({
      status: 409,
      json: busy,
      headers: { 'access-control-allow-origin': '*' },
    });
  };
  await reconnect();
  await tap(page, 'Send it again');
  await see(page, 'Your household has voted');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(new Set(sent).size, 'every try sends the same salt and choice').toBe(1);

  expect((await closeOnTime(vote)).result.counts).toEqual([0, 1, 0]);
  await tap(page, 'Check my ballot');
  await see(page, 'Your ballot is counted under “No”');
});

test('a voter’s phone notices a ballot that was rolled back, and a broken chain shows no result', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const vote = await openVote(estate);
  const { voteId } = vote;
  const headBefore = (await headOf(voteId).get()).data();
  const page = await open(resident, `/votes/${voteId}`);
  await voteFor(page, 'Yes');
  await confirm(page);
  await tap(page, 'Check my ballot');
  await see(page, 'Your household’s ballot is stored');

  await Promise.all([
    headOf(voteId).set(headBefore),
    ballotAt(voteId, 0).delete(),
    rollOf(voteId).doc(resident.householdId).delete(),
  ]);
  await page.reload();
  await see(page, 'The server no longer holds a ballot with this receipt');

  await headOf(voteId).delete();
  await closeOnTime(vote);
  await page.goto(`/votes/${voteId}`);
  await see(page, 'This vote has no result');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await tap(page, 'How voting is protected');
  await see(page, 'What it cannot prevent');
});

test('the office drafts, schedules, edits and opens a vote, and then can only watch', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident(await estate.addHousehold('3'));
  const page = await open(estate.manager, '/office/votes');
  await tap(page, 'Create a vote');
  await type(page, 'Question', 'Redo the lobby?');
  await tap(page, 'Add an option');
  for (const [index, text] of ['Now', 'now', 'Next year'].entries())
    await type(page, `Option ${index + 1}`, text);
  await tick(page, 'Building 3');
  await press(option(page, 'Owners only'));
  await press(option(page, 'At a set time'));
  await page.getByLabel('Opens, date').fill('2090-05-02');
  await tap(page, 'Save the draft');
  await see(page, 'This repeats an earlier option');
  await see(page, 'The vote must close after it opens');

  await tap(page, 'Remove option 2');
  await page.getByLabel('Closes, date').fill('2090-05-09');
  await tap(page, 'Save the draft');
  await tapAndConfirm(page, 'Schedule the vote');
  await see(page, 'Opens: 2 May 2090 09:00');

  await tap(page, 'Edit the draft');
  await press(option(page, 'When the office opens it'));
  await tap(page, 'Save the draft');
  await see(page, 'A vote can run for at most 180 days');
  await page.getByLabel('Closes, date').fill(dayOf(Date.now() + 7 * dayMs));
  await tap(page, 'Save the draft');
  await tapAndConfirm(page, 'Open the vote');
  await see(page, 'This vote cannot be changed');
  const [vote] = await storedWhere('votes', 'estateId', estate.estateId);
  expect(vote).toMatchObject({ options: ['Now', 'Next year'], buildings: ['3'], voters: 'owners' });

  await castAs(resident, { ...vote, voteId: vote.id });
  await expect(bar(page, 'Turnout: 1 of 1 household')).toBeVisible();
  await expect(button(page, /draft/)).toHaveCount(0);

  const draft = await draftVote(estate, { question: 'A mistake' });
  await tap(page, 'Back');
  await tap(page, 'A mistake');
  await tapAndConfirm(page, 'Delete the draft');
  await expect(button(page, 'Redo the lobby?')).toBeVisible();
  expect(await stored(`votes/${draft.voteId}`)).toBeUndefined();
});
