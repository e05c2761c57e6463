import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { PASS, riderInApril } from '../../server/test/support/rider-story';
import { queryClient } from '../src/config/query-client';
import { withStandIn } from './harness';
import { entries } from './native/keychain';
import { askForCode, enterCode } from './steps/account.steps';
import {
  goOffline,
  goOnline,
  openApp,
  reopenApp,
  storedText,
  t,
} from './steps/phone.steps';
import { goBack } from './steps/purchase.steps';
import {
  allById,
  allByRole,
  button,
  buttons,
  byId,
  confirm,
  eventually,
  expectNone,
  expectShown,
  expectText,
  expectTexts,
  field,
  openTab,
  press,
  tap,
} from './steps/screen.steps';
import {
  cardWith,
  openDetail,
  openMyTickets,
  showTicket,
} from './steps/ticket.steps';
import { onServer } from './ticket-phone';

const server = withStandIn();
const TARO = { nameKanji: '佐藤 太郎', nameKana: 'サトウ タロウ' };
/** How often the app syncs while it is in front. */
const SYNC_MS = 20_000;

let rider: Rider;
beforeEach(async () => {
  rider = await riderInApril(server);
});

it('brings a gift to its rider’s open Home, and does not let the payer show it', async () => {
  const taro = await server.signUp(TARO);
  await server.link(rider, taro);
  const intervals = jest.spyOn(timeoutManager, 'setInterval');
  const syncs = () => intervals.mock.calls.filter(([, ms]) => ms === SYNC_MS);
  await openApp('en', taro);
  await expectShown(t('ticket.home.empty'));
  await eventually(() => expect(syncs()).not.toEqual([]));
  await eventually(() => expect(queryClient.isFetching()).toBe(0));
  await buyTicket(rider, { ownerUserId: taro.user.id });
  const [nextSync] = syncs().at(-1)!;
  intervals.mockRestore();
  nextSync();
  await eventually(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: t('ticket.received') }),
    ),
  );
  await expectText('ticket-card', t('ticket.gift'));
  await showTicket();

  await openApp('en', rider);
  await openMyTickets();
  await expectText('ticket-card', 'For 佐藤 太郎');
  await expectNone(() => buttons(t('ticket.show')));
  await openDetail();
  await expectShown(t('ticket.detail.rider'));
  await eventually(() => button(new RegExp(t('ticket.display.addExpress'))));
  await expectNone(() => buttons(t('ticket.show')));
  await expectNone(() => buttons(t('ticket.refund.title')));
  await press(t('ticket.receipt.title'));
  await eventually(() => byId('receipt'));
});

it('shows a linked child’s pass on their phone alone, where it outlasts the link', async () => {
  const name = TARO.nameKanji;
  const child = await server.signUp({ ...TARO, birthDate: '2016-08-20' });
  await server.link(rider, child);
  await buyTicket(rider, {
    ...PASS,
    purpose: 'junior',
    ownerUserId: child.user.id,
  });
  await openApp('ja', child);
  await press(t('pass.show'));
  for (const text of [name, TARO.nameKana, '13歳', '通学定期（中学）']) {
    await expectText('ticket-face', text);
  }

  await openApp('ja', rider);
  await expectText('pass-card', t('pass.forRider', { name }));
  await expectNone(() => buttons(t('pass.show')));

  await openTab(t('common.tabs.Settings'));
  await press(t('link.title'));
  await press(t('link.unlinkPerson', { name }));
  await confirm(t('link.unlink'));
  await expectShown(t('link.none'));
  await goBack();
  await openTab(t('common.tabs.Home'));
  await eventually(() => button(t('home.buyTicket')));
  await expectTexts('pass-card', []);

  await openApp('ja', child);
  await eventually(() => byId('pass-card'));
});

it('takes an edited cached ticket as valid nowhere, hides no other, and replaces it once online', async () => {
  await buyTicket(rider, { from: '高知', to: '後免' });
  await buyTicket(rider, { from: '高松', to: '坂出' });
  const damaged = await buyTicket(rider, { from: '松山', to: '内子' });
  await openApp('en', rider);
  await eventually(() => expect(allById('ticket-card').length).toBe(3));
  await eventually(() => expect(queryClient.isFetching()).toBe(0));
  goOffline();
  await reopenApp(async () => {
    const key = 'persist:ticketCache';
    const edited = (await AsyncStorage.getItem(key))!
      .replaceAll('Gomen', 'Nahari')
      // One level of quotes: beside the signed payload, and not in it.
      .replaceAll('Sakaide\\"', 'Uwajima\\"')
      .replaceAll(damaged.createdAt, 'no date');
    await AsyncStorage.setItem(key, edited);
  });

  await expectShown(t('ticket.home.unverified'));
  await expectTexts('ticket-card', [/Takamatsu → Sakaide/]);
  await showTicket();
  await expectNone(() => allByRole('tab', /Nahari/));
  await press(t('common.close'));
  await openMyTickets();
  await tap(() =>
    button(
      /Kōchi → Nahari/,
      cardWith('ticket-card', t('ticket.state.unverified')),
    ),
  );
  await press(t('ticket.show'));
  await expectShown(t('ticket.display.refused'));
  await expectTexts('ticket-face', []);

  goOnline();
  await expectText('ticket-face', '後免');
  await eventually(() => expect(allByRole('tab', /^Fare/).length).toBe(3));
});

it('gives a new phone the ticket at sign-in, and at sign-out sends its stamp and clears it', async () => {
  const { id } = await buyTicket(rider);
  const onPhone = async () => (await storedText()) + [...entries.keys()].join();
  const traces = [id, 'railticket.session', 'railticket.ticket'];
  const tracesLeft = async () => {
    const text = await onPhone();
    return traces.filter(trace => text.includes(trace));
  };
  await openApp('en');
  await enterCode(await askForCode(server, rider.user.email));
  await press(t('auth.display.move'));
  await showTicket();
  await server.addFault({ path: `/tickets/${id}/use`, mode: 'fail' });
  await press(t('ticket.display.use'));
  await confirm(t('ticket.display.useConfirm'));
  await expectText('ticket-stamp', '使用中');
  await press(t('common.close'));
  expect(await tracesLeft()).toEqual(traces);

  await openTab(t('common.tabs.Settings'));
  await press(t('settings.signOut.action'));
  await confirm(t('settings.signOut.action'));
  await eventually(() => field(t('auth.email')));
  await eventually(async () => expect(await tracesLeft()).toEqual([]));
  expect((await onServer(rider, id)).usedAt).not.toBeNull();
});
