import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pairFares } from '../server/test/support/pack-edits';
import { button, press, shownById } from './steps/locators';
import { payButton, payByCard, ticketsOf } from './steps/payment.steps';
import {
  addTravellers,
  chooseDate,
  chooseRoute,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import { MORNING, shownText } from './steps/ticket.steps';
import { expect, goOffline } from './support';

test('when its call fails, each step says so, retries and keeps the choices @ja', async ({
  page,
  t,
  shop,
}) => {
  async function whileFailing(calls: RegExp, step: () => Promise<unknown>) {
    await page.route(calls, route => route.abort());
    await step();
    await expect(shownText(page, t('errors.unreachable'))).toBeVisible();
    await page.unrouteAll();
    await press(page, t('common.retry'));
  }
  await shop.open();
  await shop.toSection();

  await whileFailing(/\/stations\?/, () => shop.find('origin', '徳島'));
  await expect(page.getByRole('textbox')).toHaveValue('徳島');
  await shownById(page, 'station-tokushima').click();

  const dest = await shop.find('dest', '高松');
  await whileFailing(/\/routes\?/, () => dest.click());
  await shop.next();
  await expect(runningPrice(page)).toHaveText('¥1,640');

  await whileFailing(/\/offers\?|\/trip-options$/, () =>
    addTravellers(page, t, { children: 1 }),
  );
  await expect(runningPrice(page)).toHaveText('¥2,460');

  await whileFailing(/\/links$/, () => shop.next());
  await expect(runningPrice(page)).toHaveText('¥2,460');
  await expect(button(page, t('purchase.recipient.toPayment'))).toBeEnabled();
  await expect(shownText(page, t('purchase.recipient.link'))).toBeVisible();
  await shop.back();

  // Offline, no earlier price stands for a new party, and the right one loads by itself.
  await goOffline(page);
  await addTravellers(page, t, { adults: 1 });
  await expect(shownText(page, t('common.offlineWait'))).toBeVisible();
  await expect(runningPrice(page)).toBeHidden();
  await expect(button(page, t('common.next'))).toBeDisabled();
  await page.context().setOffline(false);
  await expect(runningPrice(page)).toHaveText('¥4,100');
});

test('abroad, no day is offered until the railway’s own is known @en', async ({
  page,
  t,
  server,
  shop,
}) => {
  await server.setClock(MORNING);
  await page.route(/\/network$/, route => route.abort());
  await shop.open();
  await shop.toSection();
  await expect(shownText(page, t('common.loadFailed'))).toBeVisible();
  await expect(shownById(page, 'date-field')).toHaveCount(0);
  await page.unrouteAll();
  await press(page, t('common.retry'));
  await expect(shownById(page, 'date-field')).toContainText('Mon 1 Apr');
});

test('a slow search keeps its last matches for a moment, then says that it is slow @en', async ({
  page,
  t,
  server,
  shop,
}) => {
  await shop.open();
  await shop.toSection();
  const earlier = await shop.find('origin', '高松');
  await expect(earlier).toBeVisible();
  const slowSearches = (times: number) =>
    server.addFault({
      path: '/stations',
      mode: 'slow',
      delayMs: 60_000,
      times,
    });
  await slowSearches(10);

  await page.getByRole('textbox').fill('Aki');
  await expect(earlier).toBeVisible();
  // Enter must not take a match of the earlier text.
  await page.getByRole('textbox').press('Enter');
  await expect(shownText(page, t('common.slow'))).toBeVisible();
  await expect(earlier).toBeHidden();

  await slowSearches(0);
  await page.getByRole('textbox').fill('あき');
  await expect(shownById(page, 'station-aki')).toBeVisible();
});

restartable(
  'revisions during a purchase withdraw its route, then change its price @ja',
  async ({ page, t, server, service, openApp, shop }, { outputDir }) => {
    function revise(day: string, file: string, text: string) {
      const folder = join(outputDir, 'network/revisions', day);
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, file), text);
    }
    await server.setClock(MORNING);
    const rider = await server.signUp();
    await service.stop();
    revise('2030-04-02', 'barred_routes.csv', 'via_station_ids\niyo-nagahama');
    revise(
      '2030-04-03',
      'pair_fares.csv',
      pairFares('matsuyama,uwajima,oneway,2200,')(''),
    );
    await service.start();
    await server.setClock(MORNING);
    await openApp(rider);
    await shop.toSection();
    await shop.section('松山', '宇和島');
    await chooseDate(page, '2030-04-05');
    await chooseRoute(page, 1);
    await shop.next();
    await expect(runningPrice(page)).toHaveText('¥2,310');

    await server.setClock('2030-04-02T23:00:00+09:00');
    await addTravellers(page, t, { adults: 1 });
    await expect(shownText(page, t('errors.routeNotAllowed'))).toBeVisible();
    await press(page, t('payment.chooseAgain'));
    await expect(shownById(page, 'route')).toHaveText([/96\.9\skm/]);
    await shop.next();
    await shop.next();
    await goToPayment(page, t);
    await expect(payButton(page, t)).toBeEnabled();
    await expect(runningPrice(page)).toHaveText('¥4,020');

    await server.setClock('2030-04-03T00:00:00+09:00');
    await payByCard(page, t);
    await expect(shownText(page, t('payment.priceChangedTitle'))).toBeVisible();
    await expect(runningPrice(page)).toHaveText('¥4,400');
    await payByCard(page, t);
    await expect(shownById(page, 'bought')).toBeVisible();
    expect(await ticketsOf(rider)).toMatchObject([
      { status: 'active', priceYen: 4400 },
    ]);
  },
);
