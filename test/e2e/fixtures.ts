import { local } from '../support/stack';
import { test as base, expect } from '@playwright/test';
import { closeApp, openApp } from '../support/browser';
import { newEstate } from '../support/estate';

export { expect };

// Refusals and lost connections are part of the tests, and the browser logs them as errors.
const expectedNoise = /Failed to load resource|@firebase\/firestore|WebSocket|cleardot\.gif/;

export const test = base.extend({
  estate: async ({}, use) => use(await newEstate()),

  /** `open(person, path, options)`. The test fails if that page throws or asks an outside host. */
  open: async ({ browser }, use) => {
    const [pages, faults] = [[], []];
    function prepare(page) {
      pages.push(page);
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (line) =>
          line.type() === 'error' && !expectedNoise.test(line.text()) && faults.push(line.text()),
      );
      // No outside name resolves here, so any such request fails, unless the page itself stops it.
      page.on('requestfailed', (request) => {
        const outside = /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url());
        if (outside && !/csp/i.test(request.failure().errorText)) faults.push(request.url());
      });
    }
    await use((person, path, options) =>
      openApp(browser, person?.phone, path, { ...options, prepare }),
    );
    await Promise.all(pages.map(closeApp));
    expect(faults).toEqual([]);
  },
});

/** Text on the screen in view. Screens further down the stack stay in the page, hidden. */
export const shown = (page, text) =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
export const see = (page, text, options?) => expect(shown(page, text)).toBeVisible(options);
export const button = (scope, name) => scope.getByRole('button', { name });
export const tap = (scope, name) => button(scope, name).first().click();
export const type = (scope, name, text) => scope.getByRole('textbox', { name }).fill(text);
export const dialog = (page) => page.getByRole('dialog').last();

/** Answers the picture sheet, which is already open, with files from the library. */
export async function choosePictures(page, ...buffers) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose from the library'),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })),
  );
}

/** Taps what opens the cashier, and there pays or cancels. */
export async function atCashier(page, opener, choice = 'Pay') {
  const [cashier] = await Promise.all([page.waitForEvent('popup'), tap(page, opener)]);
  await Promise.all([
    cashier.waitForEvent('close'),
    button(cashier, choice).click({ noWaitAfter: true }),
  ]);
}

/** Restarts the app with the backend out of reach. Its own files still load, as on a phone. */
export async function restartOffline(page) {
  const backend = (url) => url.port !== String(local.ports.app);
  await page.route(backend, (route) => route.abort());
  await page.reload();

  return async function reconnect() {
    await page.context().setOffline(true);
    await page.unroute(backend);
    await page.context().setOffline(false);
  };
}
