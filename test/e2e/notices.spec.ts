import { dayMs } from '../../domain/dates';
import { issueBill } from '../support/bills';
import { readNotice, sendNotice } from '../support/notices';
import { castAs, openVote } from '../support/votes';
import {
  atCashier,
  button,
  choose,
  dialog,
  expect,
  see,
  tap,
  tapAndConfirm,
  test,
  tick,
  type,
} from './fixtures';

test('a notice reaches its buildings and is counted as read; a newcomer can mark all as read', async ({
  estate,
  open,
}) => {
  await sendNotice(estate, { title: 'Before their time' }, Date.now() - 400 * dayMs);
  const resident = await estate.addResident(await estate.addHousehold('2'));
  await estate.addResident();
  await sendNotice(estate, { title: 'For another building', to: 'buildings', buildings: ['1'] });
  await openVote(estate);
  const [page, office] = await Promise.all([
    open(resident),
    open(estate.manager, '/office/notices'),
  ]);

  await tap(office, 'Send a notice');
  await choose(office, 'Chosen buildings');
  await type(office, 'Title', 'Lift repairs');
  await type(office, 'Message', 'Please take the stairs.');
  await tap(office, /^Send$/);
  await see(office, 'Choose at least one building');
  await tick(office, 'Building 2');
  await tap(office, /^Send$/);
  await see(dialog(office), 'To: Building 2');
  await tap(dialog(office), 'Send');
  await see(office, 'Read by 0 residents');

  await tap(page, 'Notices, 3 new');
  await expect(button(page, 'Before their time')).not.toContainText('Unread');
  await expect(button(page, 'For another building')).toHaveCount(0);
  await tap(page, /Lift repairs.*Unread/);
  await see(page, 'Please take the stairs.');
  await tap(page, 'Back');
  await tap(page, 'Mark all as read');
  await expect(button(page, /Unread|Mark all as read/)).toHaveCount(0);
  await tap(office, 'Count again');
  await see(office, 'Read by 1 resident');

  // More than a page of them, all in view, are then read on another phone.
  const parcel = { title: 'A parcel', to: 'household', householdId: resident.householdId };
  const parcels = [];
  await tap(page, 'Back');
  while (parcels.length < 14) parcels.push(await sendNotice(estate, parcel));
  await page.setViewportSize({ width: 390, height: 2400 });
  await tap(page, 'Notices, 14 new');
  await expect(button(page, /Unread/)).toHaveCount(14);
  await Promise.all(parcels.map((notice) => readNotice(resident, notice)));
  await expect(button(page, /Unread/)).toHaveCount(0);

  await tap(page, 'New vote: Build a charging shelter?');
  await tap(page, 'Go to the vote');
  await expect(button(page, 'Cast the ballot')).toBeVisible();
});

const alertsOn = (page) =>
  expect.poll(() =>
    page.evaluate(() =>
      [...new Set(globalThis.listedAlerts().alerts.map(({ title }) => title))].sort(),
    ),
  );

test('alerts are set for bills and votes, and go once paid, cast, signed out or moved out', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const partner = await estate.addResident(resident);
  for (const title of ['Lifts', 'Water']) await issueBill(estate, resident, 8000, { title });
  // Votes that close first, and that the household has cast, must not hide the one that it has not.
  for (const question of ['One?', 'Two?', 'Three?'])
    await castAs(resident, await openVote(estate, { question }));
  const vote = await openVote(estate, { question: 'Shelter?' });
  const [page, other] = await Promise.all([open(resident), open(partner, '/me')]);
  await alertsOn(page).toEqual(['Lifts', 'Shelter?', 'Water']);
  await expect(button(page, /Shelter.*Not voted/)).toBeVisible();

  await page.evaluate(() => {
    const { alerts, open: tapAlert } = globalThis.listedAlerts();
    tapAlert(alerts.find(({ title }) => title === 'Water'));
  });
  await atCashier(page, 'Pay ¥80.00');
  await alertsOn(page).toEqual(['Lifts', 'Shelter?']);
  await castAs(partner, vote);
  await alertsOn(page).toEqual(['Lifts']);
  await estate.manager.at()('households', 'removeMember', { ...resident.approval, reason: '' });
  await alertsOn(page).toEqual([]);

  await alertsOn(other).toEqual(['Lifts']);
  await tapAndConfirm(other, 'Sign out');
  await alertsOn(other).toEqual([]);
});
