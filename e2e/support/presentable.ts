import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expectTextFits } from './large-text';

/** The open screen passes axe, and holds its text at every phone width and text size. */
export async function expectPresentable(page: Page) {
  await expectAccessible(page);
  await expectTextFits(page);
}
