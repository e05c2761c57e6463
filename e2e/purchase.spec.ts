import { button, shownById } from './steps/locators';
import { payByCard, payBySavedCard, ticketsOf } from './steps/payment.steps';
import {
  addTravellers,
  chooseDate,
  chooseRider,
  chooseRoute,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { MORNING, face, shownText } from './steps/ticket.steps';
import { expect, expectPresentable } from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

test('a party buys a two-day ticket on the second route @ja', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.open();
  await shop.toSection();
  await shop.section('松山', '宇和島');
  await chooseDate(page, '2030-04-10');
  await chooseRoute(page, 1);
  await shop.next();

  await expect(button(page, t('purchase.party.adults.fewer'))).toBeDisabled();
  await addTravellers(page, t, { adults: 1, children: 4 });
  await expect(button(page, t('purchase.party.adults.more'))).toBeDisabled();
  await expect(button(page, t('purchase.party.children.more'))).toBeDisabled();
  await expect(runningPrice(page)).toHaveText('¥9,220');
  await expect(shownById(page, 'breakdown')).toContainText(
    t('purchase.breakdown.children', { price: '¥1,150', number: 4 }) + '¥4,600',
  );
  await expect(shownById(page, 'product-commuter')).toContainText(/103\.2\skm/);
  await expect(shownById(page, 'product-commuterPlus')).toContainText('¥');

  await shop.checkOut();
  await expect(shownById(page, 'bought')).toBeVisible();
  expect(await ticketsOf(rider)).toMatchObject([
    {
      status: 'active',
      priceYen: 9220,
      travellers: 6,
      childCount: 4,
      validFrom: '2030-04-10',
      validTo: '2030-04-11',
      item: { section: { via: [{ name: '伊予長浜' }] } },
    },
  ]);
});

test('onto the partner line, each company has its share, and an express alone is offered the whole trip’s fare @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.open();
  await shop.toSection();
  await shop.section('高知', '奈半利');
  await expect(shownById(page, 'route')).toContainText(
    /Kōchi.*Dosan Line.*Gomen.*Partner Sample Railway\sGomen-Nahari Line.*Nahari.*Partner line 42\.7\skm/,
  );
  await shop.next();
  await expect(shownById(page, 'breakdown')).toContainText(
    /Shikoku Sample Railway 10\.4\skm ¥330\s\+ Partner Sample Railway 42\.7\skm ¥1,080/,
  );
  const express = shownById(page, 'product-express');
  await expect(express).toContainText('Kōchi → Gomen only');
  await shownById(page, 'product-oneway').click();
  await expect(express).toBeChecked();
  await expect(
    shownText(page, t('purchase.product.expressNeedsFare')),
  ).toBeVisible();
  await shop.checkOut();

  await page.getByRole('button', { name: /¥1,410/ }).click();
  await payBySavedCard(page, t);
  await expect(face(page)).toContainText('奈半利');
  expect(await ticketsOf(rider)).toMatchObject([
    { kind: 'oneway', status: 'active', priceYen: 1410 },
    { kind: 'express', item: { section: { dest: { name: '後免' } } } },
  ]);
});

test('going back keeps the choices, and a new section drops those that no longer hold @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await server.signUp();
  await server.link(rider, await server.signUp({ nameKanji: '佐藤 次郎' }));
  await openApp(rider);
  await shop.toTickets('高松', '徳島');
  await addTravellers(page, t, { children: 2 });
  await shownById(page, 'product-express').click();
  await shop.next();
  await chooseRider(page, '佐藤 次郎');
  await shop.back();
  await shop.back();

  await shop.pick('dest', '高知');
  await expect(runningPrice(page)).toHaveText('¥10,770');
  await expect(
    page
      .getByText(t('common.children', { count: 2 }))
      .filter({ visible: true }),
  ).toBeVisible();
  await shop.next();
  await expect(shownById(page, 'product-express')).toBeChecked();
  await shop.back();

  await shop.pick('dest', '香西');
  await shop.next();
  await expect(shownById(page, 'product-express')).toBeDisabled();
  await expect(shownById(page, 'product-express')).toContainText(
    t('errors.noExpressService'),
  );
  await expect(shownById(page, 'product-oneway')).toBeChecked();
  await expect(shownById(page, 'party-children')).toHaveText('2');
  await shop.next();
  await expect(page.getByRole('radio', { name: '佐藤 次郎' })).toBeChecked();
});

test('Recipient prices a pass again for a child, and greys out an account with no name @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const parent = await server.signUp();
  const child = await server.signUp({
    nameKanji: '山田 一郎',
    birthDate: '2021-05-05',
  });
  await server.link(parent, child);
  await server.link(parent, await server.signIn());
  await openApp(parent);
  await shop.toTickets('高松', '坂出');
  await shownById(page, 'product-commuter').click();
  await expect(runningPrice(page)).toHaveText('¥16,470');
  await shop.next();

  await expect(
    page.getByRole('radio', { name: t('purchase.recipient.unnamed') }),
  ).toContainText(t('errors.profileRequired'));
  await chooseRider(page, '山田 一郎');
  await expect(
    shownText(page, t('purchase.recipient.repriced', { name: '山田 一郎' })),
  ).toBeVisible();
  await expect(runningPrice(page)).toHaveText('¥8,230');
  await expectPresentable(page);

  await goToPayment(page, t);
  await payByCard(page, t);
  await expect(shownById(page, 'bought')).toBeVisible();
  expect(await ticketsOf(child)).toMatchObject([
    { kind: 'commuter', childCount: 1, priceYen: 8230 },
  ]);
});
