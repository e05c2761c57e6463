import { getMe, getTicket, type Ticket } from '@railticket/contract';
import type { Rider } from '../../server/test/support/client';
import {
  spawnServer,
  type SpawnedServer,
} from '../../server/test/support/process';
import { API_URL } from '../src/config/environment';
import { endSession, startSession } from '../src/core/session.service';
import { select } from '../src/core/store-access.service';
import { selectOwnTickets } from '../src/modules/ticket/store/own-tickets.selector';
import { selectTicket } from '../src/modules/ticket/store/ticket-cache.slice';
import { entries } from './native/keychain';
import { restoredStore } from './restored-store';

const FEE_YEN = 220;

/** One server for the file, and the app's store and services with no screen. */
export function withPhone() {
  const server = {} as SpawnedServer;
  beforeAll(async () => {
    const port = new URL(API_URL).port;
    Object.assign(
      server,
      await spawnServer([
        '--test-controls',
        '--port',
        port,
        '--desk-port',
        '0',
      ]),
    );
    await restoredStore();
  });
  beforeEach(() => server.setClock('2030-04-01T08:00:00+09:00'));
  afterEach(async () => {
    await endSession();
    entries.clear();
  });
  afterAll(() => server.kill('SIGKILL'));
  return server;
}

export async function signInHere(rider: Rider) {
  const { phone } = await rider.call(getMe);
  await startSession(rider.token, rider.user, phone);
  return rider;
}

export const ownIds = () => select(selectOwnTickets).map(({ id }) => id);
export const held = (id: string) => select(state => selectTicket(state, id));
export const onServer = (rider: Rider, id: string) =>
  rider.call(getTicket, { params: { id } });
export const agreedFor = ({ id, priceYen }: Ticket) => [
  { ticketId: id, returnedYen: priceYen - FEE_YEN },
];
