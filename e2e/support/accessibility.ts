import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], preload: false })
    // Scans in the page itself; the default opens a second tab to merge frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
      ),
    );
}

/** axe finds nothing serious. It looks again for a while, since a fade lowers contrast. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(() => seriousViolations(page), {
      message: 'serious axe violations',
      timeout: 20_000,
    })
    .toEqual([]);
