import type { Page } from '@playwright/test';
import { discountsWith, settingsWith } from '../server/test/support/pack-edits';
import { MORNING, ticketsOf } from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import { payByCard } from './steps/payment.steps';
import {
  addTravellers,
  chooseDate,
  chooseRider,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import { face, shownText } from './steps/ticket.steps';
import { doubleTap, expect, expectPresentable } from './support';

const products = (page: Page) => shownById(page, 'discount');
const answer = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

test('acceptance 11: area, 3 days and with express list only the matching products', async ({
  page,
  t,
  language,
  server,
  shop,
}) => {
  await server.setClock(MORNING);
  const ja = language === 'ja';
  const area = ja ? '全線' : 'Whole network';
  const threeDays = t('common.days', { count: 3 });
  await shop.open();
  await press(page, t('home.buyDiscount'));
  await expect(products(page)).toHaveCount(15);

  // The second tap would land on an answer to the next question.
  await doubleTap(page.getByRole('radio', { name: area }));
  // No whole-network product lasts two days, so that is no option.
  await expect(page.getByRole('radio')).toHaveText([
    `${t('common.days', { count: 1 })}3`,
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
  await answer(page, t('discount.travellers.senior'));
  await expect(products(page)).toHaveText([/¥14,000/]);

  await shop.back();
  await expect(products(page)).toHaveCount(3);

  await press(
    page,
    t('discount.change', { step: t('discount.steps.area'), answer: area }),
  );
  await answer(page, ja ? '高知' : 'Kōchi');
  await expect(products(page)).toHaveText([/¥7,400/, /¥3,900/, /¥4,700/]);
  await shop.back();
  await shop.back();
  await expect(button(page, t('home.buyDiscount'))).toBeVisible();
});

const SUMMER = '2030-08-03T09:00:00+09:00';
const SUMMER_PASS = {
  name: '高知サマーパス',
  name_en: 'Kōchi Summer Pass',
  area: 'kochi',
  days: 2,
  express: '○',
  adult_yen: 6000,
  child_yen: 3000,
  partner_yen: 1500,
  sale_to: '2030/8/30',
  buy_days_ahead: 1,
  travel_from: '2030/7/1',
  travel_to: '2030/9/1',
  days_of_use: 'holidays',
  blackout: '2030/8/10~2030/8/18',
};

const SUPPORT = {
  phone: '087-000-0000',
  email: 'help@example.jp',
  termsUrl: 'https://example.jp/terms',
  privacyUrl: 'https://example.jp/privacy',
  commerceUrl: 'https://example.jp/tokushoho',
};

restartable(
  'a seasonal product shows its conditions from card to face, and the railway its pages @ja',
  async ({ page, t, service, openApp, shop }) => {
    await service.server.setClock(SUMMER);
    const rider = await service.server.signUp();
    await service.stop();
    service.editPack('discount_tickets.csv', discountsWith(SUMMER_PASS));
    service.editPack('network.json', settingsWith({ support: SUPPORT }));
    await service.start();
    await service.server.setClock(SUMMER);
    const holidaysOnly = t('discount.conditions.holidays');
    const partnerLine = 'ごめん・なはり線';
    const day = (date: string) => page.getByTestId(`day-2030-08-${date}`);

    await openApp(rider);
    await press(page, t('home.buyDiscount'));
    await expect(products(page)).toContainText(holidaysOnly);
    await expect(products(page)).toContainText(partnerLine);
    await expectPresentable(page);

    await products(page).click();
    await expect(runningPrice(page)).toHaveText('¥6,000');
    await shownById(page, 'date-field').click();
    // Today is too late, a Sunday runs into a Monday, and two weekends are blacked out.
    await expect(day('24')).toBeChecked();
    for (const closed of ['03', '04', '10', '17', '20', '25']) {
      await expect(day(closed)).toBeDisabled();
    }
    await expect(day('10')).toHaveAccessibleName(/利用除外日/);
    await expect(
      shownText(page, t('discount.conditions.everyDay', { days: 2 })),
    ).toBeVisible();
    await expectPresentable(page);
    await day('31').click();
    await addTravellers(page, t, { children: 1 });

    await shop.next();
    await goToPayment(page, t);
    await expect(
      page.getByRole('link', { name: t('discount.railway.commerceUrl') }),
    ).toBeVisible();
    await payByCard(page, t);
    await shownById(page, 'bought').waitFor();
    await page.goto('/');
    await page.getByRole('button', { name: SUMMER_PASS.name }).first().click();
    await press(page, t('ticket.show'));
    await expect(face(page)).toContainText(/高知.*乗り降り自由/);
    await expect(face(page)).toContainText(holidaysOnly);
    await expect(face(page)).toContainText(partnerLine);
    expect(await ticketsOf(rider)).toMatchObject([
      { priceYen: 9000, validFrom: '2030-08-31', validTo: '2030-09-01' },
    ]);

    // It cannot start today, so Buy again asks for the day and keeps the party.
    await page.goto('/');
    await shownById(page, 'buy-again').getByRole('button').click();
    await expect(shownById(page, 'date-field')).toContainText('8月24日');
    await expect(runningPrice(page)).toHaveText('¥9,000');

    await page.goto('/');
    await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
    await page.evaluate(
      'window.open = address => { document.title = address; }',
    );
    await press(page, t('discount.railway.termsUrl'));
    await expect(page).toHaveTitle(SUPPORT.termsUrl);
  },
);

test('a failed search is tried again, and an age limit is for one rider of that age on its first day @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  await server.setClock(MORNING);
  const payer = await server.signUp();
  const turning26 = await server.signUp({
    nameKanji: 'Alex Young',
    birthDate: '2004-04-10',
  });
  await server.link(payer, turning26);
  const limit = t('errors.notEligible_upTo', { maxAge: 25 });
  await openApp(payer);
  await server.addFault({ path: '/discounts', mode: 'fail' });
  await press(page, t('home.buyDiscount'));
  await expect(shownText(page, t('errors.internal'))).toBeVisible();
  await press(page, t('common.retry'));
  await expect(products(page)).toHaveCount(15);

  await products(page).filter({ hasText: 'Youth Pass' }).click();
  await expect(runningPrice(page)).toHaveText('¥12,000');
  await expect(button(page, t('purchase.party.adults.more'))).toHaveCount(0);
  await expectPresentable(page);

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
