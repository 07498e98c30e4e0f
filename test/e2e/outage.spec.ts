import { settled } from '../support/browser';
import { resolveStops, stopsByArea } from '../support/tour';
import { expect, restartOffline, see, test } from './fixtures';

const main = (page) => page.getByRole('main').last();
// Clocks and countdowns move on between two loads.
const wording = async (page) => (await main(page).innerText()).replace(/\d+/g, '#');

for (const [area, stops] of stopsByArea) {
  test(`${area} screens open offline, recover, and then match a reload`, async ({ open }) => {
    const pages = {};
    for (const { route, phone, path } of await resolveStops(stops, 'en')) {
      const page = (pages[phone] ??= await open({ phone }, 'about:blank'));
      const reconnect = await restartOffline(page, path);
      await see(page, 'You are offline');
      await expect
        .soft(main(page).getByRole('progressbar', { name: 'Loading' }), route)
        .toHaveCount(0);
      await page.screenshot({ path: `test-results/offline/${route}.png` });

      await reconnect();
      await expect
        .soft(main(page), route)
        .not.toContainText(/You are offline|did not load|cannot be reached/);
      await settled(page);
      await page.waitForTimeout(1000);
      const recovered = await wording(page);

      await page.reload();
      await settled(page);
      await expect.soft
        .poll(() => wording(page), { message: route, timeout: 8000 })
        .toBe(recovered);
    }
  });
}
