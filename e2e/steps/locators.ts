import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

let taps = 0;

/** A click on the spot of the last one waits out the double-tap guard, so taps change spots. */
export const tap = (target: Locator) =>
  target.click(taps++ % 2 === 0 ? {} : { position: { x: 12, y: 12 } });

export const press = (page: Page, name: string) => tap(button(page, name));

/** Screens beneath the open one stay in the page. */
export const shownById = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
