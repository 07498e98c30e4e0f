import { deskSize } from '../support/browser';
import { chooseFiles, tap } from './fixtures';

export const upload = (page, buffer) =>
  chooseFiles(page, /^Choose (a|another) file$/, {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer,
  });

/** Opens what was sent to the printer as a page of its own. */
export async function printed(page, opener) {
  await page.evaluate(() => {
    globalThis.printed = undefined;
    const keep = ({ addedNodes: [node] }) => (globalThis.printed ??= node?.srcdoc);
    new MutationObserver((changes) => changes.forEach(keep)).observe(document.body, {
      childList: true,
    });
  });
  await tap(page, opener);
  const source = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setViewportSize(deskSize);
  await paper.setContent(source);
  await paper.addStyleTag({ content: 'svg { zoom: 3 }' });
  return paper;
}
