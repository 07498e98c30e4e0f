import { deskSize } from '../support/browser';
import { storedWhere } from '../support/estate';
import { samplePicture } from '../support/files';
import { local } from '../support/stack';
import { openTicket, saying } from '../support/tickets';
import { accessFaults } from './access';
import { breakCamera, showToCamera } from './camera';
import {
  button,
  choose,
  choosePictures,
  dialog,
  expect,
  failOnce,
  press,
  see,
  shown,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

test('a ticket with photos survives failures, and is answered, closed, rated and reopened', async ({
  estate,
  open,
}) => {
  const [resident, neighbour] = await Promise.all([estate.addResident(), estate.addResident()]);
  await openTicket(neighbour, { text: 'Waiting since morning' }, Date.now() - 60_000);
  const [page, office] = await Promise.all([
    open(resident, '/service/new?category=complaint'),
    open(estate.manager, '/office/tickets', { viewport: deskSize }),
  ]);
  await expect(page.getByRole('radio', { name: 'Complaint' })).toBeChecked();
  await type(page, 'What is the matter?', 'Rubbish on the stairs');

  const photo = await samplePicture();
  await failOnce(page, /\/files\?/);
  await tap(page, 'Add a photo');
  await choosePictures(page, photo);
  await see(page, 'The server cannot be reached');
  await tap(page, 'Submit');
  await see(page, 'An attachment has not been uploaded yet');
  await tap(page, 'Try again');
  await tap(page, 'Add a photo');
  await choosePictures(page, photo, photo, photo);
  await expect(page.locator('img[src$="/thumbnail"]')).toHaveCount(3);
  await expect(button(page, 'Add a photo')).toHaveCount(0);

  await failOnce(page, local.functionUrl('tickets'));
  await tap(page, 'Submit');
  await see(page, 'The server cannot be reached');
  await tap(page, 'Submit');
  await see(page, 'You will get a notice when the office answers');
  await tap(page, 'Photo 2 of 3');
  await tap(page, 'Next photo');
  await see(dialog(page), 'Photo 3 of 3');
  await tap(dialog(page), 'Close');

  const queue = button(office, /^Building 1/);
  await expect(queue).toHaveText([/Waiting since morning/, /Rubbish/]);
  await expect(office.getByLabel('Tickets, 2 new')).toBeVisible();
  await tap(office, 'Category');
  await choose(office, 'Complaint');
  await expect(queue).toHaveText([/Rubbish/]);
  await press(queue);
  await tap(office, /^Assign$/);
  await tap(dialog(office), 'Manager');
  await see(page, 'Handled by Manager');
  await type(office, 'Message', 'Cleared today');
  await tap(office, /^Send$/);
  await see(page, 'Cleared today');
  await see(page, 'The office answered your complaint');

  await failOnce(page, local.functionUrl('tickets'));
  await type(page, 'Message', 'Thank you');
  await tap(page, /^Send$/);
  await see(page, 'The server cannot be reached');
  await tap(page, /^Send$/);
  await see(office, 'Thank you');

  await tapAndConfirm(office, 'Close the ticket');
  await choose(page, '4 stars');
  await see(office, '4 stars');
  await tap(office, /^Back$/);
  await choose(office, /^Closed$/);
  await expect(queue).toHaveText([/Rubbish/]);
  await tap(page, 'Reopen');
  await choose(office, 'Mine');
  await expect(queue).toHaveText([/Rubbish.*New/]);
  await tapAndConfirm(page, 'Close the ticket');
  await see(page, 'Closed by the household');
});

test('a resident phones the office, which opens a ticket for them', async ({ estate, open }) => {
  const resident = await estate.addResident();
  const [page, office] = await Promise.all([
    open(resident, '/service'),
    open(estate.manager, '/office/new-ticket'),
  ]);
  await see(page, '9:00–17:00');
  await expect(button(page, 'Call the office')).toBeEnabled();

  await tap(office, 'Household');
  await tap(dialog(office), `Building 1, ${resident.unit}`);
  await type(office, 'What is the matter?', 'Phoned about the heating');
  await tap(office, 'Submit');
  await see(office, 'Noted by the office');

  const ticket = {
    estateId: estate.estateId,
    ticketId: (await storedWhere('tickets', 'estateId', estate.estateId))[0].id,
  };
  await estate.manager.at()('tickets', 'answer', saying(ticket, 'Try this.\n'.repeat(40)));
  await estate.manager.at()('tickets', 'answer', saying(ticket, 'Did it help?'));
  await tap(page, 'Phoned about the heating');
  await see(page, 'Noted by the office');
  await expect(shown(page, 'Did it help?')).toBeInViewport();
});

test('a photo is taken in the app and goes with the ticket', async ({ estate, open }) => {
  const page = await open(await estate.addResident(), '/service/new?category=repair');
  await showToCamera(page, await samplePicture());
  await type(page, 'What is the matter?', 'The tap drips');
  await tap(page, 'Add a photo');
  await tap(page, 'Take a photo');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await tap(page, 'Take it');
  await expect(page.locator('img[src$="/thumbnail"]')).toHaveCount(1);
  await tap(page, 'Submit');
  await see(page, 'You will get a notice when the office answers');

  const [{ photos }] = await storedWhere('tickets', 'estateId', estate.estateId);
  expect(photos).toMatchObject([{ width: 640, height: 640 }]);
});

for (const [state, errorName] of [
  ['missing', 'NotFoundError'],
  ['refused', 'NotAllowedError'],
]) {
  test(`a camera that is ${state} says so, and can be tried again`, async ({ estate, open }) => {
    const page = await open(await estate.addResident(), '/service/new?category=repair');
    await showToCamera(page, await samplePicture());
    const camera = await breakCamera(page, errorName);
    await tap(page, 'Add a photo');
    await tap(page, 'Take a photo');
    await see(page, 'It may be missing, blocked in the settings');
    await expect(button(page, 'Take it')).toHaveCount(0);
    expect(await accessFaults(page)).toEqual([]);

    await camera.mend();
    await tap(page, 'Try again');
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await tap(page, 'Take it');
    await expect(page.locator('img[src$="/thumbnail"]')).toHaveCount(1);
  });
}
