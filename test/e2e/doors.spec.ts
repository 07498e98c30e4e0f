import { addDoor } from '../support/doors';
import { storedWhere } from '../support/estate';
import { local } from '../support/stack';
import { accessFaults } from './access';
import { showToCamera } from './camera';
import {
  button,
  choose,
  dialog,
  expect,
  goTo,
  restartOffline,
  see,
  tap,
  tapAndConfirm,
  test,
  tick,
  type,
} from './fixtures';

const autoOpen = (page) => page.getByRole('switch', { name: 'Auto open' });

test('acceptance 8: walking up opens the door from any screen, and once in 30 s', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await estate.addHousehold('2');
  const gate = await addDoor(estate, { buildings: ['1'] });
  const foreign = await addDoor(estate, { name: 'Building 2 lobby', buildings: ['2'] });
  const page = await open(resident, '/');
  await tap(page, /^Door$/);
  await see(page, 'East gate');
  await expect(page.getByText('Building 2 lobby')).toHaveCount(0);

  let requests = 0;
  page.on('request', (request) => request.url() === local.functionUrl('doors') && requests++);
  const walkUpTo = ({ beaconId }) => page.evaluate((id) => globalThis.walkUpTo(id), beaconId);
  await autoOpen(page).click();
  await see(page, 'No door is near');
  await goTo(page, 'Me');
  await see(page, 'Sign out');
  await Promise.all([walkUpTo(gate), walkUpTo(foreign), see(page, 'East gate is open')]);
  expect(await gate.events()).toMatchObject([
    { result: 'opened', method: 'auto', userId: resident.uid },
  ]);

  await goTo(page, 'Door');
  await Promise.all([walkUpTo(gate), see(page, 'East gate is near')]);
  expect(requests).toBe(1);

  await page.evaluate(() => globalThis.simulatedRadio.setState({ obstacle: 'bluetoothOff' }));
  await see(page, 'Bluetooth was off');
  await expect(autoOpen(page)).not.toBeChecked();
  await tap(page, 'Open East gate');
  await expect.poll(gate.openings).toHaveLength(2);
});

test('acceptance 9: an offline door says so and records no opening', async ({ estate, open }) => {
  const gate = await addDoor(estate);
  await gate.setController('offline');
  const page = await open(await estate.addResident(), '/door');
  await tap(page, 'Open East gate');
  await see(page, 'Door offline, try again or contact service');
  await expect(button(page, 'Contact service').first()).toBeVisible();
  await expect(button(page, 'Call the office on 0571 5550 0100')).toBeVisible();
  expect(await gate.events()).toMatchObject([{ result: 'offline', userId: null }]);

  await restartOffline(page);
  await expect(button(page, 'Open East gate')).toBeDisabled();
});

test("a pass goes from a resident to a visitor's browser and the guard's camera", async ({
  estate,
  open,
}) => {
  const gate = await addDoor(estate);
  const [host, guard] = await Promise.all([
    estate.addResident().then((resident) => open(resident, '/door')),
    estate.addStaff('guard').then((person) => open(person, '/me')),
  ]);
  await tap(host, 'New visitor pass');
  await type(host, 'Who it is for', 'Aunt Mei');
  await tap(host, 'Make the pass');
  await see(host, 'Choose at least one door');
  await tick(host, 'East gate');
  await tap(host, 'Make the pass');
  await host.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(host, 'Copy the link');
  await see(host, 'Copied');

  const visitor = await open(null, await host.evaluate(() => navigator.clipboard.readText()));
  await see(visitor, 'Opens: East gate');
  expect(await accessFaults(visitor)).toEqual([]);

  await showToCamera(guard, await visitor.getByRole('img').screenshot());
  await tap(guard, 'Staff console');
  await tap(guard, 'Scan a pass');
  await see(guard, 'Visiting Building 1, 101');
  await see(host, '1 use left');

  await tapAndConfirm(host, 'Revoke');
  await see(host, 'This pass was revoked.');
  await tap(guard, 'Scan the next pass');
  await see(guard, 'This pass was revoked.');
  await host.goto('/notices');
  await see(host, 'Your visitor opened East gate');

  await tap(dialog(guard), 'Close');
  await tap(guard, 'Open for a caller');
  await tap(guard, 'A delivery');
  await see(guard, 'East gate is open');
  expect(await gate.openings()).toHaveLength(2);
});

test('the office adds a door, and a resident sees that it looked up their opening', async ({
  estate,
  open,
}) => {
  const { estateId, manager } = estate;
  const resident = await estate.addResident();
  const office = await open(manager, '/office/doors');
  await tap(office, 'Add a door');
  await type(office, 'Name', 'Garden gate');
  await tick(office, 'Building 1');
  await type(office, 'Beacon ID', 'EDD1');
  await tap(office, 'Save');
  await see(office, 'A beacon ID is 32 characters');
  await type(office, 'Beacon ID', '0xEDD1EBEAC04E5DEFA017 ００００００００００0A');
  await tap(office, 'Save');
  await tap(office, /Garden gate.*Online/);

  await tap(office, 'Signal threshold');
  await office.getByRole('searchbox').fill('62');
  await choose(office, '−62 dBm');
  await tap(office, /^Save$/);
  const doors = () => storedWhere('doors', 'estateId', estateId);
  await expect
    .poll(doors)
    .toMatchObject([{ beaconId: 'edd1ebeac04e5defa01700000000000a', thresholdDbm: -62 }]);

  const [{ id: doorId }] = await doors();
  await resident.at()('doors', 'open', { estateId, doorId, requestId: doorId, method: 'manual' });
  await tap(office, /Garden gate.*Online/);
  await tap(office, 'Door events');
  await tap(office, /Garden gate.*Opened/);
  await type(office, 'Why do you need to know', 'A wallet was found');
  await tap(office, 'Show who it was');
  await see(office, 'Applicant Neighbour');

  await see(await open(resident, '/door/history'), /The office looked up.*A wallet was found/);
});
