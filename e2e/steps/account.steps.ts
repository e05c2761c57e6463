import type { Page } from '@playwright/test';
import type { Client } from '../../server/test/support/client';
import { expect, type Translate } from '../support';
import { button } from './locators';

export const openTab = (
  page: Page,
  t: Translate,
  tab: 'Home' | 'MyStation' | 'Settings',
) => page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();

export async function openSetting(page: Page, t: Translate, label: string) {
  await openTab(page, t, 'Settings');
  await page.getByRole('button', { name: label }).click();
}

/** Answers with the code that was mailed. */
export async function askForCode(
  page: Page,
  t: Translate,
  server: Client,
  email: string,
) {
  await page.getByLabel(t('auth.email')).fill(email);
  await button(page, t('auth.sendCode')).click();
  await expect(page.getByLabel(t('auth.code'))).toBeVisible();
  return server.mailedCode(email);
}

export async function signIn(
  page: Page,
  t: Translate,
  server: Client,
  email: string,
) {
  const code = await askForCode(page, t, server, email);
  await page.getByLabel(t('auth.code')).fill(code);
  await button(page, t('auth.signIn')).click();
}

export async function fillProfile(
  page: Page,
  t: Translate,
  {
    name,
    reading = '',
    birthDate,
  }: { name: string; reading?: string; birthDate: string },
) {
  await page.getByLabel(t('auth.name'), { exact: true }).fill(name);
  await page.getByLabel(t('auth.reading')).fill(reading);
  await page.getByLabel(t('auth.birthDate')).fill(birthDate);
  await button(page, t('auth.start')).click();
}
