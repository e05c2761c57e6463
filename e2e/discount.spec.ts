import type { Page } from '@playwright/test';
import { getReceipt } from '@railticket/contract';
import { button, press, shownById } from './steps/locators';
import { payByCard, ticketsOf } from './steps/payment.steps';
import {
  addTravellers,
  chooseDate,
  chooseRider,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { MORNING, confirmRefund, face, shownText } from './steps/ticket.steps';
import { expect, expectAccessible, expectTextFits } from './support';

const products = (page: Page) => shownById(page, 'discount');
const answer = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 11: area, 3 days and with express list only the matching products', async ({
  page,
  t,
  language,
  shop,
}) => {
  const ja = language === 'ja';
  const area = ja ? '全線' : 'Whole network';
  const threeDays = t('common.days', { count: 3 });
  await shop.open();
  await press(page, t('home.buyDiscount'));
  await expect(products(page)).toHaveCount(14);

  await answer(page, area);
  // No whole-network product lasts two days, so that is no option.
  await expect(page.getByRole('radio')).toHaveText([
    `${t('common.days', { count: 1 })}2`,
    `${threeDays}4`,
  ]);
  await answer(page, threeDays);
  await answer(page, t('discount.withExpress'));
  await expect(products(page)).toContainText(
    ja
      ? [
          '全線フリーきっぷ 3日間',
          '若者フリーきっぷ 3日間',
          'シニアフリーきっぷ 3日間',
        ]
      : ['All Lines Pass 3 Days', 'Youth Pass 3 Days', 'Senior Pass 3 Days'],
  );
  await expect(products(page)).toHaveCount(3);
  await expectAccessible(page);
  await expectTextFits(page);
  await answer(page, t('discount.travellers.senior'));
  await expect(products(page)).toHaveText([/¥14,000/]);

  await press(
    page,
    t('discount.change', { step: t('discount.steps.area'), answer: area }),
  );
  await answer(page, ja ? '高知' : 'Kōchi');
  await answer(page, threeDays);
  await answer(page, t('discount.withExpress'));
  await expect(products(page)).toHaveText([/¥7,400/]);
});

for (const { name, shows, priceYen, validTo } of [
  {
    name: '高松・松山 特急セットきっぷ',
    shows: /高松.*松山/,
    priceYen: 8100,
    validTo: '2030-04-03',
  },
  {
    name: '全線フリーきっぷ 3日間',
    shows: /全線乗り降り自由/,
    priceYen: 27_000,
    validTo: '2030-04-04',
  },
]) {
  test(`${name} is bought, shown and refunded @ja`, async ({
    page,
    t,
    shop,
  }) => {
    const rider = await shop.open();
    await press(page, t('home.buyDiscount'));
    await products(page).filter({ hasText: name }).click();
    await chooseDate(page, '2030-04-02');
    await addTravellers(page, t, { children: 1 });
    await shop.checkOut();
    await expect(face(page)).toContainText(name);
    await expect(face(page)).toContainText(shows);

    await press(page, t('ticket.refund.title'));
    await confirmRefund(page, t);
    await expect(button(page, t('ticket.refund.finish'))).toBeVisible();
    const tickets = await ticketsOf(rider);
    expect(tickets).toMatchObject([
      { status: 'refunded', priceYen, validFrom: '2030-04-02', validTo },
    ]);
    expect(
      await rider.call(getReceipt, { params: { id: tickets[0]!.id } }),
    ).toMatchObject({ returnedYen: priceYen - 220 });
  });
}

test('a failed step keeps the answers, and an age limit is for one rider of that age on its first day @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const payer = await server.signUp();
  const turning26 = await server.signUp({
    nameKanji: 'Alex Young',
    birthDate: '2004-04-10',
  });
  await server.link(payer, turning26);
  const limit = t('errors.notEligible_upTo', { maxAge: 25 });
  await openApp(payer);
  await press(page, t('home.buyDiscount'));
  await expect(products(page)).toHaveCount(14);
  await server.addFault({ path: '/discounts', mode: 'fail' });
  await answer(page, 'Whole network');
  await expect(shownText(page, t('errors.internal'))).toBeVisible();
  await press(page, t('common.retry'));
  await expect(products(page)).toHaveCount(6);

  await products(page).filter({ hasText: 'Youth Pass' }).click();
  await expect(runningPrice(page)).toHaveText('¥12,000');
  await expect(button(page, t('purchase.party.adults.more'))).toHaveCount(0);
  await expectAccessible(page);
  await expectTextFits(page);

  await chooseDate(page, '2030-04-20');
  await shop.next();
  await expect(page.getByRole('radio', { disabled: true })).toContainText([
    limit,
    limit,
  ]);
  await shop.back();
  await chooseDate(page, '2030-04-05');
  await shop.next();
  await chooseRider(page, 'Alex Young');
  await goToPayment(page, t);
  await payByCard(page, t);
  await expect
    .poll(async () => await ticketsOf(turning26))
    .toMatchObject([{ status: 'active', productId: 'all-3-youth' }]);
});
