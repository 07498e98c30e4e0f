import { hourMs } from '../../domain/dates';
import { savedPlan, settlementInput } from '../support/billing';
import { issueBill } from '../support/bills';
import { estateRoom, reportMessage, send } from '../support/chat';
import { stored } from '../support/estate';
import { samplePicture } from '../support/files';
import { newCarPark } from '../support/parking';
import {
  button,
  choose,
  choosePictures,
  dialog,
  downloaded,
  expect,
  see,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

// These take a rough run to the operations and buttons that no journey needs.

async function withReason(page, opener, action = opener) {
  await tap(page, opener);
  await type(page, 'Reason', 'A mistake');
  await tap(dialog(page), action);
}

test('the office’s rarer errands with bills, households and chat', async ({ estate, open }) => {
  const [resident, neighbour] = [await estate.addResident(), await estate.addResident()];
  const settlement = await settlementInput(resident, [await issueBill(estate, resident)]);
  await estate.manager.at()('bills', 'settle', settlement);
  const page = await open(estate.manager, `/office/receipts/${settlement.settlementId}`);
  await withReason(page, 'Reverse this receipt', /^Reverse$/);
  await see(page, 'Reversed at');

  const { planId } = await savedPlan(estate);
  await page.goto(`/office/fee-plans/${planId}`);
  await tap(page, /^Edit/);
  await type(page, 'Title', 'Lift fee');
  await tap(page, 'Save');
  await see(page, 'Lift fee');
  await tap(page, /^Edit/);
  await tapAndConfirm(page, 'Delete the plan');
  await see(page, 'Plan deleted');

  for (const path of ['/office/bills-from-sheet', '/office/import-households']) {
    await page.goto(path);
    await downloaded(page, 'Get the template');
  }
  await page.goto('/office/arrears');
  await tap(page, 'Export');
  await downloaded(page, 'Save as xlsx');

  await page.goto(`/office/households/${resident.householdId}`);
  await tapAndConfirm(page, 'New code');
  await see(page, 'New invite code issued');
  await page.goto(`/office/households/${resident.householdId}/roster`);
  await type(page, 'Floor area', '90');
  await tap(page, 'Save');
  await expect
    .poll(() => stored(`roster/${resident.householdId}`))
    .toMatchObject({ areaCentiM2: 9000 });

  await reportMessage(resident, await send(neighbour, estateRoom(estate), { text: 'Hello all' }));
  await page.goto('/office/chat-reports');
  await tap(page, 'Hello all');
  await tap(page, 'Dismiss');
  await see(page, 'The report is dismissed');
});

test('the office’s rarer errands in the car park', async ({ estate, open }) => {
  const [carPark, resident] = [await newCarPark(estate), await estate.addResident()];
  await carPark.apply(resident, '京A11111');
  await carPark.register(resident, '京A22222');
  const page = await open(estate.manager, '/office/vehicles');
  await tap(page, '京A·11111');
  await withReason(page, 'Decline');
  await see(page, 'Vehicle declined');
  await choose(page, 'Approved');
  await tap(page, '京A·22222');
  await withReason(page, 'Remove vehicle');
  await see(page, 'Vehicle removed');

  await carPark.park(100, '京A33333');
  await carPark.park(300, '京A44444');
  await carPark.backfill('exit', '京A44444', Date.now() - hourMs);
  await page.goto('/office/parking');
  await tap(page, '京A·33333');
  await withReason(page, 'Let it out');
  await see(page, 'The car may leave');
  await choose(page, 'Left unpaid');
  await tap(page, '京A·44444');
  await withReason(page, 'Write the fee off');
  await see(page, 'Fee written off');

  await carPark.park(10, '京A66666');
  await page.goto('/office/gate');
  await tap(page, 'Unread plates');
  await type(page, 'Plate, or any 3', '666');
  await tap(page, 'Find');
  await tap(page, '京A·66666');
  await tap(page, 'Record its exit');
  await tap(dialog(page), 'Save');
  await expect
    .poll(() => carPark.staysOf('京A66666'))
    .toMatchObject([{ exitAt: expect.any(Number) }]);
  await carPark.driveOut('京A55555');
  await tap(page, 'Correct the plate');
  await type(dialog(page), 'Plate', '京A55556');
  await tap(dialog(page), 'Save');
  await see(page, 'Plate corrected');

  await page.goto('/office/car-park');
  await tap(page, 'East drive');
  await tap(page, 'Remove this gate');
  await see(page, 'Remove East drive?');
  await tap(dialog(page), 'Remove this gate');
  await see(page, 'Gate removed');
});

test('a resident’s rarer errands', async ({ estate, open }) => {
  const resident = await estate.addResident();
  const page = await open(resident, '/me/account');
  await tap(page, 'Change picture');
  await choosePictures(page, await samplePicture());
  await tap(page, 'Remove picture');
  await expect.poll(() => stored(`users/${resident.uid}`)).toMatchObject({ avatarId: null });

  await page.goto('/shop');
  await tap(page, 'My orders');
  await tap(page, 'My addresses');
  await tap(page, 'Add an address');
  await type(page, 'Address', '5 Canal Street');
  await tap(dialog(page), 'Save');
  await expect(button(page, 'Edit the address')).toHaveCount(1);
});
