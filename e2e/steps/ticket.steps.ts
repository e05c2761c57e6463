import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import type { Translate } from '../support';
import { press, shownById } from './locators';

export const face = (page: Page) => shownById(page, 'ticket-face');
export const band = (page: Page) => shownById(page, 'ticket-band');
/** The other tabs stay in the page, behind the open one. */
export const cards = (page: Page) =>
  shownById(page, 'ticket-card').and(
    page.locator(':not([aria-hidden=true] *)'),
  );
export const shownText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** From a list, the ticket whose card holds `text`, or else the first. */
export const openTicket = (page: Page, t: Translate, text = '') =>
  cards(page)
    .filter({ hasText: text })
    .getByRole('button', {
      name: new RegExp(`${t('ticket.show')}|${t('pass.show')}`),
    })
    .first()
    .click();

export async function showTicket(page: Page, t: Translate, text?: string) {
  await openTicket(page, t, text);
  await expect(band(page)).toBeVisible();
}

export async function openMyTickets(
  page: Page,
  t: Translate,
  tab: 'active' | 'upcoming' | 'past' = 'active',
) {
  await page.getByRole('tab', { name: t('common.tabs.MyTickets') }).click();
  await page.getByRole('tab', { name: t(`ticket.list.${tab}`) }).click();
}

export const openDetail = (page: Page) =>
  cards(page).first().getByRole('button').first().click();

export async function stampShownTicket(page: Page, t: Translate) {
  await press(page, t('ticket.display.use'));
  await press(page, t('ticket.display.useConfirm'));
  await expect(shownById(page, 'ticket-stamp')).toContainText('使用中');
}

/** On the Refund screen. */
export async function confirmRefund(page: Page, t: Translate) {
  await press(page, t('ticket.refund.start'));
  await press(page, t('ticket.refund.confirm'));
}

/** On the Receipt screen. */
export async function downloadReceipts(page: Page, t: Translate) {
  // Parsing a 5 MB font is slow on a busy machine.
  const downloading = page.waitForEvent('download', { timeout: 45_000 });
  await press(page, t('ticket.receipt.download'));
  const download = await downloading;
  const bytes = new Uint8Array(await readFile(await download.path()));
  const size = bytes.length;
  const { text: pages } = await extractText(bytes);
  return { name: download.suggestedFilename(), size, pages };
}

/** As when the phone sleeps or wakes. */
const setInFront = (page: Page, inFront: boolean) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inFront ? 'visible' : 'hidden',
  );

export async function comeToFront(page: Page) {
  await setInFront(page, false);
  await setInFront(page, true);
}
