const choices = '[role=radio], [role=checkbox], [role=switch], [role=tab]';

function press(event: KeyboardEvent) {
  const { key, target, type } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(choices)) return;
  // Otherwise the page scrolls.
  event.preventDefault();
  if (type === 'keyup') target.click();
}

/** React Native for Web lets Space press only buttons, though it is the usual key for these too. */
export function pressChoicesWithSpace() {
  addEventListener('keydown', press);
  addEventListener('keyup', press);
}
