import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string) => button(page, name).click();

/** Screens beneath the open one stay in the page. */
export const shownById = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
