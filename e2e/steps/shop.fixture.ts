import type { Language, Profile } from '@railticket/contract';
import type { Page } from '@playwright/test';
import type { Client, Rider } from '../../server/test/support/client';
import { ledgerAt } from '../../server/test/support/provider';
import { statusesOf } from '../../server/test/support/rider-story';
import { expect, test as plainTest, type Translate } from '../support';
import { restartable as plainRestartable } from '../support/restartable';
import { press } from './locators';
import { startPass } from './pass.steps';
import { payByCard } from './payment.steps';
import {
  chooseSection,
  findStation,
  goNext,
  goToPayment,
  startPurchase,
  startTicket,
} from './purchase.steps';

interface Needs {
  page: Page;
  t: Translate;
  language: Language;
  server: Client;
  openApp: (rider: Rider) => Promise<Page>;
}

type End = 'origin' | 'dest';

/** The steps of buying, bound to one test's page and language. */
function shopOf({ page, t, language, server, openApp }: Needs) {
  async function open(profile?: Partial<Profile>) {
    const rider = await server.signUp(profile);
    await openApp(rider);
    return rider;
  }
  const find = (end: End, name: string) =>
    findStation(page, t, language, end, name);

  return {
    /** Opens the app as a new rider. */
    open,
    find,
    pick: async (end: End, name: string) => (await find(end, name)).click(),
    section: (from: string, to: string) =>
      chooseSection(page, t, language, from, to),
    toSection: () => press(page, t('home.buyTicket')),
    toTickets: (from: string, to: string, route?: number) =>
      startTicket(page, t, language, from, to, route),
    toPasses: (from: string, to: string, route?: number) =>
      startPass(page, t, language, from, to, route),
    toPayment: (from: string, to: string) =>
      startPurchase(page, t, language, from, to),
    next: () => goNext(page, t),
    back: () => press(page, t('common.back')),

    /** Opens the app as a new rider, at Payment for 高知 → 奈半利. */
    async openPayment() {
      const rider = await open();
      await startPurchase(page, t, language, '高知', '奈半利');
      return rider;
    },

    /** From a chosen product to its purchase with a new card. */
    async checkOut() {
      await goNext(page, t);
      await goToPayment(page, t);
      await payByCard(page, t);
    },

    async expectBoughtOnce(rider: Rider, amountYen = 1410) {
      await expect(page.getByTestId('ticket-band')).toBeVisible();
      expect(await statusesOf(rider)).toEqual(['active']);
      expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
        { amountYen, refundedYen: 0 },
      ]);
    },
  };
}

type Shop = ReturnType<typeof shopOf>;

const shop = (
  { page, t, language, server, openApp }: Needs,
  use: (shop: Shop) => Promise<void>,
) => use(shopOf({ page, t, language, server, openApp }));

export const test = plainTest.extend<{ shop: Shop }>({ shop });
export const restartable = plainRestartable.extend<{ shop: Shop }>({ shop });
