import type { Page } from '@playwright/test';
import {
  MORNING,
  buyCoastTrip,
  coastRouteId,
  ticketsOf,
} from '../server/test/support/rider-story';
import { press, shownById } from './steps/locators';
import { payBySavedCard } from './steps/payment.steps';
import { test } from './steps/shop.fixture';
import { band, shownText } from './steps/ticket.steps';
import { expect, goOffline, type Translate } from './support';

const action = (page: Page, t: Translate, name: 'same' | 'back') =>
  shownById(page, 'buy-again').getByRole('button', {
    name: t(`purchase.again.${name}`),
  });

test('buy again and return trip each take two taps, and keep their meaning @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock('2030-03-20T00:00:00Z');
  const rider = await server.signUp();
  const routeId = await buyCoastTrip(rider);
  await server.setClock(MORNING);

  // On a new phone, Home says when the earlier trips or their prices cannot be read.
  await page.route(/view=past/, route => route.abort());
  await openApp(rider);
  await expect(shownText(page, t('purchase.again.loadFailed'))).toBeVisible();
  await page.unrouteAll();
  await page.route(/trip-options/, route => route.abort());
  await press(page, t('common.retry'));
  await action(page, t, 'back').click();
  await expect(shownById(page, 'buy-again')).toContainText(
    t('errors.unreachable'),
  );
  await page.unrouteAll();

  for (const name of ['same', 'back'] as const) {
    await action(page, t, name).click();
    await payBySavedCard(page, t);
    await expect(band(page)).toBeVisible();
    await press(page, t('common.close'));
  }
  const again = {
    status: 'active',
    validFrom: '2030-04-01',
    travellers: 2,
    childCount: 1,
    priceYen: 3460,
  };
  expect(await ticketsOf(rider)).toMatchObject([
    { ...again, routeId: await coastRouteId(rider, 'uwajima', 'matsuyama') },
    { ...again, routeId },
    { status: 'used' },
  ]);

  await expect(shownById(page, 'buy-again')).toHaveCount(1);
  await expect(shownById(page, 'buy-again')).toContainText('松山 → 宇和島');
  await action(page, t, 'same').click();
  await expect(shownText(page, t('purchase.held.again'))).toBeVisible();
  await press(page, t('common.back'));

  await goOffline(page);
  await expect(action(page, t, 'same')).toBeDisabled();
  await expect(action(page, t, 'back')).toBeDisabled();

  // Opened offline, Home still lists the trip, and sells it again once it can.
  await page.reload();
  await expect(shownText(page, t('home.buyOffline'))).toBeVisible();
  await expect(action(page, t, 'back')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(action(page, t, 'back')).toBeEnabled();
});
