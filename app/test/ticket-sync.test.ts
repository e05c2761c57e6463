import AsyncStorage from '@react-native-async-storage/async-storage';
import { listTickets, refundTicket, type Ticket } from '@railticket/contract';
import { buyTicket } from '../../server/test/support/buy-ticket';
import { clerkAt } from '../../server/test/support/clerk';
import type { Rider } from '../../server/test/support/client';
import * as api from '../src/core/api.service';
import { pushChannel } from '../src/core/push-channel.service';
import { endSession } from '../src/core/session.service';
import { saveStore, select } from '../src/core/store-access.service';
import { keepTickets } from '../src/modules/ticket/services/ticket-cache.service';
import { verifyFace } from '../src/modules/ticket/services/ticket-face.service';
import {
  refund,
  sendWaiting,
  stamp,
} from '../src/modules/ticket/services/ticket-outbox.service';
import { syncTickets } from '../src/modules/ticket/services/ticket-sync.service';
import { selectOwnTickets } from '../src/modules/ticket/store/own-tickets.selector';
import { selectWaiting } from '../src/modules/ticket/store/ticket-outbox.slice';
import { selectLateRefusals } from '../src/modules/ticket/store/ticket-refusal.slice';
import { setGenericPassword } from './native/keychain';
import { restoredStore } from './restored-store';
import {
  agreedFor,
  held,
  onServer,
  ownIds,
  signInHere,
  withPhone,
} from './ticket-phone';

const server = withPhone();
let rider: Rider;
beforeEach(async () => {
  rider = await signInHere(await server.signUp());
});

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
  await keepTickets([bought]);
  await stamp([stamped.id]);
  await refund(agreedFor(refunded));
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
  await expect(syncTickets()).rejects.toThrow('keychain');
  expect(ownIds()).toEqual([]);

  setGenericPassword.mockClear();
  await syncTickets();
  await syncTickets();
  await keepTickets([ticket]);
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
  await stamp([stamped.id]);
  await server.addFault({ path: `/tickets/${stamped.id}/use`, mode: 'fail' });
  await expect(refund(agreedFor(other))).rejects.toMatchObject({
    code: 'internal',
  });
  expect(await onServer(rider, other.id)).toMatchObject({ status: 'active' });
  expect(ownIds()).toContain(other.id);

  await refund(agreedFor(stamped));
  expect(select(selectLateRefusals)).toMatchObject([
    { ticketId: stamped.id, kind: 'refund', refusal: { code: 'ticketInUse' } },
  ]);
  expect(select(selectWaiting)).toEqual([]);
});

it('keeps an unsent stamp while someone else signs in, and sends it when its owner is back', async () => {
  const { id } = await buyTicket(rider);
  await syncTickets();
  await stamp([id]);

  const other = await server.signUp();
  await signInHere(other);
  expect(select(selectWaiting)).toEqual([]);
  await sendWaiting();
  await endSession();
  expect(await onServer(rider, id)).toMatchObject({ usedAt: null });

  await signInHere(rider);
  await sendWaiting();
  expect(await onServer(rider, id)).toMatchObject({
    usedAt: expect.any(String),
  });
  expect(select(selectWaiting)).toEqual([]);
});

it('finishes a refund whose reply was lost', async () => {
  const ticket = await buyTicket(rider);
  const { id } = ticket;
  await syncTickets();
  await server.addFault({ path: `/tickets/${id}/refund`, mode: 'dropReply' });
  await expect(refund(agreedFor(ticket))).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(ownIds()).toEqual([]);
  expect(select(selectWaiting)).toHaveLength(1);

  await sendWaiting();
  expect(select(selectLateRefusals)).toEqual([]);
  expect(select(selectWaiting)).toEqual([]);
  expect(ownIds()).toEqual([]);
});

it('ends a ticket that was refunded elsewhere, and says that its stamp was refused', async () => {
  const { id } = await buyTicket(rider);
  await syncTickets();
  await rider.call(refundTicket, { params: { id } });
  await stamp([id]);
  await sendWaiting();
  expect(held(id)).toMatchObject({ status: 'refunded', usedAt: null });
  expect(select(selectLateRefusals)).toMatchObject([
    { ticketId: id, kind: 'stamp', refusal: { code: 'notUsable' } },
  ]);
});

it('drops a ticket that leaves the list, even if it cannot be read again', async () => {
  const { id } = await buyTicket(rider);
  await syncTickets();
  await rider.call(refundTicket, { params: { id } });
  await server.addFault({ path: `/tickets/${id}`, mode: 'fail' });
  await syncTickets();
  expect(ownIds()).toEqual([]);
  expect(await AsyncStorage.getItem('persist:ticketCache')).not.toContain(id);
});

it('refunds the rest of a trip when one ticket is refused, and keeps that refusal on disk', async () => {
  const [first, second] = [await buyTicket(rider), await buyTicket(rider)];
  await syncTickets();
  await refund([{ ticketId: first.id, returnedYen: 1 }, ...agreedFor(second)]);
  expect(ownIds()).toEqual([first.id]);
  await saveStore();
  expect(await AsyncStorage.getItem('persist:ticketRefusals')).toContain(
    'priceChanged',
  );

  await refund(agreedFor(first));
  expect(ownIds()).toEqual([]);
  expect(select(selectLateRefusals)).toEqual([]);
});

it('announces a gift once, and none that was there before the sign-in', async () => {
  const show = jest.spyOn(pushChannel, 'show').mockResolvedValue();
  const payer = await server.signUp();
  await server.link(payer, rider);
  const gift = () => buyTicket(payer, { ownerUserId: rider.user.id });
  await gift();
  await syncTickets();
  const { id } = await gift();
  await buyTicket(rider);
  await syncTickets();
  await syncTickets();
  await endSession();
  await signInHere(rider);
  await syncTickets();
  expect(show.mock.calls).toMatchObject([[{ opens: { ticketId: id } }]]);
});

/** The phone has seen `ticket` end before staff declare its day disrupted. */
async function declareLate(ticket: Ticket) {
  await syncTickets();
  await server.setClock('2030-04-04T08:00:00+09:00');
  await syncTickets();
  const clerk = await clerkAt(server);
  await clerk.confirm('/disruptions/new', {
    lineIds: ticket.item.lineIds!,
    firstDate: '2030-04-01',
    lastDate: '2030-04-01',
    notice: '台風のため終日運休しました',
  });
}

it('learns with one call that a disruption refunds a ticket that had ended, also after a restart', async () => {
  const covered = await buyTicket(rider);
  const elsewhere = await buyTicket(rider, { from: '松山', to: '内子' });
  await declareLate(covered);
  async function restartAndSync() {
    await saveStore();
    await restoredStore();
    await syncTickets();
  }
  const send = jest.spyOn(api, 'send');
  await restartAndSync();
  expect(send).toHaveBeenCalledTimes(1);
  send.mockRestore();
  expect(held(covered.id)?.fullRefundUntil).toBe('2030-05-04');
  expect(held(elsewhere.id)).toBeUndefined();

  await refund([{ ticketId: covered.id, returnedYen: covered.priceYen }]);
  await restartAndSync();
  expect(held(covered.id)).toBeUndefined();
});
