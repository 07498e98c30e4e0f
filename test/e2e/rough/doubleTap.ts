import { noteReach } from './reach';

// These take every quick tap, so a journey's quantities would be off.
const counting =
  /^(Add .* to the cart|One more of|One fewer of|(Next|Previous) photo|(Earlier|Later) days)/;

/** Taps twice at once, and a third time once whatever the first tap opened is under the finger. */
export async function doubleTap(control) {
  const page = control.page();
  await control.click({ trial: true });
  const { label, inApp, offered } = await control.evaluate((element) => ({
    label: element.getAttribute('aria-label') ?? '',
    inApp: document.getElementById('root') !== null,
    offered: [...document.querySelectorAll('[role=button][aria-label]')].map(
      (each) => each.ariaLabel,
    ),
  }));
  noteReach('offered', ...offered);
  noteReach('tapped', label);
  if (counting.test(label)) return control.click();

  await page.evaluate(() =>
    addEventListener('pointerdown', ({ x, y }) => (globalThis.tapped = { x, y }), {
      once: true,
      capture: true,
    }),
  );
  await control.dblclick();
  // The server's own pages have no script, and the browser itself replaces a form that is on its way.
  if (!inApp) return;
  const { x, y } = await page.evaluate(
    () => new Promise((drawn) => setTimeout(() => drawn(globalThis.tapped), 250)),
  );
  await page.mouse.move(x, y);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}
