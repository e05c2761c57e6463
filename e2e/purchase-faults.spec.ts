import { button } from './steps/locators';
import {
  addTravellers,
  chooseRoute,
  chooseSection,
  findStation,
  goNext,
  press,
  runningPrice,
  shownById,
} from './steps/purchase.steps';
import { shownText } from './steps/ticket.steps';
import { expect, goOffline, test } from './support';
import { restartable } from './support/restartable';

restartable(
  'with the server stopped, each step says so, retries and keeps the choices @ja',
  async ({ page, t, language, server, service, openApp }) => {
    async function withServerStopped(step: () => Promise<unknown>) {
      await service.stop();
      await step();
      await expect(shownText(page, t('errors.unreachable'))).toBeVisible();
      await service.start();
      await press(page, t('common.retry'));
    }
    await openApp(await server.signUp());
    await press(page, t('home.buyTicket'));
    await page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );

    await withServerStopped(() =>
      findStation(page, t, language, 'origin', '徳島'),
    );
    await expect(page.getByRole('textbox')).toHaveValue('徳島');
    await shownById(page, 'station-tokushima').click();

    const dest = await findStation(page, t, language, 'dest', '高松');
    await expect(dest).toBeVisible();
    await withServerStopped(() => dest.click());
    await goNext(page, t);
    await expect(runningPrice(page)).toHaveText('¥1,640');

    await withServerStopped(() => addTravellers(page, t, { children: 1 }));
    await expect(runningPrice(page)).toHaveText('¥2,460');

    await withServerStopped(() => goNext(page, t));
    await expect(runningPrice(page)).toHaveText('¥2,460');
    await expect(button(page, t('purchase.recipient.toPayment'))).toBeEnabled();
    await expect(shownText(page, t('purchase.recipient.link'))).toBeVisible();
  },
);

test('a slow search keeps its last matches for a moment, then says that it is slow @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await press(page, t('home.buyTicket'));
  const earlier = await findStation(page, t, language, 'origin', '高松');
  await expect(earlier).toBeVisible();
  const slowSearches = async (times: number) => {
    const fault = { path: '/stations', mode: 'slow', delayMs: 60_000, times };
    const { status } = await server.guest.send('POST', '/_test/faults', fault);
    expect(status).toBe(200);
  };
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
  language,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await press(page, t('home.buyTicket'));
  await chooseSection(page, t, language, '高松', '徳島');
  await goNext(page, t);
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
  async ({ page, t, language, server, service, openApp }) => {
    await openApp(await server.signUp());
    await press(page, t('home.buyTicket'));
    await chooseSection(page, t, language, '松山', '宇和島');
    await chooseRoute(page, 1);
    await goNext(page, t);
    await expect(shownById(page, 'product-oneway')).toBeVisible();
    await service.stop();
    service.editPack(
      'barred_routes.csv',
      rows => `${rows}iyo-nagahama,closed\n`,
    );
    await service.start();

    await goNext(page, t);
    await expect(shownText(page, t('errors.routeNotAllowed'))).toBeVisible();
    await press(page, t('purchase.product.chooseAgain'));
    await expect(shownById(page, 'route')).toHaveText([/96\.9\skm/]);
  },
);
