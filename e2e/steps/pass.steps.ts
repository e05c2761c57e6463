import type { Page } from '@playwright/test';
import type { Translate } from '../support';
import { shownById } from './locators';
import { startBuying } from './purchase.steps';

export const passCards = (page: Page) => shownById(page, 'pass-card');
export const term = (page: Page, months: number) =>
  shownById(page, `term-${months}`);

export const option = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const startPass = startBuying('home.buyPass');

export async function chooseLevel(
  page: Page,
  t: Translate,
  level: 'university' | 'high' | 'junior' | 'elementary',
) {
  await option(page, t('pass.uses.school')).click();
  await option(page, t(`pass.levels.${level}`)).click();
  await page.getByRole('checkbox', { name: t('pass.enrolled') }).click();
}
