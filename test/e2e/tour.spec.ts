import { deskSize, settled } from '../support/browser';
import { resolveStops, stopsByArea } from '../support/tour';
import { accessFaults } from './access';
import { expect, test } from './fixtures';

const narrowAndLarge = { viewport: { width: 360, height: 740 }, largeText: true };
const looks = {
  'en-large': { ...narrowAndLarge, locale: 'en-GB', colorScheme: 'light' },
  'zh-large-dark': { ...narrowAndLarge, locale: 'zh-CN', colorScheme: 'dark' },
  // Two more for looking at, in test-results/screens.
  ...(process.env.ALL_LOOKS && {
    'zh-phone': { locale: 'zh-CN' },
    'en-desk': { locale: 'en-GB', viewport: deskSize },
  }),
};

/** Text that runs off the window or out of its own box. An ellipsis is on purpose. */
function clippedText() {
  return [
    ...document.querySelectorAll(
      '[dir="auto"]:not(input, textarea, [aria-hidden="true"], [aria-hidden="true"] *)',
    ),
  ]
    .filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      const spills =
        text.scrollWidth > text.clientWidth + 1 &&
        getComputedStyle(text).textOverflow !== 'ellipsis';
      return width > 0 && (left < -1 || right > innerWidth + 1 || spills);
    })
    .map((text) => text.textContent);
}

/** Opens a link in the running app, as the browser's Forward button would. */
async function follow(page, path) {
  const title = page.getByRole('heading', { level: 1 });
  await title.evaluate((leaving, link) => {
    leaving.dataset.left = '';
    history.pushState(null, '', link);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await title.and(page.locator(':not([data-left])')).waitFor();
}

for (const [area, stops] of stopsByArea) {
  for (const [name, look] of Object.entries(looks)) {
    test(`${area} screens open by link, pass axe and do not clip: ${name}`, async ({ open }) => {
      const pages = {};
      for (const { route, phone, path } of await resolveStops(stops, name.slice(0, 2))) {
        if (!pages[phone]) pages[phone] = await open({ phone }, path, look);
        // Starting the app afresh on every screen takes twice as long.
        else await (process.env.ALL_LOOKS ? pages[phone].goto(path) : follow(pages[phone], path));
        const page = pages[phone];
        await settled(page);

        expect.soft(await accessFaults(page), route).toEqual([]);
        expect.soft(await page.evaluate(clippedText), route).toEqual([]);
        expect
          .soft(
            await page.getByRole('heading', { name: /^(This did not load|加载失败)$/ }).count(),
            route,
          )
          .toBe(0);
        if (process.env.ALL_LOOKS)
          await page.screenshot({ path: `test-results/screens/${route}-${name}.png` });
      }
    });
  }
}
