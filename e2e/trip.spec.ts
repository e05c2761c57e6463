import type { Page } from '@playwright/test';
import { WORK_PASS } from '../server/test/support/buy-ticket';
import { ledgerAt } from '../server/test/support/provider';
import {
  MORNING,
  buySavingCard,
  ticketsOf,
} from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import { payBySavedCard } from './steps/payment.steps';
import {
  addTravellers,
  chooseReturn,
  chooseRider,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { band, shownText } from './steps/ticket.steps';
import { doubleTap, expect, expectPresentable } from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

/** Counts the rider's taps. A card field is one, though the test types without clicking; a search opens focused. */
const countTaps = (page: Page) =>
  page.evaluateHandle(() => {
    const counted = { taps: 0, searches: 0 };
    addEventListener('pointerdown', () => (counted.taps += 1), true);
    const typedIn = new WeakSet<EventTarget>();
    addEventListener(
      'input',
      ({ target }) => {
        const field = target as HTMLInputElement;
        if (!typedIn.has(field)) {
          typedIn.add(field);
          counted[field.enterKeyHint === 'search' ? 'searches' : 'taps'] += 1;
        }
      },
      true,
    );
    return counted;
  });

test('a family’s express round trip takes at most 20 taps, two searches and one payment', async ({
  page,
  t,
  server,
  shop,
}) => {
  const rider = await shop.open();
  await expect(button(page, t('home.buyTicket'))).toBeVisible();
  const counted = await countTaps(page);
  await shop.toSection();
  await shop.section('高松', '松山');
  await expect(shownById(page, 'route')).toBeChecked();
  await shop.next();
  await chooseReturn(page, '2030-04-06');
  await addTravellers(page, t, { adults: 1, children: 2 });
  await shownById(page, 'product-express').click();

  await expect(runningPrice(page)).toHaveText('¥36,960');
  const bundles = shownById(page, 'option-discount:takamatsu-matsuyama');
  await expect(bundles).toContainText(
    t('purchase.option.saving', { saving: '¥4,560' }),
  );
  await expect(bundles).toBeInViewport({ ratio: 0.6 });
  await expectPresentable(page);
  await bundles.click();
  await expect(runningPrice(page)).toHaveText('¥32,400');
  await shop.checkOut();
  await expect(band(page)).toBeVisible();

  const { taps, searches } = await counted.jsonValue();
  expect(searches).toBe(2);
  expect(taps).toBeLessThanOrEqual(20);
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { amountYen: 32_400 },
  ]);
  const bought = (await ticketsOf(rider)).map(
    ({ status, validFrom }) => `${status} ${validFrom}`,
  );
  expect(bought.sort()).toEqual(['active 2030-04-01', 'active 2030-04-06']);

  // Two taps buy the whole trip again, with the same bundles.
  await server.setClock('2030-04-20T00:00:00Z');
  await page.reload();
  await shownById(page, 'buy-again').getByRole('button').click();
  await expect(runningPrice(page)).toHaveText('¥32,400');
  await payBySavedCard(page, t);
  await expect(band(page)).toBeVisible();
  const days = (await ticketsOf(rider)).map(({ validFrom }) => validFrom);
  expect(days.sort().slice(2)).toEqual(['2030-04-20', '2030-04-25']);
});

test('a pass holder pays for the rest only, and is told when a trip is covered @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await server.signUp();
  await buySavingCard(rider, { ...WORK_PASS, from: '高松', to: '坂出' });
  await openApp(rider);
  await shop.toTickets('高松', '坂出');
  await expect(shownById(page, 'held')).toContainText(t('purchase.held.whole'));
  await expect(button(page, t('purchase.held.buyAnyway'))).toBeEnabled();
  await expectPresentable(page);
  await shownById(page, 'product-oneway').click();
  await expect(shownText(page, t('purchase.product.fareIsHeld'))).toBeVisible();
  await shownById(page, 'product-express').click();

  await shop.back();
  await shop.pick('dest', '丸亀');
  await expect(runningPrice(page)).toHaveText('¥630');
  await doubleTap(button(page, t('common.next')));
  await expect(shownById(page, 'held')).toContainText('高松 → 坂出');
  await expect(runningPrice(page)).toHaveText('¥630');
  const rest = shownById(page, 'option-uncovered');
  await expect(rest).toContainText(/¥280.*乗車券 坂出 → 丸亀\n/);
  await rest.click();
  await chooseReturn(page, '2030-04-02');
  await expect(rest).toContainText(/¥560.*乗車券 坂出 ⇄ 丸亀\n改札/);
  await shop.next();
  await goToPayment(page, t);
  await payBySavedCard(page, t);
  await expect(band(page)).toBeVisible();
  const fares = (await ticketsOf(rider))
    .filter(({ kind }) => kind === 'oneway')
    .map(({ item, priceYen }) => `${item.section?.origin.id} ${priceYen}`);
  expect(fares.sort()).toEqual(['marugame 280', 'sakaide 280']);
});

test('another rider is priced by their own tickets and age @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const parent = await server.signUp();
  const child = await server.signUp({
    nameKanji: 'Ken',
    nameKana: '',
    birthDate: '2021-05-05',
  });
  await server.link(parent, child);
  await buySavingCard(parent, { ...WORK_PASS, from: '高松', to: '坂出' });
  await openApp(parent);
  await shop.toTickets('高松', '丸亀');
  await addTravellers(page, t, { children: 1 });
  await press(page, t('purchase.party.adults.fewer'));
  await press(page, t('purchase.age.adult.change'));
  await shownById(page, 'option-uncovered').click();
  await expect(runningPrice(page)).toHaveText('¥280');

  await shop.next();
  await chooseRider(page, 'Ken');
  await expect(shownText(page, t('purchase.option.lapsed'))).toBeVisible();
  await expect(runningPrice(page)).toHaveText('¥630');
  await expectPresentable(page);
  await press(page, t('purchase.age.child.change'));
  await expect(runningPrice(page)).toHaveText('¥310');
  await goToPayment(page, t);
  await payBySavedCard(page, t);
  await expect(shownById(page, 'bought')).toBeVisible();
  expect(await ticketsOf(child)).toMatchObject([
    { priceYen: 310, childCount: 1 },
  ]);
});
