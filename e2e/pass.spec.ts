import { listTickets } from '@railticket/contract';
import {
  chooseLevel,
  option,
  passCards,
  startPass,
  term,
} from './steps/pass.steps';
import { payByCard, payButton } from './steps/payment.steps';
import {
  chooseDate,
  chooseRoute,
  chooseSection,
  goNext,
  goToPayment,
  press,
  runningPrice,
  shownById,
} from './steps/purchase.steps';
import { MORNING, face, shownText } from './steps/ticket.steps';
import {
  buyTicket,
  expect,
  expectAccessible,
  expectTextFits,
  test,
} from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 4: a commuter pass over 130 km is rejected with the limit, and the discounted pass can be bought', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await openApp(rider);
  await startPass(page, t, language, '高松', '伊予三芳');

  await expect(
    shownText(page, t('pass.overLimitText', { km: '130.2 km', limit: 100 })),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: t('common.next') }),
  ).toHaveCount(0);
  await expectAccessible(page);
  await expectTextFits(page);

  await page
    .getByRole('button', { name: t('pass.kinds.commuterPlus') })
    .click();
  await expect(shownById(page, 'pass-commuter')).toBeDisabled();
  await expect(shownById(page, 'pass-commuter')).toContainText('100 km');
  await expect(shownById(page, 'pass-commuterPlus')).toBeChecked();
  await goNext(page, t);
  await goToPayment(page, t);
  await payByCard(page, t);

  await expect(face(page)).toContainText('割引通勤定期 1か月');
  const { tickets } = await rider.call(listTickets, { query: {} });
  expect(tickets).toMatchObject([
    { kind: 'commuterPlus', status: 'active', validTo: '2030-04-30' },
  ]);
});

test('the terms and products stand side by side, and going back keeps the choices @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await startPass(page, t, language, '高松', '坂出');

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
  await goNext(page, t);
  await press(page, t('common.back'));
  await press(page, t('common.back'));
  await goNext(page, t);
  await expect(runningPrice(page)).toHaveText('¥40,660');
  await expect(term(page, 6)).toContainText('9 Oct 2030');
  await expect(page.getByRole('checkbox')).toBeChecked();
});

const SCHOOL_PASSES = [
  {
    level: 'university',
    birthDate: '2010-06-01',
    price: '¥7,630',
    reads: '大学',
    tag: '@en',
  },
  {
    level: 'high',
    birthDate: '2013-06-01',
    price: '¥6,770',
    reads: '高校',
    tag: '@ja',
  },
  {
    level: 'junior',
    birthDate: '2018-04-01',
    price: '¥5,470',
    reads: '中学',
    tag: '@en',
  },
  {
    level: 'elementary',
    birthDate: '2018-04-02',
    price: '¥2,730',
    reads: '小学生',
    tag: '@ja',
  },
] as const;

for (const { level, birthDate, price, reads, tag } of SCHOOL_PASSES) {
  test(`a school pass at ${level} level needs the level and the enrolment ${tag}`, async ({
    page,
    t,
    language,
    server,
    openApp,
  }) => {
    await openApp(await server.signUp({ birthDate }));
    await startPass(page, t, language, '高松', '坂出');
    const next = page.getByRole('button', { name: t('common.next') });
    const traveller = level === 'elementary' ? 'child' : 'adult';
    await expect(option(page, t(`common.${traveller}`))).toBeChecked();

    await option(page, t('pass.uses.school')).click();
    const levels = page.getByRole('radiogroup', { name: t('pass.level') });
    await expect(levels.getByRole('radio')).toHaveCount(
      traveller === 'child' ? 1 : 3,
    );
    await expect(levels.getByRole('radio', { checked: true })).toHaveCount(0);
    await expect(next).toBeDisabled();

    await option(page, t(`pass.levels.${level}`)).click();
    await expect(runningPrice(page)).toHaveText(price);
    await expect(shownText(page, t('pass.studentId'))).toBeVisible();
    await expect(next).toBeDisabled();
    await page.getByRole('checkbox').click();
    if (level === 'university' || level === 'high') {
      await expectAccessible(page);
      await expectTextFits(page);
    }

    await next.click();
    await goToPayment(page, t);
    await payByCard(page, t);
    await expect(face(page)).toContainText(`通学定期（${reads}）`);
  });
}

test('over the limit by the coast, the shorter route is one tap away @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await press(page, t('home.buyPass'));
  await chooseSection(page, t, language, '松山', '宇和島');
  await chooseRoute(page, 1);
  await goNext(page, t);
  await expect(
    shownText(page, t('pass.overLimitText', { km: '103.2 km', limit: 100 })),
  ).toBeVisible();

  await page
    .getByRole('button', { name: /96\.9 km.*内子経由.*¥62,510/ })
    .click();
  await expect(shownById(page, 'pass-route')).toContainText('96.9 km');
  await expect(shownById(page, 'pass-commuter')).toBeChecked();
  await goNext(page, t);
  await goToPayment(page, t);
  await expect(runningPrice(page)).toHaveText('¥62,510');
  await expect(shownText(page, '内子経由')).toBeVisible();
});

test('over 200 km no pass is sold, and tickets are offered @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await startPass(page, t, language, '高松', '宇和島');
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

test('a second pass for the same section and days is warned of before payment @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, {
    from: '坂出',
    to: '高松',
    kind: 'commuter',
    termMonths: 3,
    purpose: 'work',
  });
  await openApp(rider);
  await expect(passCards(page)).toHaveCount(1);
  await startPass(page, t, language, '高松', '坂出');
  await goNext(page, t);
  await goToPayment(page, t);
  await expect(shownText(page, t('payment.overlapTitle'))).toBeVisible();
  await expect(page.getByText('4月1日(月)〜6月30日(日)')).toBeVisible();
  await expect(payButton(page, t)).toBeVisible();
});

test('a price that fails to load can be tried again, and none is sold offline @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await server.addFault({ path: '/pass-offers', mode: 'fail' });
  await openApp(await server.signUp());
  await startPass(page, t, language, '高松', '坂出');
  await press(page, t('common.retry'));
  await expect(runningPrice(page)).toHaveText('¥14,820');

  await page.context().setOffline(true);
  await expect(
    page.getByRole('button', { name: t('common.next') }),
  ).toBeDisabled();
  await option(page, t('common.child')).click();
  await expect(shownText(page, t('common.offlineWait'))).toBeVisible();
  await page.context().setOffline(false);
  await expect(runningPrice(page)).toHaveText('¥7,410');
});
