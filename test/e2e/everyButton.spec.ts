import { closeApp, settled } from '../support/browser';
import { resolveStops, stopsByArea } from '../support/tour';
import { expect, test } from './fixtures';
import { doubleTap } from './rough/doubleTap';
import { callIn, isCall, ownWords } from './rough/reach';

const enabledButtons = (page) =>
  page.getByRole('button', { disabled: false }).and(page.locator('[aria-label]'));

/** The app's own buttons, and the first of those that are named after data. */
async function labelsOn(page) {
  // A chat's row is named last, after its peer and its newest message.
  await page.waitForTimeout(1000);
  const labels = await enabledButtons(page).evaluateAll((all) => all.map((each) => each.ariaLabel));
  const row = labels.find((label) => !ownWords.includes(label));
  return new Set(labels.filter((label) => label === row || ownWords.includes(label)));
}

/** All that a double tap sets off. Its calls stay unanswered, so the demo stays as it is. */
async function effectsOf(page, label) {
  const effects = [];
  await page.route(isCall, (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    effects.push(callIn(route.request()).name);
  });
  for (const event of ['popup', 'filechooser', 'download'])
    page.on(event, () => effects.push(event));
  const steps = () => page.evaluate(() => history.length);
  const before = await steps();

  await doubleTap(
    enabledButtons(page)
      .and(page.getByLabel(label, { exact: true }))
      .first(),
  );
  await page.waitForTimeout(300);
  const times = (count, effect) => Array(count).fill(effect);
  return [
    ...effects,
    ...times((await steps()) - before, 'screen'),
    ...times(await page.getByRole('dialog').count(), 'dialog'),
  ];
}

for (const [area, stops] of stopsByArea) {
  test(`no button on the ${area} screens acts twice on a double tap`, async ({ open }) => {
    for (const { route, phone, path } of await resolveStops(stops, 'en')) {
      async function onFreshScreen(work) {
        const page = await open({ phone }, path);
        await settled(page);
        return work(page).finally(() => closeApp(page));
      }
      for (const label of await onFreshScreen(labelsOn)) {
        const effects = await onFreshScreen((page) => effectsOf(page, label));
        expect.soft(effects, `${route}: ${label}`).toEqual([...new Set(effects)]);
      }
    }
  });
}
