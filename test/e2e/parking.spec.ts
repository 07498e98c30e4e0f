import { hourMs, minuteMs, startOf } from '../../domain/dates';
import { exitLink } from '../../domain/parking';
import { inDays } from '../support/bills';
import { deskSize } from '../support/browser';
import { newCarPark } from '../support/parking';
import { local, steer } from '../support/stack';
import { accessFaults } from './access';
import { atCashier, button, choose, dialog, expect, flip, see, tap, test, type } from './fixtures';
import { printed } from './paperwork';

const drive = ({ estateId, gateId }, direction, plate) =>
  steer('/barrier/drive', { estateId, gateId, direction, plate });

const barrierLifts = ({ gateId }) =>
  expect.poll(async () => (await steer(`/barrier/displays/${gateId}`)).answer.lift).toBe(true);

test('acceptance 10: a stay from 09:00 to 10:40 costs 1,000 fen, and is paid in the app', async ({
  estate,
  open,
}) => {
  const [carPark, resident] = [await newCarPark(estate), await estate.addResident()];
  const { plate } = await carPark.register(resident, '京A12345');
  const nine = startOf(inDays(-1)) + 9 * hourMs;
  await carPark.backfill('entry', plate, nine);
  await carPark.backfill('exit', plate, nine + 100 * minuteMs);

  const page = await open(resident, '/');
  await tap(page, 'Parking fee ¥10.00');
  for (const fact of [/ 09:00$/, / 10:40$/, '1 h 40 min']) await see(page, fact);
  await atCashier(page, 'Pay ¥10.00');
  for (const fact of ['The payment service has confirmed it', '京A·12345', /^Parking fee$/])
    await see(page, fact);
  await tap(page, 'Done');
  await expect(button(page, 'Receipt')).toBeVisible();
  expect(await carPark.staysOf(plate)).toMatchObject([{ feeFen: 1000, status: 'paid' }]);
});

test('a resident’s car is added, approved, given a permit, paid for and removed', async ({
  estate,
  open,
}) => {
  const [carPark, resident] = [await newCarPark(estate), await estate.addResident()];
  const page = await open(resident, '/parking');
  await see(page, 'No vehicles yet');
  await tap(page, 'Add vehicle');
  await type(page, 'Plate', 'ａd·12345');
  await tap(page, 'Send for approval');
  await see(page, 'Type the whole plate');
  await tap(page, 'Province');
  await choose(page, '沪');
  await tap(page, 'Send for approval');
  await expect(button(page, /沪A·D12345.*Pending/)).toBeVisible();

  const office = await open(await estate.addStaff('clerk'), '/office/vehicles', {
    viewport: deskSize,
  });
  await tap(office, '沪A·D12345');
  await tap(dialog(office), 'Approve');
  await expect(button(page, /沪A·D12345.*Approved/)).toBeVisible();
  await choose(office, 'Approved');
  await office.getByRole('searchbox').fill('345');
  await tap(office.getByRole('main'), '沪A·D12345');
  await tap(office, 'Give a permit');
  await type(office, 'Price', '300');
  await tap(office, 'Give the permit and bill it');
  await see(page, 'Permit until');
  await tap(dialog(office), /^End$/);
  await see(office, 'End this permit now?');
  await tap(dialog(office), /^End$/);
  await see(page, 'Pays by the hour');

  await office.goto('/office/car-park');
  await type(office, 'Spaces', '２０');
  await tap(office, 'Save');
  await see(page, '20 spaces free');
  await tap(office, 'Add a gate');
  await type(office, 'Name of the gate', 'West drive');
  await tap(dialog(office), 'Save');
  await tap(office, 'West drive');
  await expect(office.getByRole('img', { name: 'Payment QR of West drive' })).toBeVisible();
  const sign = await printed(office, 'Print the exit’s sign');
  await expect(sign.locator('main')).toHaveText(/West drive.*First 30 min free/s);
  await expect(sign.locator('svg')).toBeVisible();

  const { plate } = await carPark.register(resident, '京B54321');
  await carPark.park(100, plate);
  await see(page, '19 spaces free');
  await atCashier(page, 'Pay ¥10.00');
  await tap(page, 'Done');
  await see(page, 'Paid. Leave by');
  expect(await drive(carPark, 'exit', plate)).toMatchObject({ lift: true });
  await expect(button(page, /京B·54321.*¥10.00.*Paid/)).toBeVisible();
  await see(page, '20 spaces free');

  await office.goto('/office/parking');
  await choose(office, 'Settled');
  await office.getByRole('searchbox').fill('999');
  await see(office, 'No match');
  await office.getByRole('searchbox').fill('b54');
  await tap(office, '京B·54321');
  await tap(office, 'Receipt');
  await see(office, 'The payment service has confirmed it');

  await tap(page, /沪A·D12345.*Approved/);
  await tap(page, 'Remove vehicle');
  await see(page, 'Remove 沪A·D12345?');
  await tap(dialog(page), 'Remove vehicle');
  await expect(button(page, /沪A·D12345.*Approved/)).toHaveCount(0);
});

test('the guard mends a misread plate, the visitor pays at the exit, and another is let out', async ({
  estate,
  open,
}) => {
  const carPark = await newCarPark(estate);
  await carPark.park(100, '苏E8B762');
  const guard = await open(await estate.addStaff('guard'), '/office/gate');
  await drive(carPark, 'exit', '苏E88762');
  await see(guard, 'No entry on record');
  await tap(guard, 'Let it out');
  await see(guard, 'correct the plate first');
  await tap(dialog(guard), 'Close');
  await type(guard, 'Plate, or any 3', '762');
  await tap(guard, 'Find');
  await tap(guard, '苏E·8B762');
  await tap(dialog(guard), 'Correct the plate');
  await type(dialog(guard), 'Plate', '苏E88762');
  await tap(dialog(guard), 'Save');
  await see(guard, 'Owes ¥10.00');
  await tap(guard, 'Payment QR');
  await expect(guard.getByRole('img', { name: 'Payment QR of East drive' })).toBeVisible();
  await guard.keyboard.press('Escape');

  const visitor = await open(null, exitLink(local.serverUrl, carPark.gateId));
  await visitor.getByLabel('Province').selectOption('苏');
  await type(visitor, 'Plate number', 'e88761');
  await tap(visitor, 'Show the fee');
  await see(visitor, 'No car with this plate is waiting');
  expect(await accessFaults(visitor)).toEqual([]);
  await type(visitor, 'Plate number', 'e88762');
  await tap(visitor, 'Show the fee');
  await see(visitor, '¥10.00');
  await tap(visitor, 'Pay');
  await see(visitor, 'Stand-in cashier');
  await tap(visitor, 'Pay');
  await see(visitor, 'The payment service has confirmed it');
  await barrierLifts(carPark);
  await see(guard, 'No car is waiting');

  await tap(guard, 'Record entry or exit');
  await type(dialog(guard), 'Plate', '浙A00120');
  await flip(guard, 'It passed earlier');
  await guard.getByLabel('Day', { exact: true }).fill(inDays(-1));
  await tap(dialog(guard), 'Save');
  await see(guard, '99 spaces free');
  expect(await drive(carPark, 'exit', '浙A00120')).toMatchObject({ dueFen: 3000 });
  await tap(guard, 'Let it out');
  await type(guard, 'Reason', 'Ambulance');
  await tap(dialog(guard), 'Let it out');
  await barrierLifts(carPark);
  await see(guard, '100 spaces free');
});
