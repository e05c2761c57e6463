import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteMe,
  refundTicket,
  signOutSession,
  takeDisplay,
  ticketFace,
  type Ticket,
} from '@railticket/contract';
import { colourOn } from '@railticket/rules';
import { waitFor } from '@testing-library/react-native';
import { WORK_PASS, buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { selectPhone } from '../src/core/session.slice';
import { saveStore, select } from '../src/core/store-access.service';
import { startDelivery } from '../src/modules/ticket/services/ticket-delivery.service';
import {
  sendWaiting,
  stamp,
} from '../src/modules/ticket/services/ticket-outbox.service';
import { syncTickets } from '../src/modules/ticket/services/ticket-sync.service';
import { selectEveryEntry } from '../src/modules/ticket/store/ticket-outbox.slice';
import { held, onServer, ownIds, signInHere, withPhone } from './ticket-phone';

const server = withPhone();
const PATIENT = { timeout: 20_000 };
let oldPhone: Rider;
let newPhone: Rider;
let ridden: Ticket;
let unused: Ticket;

const refundOn = (phone: Rider, { id }: Ticket) =>
  phone.call(refundTicket, { params: { id } });
const refused = (code: string) => ({ code });
const waitingIds = () => select(selectEveryEntry).map(each => each.ticketId);

async function storedTickets() {
  await saveStore();
  return AsyncStorage.getItem('persist:ticketCache');
}

/** The app is the old phone, and has stamped one of its two tickets in a tunnel. */
beforeEach(async () => {
  oldPhone = await signInHere(await server.signUp());
  ridden = await buyTicket(oldPhone);
  unused = await buyTicket(oldPhone);
  await syncTickets();
  await stamp([ridden.id]);
  newPhone = await server.signIn(oldPhone.user.email);
});

it('hears of a move from any sync, drops its signed tickets, and hands in its stamp', async () => {
  await newPhone.call(takeDisplay);
  await expect(refundOn(newPhone, unused)).rejects.toThrow('otherPhoneMayShow');

  await syncTickets();
  await waitFor(
    () => expect(select(selectPhone)?.displays).toBe(false),
    PATIENT,
  );
  expect(await storedTickets()).not.toContain('signature');
  expect(ownIds()).toHaveLength(2);

  const stop = startDelivery();
  await waitFor(() => expect(waitingIds()).not.toContain(ridden.id), PATIENT);
  stop();
  expect((await onServer(newPhone, ridden.id)).usedAt).not.toBeNull();
  await refundOn(newPhone, unused);
});

it('keeps its stamp, and the tickets locked, while the hand-in fails', async () => {
  await newPhone.call(takeDisplay);
  await syncTickets();
  await waitFor(
    () => expect(select(selectPhone)?.mustRelease).toBe(true),
    PATIENT,
  );
  await server.addFault({ path: '/display/release', mode: 'fail' });
  await expect(sendWaiting()).rejects.toMatchObject(refused('internal'));
  expect(waitingIds()).toContain(ridden.id);
  await expect(refundOn(newPhone, ridden)).rejects.toThrow('otherPhoneMayShow');

  await sendWaiting();
  await expect(refundOn(newPhone, ridden)).rejects.toThrow('ticketInUse');
});

it('drops every ticket when signed out from elsewhere, and still hands in its stamp', async () => {
  await newPhone.call(signOutSession, { params: { id: oldPhone.phoneId! } });
  await expect(syncTickets()).rejects.toMatchObject(refused('unauthenticated'));
  expect(await storedTickets()).not.toContain(unused.id);

  await sendWaiting();
  expect(waitingIds()).not.toContain(ridden.id);
  expect((await onServer(newPhone, ridden.id)).usedAt).not.toBeNull();
});

it('keeps nothing of an account that was deleted elsewhere', async () => {
  await newPhone.call(deleteMe);
  await expect(syncTickets()).rejects.toMatchObject(refused('unauthenticated'));
  expect(await storedTickets()).not.toContain(unused.id);
  expect(waitingIds()).not.toContain(ridden.id);
});

it('keeps its tickets and its stamp when the session has merely expired', async () => {
  await server.setClock('2031-06-01T08:00:00+09:00');
  await expect(syncTickets()).rejects.toMatchObject(refused('unauthenticated'));
  expect(held(unused.id)?.signed).toBeDefined();
  expect(waitingIds()).toContain(ridden.id);
});

it('renews the colours with every sync', async () => {
  const { id } = await buyTicket(oldPhone, WORK_PASS);
  const knows = (day: string) =>
    colourOn(ticketFace.parse(JSON.parse(held(id)!.signed!.payload)), day) !==
    undefined;
  await syncTickets();
  expect([knows('2030-04-08'), knows('2030-04-09')]).toEqual([true, false]);
  await server.setClock('2030-04-07T08:00:00+09:00');
  await syncTickets();
  expect([knows('2030-04-14'), knows('2030-04-15')]).toEqual([true, false]);
});
