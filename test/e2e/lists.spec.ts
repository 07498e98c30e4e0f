import { db } from '../../functions/src/shared/firebase';
import { button, expect, test } from './fixtures';

/** The web build measures a view in a timer, which a busy machine delays. Here they all wait. */
function holdMeasuring() {
  const held = [];
  globalThis.measureNow = () => held.splice(0).forEach((measure) => measure());
  globalThis.ResizeObserver = class extends ResizeObserver {
    constructor(report) {
      super((entries) => {
        const { setTimeout } = globalThis;
        globalThis.setTimeout = (measure) => held.push(measure);
        report(entries);
        globalThis.setTimeout = setTimeout;
        entries.forEach(({ target }) => target.setAttribute('data-held', ''));
      });
    }
  };
}

test('a list may lose a row while the next is about to be measured', async ({ estate, open }) => {
  const first = await estate.addApplicant(undefined, { nickname: 'Ann' });
  await estate.addApplicant(undefined, { nickname: 'Bo' });
  const page = await open(estate.manager, 'about:blank');
  await page.addInitScript(holdMeasuring);
  await page.goto('/office/approvals');
  const rows = button(page, /Applicant/);
  await expect(rows).toHaveText([/Ann/, /Bo/]);
  await page.locator('[data-held]', { hasText: 'Applicant Bo', hasNotText: 'Ann' }).waitFor();

  await db.doc(`memberships/${first.membershipId}`).delete();
  await expect(rows).toHaveText([/Bo/]);
  await page.evaluate(() => globalThis.measureNow());
  await expect(rows).toHaveText([/Bo/]);
});
