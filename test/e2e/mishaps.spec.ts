import { toBuffer } from 'qrcode';
import { addDoor, issuePass } from '../support/doors';
import { stored, storedWhere } from '../support/estate';
import { local } from '../support/stack';
import { showToCamera } from './camera';
import { button, dialog, expect, see, tap, test, type } from './fixtures';
import { doubleTap } from './rough/doubleTap';
import { callIn } from './rough/reach';

const title = (page) => page.getByRole('heading', { level: 1 });

test('the second tap of a double tap neither closes, confirms nor goes further back', async ({
  estate,
  open,
}) => {
  const applicant = await estate.addApplicant(undefined, { nickname: 'Robin' });
  const page = await open(estate.manager, '/office');

  await doubleTap(button(page, /^Approvals/));
  await doubleTap(button(page, 'Applicant Robin'));
  // The button that confirms comes up exactly where this one was.
  await doubleTap(button(dialog(page), 'Decline'));
  await type(page, 'Reason', 'Not on the lease');
  await doubleTap(button(dialog(page), 'Decline'));
  await see(page, 'Nobody is waiting');
  expect((await stored(`memberships/${applicant.membershipId}`)).ended.reason).toBe(
    'Not on the lease',
  );

  await doubleTap(button(page, /^Back$/));
  await expect(page).toHaveURL('/office');
});

test('a reload asks about typed text, and a late answer leaves the next screen alone', async ({
  estate,
  open,
}) => {
  const page = await open(await estate.addResident(), '/service/new');
  await page.getByRole('textbox').click();
  await type(page, 'What is the matter?', 'The lift is stuck');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  const held = new Promise((hold) => page.route(local.functionUrl('tickets'), hold));
  await tap(page, 'Submit');
  await tap(page, 'Back');
  await tap(dialog(page), 'Leave');
  await expect(page).toHaveURL('/');
  await (await held).continue();
  await see(page, 'The office has your ticket');
  await expect(title(page)).toContainText(estate.name);
  expect(await storedWhere('tickets', 'estateId', estate.estateId)).toMatchObject([
    { text: 'The lift is stuck' },
  ]);
});

test('a direct write that the network cuts off says so, and keeps what was typed', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const page = await open(resident, '/me/account');
  await tap(page, 'Change nickname');
  await type(page, 'Nickname', 'Robin');
  await page.route(/Firestore\/Write/, (route) => route.abort());
  await tap(dialog(page), /^Save$/);
  await page.context().setOffline(true);
  await see(page, 'The server cannot be reached');

  await page.unrouteAll();
  await page.context().setOffline(false);
  await tap(dialog(page), /^Save$/);
  await see(page, /^Saved$/);
  expect((await stored(`users/${resident.uid}`)).nickname).toBe('Robin');
});

test('a pass that is scanned again after a lost answer opens the door once', async ({
  estate,
  open,
}) => {
  const gate = await addDoor(estate);
  const pass = await issuePass(await estate.addResident(), gate, { uses: 1 });
  const page = await open(await estate.addStaff('guard'), 'about:blank');
  await showToCamera(page, await toBuffer(pass.code));
  await page.goto('/office/gate');

  let lost = false;
  await page.route(local.functionUrl('doors'), (route) => {
    if (lost || callIn(route.request()).name !== 'doors.scanPass') return route.continue();
    lost = true;
    return route.fetch().then(() => route.abort());
  });
  await tap(page, 'Scan a pass');
  await see(page, 'No answer');
  await tap(page, 'Scan the next pass');
  await see(page, 'Visiting Building 1, 101');
  expect(await gate.openings()).toHaveLength(1);
});
