import type { Page } from '@playwright/test';
import type { SchoolLevel } from '@railticket/contract';
import type { Client } from '../../server/test/support/client';
import type { Translate } from '../support';
import { shownById } from './locators';
import { startBuying } from './purchase.steps';
import { MORNING } from './ticket.steps';

/** ¥46,840. */
export const PASS = {
  from: '高松',
  to: '坂出',
  kind: 'commuter',
  termMonths: 3,
  purpose: 'work',
} as const;

/** A rider who buys on 1 April. */
export async function riderInApril(server: Client) {
  await server.setClock(MORNING);
  return server.signUp();
}

export const passCards = (page: Page) => shownById(page, 'pass-card');
export const term = (page: Page, months: number) =>
  shownById(page, `term-${months}`);

export const option = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const startPass = startBuying('home.buyPass');

export async function chooseLevel(
  page: Page,
  t: Translate,
  level: SchoolLevel,
) {
  await option(page, t('pass.uses.school')).click();
  await option(page, t(`pass.levels.${level}`)).click();
  await page.getByRole('checkbox', { name: t('pass.enrolled') }).click();
}

export const openPassDetails = (page: Page) =>
  passCards(page).first().getByRole('button').first().click();
