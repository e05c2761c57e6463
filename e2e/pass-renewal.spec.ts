import { refundTicket } from '@railticket/contract';
import type { Client } from '../server/test/support/client';
import { button, press, shownById } from './steps/locators';
import { chooseLevel, option, passCards, term } from './steps/pass.steps';
import {
  buySavingCard,
  payByCard,
  payBySavedCard,
  ticketsOf,
} from './steps/payment.steps';
import { runningPrice } from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import {
  MORNING,
  comeToFront,
  daysLater,
  face,
  shownText,
} from './steps/ticket.steps';
import {
  buyTicket,
  expect,
  expectAccessible,
  expectTextFits,
  goOffline,
} from './support';

const PASS = {
  from: '高松',
  to: '坂出',
  kind: 'commuter',
  termMonths: 3,
  purpose: 'work',
} as const;

/** A rider who buys on 1 April. */
async function riderInApril(server: Client) {
  await server.setClock(MORNING);
  return server.signUp();
}

test('Renew appears once the next pass is on sale, and takes two taps with a saved card', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await riderInApril(server);
  await buySavingCard(rider, PASS);
  await server.setClock(daysLater(60));
  await openApp(rider);
  const renew = button(page, t('pass.renewal.renew'));
  await expect(passCards(page)).toContainText(
    t('pass.daysLeft', { count: 30 }),
  );
  await page.waitForLoadState('networkidle');
  await expect(renew).toHaveCount(0);

  await server.setClock(daysLater(61));
  await comeToFront(page);
  await expect(renew).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await renew.click();
  await payBySavedCard(page, t);

  await expect(face(page)).toContainText('2030年9月30日');
  const tickets = await ticketsOf(rider);
  expect(tickets[0]).toMatchObject({
    status: 'active',
    validFrom: '2030-07-01',
    priceYen: 46_840,
  });
  await press(page, t('common.close'));
  await expect(passCards(page)).toHaveCount(1);
  await expect(passCards(page)).toContainText(/30 Sep 2030|2030年9月30日/);
  await expect(renew).toHaveCount(0);
});

test('the days left show offline, and Renew stays for 30 days after the end @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await riderInApril(server);
  await buyTicket(rider, { ...PASS, termMonths: 1 });
  await server.setClock(daysLater(29));
  await openApp(rider);
  const renew = button(page, t('pass.renewal.renew'));
  await expect(passCards(page)).toContainText(t('pass.lastDay'));
  await goOffline(page);
  await page.reload();
  await expect(passCards(page)).toContainText(t('pass.lastDay'));
  await expect(renew).toBeDisabled();

  await server.setClock(daysLater(59));
  await page.context().setOffline(false);
  await expect(passCards(page)).toContainText(t('pass.ended'));
  await renew.click();
  await expect(page.getByText('Thu 30 May – Sat 29 Jun')).toBeVisible();

  await server.setClock(daysLater(60));
  await page.reload();
  await expect(shownText(page, t('ticket.home.empty'))).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(passCards(page)).toHaveCount(0);
});

test('when the renewals cannot be loaded, Renew opens a screen that tries again @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await riderInApril(server);
  const { id } = await buyTicket(rider, PASS);
  await server.setClock(daysLater(80));
  await page.route('**/renewals', route => route.abort());
  await openApp(rider);
  await press(page, t('pass.renewal.renew'));
  await expect(shownText(page, t('common.loadFailed'))).toBeVisible();
  await page.unroute('**/renewals');
  await press(page, t('common.retry'));

  await expect(runningPrice(page)).toHaveText('¥46,840');
  await expectAccessible(page);
  await expectTextFits(page);
  await press(page, t('pass.renewal.change'));
  await term(page, 6).click();
  await shop.next();
  await expect(shownById(page, 'order')).toContainText(
    '7月1日(月)〜12月31日(火)',
  );

  await shop.back();
  await shop.back();
  await rider.call(refundTicket, { params: { id } });
  await server.setClock(daysLater(81));
  await comeToFront(page);
  await expect(shownText(page, t('pass.renewal.nothing'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
});

test('a new school year asks the level again, and a child who has left primary school needs an adult pass @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  await server.setClock('2030-03-01T00:00:00Z');
  const parent = await server.signUp({ birthDate: '2005-01-01' });
  const child = await server.signUp({
    nameKanji: '山田 さくら',
    birthDate: '2017-05-05',
  });
  await server.link(parent, child);
  await buyTicket(parent, { ...PASS, termMonths: 1, purpose: 'university' });
  await buyTicket(parent, {
    ...PASS,
    termMonths: 1,
    purpose: 'junior',
    childCount: 1,
    ownerUserId: child.user.id,
  });
  await server.setClock('2030-03-25T00:00:00Z');
  await openApp(parent);
  const [own, childs] = [passCards(page).first(), passCards(page).last()];
  const chosenLevel = page
    .getByRole('radiogroup', { name: t('pass.level') })
    .getByRole('radio', { checked: true });
  const renew = { name: t('pass.renewal.renew'), exact: true };

  await expect(own).toContainText(t('pass.renewal.newSchoolYear'));
  await own.getByRole('button', renew).click();
  await expect(option(page, t('pass.uses.school'))).toBeChecked();
  await expect(chosenLevel).toHaveCount(0);
  await shop.back();

  await expect(childs).toContainText(
    t('pass.forRider', { name: '山田 さくら' }),
  );
  await expect(childs).toContainText(t('pass.renewal.noLongerChild'));
  await expect(
    childs.getByRole('button', { name: t('pass.show') }),
  ).toHaveCount(0);
  await childs.getByRole('button', renew).click();
  await expect(option(page, t('common.adult'))).toBeChecked();
  await expect(chosenLevel).toHaveCount(0);
  await chooseLevel(page, t, 'junior');
  await shop.next();
  await payByCard(page, t);

  await expect(
    shownText(page, t('payment.sentTo', { name: '山田 さくら' })),
  ).toBeVisible();
  const tickets = await ticketsOf(child);
  expect(tickets[0]).toMatchObject({
    validFrom: '2030-04-01',
    childCount: 0,
    priceYen: 6080,
  });
});

restartable(
  'after the pack changes, Renew says what no longer holds and opens the choices @en',
  async ({ page, t, server, service, openApp, shop }) => {
    const rider = await riderInApril(server);
    await buyTicket(rider, PASS);
    await buyTicket(rider, {
      ...PASS,
      from: '松山',
      to: '宇和島',
      kind: 'commuterPlus',
    });
    await service.stop();
    service.editPack('network.json', text => {
      const settings = JSON.parse(text);
      settings.passLimitKm.commuter = 20;
      return JSON.stringify(settings);
    });
    service.editPack('barred_routes.csv', rows => `${rows}uchiko,closed\n`);
    await service.start();
    await server.setClock(daysLater(80));
    await openApp(rider);
    const renew = { name: t('pass.renewal.renew'), exact: true };

    const tooLong = passCards(page).filter({ hasText: 'Sakaide' });
    await expect(tooLong).toContainText(
      'This route is 21.3 km, over the 20 km limit',
    );
    await tooLong.getByRole('button', renew).click();
    await page
      .getByRole('button', { name: t('pass.kinds.commuterPlus') })
      .click();
    await expect(runningPrice(page)).toHaveText('¥42,150');
    await shop.back();

    const barred = passCards(page).filter({ hasText: 'Uwajima' });
    await expect(barred).toContainText(t('errors.routeNotAllowed'));
    await barred.getByRole('button', renew).click();
    await shop.next();
    await expect(shownById(page, 'route-heading')).toContainText('103.2 km');
    await expect(term(page, 3)).toBeChecked();
    await expect(term(page, 3)).toContainText('30 Sep 2030');
  },
);
