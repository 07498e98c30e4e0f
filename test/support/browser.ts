import { local } from './stack';
import { storageOf } from './signedIn';

export const phoneSize = { width: 390, height: 844 };
export const deskSize = { width: 1280, height: 800 };

/**
 * Tests click faster than anyone can read, and a busy machine stretches a double click. So a click
 * of its own is dated a second after the last, and the second of a pair just after the first.
 */
function paceClicks() {
  let at = 0;
  function date(event) {
    at += event.detail > 1 ? 120 : 1000;
    Object.defineProperty(event, 'timeStamp', { value: at });
  }
  addEventListener('click', date, true);
}

/** Opens the app in a fresh browser profile, signed in as the holder of `phone` if one is given. */
export async function openApp(
  browser,
  phone,
  path = '/',
  { largeText = false, prepare = undefined, ...options } = {},
) {
  const context = await browser.newContext({
    baseURL: local.appUrl,
    viewport: phoneSize,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    storageState: phone ? await storageOf(phone) : undefined,
    ...options,
  });
  await context.addInitScript((large) => {
    globalThis.withoutDevPanel = true;
    if (large && location.port)
      localStorage.setItem(
        'preferences',
        JSON.stringify({ state: { largeText: true }, version: 1 }),
      );
  }, largeText);
  await context.addInitScript(paceClicks);
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  return page;
}

/** Waits until a screen is drawn and none of it is still loading. */
export async function settled(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|加载中)$/ })
    .first()
    .waitFor({ state: 'detached' });
}

/** Leaves the page first, which ends its listeners in the emulator. */
export async function closeApp(page) {
  if (!page.isClosed()) await page.goto('about:blank');
  await page.context().close();
}
