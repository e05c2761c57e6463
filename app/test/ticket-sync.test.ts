import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRouteOffers, getTicket, listTickets } from '@railticket/contract';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import {
  spawnServer,
  type SpawnedServer,
} from '../../server/test/support/process';
import { API_URL } from '../src/config/environment';
import * as api from '../src/core/api.service';
import { endSession, startSession } from '../src/core/session.service';
import { select } from '../src/core/store-access.service';
import { keepTicket } from '../src/modules/ticket/services/ticket-cache.service';
import { verifyFace } from '../src/modules/ticket/services/ticket-face.service';
import {
  refund,
  sendWaiting,
  stamp,
} from '../src/modules/ticket/services/ticket-outbox.service';
import { syncTickets } from '../src/modules/ticket/services/ticket-sync.service';
import { selectOwnTickets } from '../src/modules/ticket/store/own-tickets.selector';
import { selectWaiting } from '../src/modules/ticket/store/ticket-outbox.slice';
import {
  companionOf,
  type Trip,
} from '../src/modules/ticket/utils/companion.util';
import { entries, setGenericPassword } from './native/keychain';
import { restoredStore } from './restored-store';

const FEE_YEN = 220;
let server: SpawnedServer;
let rider: Rider;

const ownIds = () => select(selectOwnTickets).map(({ id }) => id);
const onServer = (id: string) => rider.call(getTicket, { params: { id } });

beforeAll(async () => {
  server = await spawnServer([
    '--test-controls',
    '--port',
    new URL(API_URL).port,
  ]);
  await server.setClock('2030-04-01T08:00:00+09:00');
  await restoredStore();
});
beforeEach(async () => {
  rider = await server.signUp();
  await startSession(rider.token, rider.user);
});
afterEach(async () => {
  await endSession();
  entries.clear();
});
afterAll(() => server.kill('SIGKILL'));

/** Starts a sync whose list is read now, and arrives when the returned function is called. */
async function holdSync() {
  const stale = await api.send(listTickets, { query: { view: 'active' } });
  let arrive = () => {};
  const send = jest
    .spyOn(api, 'send')
    .mockReturnValueOnce(
      new Promise(resolve => (arrive = () => resolve(stale))),
    );
  const synced = syncTickets();
  send.mockRestore();
  return () => {
    arrive();
    return synced;
  };
}

it('lets no slow list undo a newer purchase, stamp or refund', async () => {
  const stamped = await buyTicket(rider);
  const refunded = await buyTicket(rider);
  await syncTickets();
  const finishSync = await holdSync();

  const bought = await buyTicket(rider);
  await keepTicket(bought);
  await stamp(stamped.id);
  await refund(refunded.id, refunded.priceYen - FEE_YEN);
  await finishSync();

  expect(select(selectWaiting)).toEqual([]);
  expect(select(selectOwnTickets)).toMatchObject([
    { id: bought.id },
    { id: stamped.id, usedAt: expect.any(String) },
  ]);
});

it('lets no slow list undo a newer list', async () => {
  const finishOlder = await holdSync();
  const { id } = await buyTicket(rider);
  await syncTickets();
  await finishOlder();
  expect(ownIds()).toEqual([id]);
});

it('caches every page of the active tickets', async () => {
  const { selection } = await buyTicket(rider);
  await Promise.all(
    Array.from({ length: 100 }, () => buyTicket(rider, selection)),
  );
  await syncTickets();
  expect(new Set(ownIds()).size).toBe(101);
});

it('stores a key before its ticket, and only once', async () => {
  const ticket = await buyTicket(rider);
  const refuse = () =>
    setGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  Array.from({ length: 4 }, refuse);
  await expect(syncTickets()).rejects.toThrow('Locked');
  expect(ownIds()).toEqual([]);

  setGenericPassword.mockClear();
  await syncTickets();
  await syncTickets();
  await keepTicket(ticket);
  expect(setGenericPassword).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem('persist:ticketCache')).toContain(
    ticket.id,
  );
});

it('takes a signed face only for its own ticket and owner', async () => {
  const ticket = await buyTicket(rider);
  const other = await buyTicket(rider);
  const strangers = await buyTicket(await server.signUp());
  const signed = ticket.signed!;
  await syncTickets();

  expect(await verifyFace(signed, ticket)).toMatchObject({
    number: ticket.number,
  });
  expect(await verifyFace(other.signed!, ticket)).toBeNull();
  expect(
    await verifyFace(strangers.signed!, {
      id: strangers.id,
      ownerUserId: rider.user.id,
    }),
  ).toBeNull();
  for (const edit of [
    { payload: signed.payload.replace('"validTo":"2030', '"validTo":"2031') },
    { signature: 'not hex' },
    { keyId: 'unknown' },
  ]) {
    expect(await verifyFace({ ...signed, ...edit }, ticket)).toBeNull();
  }
});

it('sends a waiting stamp before any refund, and no refund while it cannot', async () => {
  const stamped = await buyTicket(rider);
  const other = await buyTicket(rider);
  await syncTickets();
  await stamp(stamped.id);
  await server.addFault({ path: `/tickets/${stamped.id}/use`, mode: 'fail' });
  await expect(
    refund(other.id, other.priceYen - FEE_YEN),
  ).rejects.toMatchObject({ code: 'internal' });
  expect(await onServer(other.id)).toMatchObject({ status: 'active' });
  expect(ownIds()).toContain(other.id);

  await expect(
    refund(stamped.id, stamped.priceYen - FEE_YEN),
  ).rejects.toMatchObject({ code: 'ticketInUse' });
  expect(select(selectWaiting)).toEqual([]);
});

it('keeps an unsent stamp while someone else signs in, and sends it when its owner is back', async () => {
  const { id } = await buyTicket(rider);
  await syncTickets();
  await stamp(id);

  const other = await server.signUp();
  await startSession(other.token, other.user);
  expect(select(selectWaiting)).toEqual([]);
  await sendWaiting();
  await endSession();
  expect(await onServer(id)).toMatchObject({ usedAt: null });

  await startSession(rider.token, rider.user);
  await sendWaiting();
  expect(await onServer(id)).toMatchObject({ usedAt: expect.any(String) });
  expect(select(selectWaiting)).toEqual([]);
});

it('finishes a refund whose reply was lost', async () => {
  const { id, priceYen } = await buyTicket(rider);
  await syncTickets();
  await server.addFault({ path: `/tickets/${id}/refund`, mode: 'dropReply' });
  await expect(refund(id, priceYen - FEE_YEN)).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(ownIds()).toEqual([]);
  expect(select(selectWaiting)).toHaveLength(1);

  expect(await sendWaiting()).toEqual([]);
  expect(select(selectWaiting)).toEqual([]);
  expect(ownIds()).toEqual([]);
});

it('offers the fare of the whole journey after an express ticket for a part, until one is held', async () => {
  const section = { from: '高松', to: '奈半利' };
  const fare = await buyTicket(rider, section);
  const back = await buyTicket(rider, { from: section.to, to: section.from });
  const trip = fare.selection as Trip;
  const { kind, ...query } = trip;
  const offers = await rider.call(getRouteOffers, { query });

  const express = companionOf(trip, offers, [fare])!;
  expect(express.quote.item.section?.dest.name).toBe('後免');
  expect(express.checkout.journeyRouteId).toBe(trip.routeId);
  const expressTrip = express.checkout.selection as Trip;
  expect(companionOf(expressTrip, offers, [back])?.checkout.selection).toEqual({
    kind,
    ...query,
  });
  expect(companionOf(expressTrip, offers, [fare])).toBeUndefined();
});
