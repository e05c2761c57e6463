import { button, press, shownById } from './steps/locators';
import { chooseLevel, option, passCards, term } from './steps/pass.steps';
import { ticketsOf } from './steps/payment.steps';
import {
  chooseDate,
  chooseRoute,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { MORNING, face, shownText } from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 4: a commuter pass over 130 km is rejected with the limit, and the discounted pass can be bought', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.open();
  await press(page, t('home.buyPass'));
  await shop.section('高松', '伊予三芳');
  await expect(shownById(page, 'route')).toContainText(
    t('purchase.route.overLimit.standard', { limit: 100 }),
  );
  await expect(shownById(page, 'route')).not.toContainText('¥');
  await shop.next();

  await expect(
    shownText(page, t('pass.overLimitText', { km: '130.2 km', limit: 100 })),
  ).toBeVisible();
  await expect(button(page, t('common.next'))).toHaveCount(0);
  await expectPresentable(page);

  await page
    .getByRole('button', { name: t('pass.kinds.commuterPlus') })
    .click();
  await expect(shownById(page, 'pass-commuter')).toBeDisabled();
  await expect(shownById(page, 'pass-commuter')).toContainText('100 km');
  await expect(shownById(page, 'pass-commuterPlus')).toBeChecked();
  await shop.checkOut();

  await expect(face(page)).toContainText('割引通勤定期 1か月');
  const tickets = await ticketsOf(rider);
  expect(tickets).toMatchObject([
    { kind: 'commuterPlus', status: 'active', validTo: '2030-04-30' },
  ]);
});

test('the terms and products stand side by side, and going back keeps the choices @en', async ({
  page,
  t,
  shop,
}) => {
  await shop.open();
  await shop.toPasses('高松', '坂出');

  await expect(shownById(page, 'pass-commuterPlus')).toBeChecked();
  await expect(shownById(page, 'pass-commuterPlus')).toContainText(
    /¥14,820.*¥1,650 cheaper/,
  );
  await shownById(page, 'pass-commuter').click();
  await chooseDate(page, '2030-04-10');
  await expect(term(page, 1)).toContainText(
    /¥16,470Until\s9 May 2030Pays off in\s16 round trips/,
  );
  await expect(term(page, 3)).toContainText(
    /¥46,840Until\s9 Jul 2030Pays off in\s45 round tripsSaves ¥2,570/,
  );
  await expect(term(page, 6)).toContainText(
    /¥88,940Until\s9 Oct 2030Pays off in\s84 round tripsSaves ¥9,880/,
  );

  await term(page, 6).click();
  await chooseLevel(page, t, 'high');
  await expect(runningPrice(page)).toHaveText('¥40,660');
  await shop.next();
  await shop.back();
  await shop.back();
  await shop.next();
  await expect(runningPrice(page)).toHaveText('¥40,660');
  await expect(term(page, 6)).toContainText('9 Oct 2030');
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('the holder’s age decides the price and the levels, and the buyer is told of the student ID @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const parent = await server.signUp({ birthDate: '1979-01-01' });
  const name = '山田 さくら';
  const child = await server.signUp({
    nameKanji: name,
    birthDate: '2021-06-01',
  });
  await server.link(parent, child);
  await openApp(parent);
  await shop.toPasses('高松', '坂出');
  const next = button(page, t('common.next'));
  const levels = page.getByRole('radiogroup', { name: t('pass.level') });

  await option(page, t('pass.uses.school')).click();
  await expect(levels.getByRole('radio')).toHaveCount(3);
  await expect(levels.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(shownById(page, 'pass-commuter')).not.toBeChecked();
  await expect(next).toBeDisabled();
  await option(page, t('pass.levels.university')).click();
  await expect(runningPrice(page)).toHaveText('¥7,630');
  await option(page, t('pass.levels.junior')).click();
  await expect(runningPrice(page)).toHaveText('¥5,470');
  await expect(shownText(page, t('pass.school.asksForId'))).toBeVisible();
  await expect(next).toBeDisabled();
  await expectPresentable(page);

  await option(page, name).click();
  await expect(
    shownText(page, t('pass.pricedFor.child', { name })),
  ).toBeVisible();
  await expect(levels.getByRole('radio')).toHaveText([
    t('pass.levels.elementary'),
  ]);
  await expect(runningPrice(page)).toHaveText('¥2,730');
  await expect(shownText(page, t('pass.school.asksForId'))).toHaveCount(0);
  await page.getByRole('checkbox').click();
  await shop.checkOut();

  await expect(shownById(page, 'bought')).toContainText(name);
  expect(await ticketsOf(child)).toMatchObject([
    { status: 'active', item: { name: '割引通学定期（小学生） 1か月' } },
  ]);
});

test('over the limit by the coast, the shorter route is one tap away and stays chosen @ja', async ({
  page,
  t,
  shop,
}) => {
  await shop.open();
  await press(page, t('home.buyPass'));
  await shop.section('松山', '宇和島');
  await chooseRoute(page, 1);
  await shop.next();
  await expect(
    shownText(page, t('pass.overLimitText', { km: '103.2 km', limit: 100 })),
  ).toBeVisible();

  await page
    .getByRole('button', { name: /96\.9\skm.*内子経由.*¥62,510/ })
    .click();
  await expect(shownById(page, 'route-heading')).toContainText('96.9 km');
  await expect(shownById(page, 'pass-commuter')).toBeChecked();
  await shop.next();
  await goToPayment(page, t);
  await expect(runningPrice(page)).toHaveText('¥62,510');
  await expect(shownById(page, 'order')).toContainText(/内子経由.*山田 花子/);

  for (let steps = 0; steps < 3; steps += 1) {
    await shop.back();
  }
  await expect(shownById(page, 'route').first()).toBeChecked();
});

test('over 200 km no pass is sold, and tickets are offered @en', async ({
  page,
  t,
  shop,
}) => {
  await shop.open();
  await shop.toPasses('高松', '宇和島');
  await expect(
    shownText(page, 'This route is 291.3 km. No pass covers more than 200 km.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: t('pass.kinds.commuterPlus') }),
  ).toHaveCount(0);

  await page.getByRole('button', { name: t('pass.buyTickets') }).click();
  await expect(shownById(page, 'product-oneway')).toBeChecked();
  await expect(runningPrice(page)).toHaveText('¥5,830');
});

test('a second pass for the same section and days is stopped, and can start after the first @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, {
    from: '坂出',
    to: '高松',
    kind: 'commuter',
    termMonths: 1,
    purpose: 'work',
  });
  await openApp(rider);
  await expect(passCards(page)).toHaveCount(1);
  await shop.toPasses('高松', '坂出');
  await expect(page.getByText('4月1日(月)〜4月30日(火)')).toBeVisible();
  await expect(button(page, t('common.next'))).toBeDisabled();
  await press(page, t('pass.overlap.startAfter', { date: '5月1日(水)' }));
  await expect(term(page, 1)).toContainText('5月31日');
  await expect(button(page, t('common.next'))).toBeEnabled();
});

test("a pass's price is tried again or waited for, and its start leaves a ticket's day alone @en", async ({
  page,
  t,
  server,
  shop,
}) => {
  await server.addFault({ path: '/pass-offers', mode: 'fail' });
  await shop.open();
  await shop.toTickets('高松', '坂出');
  await shownById(page, 'product-commuterPlus').click();
  await press(page, t('common.retry'));
  await chooseDate(page, '2030-04-10');
  await expect(term(page, 1)).toContainText(/¥14,820Until\s9 May/);

  await page.context().setOffline(true);
  await expect(button(page, t('common.next'))).toBeDisabled();
  await chooseDate(page, '2030-04-11');
  await expect(shownText(page, t('common.offlineWait'))).toBeVisible();
  await page.context().setOffline(false);
  await expect(term(page, 1)).toContainText(/¥14,820Until\s10 May/);

  await shop.back();
  await expect(shownById(page, 'product-oneway')).toContainText('Mon 1 Apr');
});
