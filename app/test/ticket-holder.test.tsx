import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { refundTicket, updateMe } from '@railticket/contract';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { PASS, riderInApril } from '../../server/test/support/rider-story';
import { withStandIn } from './harness';
import { entries } from './native/keychain';
import { askForCode, enterCode } from './steps/account.steps';
import {
  goOffline,
  goOnline,
  openApp,
  reopenApp,
  settle,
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
  expectLiveTicket,
  openDetail,
  openMyTickets,
  showTicket,
} from './steps/ticket.steps';
import { skipToSync, stayAway } from './steps/time.steps';
import { onServer } from './ticket-phone';

const server = withStandIn();
const TARO = { nameKanji: '佐藤 太郎', nameKana: 'サトウ タロウ' };

let rider: Rider;
beforeEach(async () => {
  rider = await riderInApril(server);
});

it('brings a gift to its rider’s open Home, and does not let the payer show it', async () => {
  const taro = await server.signUp(TARO);
  await server.link(rider, taro);
  await openApp('en', taro);
  await expectShown(t('ticket.home.empty'));
  await skipToSync();
  await settle();
  await buyTicket(rider, { ownerUserId: taro.user.id });
  await skipToSync();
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
  await settle();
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

describe('a pass on screen', () => {
  const MONTHLY = { kind: 'commuter', termMonths: 1, purpose: 'work' } as const;

  it('gives way overnight to the next one, with no signal', async () => {
    await buyTicket(rider, MONTHLY);
    await server.setClock('2030-04-30T21:00:00+09:00');
    await buyTicket(rider, { ...MONTHLY, validFrom: '2030-05-01' });
    await openApp('ja', rider);

    await openMyTickets('upcoming');
    await openDetail();
    await press(t('pass.show'));
    await expectText('ticket-upcoming', '5月1日(水)から有効');
    await expectShown(/今の定期券は4月30日\(火\)まで/);
    await openTab(/4月30日まで/);
    await expectTexts('pass-end-date', ['2030年4月30日まで']);

    // A reply that is still on its way would set the clock back.
    await settle();
    goOffline();
    stayAway(10 * 60);
    await expectTexts('pass-end-date', ['2030年5月31日まで']);
    await expectLiveTicket();
    await eventually(() => byId('ticket-colour'));
  });

  it('gives way to one that replaces it from elsewhere', async () => {
    const { id } = await buyTicket(rider, MONTHLY);
    await openApp('en', rider);
    await openMyTickets();
    await press(t('pass.show'));
    await expectLiveTicket();

    await buyTicket(rider, { ...MONTHLY, from: '高松', to: '坂出' });
    await rider.call(refundTicket, { params: { id } });
    await skipToSync();
    await expectText('ticket-face', '坂出');
    await expectLiveTicket();
  });

  it('comes by itself after five minutes away, but not sooner, nor over a purchase', async () => {
    await buyTicket(rider, MONTHLY);
    const user = await rider.call(updateMe, { body: { autoShowPass: true } });
    await openApp('en', { ...rider, user });
    await eventually(() => byId('pass-card'));

    stayAway(4);
    await press(t('home.buyTicket'));
    await expectTexts('pass-card', []);
    stayAway(6);
    await press(/^(Back|Close)$/);
    await eventually(() => byId('pass-card'));

    stayAway(6);
    await expectLiveTicket();
  });
});
