import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

let presses = 0;

/** A tap on the spot of the last one waits out the double-tap guard, so taps change spots. */
export const press = (page: Page, name: string) =>
  button(page, name).click(
    presses++ % 2 === 0 ? {} : { position: { x: 12, y: 12 } },
  );

/** Screens beneath the open one stay in the page. */
export const shownById = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
