import { unlink } from '@railticket/contract';
import { screen } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import {
  buyCoastTrip,
  riderInApril,
  statusesOf,
  ticketsOf,
} from '../../server/test/support/rider-story';
import { withStandIn } from './harness';
import { makeRestartable } from './steps/pack.steps';
import { openApp, reopenApp, t } from './steps/phone.steps';
import {
  addTravellers,
  checkOut,
  chooseDate,
  chooseRoute,
  expectBought,
  expectPrice,
  goBack,
  goNext,
  nextButton,
  pay,
  payButton,
  payByNewCard,
  pickStation,
  startSection,
  startTicket,
} from './steps/purchase.steps';
import {
  allById,
  button,
  buttons,
  byId,
  byRole,
  choose,
  eventually,
  expectChecked,
  expectDisabled,
  expectEnabled,
  expectNone,
  expectShown,
  expectText,
  expectTexts,
  openTab,
  press,
  pressId,
  tap,
} from './steps/screen.steps';
import { showTicket } from './steps/ticket.steps';

const server = withStandIn();
const JIRO = '佐藤 次郎';

let rider: Rider;
beforeEach(async () => {
  rider = await riderInApril(server);
});

it('lists the lines before any typing, and the recent stations of earlier runs', async () => {
  await openApp('en', rider);
  await press(t('home.buyTicket'));
  await pressId('section-origin');
  await eventually(() => button(/^Yosan Line/));
  await press(/^Naruto Line/);
  await eventually(() => expect(allById(/^station-/).length).toBe(7));
  await pressId('station-naruto');
  await expectText('section-origin', 'Naruto');

  await reopenApp();
  await press(t('home.buyTicket'));
  await pressId('section-dest');
  await expectTexts(/^station-/, [/Naruto/]);
});

it('sells a party a two-day ticket on the second route', async () => {
  await openApp('ja', rider);
  await startSection('buyTicket', '松山', '宇和島');
  await chooseDate('2030-04-10');
  await chooseRoute(1);
  await goNext();

  await expectDisabled(() => button(t('purchase.party.adults.fewer')));
  await addTravellers('adults');
  await addTravellers('children', 4);
  await expectDisabled(() => button(t('purchase.party.adults.more')));
  await expectDisabled(() => button(t('purchase.party.children.more')));
  await expectPrice('¥9,220');
  await expectText(
    'breakdown',
    t('purchase.breakdown.children', { price: '¥1,150', number: 4 }) + '¥4,600',
  );
  await expectText('product-commuter', '103.2 km');
  await expectText('product-commuterPlus', '¥');

  await checkOut();
  await expectBought();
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

it('gives each company its share onto the partner line, and offers an express alone the whole trip’s fare', async () => {
  await openApp('en', rider);
  await startSection('buyTicket', 'Kōchi', 'Nahari');
  await expectText(
    'route',
    /Kōchi.*Dosan Line.*Gomen.*Partner Sample Railway Gomen-Nahari Line.*Nahari.*Partner line 42\.7 km/,
  );
  await goNext();
  await expectText(
    'breakdown',
    'Shikoku Sample Railway 10.4 km ¥330 + Partner Sample Railway 42.7 km ¥1,080',
  );
  await expectText('product-express', 'Kōchi → Gomen only');
  await pressId('product-oneway');
  await expectChecked(() => byId('product-express'));
  await expectShown(t('purchase.product.expressNeedsFare'));
  await checkOut();

  await press(/¥1,410/);
  await pay();
  await expectText('ticket-face', '奈半利');
  expect(await ticketsOf(rider)).toMatchObject([
    { kind: 'oneway', status: 'active', priceYen: 1410 },
    { kind: 'express', item: { section: { dest: { name: '後免' } } } },
  ]);
});

it('offers a missing fare whenever the express ticket is opened, until it is bought', async () => {
  await buyTicket(rider, { kind: 'express', from: '高松', to: '松山' });
  await openApp('en', rider);
  await showTicket();
  const addFare = new RegExp(t('ticket.display.addFare'));
  await press(addFare);
  await payByNewCard();

  await expectText('ticket-face', /片道乗車券.*高松.*松山/);
  await openTab(/^Express/);
  await expectText('ticket-face', '自由席特急券');
  await expectNone(() => buttons(addFare));
  await press(t('common.close'));
  await expectTexts('ticket-card', [/Fare \+ Express/]);
});

it('keeps the choices on going back, and drops those that a new section rules out', async () => {
  await server.link(rider, await server.signUp({ nameKanji: JIRO }));
  await openApp('ja', rider);
  await startTicket('高松', '徳島');
  await addTravellers('children', 2);
  await pressId('product-express');
  await goNext();
  await choose(JIRO);
  await goBack();
  await goBack();

  await pickStation('dest', '高知');
  await expectPrice('¥10,770');
  await expectShown(new RegExp(t('common.children', { count: 2 })));
  await goNext();
  await expectChecked(() => byId('product-express'));
  await goBack();

  await pickStation('dest', '香西');
  await goNext();
  await expectDisabled(() => byId('product-express'));
  await expectText('product-express', t('errors.noExpressService'));
  await expectChecked(() => byId('product-oneway'));
  await expectTexts('party-children', ['2']);
  await goNext();
  await expectChecked(() => byRole('radio', JIRO));
});

it('moves a return when the way out passes it, and can remove it', async () => {
  await openApp('en', rider);
  await startTicket('Takamatsu', 'Marugame');
  await chooseDate('2030-04-03', 'return-field');
  await goBack();
  await expectPrice('¥1,260');
  await chooseDate('2030-04-05');
  await goNext();
  await expectShown(t('purchase.trip.returnMoved', { date: 'Fri 5 Apr' }));

  await press(t('purchase.trip.removeReturn'));
  await expectPrice('¥630');
  await checkOut();
  await expectBought();
  expect(await ticketsOf(rider)).toMatchObject([{ validFrom: '2030-04-05' }]);
});

describe('buy again', () => {
  const action = (name: 'same' | 'back') => () =>
    button(new RegExp(t(`purchase.again.${name}`)), byId('buy-again'));

  it('buys a linked rider’s ticket for them, for as long as they are linked', async () => {
    const jiro = await server.signUp({ nameKanji: JIRO });
    const { id } = await server.link(rider, jiro);
    await buyCoastTrip(rider, { ownerUserId: jiro.user.id });
    await openApp('ja', rider);
    await expectText('buy-again', t('purchase.again.forRider', { name: JIRO }));
    await tap(action('back'));
    await pay();
    await expectShown(t('payment.sentTo', { name: JIRO }));
    await press(t('payment.finish'));

    await tap(action('same'));
    await expectEnabled(payButton);
    await jiro.call(unlink, { params: { id } });
    await pay();
    await eventually(() => button(t('payment.chooseAgain')));
    await expectShown(t('errors.linkRequired'));
    await expectNone(() => buttons(t('payment.pay')));
    await press(t('payment.chooseAgain'));
    await expectNone(() =>
      screen.queryAllByTestId('buy-again', { includeHiddenElements: true }),
    );
    expect(await statusesOf(jiro)).toEqual(['active', 'active']);
  });

  it('opens the choices, filled in, for a route that is no longer sold', async () => {
    const restartWith = await makeRestartable(server);
    const traveller = await server.signUp();
    await buyCoastTrip(traveller);
    await openApp('en', traveller);
    await eventually(action('back'));
    await restartWith({
      'barred_routes.csv': rows => `${rows}iyo-nagahama,closed\n`,
    });
    for (const [name, origin] of [
      ['back', 'Uwajima'],
      ['same', 'Matsuyama'],
    ] as const) {
      await tap(action(name));
      await expectShown(t('errors.routeNotAllowed'));
      await expectText('section-origin', origin);
      await expectTexts('route', [/96\.9 km/]);
      await goNext();
      await expectTexts('party-children', ['1']);
      await expectEnabled(nextButton);
      await goBack();
      await goBack();
    }
  });
});
