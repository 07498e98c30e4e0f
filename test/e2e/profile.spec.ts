import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { issueBill } from '../support/bills';
import { deskSize } from '../support/browser';
import { stored } from '../support/estate';
import { samplePicture } from '../support/files';
import { newPhone } from '../support/people';
import {
  button,
  choosePictures,
  dialog,
  downloaded,
  enterCode,
  expect,
  see,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

test('a resident changes their picture, nickname and number, downloads their data and leaves', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await estate.addResident(resident, { nickname: 'Granny', relation: 'family' });
  const page = await open(resident, '/me/account');

  await tap(page, 'Change picture');
  await choosePictures(page, await samplePicture());
  await expect(button(page, 'Remove picture')).toBeVisible();
  await tap(page, 'Change nickname');
  await type(page, 'Nickname', 'Robin');
  await tap(dialog(page), /^Save$/);

  const phone = newPhone();
  await tap(page, 'Change phone number');
  await type(page, 'Mobile number', phone);
  await tap(page, 'Send code');
  await enterCode(page, phone, 'Use this number');

  const download = await downloaded(page, 'Download my data');
  const archive = unzipSync(await readFile(await download.path()));
  const { profile, memberships } = JSON.parse(strFromU8(archive['data.json']));
  expect([profile.nickname, profile.phone, memberships[0].unit]).toEqual([
    'Robin',
    phone,
    resident.unit,
  ]);
  expect(Object.keys(archive)).toContain(`files/${profile.avatarId}.jpg`);

  await page.goto('/me');
  await tap(page, 'Members of');
  await see(page, 'Granny');
  await tapAndConfirm(page, 'Leave this household');
  await see(page, 'You have left');
  expect((await stored(`access/${resident.uid}`)).homes).toEqual({});
});

test('deleting the account signs every phone out and leaves nothing on them', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident);
  const [page, otherPhone] = await Promise.all([
    open(resident, '/me/account/delete'),
    open(resident),
  ]);
  await see(otherPhone, '¥80.00');

  await tap(page, 'Text me a code');
  await enterCode(page, resident.phone, 'Delete my account');
  await tap(dialog(page), 'Delete my account');
  await see(page, 'Your account was deleted');
  for (const each of [page, otherPhone]) {
    await expect(button(each, 'Accept and continue')).toBeVisible();
    await expect
      .poll(() => each.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`${resident.uid}|${resident.householdId}`));
  }
});

test('a new privacy statement is accepted again, and a screen that crashes offers a way back', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const page = await open(resident);
  await see(page, 'Nothing');
  await page.evaluate(() => {
    const session = JSON.parse(localStorage['user:session']);
    session.state.privacyVersion -= 1;
    localStorage['user:session'] = JSON.stringify(session);
  });
  const acceptedAt = async () => String((await stored(`users/${resident.uid}`)).privacyAcceptedAt);
  const earlier = await acceptedAt();
  await page.reload();
  await tap(page, 'Accept and continue');
  await expect.poll(acceptedAt).not.toBe(earlier);

  await page.route('**/tongyuan-households', (route) =>
    route.fulfill({ json: { result: 'no list' }, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.getByRole('tab', { name: /^Me$/ }).click();
  // React reports the crash on the console, which would fail any other test.
  page.removeAllListeners('console');
  await tap(page, 'Members of');
  await see(page, 'This screen stopped working');
  await tap(page, 'Back to Home');
  await expect(button(page, 'Switch household')).toBeVisible();
});

test('a clerk approves an application with the keyboard alone', async ({ estate, open }) => {
  const applicant = await estate.addApplicant(undefined, { nickname: 'Robin' });
  const page = await open(await estate.addStaff('clerk'), '/office', { viewport: deskSize });

  async function pressOn(control, key = 'Enter') {
    await control.waitFor();
    const isFocused = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 80 && !(await isFocused()); tabs++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }

  await pressOn(button(page.getByRole('navigation'), 'Approvals'));
  await pressOn(button(page, 'Applicant Robin').first());
  await pressOn(dialog(page).getByRole('radio', { name: 'Tenant' }));
  await pressOn(button(dialog(page), /^Approve$/));
  await expect
    .poll(() => stored(`memberships/${applicant.membershipId}`))
    .toMatchObject({ status: 'active', relation: 'tenant' });
});
