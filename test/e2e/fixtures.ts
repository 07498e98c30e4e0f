import { local, steer } from '../support/stack';
import { test as base, expect } from '@playwright/test';
import { closeApp, openApp } from '../support/browser';
import { newEstate } from '../support/estate';
import { doubleTap } from './rough/doubleTap';
import { loseAnswers, tapAndRetry } from './rough/lostAnswers';

export { expect };

// Refusals and lost connections are part of the tests, and the browser logs them as errors.
const expectedNoise = /Failed to load resource|@firebase\/firestore|WebSocket|cleardot\.gif/;
const isOutside = (url) => /^(http|ws)s?:\/\/(?!127\.0\.0\.1:)/.test(url);

const roughManners = {
  'double-tap': { press: doubleTap },
  'lost-answers': { press: tapAndRetry, prepare: loseAnswers },
};
const manner = roughManners[process.env.ROUGH] ?? { press: (control) => control.click() };

export const test = base.extend({
  estate: async ({}, use) => use(await newEstate()),

  /** `open(person, path, options)`. The test fails if that page throws or asks an outside host. */
  open: async ({ browser }, use) => {
    const [pages, faults] = [[], []];
    async function prepare(page) {
      pages.push(page);
      // The context also hears of the windows that a page opens, such as the cashier's.
      const context = page.context();
      context.on('weberror', (thrown) => faults.push(thrown.error().stack));
      page.on(
        'console',
        (line) =>
          line.type() === 'error' && !expectedNoise.test(line.text()) && faults.push(line.text()),
      );
      // No outside name resolves here, so any such request fails, unless the page itself stops it.
      context.on('requestfailed', (request) => {
        if (isOutside(request.url()) && !/csp/i.test(request.failure().errorText))
          faults.push(request.url());
      });
      page.on('websocket', (socket) => isOutside(socket.url()) && faults.push(socket.url()));
      await manner.prepare?.(page);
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
/** Every tap of a journey goes through this, which `ROUGH` can make a rough one. */
export const { press } = manner;
export const tap = (scope, name) => press(button(scope, name).first());
export const choose = (scope, name) => press(scope.getByRole('radio', { name }));
export const tick = (scope, name) => press(scope.getByRole('checkbox', { name }));
export const flip = (scope, name) => press(scope.getByRole('switch', { name }));
export const goTo = (page, name) => press(page.getByRole('tab', { name, exact: true }));
export const type = (scope, name, text) => scope.getByRole('textbox', { name }).fill(text);
export const dialog = (page) => page.getByRole('dialog').last();

export async function tapAndConfirm(page, name) {
  await tap(page, name);
  await tap(dialog(page), name);
}

export async function enterCode(page, phone, action) {
  await see(page, 'We sent a code');
  await type(page, '6-digit code', (await steer(`/inbox/${phone}`)).code);
  await tap(page, action);
}

/** Taps, and gives what the page then starts: a `download`, a `filechooser` or a `popup`. */
async function started(event, page, opener) {
  const [result] = await Promise.all([page.waitForEvent(event), tap(page, opener)]);
  return result;
}

export const downloaded = (page, opener) => started('download', page, opener);

export const chooseFiles = async (page, opener, files) =>
  (await started('filechooser', page, opener)).setFiles(files);

export const failOnce = (page, url) => page.route(url, (route) => route.abort(), { times: 1 });

/** Answers the picture sheet, which is already open, with files from the library. */
export const choosePictures = (page, ...buffers) =>
  chooseFiles(
    page,
    'Choose from the library',
    buffers.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })),
  );

/** Taps what opens the cashier, and there pays or cancels. */
export async function atCashier(page, opener, choice = 'Pay') {
  const cashier = await started('popup', page, opener);
  await Promise.all([
    cashier.waitForEvent('close'),
    button(cashier, choice).click({ noWaitAfter: true }),
  ]);
}

/** Restarts the app with the backend out of reach. Its own files still load, as on a phone. */
export async function restartOffline(page, path?) {
  const backend = (url) => url.port !== String(local.ports.app);
  await page.route(backend, (route) => route.abort());
  await (path ? page.goto(path) : page.reload());

  return async function reconnect() {
    await page.context().setOffline(true);
    await page.unroute(backend);
    await page.context().setOffline(false);
  };
}
