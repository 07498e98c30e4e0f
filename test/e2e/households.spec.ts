import { noFacts } from '../../domain/roster';
import { db } from '../../functions/src/shared/firebase';
import { issueBill } from '../support/bills';
import { openTicket } from '../support/tickets';
import { button, choose, expect, see, tap, test } from './fixtures';

/** Notes every place that each button has had, after each change to the page. */
function trackButtons() {
  const places = (globalThis.places = {});
  new MutationObserver(() => {
    for (const each of document.querySelectorAll('[role=button][aria-label]')) {
      const { top, height } = each.getBoundingClientRect();
      const seen = (places[each.ariaLabel] ??= []);
      if (height > 0 && !seen.includes(top)) seen.push(top);
    }
  }).observe(document, { childList: true, subtree: true });
}

test("no button moves while a household's page loads", async ({ estate, open }) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident, 12_000);
  await openTicket(resident, { text: 'The tap drips' });
  const page = await open(estate.manager, 'about:blank');
  await page.addInitScript(trackButtons);
  await page.goto(`/office/households/${resident.householdId}`);
  for (const part of ['¥120.00', 'Applicant Neighbour', 'The tap drips']) await see(page, part);
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  const places = await page.evaluate(() => globalThis.places);
  expect(places).toHaveProperty(['New ticket']);
  expect(Object.entries(places).filter(([, tops]) => tops.length > 1)).toEqual([]);
});

test('the office finds a household by a name, a phone number or a unit', async ({
  estate,
  open,
}) => {
  const { manager, estateId } = estate;
  const ownedBy = async (ownerName, building, unit, ownerPhone = null) => {
    const home = await estate.addHousehold(building, unit);
    await manager.at()('households', 'editRoster', { ...home, ...noFacts, ownerName, ownerPhone });
    return home;
  };
  await ownedBy('王国栋', '3', '1202', '13800138000');
  const home = await ownedBy('Applicant Ann', '5', '801');
  await estate.addHousehold('5', 'A1');
  await estate.addResident(home, { nickname: 'Bo' });
  const applicant = await estate.addApplicant(await estate.addHousehold('3', '7'), {
    nickname: 'Cy',
  });
  const { membershipId } = await estate.addResident(undefined, { nickname: 'Gone' });
  await manager.at()('households', 'removeMember', { estateId, membershipId, reason: 'Left' });

  const page = await open(manager, '/office/households');
  async function expectFound(text, ...rows) {
    await page.getByRole('searchbox').fill(text);
    await expect(button(page, /^Building \d/)).toHaveText(rows);
  }
  await expectFound('王国栋', /3, 1202王国栋/);
  await expectFound('applicant b', /5, 801Applicant Bo/);
  await expectFound('a', /5, A1/, /5, 801Applicant Ann/, /3, 7Applicant Cy/);
  await expectFound('138 0013 8000', /3, 1202/);
  await expectFound(applicant.phone, /3, 7/);
  await tap(page, 'Building:');
  await choose(page, 'Building 5');
  await expectFound('Applicant', /5, 801/);
});

test('a common name is read a page at a time, owners first', async ({ estate, open }) => {
  const { estateId } = estate;
  const batch = db.batch();
  for (let number = 10; number < 35; number++) {
    const entry = { ...noFacts, estateId, building: '9', unit: `${number}` };
    batch.create(db.collection('roster').doc(), { ...entry, ownerName: `Applicant Z${number}` });
  }
  await batch.commit();
  await estate.addResident(undefined, { nickname: 'Ann' });

  const page = await open(estate.manager, '/office/households');
  await page.getByRole('searchbox').fill('Applicant');
  await see(page, 'Applicant Z10');
  await expect(button(page, 'Applicant Ann')).toHaveCount(0);
  await button(page, 'Show more').scrollIntoViewIfNeeded();
  await expect(button(page, 'Show more')).toHaveCount(0);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 3000);
  await see(page, 'Applicant Z34');
  await see(page, 'Applicant Ann');
});
