import { expect } from '@playwright/test';
import { db } from '../../../functions/src/shared/firebase';
import { callIn, isCall, noteReach } from './reach';

// Nobody waits for these: the app asks again by itself, or does without.
const unattended =
  /^(accounts\.refreshClaims|bills\.advanceRun|doors\.check|households\.rosterMatches|payments\.check|votes\.findReceipt)$/;
// A second tap opens the door again, since it may have locked meanwhile.
const askedAnew = /^doors\.open/;
// A repeat is told that the text was sent or the account or car is gone, or is audited again.
const deliveredOnce =
  /^(accounts\.(sendCode|deleteAccount)|households\.editEstate|parking\.letWaitingCarOut)$/;
// A repeat says that nothing was left to do, where a journey expects the first try's count.
const countsItsWork = /^(bills\.remind|households\.approveMatches)$/;
// The run's screen goes on writing bills meanwhile.
const startsWork = /^bills\.(start|void)Run$/;
// These fail on another screen than the one that asked.
const retryButtons = {
  'doors.scanPass': 'Scan the next pass',
  'households.importRoster': 'Go on importing',
  'shop.payOrder': /^Pay ¥/,
};

async function documentCounts() {
  const mayGrow = ['allowances', 'audit', 'followUps'];
  const collections = (await db.listCollections()).filter(({ id }) => !mayGrow.includes(id));
  const counts = collections.map(async (each) => [
    each.id,
    (await each.count().get()).data().count,
  ]);
  return Object.fromEntries(await Promise.all(counts));
}

/** Lets the server carry out the first try, and then the second, which must add nothing to it. */
async function deliverBoth(first, route, { journeyWaits }) {
  const { name, input } = callIn(first);
  if (askedAnew.test(name)) return route.continue();

  const { request } = first.frame().page().context();
  const lost = await request.post(first.url(), {
    data: first.postData(),
    headers: first.headers(),
  });
  if (!lost.ok() || deliveredOnce.test(name)) return route.fulfill({ response: lost });

  const before = journeyWaits && !startsWork.test(name) && (await documentCounts());
  const again = await route.fetch();
  expect.soft(callIn(route.request()).input, `${name} is sent as it was`).toEqual(input);
  expect.soft((await again.json()).error, `${name} takes a repeat`).toBeUndefined();
  if (before) expect.soft(await documentCounts(), `${name} adds nothing twice`).toEqual(before);
  await route.fulfill({ response: countsItsWork.test(name) ? lost : again });
}

const lines = new WeakMap();

/**
 * Fails each operation's first call, and delivers it just before its retry. The server so sees an
 * answer that was lost, while no listener has yet taken the button away from under the finger. A
 * call that no tap made is only delivered twice.
 */
export async function loseAnswers(page) {
  const line = { tapping: false, cut: null, retried: null, lastTapped: null };
  const seen = new Set();
  lines.set(page, line);

  await page.context().route(isCall, (route) => {
    const request = route.request();
    const { name } = callIn(request);
    if (line.cut && callIn(line.cut).name === name) {
      line.retried = deliverBoth(line.cut, route, { journeyWaits: true });
      line.cut = null;
      return line.retried;
    }
    if (seen.has(name)) return route.continue();
    seen.add(name);
    noteReach('called', name);
    if (line.tapping && !line.cut && !unattended.test(name)) {
      line.cut = request;
      return route.abort();
    }
    // The journey may leave the page meanwhile.
    return deliverBoth(request, route, { journeyWaits: false }).catch(() => {});
  });
}

/** Taps, and if that made a call which failed, sees the failure and tries again as a person would. */
export async function tapAndRetry(control) {
  const page = control.page();
  const line = lines.get(page);
  if (!line) return control.click();

  const opener = line.lastTapped;
  line.lastTapped = await control.elementHandle();
  const dialogs = page.locator('[aria-modal]');
  const dialogsBefore = await dialogs.count();
  line.tapping = true;
  await control.click();
  await page.waitForTimeout(400);
  line.tapping = false;

  if (line.cut) {
    const { name } = callIn(line.cut);
    const failure = page.getByText('The server cannot be reached').filter({ visible: true });
    const shows = async () =>
      (await failure.count()) > 0 && (await page.locator('[aria-busy=true]').count()) === 0;
    // A ballot is sent again with no tap.
    await expect.poll(() => !line.cut || shows(), `${name} shows its failure`).toBe(true);

    const tryAgain = page.getByRole('button', { name: retryButtons[name] ?? 'Try again' });
    if (!line.cut) return line.retried;
    if (await tryAgain.isVisible()) await tryAgain.click();
    else {
      // The button of a question has gone with it, so the question is asked again.
      if ((await dialogs.count()) < dialogsBefore) {
        await opener.click();
        // Until it has opened, a sheet under it passes for the question.
        await page.waitForTimeout(400);
      }
      await expect(dialogs).toHaveCount(dialogsBefore);
      await control.click();
    }
    await expect.poll(() => line.cut, `${name} is tried again`).toBeNull();
  }
  await line.retried;
}
