import { expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { issueBill, payAll } from '../support/bills';
import { newEstate, stored } from '../support/estate';
import { local } from '../support/stack';

async function owingHousehold() {
  const estate = await newEstate();
  const resident = await estate.addResident(undefined, { nickname: 'Lin' });
  await issueBill(estate, resident, 123_450);
  const url = `${local.serverUrl}/pay/${(await stored(`households/${resident.householdId}`)).payQrToken}`;
  const headers = { 'accept-language': 'en-GB,en;q=0.9' };
  const pay = (shownFen) =>
    fetch(url, {
      method: 'POST',
      headers,
      redirect: 'manual',
      body: new URLSearchParams({ paymentId: randomId(), shownFen }),
    });
  return { estate, resident, url, pay, show: () => fetch(url, { headers }) };
}

test('it shows the estate, the unit and the total, as text, and no person', async () => {
  const { estate, resident, show } = await owingHousehold();
  await db.doc(`estates/${estate.estateId}`).update({ name: '<b>Oak</b>' });
  const page = await (await show()).text();
  for (const shown of ['&lt;b&gt;Oak', `Building 1, ${resident.unit}`, '¥1,234.50'])
    expect(page).toContain(shown);
  for (const hidden of ['<b>', 'Lin', resident.phone.slice(3), resident.uid])
    expect(page).not.toContain(hidden);
});

test('it is in Chinese for a Chinese browser', async () => {
  const { url } = await owingHousehold();
  expect(
    await (await fetch(url, { headers: { 'accept-language': 'zh-CN,en;q=0.8' } })).text(),
  ).toContain('去支付');
});

test('a total that is out of date is refused', async () => {
  const { pay } = await owingHousehold();
  expect(await (await pay('1')).text()).toContain('The total has just changed');
  expect((await pay('123450')).headers.get('location')).toContain('/cashier/');
});

test('rotating the token kills the old code at once', async () => {
  const { estate, resident, show, pay } = await owingHousehold();
  await estate.manager.call('households', 'rotatePayQr', {
    estateId: estate.estateId,
    householdId: resident.householdId,
  });
  for (const response of [await show(), await pay('123450')])
    expect(await response.text()).toContain('no longer in use');
});

test("a household's id with any other secret shows nothing", async () => {
  const { resident } = await owingHousehold();
  for (const token of [resident.householdId, resident.householdId + randomId()])
    await expect(resident.call('bills', 'readQr', { token })).rejects.toThrow('qrRetired');
});

test('a code that was printed under release 0.1.0 still pays', async () => {
  const { resident } = await owingHousehold();
  const token = randomId();
  await db.doc(`households/${resident.householdId}`).update({ payQrToken: token });
  const attempt = { token, paymentId: randomId(), shownFen: 123_450 };
  expect((await resident.call('bills', 'payQr', attempt)).cashierUrl).toContain('/cashier/');
});

test('one code starts at most thirty payments an hour', async () => {
  const { pay } = await owingHousehold();
  for (let started = 0; started < 30; started++) expect((await pay('123450')).status).toBe(303);
  expect((await pay('123450')).status).toBe(429);
});

test('the result page neither shows nor ends a payment that was made in the app', async () => {
  const { resident } = await owingHousehold();
  const { paymentId } = await payAll(resident, 123_450);
  expect((await fetch(`${local.serverUrl}/payments/${paymentId}`)).status).toBe(404);
  expect((await stored(`payments/${paymentId}`)).status).toBe('created');
});
