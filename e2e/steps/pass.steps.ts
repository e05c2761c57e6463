import type { Page } from '@playwright/test';
import type { Language } from '@railticket/contract';
import type { Translate } from '../support';
import {
  chooseRoute,
  chooseSection,
  goNext,
  press,
  shownById,
} from './purchase.steps';

export const passCards = (page: Page) => shownById(page, 'pass-card');
export const term = (page: Page, months: number) =>
  shownById(page, `term-${months}`);

export const option = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

/** From Home to the choice of pass. `route` counts from the shortest. */
export async function startPass(
  page: Page,
  t: Translate,
  language: Language,
  from: string,
  to: string,
  route = 0,
) {
  await press(page, t('home.buyPass'));
  await chooseSection(page, t, language, from, to);
  await chooseRoute(page, route);
  await goNext(page, t);
}

export async function chooseLevel(
  page: Page,
  t: Translate,
  level: 'university' | 'high' | 'junior' | 'elementary',
) {
  await option(page, t('pass.uses.school')).click();
  await option(page, t(`pass.levels.${level}`)).click();
  await page.getByRole('checkbox', { name: t('pass.enrolled') }).click();
}

export const openSettings = (page: Page, t: Translate) =>
  page.getByRole('tab', { name: t('common.tabs.Settings') }).click();

export async function openSetting(page: Page, t: Translate, label: string) {
  await openSettings(page, t);
  await page.getByRole('button', { name: label }).click();
}
