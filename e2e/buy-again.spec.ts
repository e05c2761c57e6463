import type { Page } from '@playwright/test';
import { listRoutes, unlink } from '@railticket/contract';
import type { Order } from '../server/test/support/buy-ticket';
import type { Rider } from '../server/test/support/client';
import { button, press, shownById } from './steps/locators';
import {
  buySavingCard,
  payButton,
  payBySavedCard,
  statusesOf,
  ticketsOf,
} from './steps/payment.steps';
import { restartable, test } from './steps/shop.fixture';
import { MORNING, band, shownText } from './steps/ticket.steps';
import { cacheApp, expect, goOffline, type Translate } from './support';

const action = (page: Page, t: Translate, name: 'same' | 'back') =>
  shownById(page, 'buy-again').getByRole('button', {
    name: t(`purchase.again.${name}`),
  });

async function coastRouteId(rider: Rider, originId: string, destId: string) {
  const { routes } = await rider.call(listRoutes, {
    query: { originId, destId },
  });
  return routes[1]?.id;
}

/** 松山 → 宇和島 by the coast, its second route, for an adult and a child. */
async function buyCoastTrip(rider: Rider, order?: Order) {
  const routeId = await coastRouteId(rider, 'matsuyama', 'uwajima');
  await buySavingCard(rider, {
    routeId,
    travellers: 2,
    childCount: 1,
    ...order,
  });
  return routeId;
}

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

test("a linked rider's ticket is bought again for them, for as long as they are linked @ja", async ({
  page,
  t,
  server,
  openApp,
}) => {
  const payer = await server.signUp();
  const rider = await server.signUp({ nameKanji: '佐藤 次郎' });
  const { id } = await server.link(payer, rider);
  await buyCoastTrip(payer, { ownerUserId: rider.user.id });
  await openApp(payer);
  await expect(shownById(page, 'buy-again')).toContainText(
    t('purchase.again.forRider', { name: '佐藤 次郎' }),
  );
  await action(page, t, 'back').click();
  await payBySavedCard(page, t);
  await expect(
    shownText(page, t('payment.sentTo', { name: '佐藤 次郎' })),
  ).toBeVisible();
  await press(page, t('payment.finish'));

  await action(page, t, 'same').click();
  await expect(payButton(page, t)).toBeEnabled();
  await rider.call(unlink, { params: { id } });
  await payBySavedCard(page, t);
  await expect(button(page, t('payment.chooseAgain'))).toBeVisible();
  await expect(shownText(page, t('errors.linkRequired'))).toHaveCount(1);
  await expect(payButton(page, t)).toHaveCount(0);
  await press(page, t('payment.chooseAgain'));
  await expect(page.getByTestId('buy-again')).toHaveCount(0);
  expect(await statusesOf(rider)).toEqual(['active', 'active']);
});

restartable(
  'a route that is no longer sold opens the choices, filled in @en',
  async ({ page, t, server, service, openApp, shop }) => {
    const rider = await server.signUp();
    await buyCoastTrip(rider);
    await openApp(rider);
    await expect(action(page, t, 'back')).toBeVisible();
    await cacheApp(page);
    await service.stop();
    service.editPack(
      'barred_routes.csv',
      rows => `${rows}iyo-nagahama,closed\n`,
    );
    await service.start();
    for (const [name, origin] of [
      ['back', 'Uwajima'],
      ['same', 'Matsuyama'],
    ] as const) {
      await action(page, t, name).click();
      await expect(shownText(page, t('errors.routeNotAllowed'))).toBeVisible();
      await expect(shownById(page, 'section-origin')).toContainText(origin);
      await expect(shownById(page, 'route')).toHaveText([/96\.9\skm/]);
      await shop.next();
      await expect(shownById(page, 'party-children')).toHaveText('1');
      await expect(button(page, t('common.next'))).toBeEnabled();
      await shop.back();
      await shop.back();
    }
  },
);
