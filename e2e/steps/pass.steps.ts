import type { Page } from '@playwright/test';
import { shownById } from './locators';
import { startBuying } from './purchase.steps';

export const passCards = (page: Page) => shownById(page, 'pass-card');
export const term = (page: Page, months: number) =>
  shownById(page, `term-${months}`);

export const option = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const startPass = startBuying('home.buyPass');

export const openPassDetails = (page: Page) =>
  passCards(page).first().getByRole('button').first().click();
