import { button, press, shownById } from './steps/locators';
import { addTravellers, runningPrice } from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import { MORNING, shownText } from './steps/ticket.steps';
import { cacheApp, expect, goOffline } from './support';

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

test('offline, no earlier price stands for a new party, and the right one loads by itself @en', async ({
  page,
  t,
  shop,
}) => {
  await shop.open();
  await shop.toTickets('高松', '徳島');
  await expect(shownById(page, 'product-oneway')).toBeVisible();
  await goOffline(page);
  await addTravellers(page, t, { adults: 1 });
  await expect(shownText(page, t('common.offlineWait'))).toBeVisible();
  await expect(runningPrice(page)).toBeHidden();
  await expect(button(page, t('common.next'))).toBeDisabled();
  await page.context().setOffline(false);
  await expect(runningPrice(page)).toHaveText('¥3,280');
});

restartable(
  'a route withdrawn during a purchase leads back to those still on sale @ja',
  async ({ page, t, service, shop }) => {
    await shop.open();
    await shop.toTickets('松山', '宇和島', 1);
    await expect(shownById(page, 'product-oneway')).toBeVisible();
    await cacheApp(page);
    await service.stop();
    service.editPack(
      'barred_routes.csv',
      rows => `${rows}iyo-nagahama,closed\n`,
    );
    await service.start();

    const withdrawn = shownText(page, t('errors.routeNotAllowed'));
    await addTravellers(page, t, { adults: 1 });
    await expect(withdrawn).toBeVisible();
    await press(page, t('payment.chooseAgain'));
    await expect(shownById(page, 'route')).toHaveText([/96\.9\skm/]);
  },
);
