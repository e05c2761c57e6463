import { refundTicket } from '@railticket/contract';
import { button, press, shownById } from './steps/locators';
import {
  PASS,
  option,
  passCards,
  riderInApril,
  term,
} from './steps/pass.steps';
import {
  buySavingCard,
  payByCard,
  payBySavedCard,
  ticketsOf,
} from './steps/payment.steps';
import { runningPrice } from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import { comeToFront, daysLater, shownText } from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable, goOffline } from './support';

test('Renew appears once the next pass is on sale, and takes two taps with a saved card @ja', async ({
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
  await expect(button(page, t('pass.renewal.change'))).toBeVisible();
  await expectPresentable(page);
  await renew.click();
  await payBySavedCard(page, t);

  await expect(shownById(page, 'bought')).toBeVisible();
  const tickets = await ticketsOf(rider);
  expect(tickets[0]).toMatchObject({
    status: 'active',
    validFrom: '2030-07-01',
    priceYen: 46_840,
  });
  await press(page, t('payment.finish'));
  await expect(passCards(page)).toHaveCount(1);
  await expect(passCards(page)).toContainText('2030年9月30日');
  await expect(renew).toHaveCount(0);
});

test('the days left show offline, and an expired pass can restart tomorrow or be hidden @en', async ({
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
  await expect(passCards(page)).toContainText('Thu 30 May – Sat 29 Jun');
  await press(page, t('pass.renewal.tomorrow'));
  await expect(shownById(page, 'order')).toContainText(
    'Fri 31 May – Sun 30 Jun',
  );

  await press(page, t('common.back'));
  await press(page, t('pass.renewal.dismiss'));
  await expect(passCards(page)).toHaveCount(0);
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
  await expectPresentable(page);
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
});

test('a new school year asks the level again, and suggests junior high school to a child who leaves elementary school @ja', async ({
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
  await expect(chosenLevel).toHaveText(t('pass.levels.university'));
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await shop.back();

  await expect(childs).toContainText(
    t('pass.forRider', { name: '山田 さくら' }),
  );
  await expect(childs).toContainText(
    t('pass.renewal.nextLevel', { level: t('pass.levels.junior') }),
  );
  await expect(
    childs.getByRole('button', { name: t('pass.show') }),
  ).toHaveCount(0);
  await childs.getByRole('button', renew).click();
  await expect(chosenLevel).toHaveText(t('pass.levels.junior'));
  await page.getByRole('checkbox').click();
  await shop.next();
  await payByCard(page, t);

  await press(page, t('payment.finish'));
  await expect(childs).toContainText(t('pass.daysLeft', { count: 6 }));
  await expect(childs).toContainText(
    t('pass.renewed', { date: '2030年4月30日' }),
  );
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
      // The renewals below start after the last day that tickets are on sale for.
      return JSON.stringify({
        ...settings,
        advanceDays: 5,
        passAdvanceDays: 14,
      });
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
