import type { Page } from '@playwright/test';
import {
  createTicket,
  listRoutes,
  listTickets,
  payTicket,
} from '@railticket/contract';
import { orderBody, type Order } from '../server/test/support/buy-ticket';
import type { Rider } from '../server/test/support/client';
import { button } from './steps/locators';
import { payBySavedCard } from './steps/payment.steps';
import { goNext, press, shownById } from './steps/purchase.steps';
import { MORNING, band, shownText } from './steps/ticket.steps';
import {
  expect,
  expectAccessible,
  expectTextFits,
  goOffline,
  test,
  type Translate,
} from './support';
import { restartable } from './support/restartable';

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
  const body = await orderBody(rider, {
    routeId,
    travellers: 2,
    childCount: 1,
    ...order,
  });
  await rider.call(createTicket, { body });
  await rider.call(payTicket, {
    params: { id: body.id },
    body: { method: 'card', cardToken: 'tok_ok', saveCard: true },
  });
  return routeId;
}

test('buy again and return trip each take two taps to a paid ticket for today', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock('2030-03-20T00:00:00Z');
  const rider = await server.signUp();
  const routeId = await buyCoastTrip(rider);
  await server.setClock(MORNING);
  await openApp(rider);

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
  expect((await rider.call(listTickets)).tickets).toMatchObject([
    { ...again, routeId: await coastRouteId(rider, 'uwajima', 'matsuyama') },
    { ...again, routeId },
    { status: 'used' },
  ]);

  await expect(shownById(page, 'buy-again')).toHaveCount(1);
  await expectAccessible(page);
  await expectTextFits(page);
  await goOffline(page);
  await expect(action(page, t, 'same')).toBeDisabled();
  await expect(action(page, t, 'back')).toBeDisabled();
});

test("a linked rider's ticket is bought again for them @ja", async ({
  page,
  t,
  server,
  openApp,
}) => {
  const payer = await server.signUp();
  const rider = await server.signUp({ nameKanji: '佐藤 次郎' });
  await server.link(payer, rider);
  await buyCoastTrip(payer, { ownerUserId: rider.user.id });
  await openApp(payer);
  await expect(shownById(page, 'buy-again')).toContainText(
    t('purchase.again.forRider', { name: '佐藤 次郎' }),
  );
  await action(page, t, 'back').click();
  await payBySavedCard(page, t);
  await expect
    .poll(async () =>
      (await rider.call(listTickets)).tickets.map(({ status }) => status),
    )
    .toEqual(['active', 'active']);
});

restartable(
  'a route that is no longer sold opens the choices, filled in @en',
  async ({ page, t, server, service, openApp }) => {
    const rider = await server.signUp();
    await buyCoastTrip(rider);
    await openApp(rider);
    await expect(action(page, t, 'back')).toBeVisible();
    await service.stop();
    await action(page, t, 'back').click();
    await expect(shownById(page, 'buy-again')).toContainText(
      t('errors.unreachable'),
    );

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
      await goNext(page, t);
      await expect(shownById(page, 'party-children')).toHaveText('1');
      await expect(button(page, t('common.next'))).toBeEnabled();
      await press(page, t('common.back'));
      await press(page, t('common.back'));
    }
  },
);
