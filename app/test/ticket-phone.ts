import { getMe, getTicket, type Ticket } from '@railticket/contract';
import type { Rider } from '../../server/test/support/client';
import { endSession, startSession } from '../src/core/session.service';
import { select } from '../src/core/store-access.service';
import { selectOwnTickets } from '../src/modules/ticket/store/own-tickets.selector';
import { selectTicket } from '../src/modules/ticket/store/ticket-cache.slice';
import { entries } from './native/keychain';
import { restoredStore } from './restored-store';
import { startStandIn, type StandIn } from './stand-in';

const FEE_YEN = 220;

/** One server for the file, and the app's store and services with no screen. */
export function withPhone() {
  const server = {} as StandIn;
  beforeAll(async () => {
    Object.assign(server, await startStandIn({ deskPort: 0 }));
    await restoredStore();
  });
  beforeEach(() => server.setClock('2030-04-01T08:00:00+09:00'));
  afterEach(async () => {
    await endSession();
    entries.clear();
  });
  afterAll(() => server.kill());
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
