import { NETWORK_VERSION_HEADER, getMe } from '@railticket/contract';
import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import { queryClient } from '../src/config/query-client';
import { APP_VERSION } from '../src/config/version';
import { send } from '../src/core/api.service';
import { selectNetworkIsCurrent } from '../src/core/network.slice';
import { startSession } from '../src/core/session.service';
import { saveStore, select } from '../src/core/store-access.service';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, relaunchApp, withStandIn } from './harness';
import { restoredStore } from './restored-store';
import { tapWire } from './wire';

const server = withStandIn();
const { t } = i18n;

beforeEach(async () => {
  const rider = await server.signUp();
  await buyTicket(rider);
  await restoredStore();
  await startSession(rider.token, rider.user);
  await saveStore();
});
afterEach(() => jest.restoreAllMocks());

it('syncs past a ticket of an unknown kind, asks for an update, and still shows the ticket that it knows', async () => {
  const versions = new Set<unknown>();
  let tooOld = false;
  tapWire(async (call, deliver, request) => {
    const reply = await deliver();
    versions.add(request.headers?.['app-version']);
    if (call === 'GET /tickets') {
      const { tickets } = reply.data;
      tickets.unshift({ ...tickets[0], kind: 'sleeper' });
    }
    if (tooOld) {
      reply.headers['update-required'] = '9.0.0';
    }
    return reply;
  });
  launchApp();
  await screen.findByText(t('common.updateAdvised'));
  expect(versions).toContain(APP_VERSION);

  tooOld = true;
  await send(getMe);
  await screen.findByText(t('common.updateRequired'));
  await userEvent.press(
    await screen.findByRole('button', { name: t('ticket.show') }),
  );
  expect(await screen.findByTestId('ticket-band')).toBeOnTheScreen();
});

it('reads the railway’s network again only when the server names another version', async () => {
  const calls: string[] = [];
  let version = 'first';
  tapWire(async (call, deliver) => {
    const reply = await deliver();
    reply.headers[NETWORK_VERSION_HEADER] = version;
    calls.push(call);
    return reply;
  });
  const reads = () => calls.filter(call => call === 'GET /network');
  const current = () =>
    waitFor(() => expect(select(selectNetworkIsCurrent)).toBe(true));
  launchApp();
  await waitFor(() => expect(reads()).not.toHaveLength(0));
  await current();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await saveStore();

  calls.length = 0;
  relaunchApp();
  await waitFor(() => expect(calls).toContain('GET /tickets'));
  expect(reads()).toHaveLength(0);

  version = 'revised';
  await send(getMe);
  await current();
  expect(reads()).toHaveLength(1);
});

it('stays online through a busy server’s 503, and reads again when it says to', async () => {
  const asked = jest.fn();
  tapWire(async (_, deliver) => {
    asked(onlineManager.isOnline());
    const reply = await deliver();
    const error = { code: 'unavailable', details: { retryAfterSeconds: 1 } };
    return asked.mock.calls.length === 1
      ? { ...reply, status: 503, data: { error } }
      : reply;
  });
  await queryClient.fetchQuery({
    queryKey: ['busy'],
    queryFn: () => send(getMe),
  });
  expect(asked.mock.calls).toEqual([[true], [true]]);
});
