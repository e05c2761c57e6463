import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_FILE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function seriousViolations(page: Page) {
  // Loading axe costs more than a scan, so a page keeps it.
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(`${readFileSync(AXE_FILE, 'utf8')};undefined`);
  }
  return page.evaluate(async () => {
    const { violations } = await axe.run({
      resultTypes: ['violations'],
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
        ),
      );
  });
}

/** axe finds nothing serious. It looks again for a while, since a fade lowers contrast. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(() => seriousViolations(page), {
      message: 'serious axe violations',
      timeout: 20_000,
    })
    .toEqual([]);
