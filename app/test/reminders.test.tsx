import { refundTicket, type Ticket } from '@railticket/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { queryClient } from '../src/config/query-client';
import { listenForTaps } from '../src/core/push-channel.service';
import { endSession, startSession } from '../src/core/session.service';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, relaunchApp, withStandIn } from './harness';
import { phone, resetPhone, tap } from './native/notifee';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('./native/notifee').installNotifeeModule();
  return jest.requireActual('@notifee/react-native');
});

const server = withStandIn();
const { t } = i18n;
const HOUR_MS = 3_600_000;
/** Valid through April. */
const PASS = { kind: 'commuter', termMonths: 1, purpose: 'work' } as const;

let rider: Rider;
let pass: Ticket;

beforeAll(listenForTaps);
beforeEach(async () => {
  resetPhone();
  await server.setClock('2030-04-01T19:00:00+09:00');
  rider = await server.signUp();
  pass = await buyTicket(rider, PASS);
});

async function signIn() {
  launchApp();
  await screen.findByLabelText(t('auth.email'));
  await act(() => startSession(rider.token, rider.user));
  await screen.findAllByTestId('pass-card');
}

const comeToFront = () => act(() => queryClient.invalidateQueries());

/** Each reminder as the pass that it opens and the hours until it is due. */
const expectReminders = (ticketId: string | undefined, inDays: number[]) =>
  waitFor(() =>
    expect(
      [...phone.scheduled.values()].map(({ notification, atMs }) => [
        notification.data?.ticketId,
        Math.round((atMs - Date.now()) / HOUR_MS),
      ]),
    ).toEqual(inDays.map(days => [ticketId, days * 24])),
  );
const expectNone = () => expectReminders(undefined, []);

async function openNotificationSwitch() {
  fireEvent.press(screen.getByRole('tab', { name: t('common.tabs.Settings') }));
  return screen.findByLabelText(t('settings.notifications'));
}

it('reminds 14, 3 and 1 days before the end, moves on at a renewal and stops at a refund', async () => {
  await signIn();
  await expectReminders(pass.id, [15, 26, 28]);
  const [first] = phone.scheduled.values();
  expect(first?.notification).toMatchObject({
    title: 'Your pass ends in 14 days',
    body: 'Kōchi ⇄ Nahari is valid until Tue 30 Apr. Tap to renew.',
  });
  phone.shown.set(first!.notification.id!, first!.notification);

  const next = await buyTicket(rider, { ...PASS, validFrom: '2030-05-01' });
  await comeToFront();
  await expectReminders(next.id, [46, 57, 59]);
  expect(phone.shown.size).toBe(0);

  await rider.call(refundTicket, { params: { id: next.id }, body: {} });
  await comeToFront();
  await expectReminders(pass.id, [15, 26, 28]);

  await rider.call(refundTicket, { params: { id: pass.id }, body: {} });
  await comeToFront();
  await expectNone();
});

it('leaves out times that have passed, outlasts the app, and stops when turned off or signed out', async () => {
  await server.setClock('2030-04-20T19:00:00+09:00');
  await signIn();
  await expectReminders(pass.id, [7, 9]);

  const notifications = await openNotificationSwitch();
  fireEvent(notifications, 'valueChange', false);
  await expectNone();
  fireEvent(notifications, 'valueChange', true);
  await expectReminders(pass.id, [7, 9]);

  screen.unmount();
  await act(async () => {});
  expect(phone.scheduled.size).toBe(2);

  launchApp();
  await screen.findByTestId('pass-card');
  await act(endSession);
  await expectNone();
});

it('opens the renewal on a tap, also one that starts the app', async () => {
  await signIn();
  await expectReminders(pass.id, [15, 26, 28]);
  const [first, second] = [...phone.scheduled.values()].map(
    ({ notification }) => notification,
  );
  const renewal = { name: t('pass.renewal.change') };

  act(() => tap(first!, 'behind'));
  await screen.findByRole('button', renewal);

  phone.launchedBy = second;
  relaunchApp();
  await screen.findByRole('button', renewal);
  fireEvent.press(screen.getByRole('button', { name: t('common.close') }));
  // iOS reports the same tap again as an event.
  act(() => tap(second!, 'inFront'));
  await screen.findByTestId('pass-card');
  expect(screen.queryByRole('button', renewal)).toBeNull();
});

it('turns the setting off when the rider says no, and points to the phone’s settings', async () => {
  phone.allows = false;
  await signIn();
  const notifications = await openNotificationSwitch();
  await waitFor(() => expect(notifications).toHaveProp('value', false));

  fireEvent(notifications, 'valueChange', true);
  await screen.findByText(t('settings.notificationsBlocked'));
  expect(phone.scheduled.size).toBe(0);
});
