import type { Page } from '@playwright/test';
import type { Client, Rider } from '../../server/test/support/client';
import { listTickets, type Language } from '@railticket/contract';
import { ledgerAt } from '../../server/test/support/provider';
import { expect, type Translate } from '../support';
import { button } from './locators';
import { startPurchase } from './purchase.steps';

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

/** Takes a new rider to Payment for 高知 → 奈半利. */
export async function openPayment({
  page,
  t,
  language,
  server,
  openApp,
}: {
  page: Page;
  t: Translate;
  language: Language;
  server: Client;
  openApp: (rider: Rider) => Promise<Page>;
}) {
  const rider = await server.signUp();
  await openApp(rider);
  await startPurchase(page, t, language, '高知', '奈半利');
  return rider;
}

export const statusesOf = async (rider: Rider) =>
  (await rider.call(listTickets)).tickets.map(ticket => ticket.status);

export async function expectBoughtOnce(
  page: Page,
  server: Client,
  rider: Rider,
  amountYen = 1410,
) {
  await expect(page.getByTestId('ticket-band')).toBeVisible();
  expect(await statusesOf(rider)).toEqual(['active']);
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { amountYen, refundedYen: 0 },
  ]);
}
