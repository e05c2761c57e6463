import type { Page, Route } from '@playwright/test';
import { MORNING } from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import {
  chooseDate,
  chooseRoute,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { shownText } from './steps/ticket.steps';
import { expect, expectPresentable, type Translate } from './support';

const searchField = (page: Page, t: Translate) =>
  page.getByRole('textbox', { name: t('purchase.search.label') });

test.beforeEach(async ({ server, shop }) => {
  await server.setClock(MORNING);
  await shop.open();
  await shop.toSection();
});

test('acceptance 2: the boundary station is greyed out and cannot be chosen', async ({
  page,
  t,
  shop,
}) => {
  const boundary = await shop.find('origin', '児島');
  await expect(boundary).toBeDisabled();
  await expect(boundary).toContainText(t('errors.stationNotSaleable'));
  await boundary.click({ force: true });
  await searchField(page, t).press('Enter');
  await expectPresentable(page);

  await press(page, t('common.close'));
  await expect(shownById(page, 'section-origin')).toContainText(
    t('purchase.section.choose'),
  );
  await expect(button(page, t('common.next'))).toBeDisabled();
});

test('acceptance 3: two partner stations get the message and no routes', async ({
  page,
  t,
  language,
  shop,
}) => {
  const message =
    language === 'en'
      ? 'Section must include an operator station'
      : t('errors.operatorStationRequired');
  await shop.pick('origin', '奈半利');
  const second = await shop.find('dest', '安芸');
  await expect(second).toContainText(message);
  await second.click();

  await expect(page.getByRole('alert')).toContainText(message);
  await expect(page.getByTestId('route')).toHaveCount(0);
  await expect(button(page, t('common.next'))).toBeDisabled();
  await expectPresentable(page);

  await shop.pick('dest', '高知');
  await expect(shownById(page, 'route')).toBeChecked();
  await expect(runningPrice(page)).toHaveText('¥1,410');
});

test('the search follows an IME, Enter waits for the best match, and an origin is blocked by its destination @ja', async ({
  page,
  t,
  shop,
}) => {
  await shownById(page, 'section-origin').click();
  await expect(searchField(page, t)).toBeFocused();
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['た', 'たかm', 'たかま', 'たかまつ']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(shownById(page, 'station-takamatsu')).toBeVisible();
    await expect(searchField(page, t)).toHaveValue(text);
  }
  await keyboard.send('Input.insertText', { text: '高松' });
  await expect(searchField(page, t)).toHaveValue('高松');

  await searchField(page, t).fill('？！');
  await expect(shownText(page, t('purchase.search.noMatch'))).toBeVisible();
  const asked = new Promise<Route>(resolve =>
    page.route(/\/stations\?q=JR/, resolve, { times: 1 }),
  );
  await searchField(page, t).fill('JRｺｳﾁ駅');
  await searchField(page, t).press('Enter');
  await (await asked).continue();
  await expect(shownById(page, 'section-origin')).toContainText('高知');

  await shop.pick('dest', '奈半利');
  const junction = await shop.find('origin', '後免');
  await expect(junction).toContainText(t('errors.partnerOnlySection'));
  await searchField(page, t).fill('なはり');
  await expect(shownById(page, 'station-nahari')).toBeDisabled();
  await searchField(page, t).fill('ごめん');
  await junction.click();
  await expect(page.getByRole('alert')).toContainText(
    t('errors.partnerOnlySection'),
  );
});

test('of several routes none is preselected, and a swap keeps the chosen one @en', async ({
  page,
  t,
  shop,
}) => {
  await shop.section('松山', '宇和島');
  const routes = shownById(page, 'route');
  await expect(routes).toHaveText([
    /via Uchiko¥2,010.*96\.9\skm.*Express all the way/,
    /via Iyo-Nagahama¥2,310.*103\.2\skm.*38\.7\skmIyo-Nagahama.*64\.5\skmUwajima.*Express part of the way/,
  ]);
  await expect(button(page, t('common.next'))).toBeDisabled();
  await chooseRoute(page, 1);
  await expectPresentable(page);

  await press(page, t('purchase.section.swap'));
  await expect(shownById(page, 'section-origin')).toContainText('Uwajima');
  await expect(routes.nth(1)).toContainText(/Uwajima.*Matsuyama/);
  await expect(routes.nth(1)).toBeChecked();

  await shop.pick('dest', '伊予市');
  await expect(routes).toHaveCount(2);
  await expect(
    routes.and(page.getByRole('radio', { checked: true })),
  ).toHaveCount(0);
});

test("the calendar holds the railway's days on sale in any zone, and midnight moves a day that it puts off sale @en", async ({
  page,
  t,
  server,
  shop,
}) => {
  await shownById(page, 'date-field').click();
  const days = page.getByTestId(/^day-/);
  await expect(page.getByTestId('day-2030-04-01')).toBeChecked();
  await expect(page.getByTestId('day-2030-05-01')).toBeEnabled();
  await expect(page.getByTestId('day-2030-05-02')).toBeDisabled();
  await expect(
    days.and(page.getByRole('radio', { disabled: false })),
  ).toHaveCount(31);
  await expectPresentable(page);
  await page.getByTestId('day-2030-05-01').click();
  await expect(shownById(page, 'date-field')).toContainText('Wed 1 May');

  const moved = t('purchase.date.moved', {
    chosen: 'Mon 1 Apr',
    date: 'Tue 2 Apr',
  });
  await shop.section('高松', '徳島');
  await chooseDate(page, '2030-04-01');
  await shop.next();
  await expect(shownById(page, 'product-oneway')).toContainText('Mon 1 Apr');

  await server.setClock('2030-04-01T15:00:01Z');
  await shop.next();
  await expect(shownText(page, moved)).toBeVisible();
  await goToPayment(page, t);
  await expect(shownText(page, 'Tue 2 Apr · 1 adult')).toBeVisible();
  await expect(button(page, t('payment.pay'))).toBeEnabled();
});
