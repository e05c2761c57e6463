import { act, fireEvent, screen } from '@testing-library/react-native';
import { pairFares } from '../../server/test/support/pack-edits';
import { ledgerAt } from '../../server/test/support/provider';
import {
  MORNING,
  riderInApril,
  statusesOf,
  ticketsOf,
} from '../../server/test/support/rider-story';
import { withStandIn } from './harness';
import { makeRestartable } from './steps/pack.steps';
import {
  deliverCalls,
  goOffline,
  goOnline,
  loseCalls,
  openApp,
  t,
} from './steps/phone.steps';
import {
  addTravellers,
  chooseDate,
  chooseRoute,
  expectBought,
  expectPrice,
  goBack,
  goNext,
  goToPayment,
  nextButton,
  pay,
  payButton,
  payByNewCard,
  pickStation,
  searchStation,
  startSection,
  startTicket,
  typeCard,
  typeSearch,
} from './steps/purchase.steps';
import {
  allById,
  button,
  byId,
  eventually,
  expectChecked,
  expectDisabled,
  expectEnabled,
  expectShown,
  expectText,
  expectTexts,
  field,
  press,
  pressId,
  textOf,
} from './steps/screen.steps';
import { expectLiveTicket } from './steps/ticket.steps';
import { tapWire } from './wire';

const server = withStandIn();

it('says so when a step’s call fails, tries again and keeps the choices', async () => {
  async function whileFailing(calls: RegExp, step: () => Promise<unknown>) {
    loseCalls(calls);
    await step();
    await expectShown(t('errors.unreachable'));
    deliverCalls();
    await press(t('common.retry'));
  }
  await openApp('ja', await server.signUp());
  await press(t('home.buyTicket'));

  await whileFailing(/\/stations\b/, () => searchStation('origin', '徳島'));
  expect(field(t('purchase.search.label'))).toHaveDisplayValue('徳島');
  await pressId('station-tokushima');

  await whileFailing(/\/routes\b/, () => pickStation('dest', '高松'));
  await goNext();
  await expectPrice('¥1,640');

  await whileFailing(/\/offers\b|\/trip-options$/, () =>
    addTravellers('children'),
  );
  await expectPrice('¥2,460');

  await whileFailing(/\/links$/, goNext);
  await expectPrice('¥2,460');
  await expectEnabled(() => button(t('purchase.recipient.toPayment')));
  await expectShown(t('purchase.recipient.link'));
  await goBack();

  // Offline, no earlier price stands for a new party, and the right one loads by itself.
  goOffline();
  await addTravellers('adults');
  expect(allById('running-price').map(textOf)).toEqual([]);
  await expectShown(t('common.offlineWait'));
  await expectDisabled(nextButton);
  goOnline();
  await expectPrice('¥4,100');
});

it('offers no day abroad until the railway’s own is known', async () => {
  expect(new Date(MORNING).getHours()).toBe(16);
  loseCalls(/\/network$/);
  await openApp('en', await riderInApril(server));
  await press(t('home.buyTicket'));
  await expectShown(t('common.loadFailed'));
  await expectTexts('date-field', []);
  deliverCalls();
  await press(t('common.retry'));
  await expectText('date-field', 'Mon 1 Apr');
});

it('keeps a slow search’s last matches for a moment, then says that it is slow', async () => {
  await openApp('en', await server.signUp());
  await press(t('home.buyTicket'));
  await searchStation('origin', 'Takamatsu');
  await expectText('station-takamatsu', 'Takamatsu');
  tapWire((call, deliver) =>
    call.includes('/stations') ? new Promise(() => {}) : deliver(),
  );

  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'performance',
      'nextTick',
      'setImmediate',
      'queueMicrotask',
    ],
  });
  const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
  try {
    await typeSearch('Aki');
    await wait(1000);
    expect(byId('station-takamatsu')).toBeVisible();
    // The search key must not take a match of the earlier text.
    fireEvent(field(t('purchase.search.label')), 'submitEditing');
    await wait(2000);
    await wait(4000);
  } finally {
    jest.useRealTimers();
  }
  await expectShown(t('common.slow'));
  await expectTexts('station-takamatsu', []);

  deliverCalls();
  await typeSearch('あき');
  await expectText('station-aki', 'Aki');
});

it('follows revisions that withdraw a purchase’s route, then change its price', async () => {
  const restartWith = await makeRestartable(server);
  await restartWith({
    'revisions/2030-04-02/barred_routes.csv': () =>
      'via_station_ids\niyo-nagahama',
    'revisions/2030-04-03/pair_fares.csv': pairFares(
      'matsuyama,uwajima,oneway,2200,',
    ),
  });
  const rider = await riderInApril(server);
  await openApp('ja', rider);
  await startSection('buyTicket', '松山', '宇和島');
  await chooseDate('2030-04-05');
  await chooseRoute(1);
  await goNext();
  await expectPrice('¥2,310');

  await server.setClock('2030-04-02T23:00:00+09:00');
  await addTravellers('adults');
  await expectShown(t('errors.routeNotAllowed'));
  await press(t('payment.chooseAgain'));
  await expectTexts('route', [/96\.9 km/]);
  await goNext();
  await goNext();
  await goToPayment();
  await expectEnabled(payButton);
  await expectPrice('¥4,020');

  await server.setClock('2030-04-03T00:00:00+09:00');
  await payByNewCard();
  await expectShown(t('payment.priceChangedTitle'));
  await expectPrice('¥4,400');
  await payByNewCard();
  await expectBought();
  expect(await ticketsOf(rider)).toMatchObject([
    { status: 'active', priceYen: 4400 },
  ]);
});

it('shows a price that changed, and has it confirmed again', async () => {
  const restartWith = await makeRestartable(server);
  const rider = await server.signUp();
  await openApp('ja', rider);
  await startTicket('高知', '奈半利');
  await expectChecked(() => byId('product-oneway'));
  await goNext();
  await goToPayment();
  await typeCard();
  await expectEnabled(payButton);
  await restartWith({
    'fares.csv': text =>
      text.replace('gomen-nahari,43,1080', 'gomen-nahari,43,1180'),
  });
  await pay();

  await expectShown(t('payment.priceChangedTitle'));
  await expectPrice('¥1,510');
  expect(await statusesOf(rider)).toEqual([]);

  // The steps beneath have the new price too.
  await eventually(() =>
    expect(
      screen
        .queryAllByTestId('running-price', { includeHiddenElements: true })
        .map(textOf),
    ).toEqual(Array(4).fill('¥1,510')),
  );
  await pay();
  await expectLiveTicket();
  expect(await statusesOf(rider)).toEqual(['active']);
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { amountYen: 1510, refundedYen: 0 },
  ]);
});
