import AsyncStorage from '@react-native-async-storage/async-storage';
import { getTicket, type Ticket } from '@railticket/contract';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';
import Share from 'react-native-share';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { queryClient } from '../src/config/query-client';
import { saveStore } from '../src/core/store-access.service';
import { wait } from '../src/core/wait.util';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, relaunchApp, withStandIn } from './harness';
import { files } from './native/blob-util';
import { entries, getGenericPassword } from './native/keychain';
import { press } from './steps/screen.steps';
import { showTicket } from './steps/ticket.steps';
import { signInHere } from './ticket-phone';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('./native/notifee').installNotifeeModule();
  return jest.requireActual('@notifee/react-native');
});

let mockGradientFails = false;
jest.mock('react-native-linear-gradient', () => () => {
  if (mockGradientFails) {
    throw new Error('View config not found for BVLinearGradient');
  }
  return null;
});

const server = withStandIn();
const { t } = i18n;
let rider: Rider;
let ticket: Ticket;

/** Replaces what a stand-in does until the test ends. */
function override<Args extends unknown[], Result>(
  native: (...args: Args) => Result,
  replacement: (real: (...args: Args) => Result, ...args: Args) => Result,
) {
  const mock = jest.mocked(native);
  const real = mock.getMockImplementation()!;
  mock.mockImplementation((...args) => replacement(real, ...args));
  return () => mock.mockImplementation(real);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await server.setClock('2030-04-01T08:00:00+09:00');
  rider = await server.signUp();
  ticket = await buyTicket(rider);
  launchApp();
  await screen.findByLabelText(t('auth.email'));
  await act(() => signInHere(rider));
  await screen.findByTestId('ticket-card');
  await saveStore();
});

it('shows the ticket when the first read of each keychain entry fails', async () => {
  await server.kill();
  const failed = new Set<string>();
  const restore = override(getGenericPassword, async (real, options) => {
    if (!failed.has(options.service)) {
      failed.add(options.service);
      throw new Error('User interaction is not allowed');
    }
    return real(options);
  });
  relaunchApp();
  await showTicket().finally(restore);
  expect([...failed]).toContain(
    `railticket.ticket-key.${ticket.signed!.keyId}`,
  );
});

it('shows the ticket when storage outlasts redux-persist’s five seconds', async () => {
  await server.kill();
  const loaded = wait(5500);
  const restore = override(AsyncStorage.getItem, (real, key) =>
    loaded.then(() => real(key)),
  );
  relaunchApp();
  await showTicket().finally(restore);
  expect(await AsyncStorage.getItem('persist:ticketCache')).toContain(
    ticket.id,
  );
});

it('shows the ticket, with its band, when the gradient fails', async () => {
  mockGradientFails = true;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await showTicket().finally(() => (mockGradientFails = false));
  expect(String(logged.mock.calls)).toContain('BVLinearGradient');
  logged.mockRestore();
  expect(screen.getByTestId('ticket-band').children).not.toHaveLength(0);
  expect(screen.getByTestId('ticket-clock')).toBeOnTheScreen();
});

it('sends no stamp that it could not store', async () => {
  await showTicket();
  const restore = override(AsyncStorage.setItem, async (real, key, value) => {
    if (key === 'persist:ticketOutbox') {
      await wait(300);
      throw new Error('Disk full');
    }
    return real(key, value);
  });
  await press(t('ticket.display.use'));
  await screen.findByText(t('ticket.display.useConfirm'));
  await press(t('ticket.display.useConfirm'));
  await screen.findByText(t('errors.storage')).finally(restore);
  expect(screen.getByText('使用前')).toBeOnTheScreen();
  expect(
    await rider.call(getTicket, { params: { id: ticket.id } }),
  ).toMatchObject({ usedAt: null });
});

it('stays awake and blocks captures for as long as the ticket is on screen', async () => {
  await showTicket();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(CaptureProtection.prevent).toHaveBeenCalledWith({
    screenshot: true,
  });
  const [[onEvent]] = jest.mocked(CaptureProtection.addListener).mock.calls as [
    [(event: CaptureEventType) => void],
  ];
  act(() => onEvent(CaptureEventType.CAPTURED));
  await screen.findByText(t('ticket.display.captured'));
  expect(CaptureProtection.allow).not.toHaveBeenCalled();

  await press(t('ticket.detail.title'));
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  expect(CaptureProtection.allow).toHaveBeenCalledTimes(1);
});

it('writes the receipt to a file and shares it', async () => {
  fireEvent.press(screen.getByText(ticket.item.nameEn));
  await press(t('ticket.receipt.title'));
  await press(t('ticket.receipt.share'));
  const path = `/cache/receipt-${ticket.number}.pdf`;
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${path}`,
      type: 'application/pdf',
      failOnCancel: false,
    }),
  );
  expect(atob(files.get(path)!)).toMatch(/^%PDF-/);
});

it('replaces a damaged key with the server’s, and shows the ticket', async () => {
  const key = entries.get(`railticket.ticket-key.${ticket.signed!.keyId}`)!;
  const sound = key.password;
  key.password = sound.slice(2);
  relaunchApp();
  await showTicket();
  expect([...entries.values()]).toContainEqual({ ...key, password: sound });
});

it('keeps the key until its last ticket ends', async () => {
  const key = `railticket.ticket-key.${ticket.signed!.keyId}`;
  expect(entries.has(key)).toBe(true);
  await server.setClock('2030-04-02T08:00:00+09:00');
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(entries.has(key)).toBe(false));
  expect(await AsyncStorage.getItem('persist:ticketCache')).not.toContain(
    ticket.id,
  );
});
