import axe from 'axe-core';

/** What axe finds wrong with the page in view. */
export async function accessFaults(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  });
}
