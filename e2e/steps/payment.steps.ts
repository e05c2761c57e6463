import type { Page } from '@playwright/test';
import type { Translate } from '../support';
import { button } from './locators';

export const TEST_CARDS = {
  ok: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  lostReply: '4000 0000 0000 0119',
  approval: '4000 0000 0000 3220',
};

export const payButton = (page: Page, t: Translate) =>
  button(page, t('payment.pay'));

export async function typeCard(
  page: Page,
  t: Translate,
  number = TEST_CARDS.ok,
) {
  await page.getByLabel(t('payment.cardNumber')).fill(number);
  await page.getByLabel(t('payment.expiry'), { exact: true }).fill('12/99');
  await page.getByLabel(t('payment.cvc')).fill('123');
}

/** For a rider with no saved card, whose Payment screen opens on the card form. */
export async function payByCard(
  page: Page,
  t: Translate,
  number = TEST_CARDS.ok,
) {
  await typeCard(page, t, number);
  await payButton(page, t).click();
}

export const payBySavedCard = (page: Page, t: Translate) =>
  payButton(page, t).click();

/** Pays by QR wallet, and answers with the provider's page. */
export async function chooseWallet(page: Page, t: Translate) {
  await page.getByRole('radio', { name: t('payment.wallet') }).click();
  const opened = page.context().waitForEvent('page');
  await payButton(page, t).click();
  const approval = await opened;
  await approval.waitForLoadState();
  return approval;
}

/** Presses a button on the provider's page and closes it. Closing during the form's navigation can hang. */
export async function answerProvider(providerPage: Page, name: string) {
  const answer = providerPage.getByRole('button', { name });
  await answer.click();
  await answer.waitFor({ state: 'detached' });
  await providerPage.close();
}

/** On the test provider's own card page. */
export async function payOnCardPage(cardPage: Page, number = TEST_CARDS.ok) {
  await cardPage.getByLabel('Card number').fill(number);
  await cardPage.getByLabel('Expiry date').fill('12/99');
  await cardPage.getByLabel('Security code').fill('123');
  await answerProvider(cardPage, 'Pay');
}
