import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createQuote,
  createTicket,
  getPayment,
  listTickets,
  payTicket,
  type PaymentRequest,
} from '@railticket/contract';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { selectionFor } from '../../server/test/support/buy-ticket';
import { createCaller, type Rider } from '../../server/test/support/client';
import { decide, ledgerAt } from '../../server/test/support/provider';
import { startSession } from '../src/core/session.service';
import { saveStore, select } from '../src/core/store-access.service';
import { wait } from '../src/core/wait.util';
import * as machine from '../src/modules/payment/services/purchase-machine.service';
import {
  selectOutcome,
  selectPendingPurchase,
  selectProgress,
} from '../src/modules/payment/store/pending-purchase.slice';
import type { Purchase } from '../src/modules/payment/store/purchase.schema';
import { selectCachedTickets } from '../src/modules/ticket/store/ticket-cache.slice';
import written from './fixtures/device-cache-1.json';
import { withStandIn } from './harness';
import { restoredStore } from './restored-store';
import { lost, tapWire } from './wire';

const CARD: PaymentRequest = { method: 'card', cardToken: 'tok_ok' };
const WALLET: PaymentRequest = { method: 'qr' };
const TRIP_YEN = 2820;

const server = withStandIn();
let rider: Rider;
let trip: Pick<Purchase, 'checkout' | 'quotes'>;
let stopFollowing = () => {};

const stage = () => select(selectProgress).stage;
const pay = (request: PaymentRequest) => machine.pay(trip, async () => request);
const statuses = async () =>
  (await rider.call(listTickets)).tickets.map(({ status }) => status);
const ledger = () => ledgerAt(`${server.url}/test-provider`);

/** The rider comes back to the app, which then looks at once. */
function comeBack() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

async function until(holds: () => unknown) {
  for (let tries = 0; !holds(); tries++) {
    expect(tries).toBeLessThan(400);
    if (tries % 10 === 0) {
      comeBack();
    }
    await wait(15);
  }
}

async function ending() {
  await until(() => stage() === 'idle');
  return select(selectOutcome)?.ending;
}

async function restart() {
  await saveStore();
  stopFollowing();
  await restoredStore();
  stopFollowing = machine.followPurchases();
}

beforeEach(async () => {
  await server.setClock('2030-04-01T08:00:00+09:00');
  await restoredStore();
  rider = await server.signUp();
  await startSession(rider.token, rider.user);
  const out = await selectionFor(rider);
  const back = await selectionFor(rider, { from: '奈半利', to: '高知' });
  trip = {
    checkout: { selections: [out, back] },
    quotes: [
      await rider.call(createQuote, { body: out }),
      await rider.call(createQuote, { body: back }),
    ],
  };
  stopFollowing = machine.followPurchases();
});
afterEach(() => {
  stopFollowing();
  jest.restoreAllMocks();
});

it('buys an order with one charge however often Pay is pressed, and has its tickets on the device', async () => {
  await Promise.all([pay(CARD), pay(CARD), pay(WALLET)]);
  expect(await ending()).toMatchObject({ reason: 'paid' });
  expect(await ledger()).toMatchObject([{ amountYen: TRIP_YEN }]);
  expect(select(selectCachedTickets)).toHaveLength(2);
});

it('buys nothing for a rider who turns back while the card waits for its token', async () => {
  const paying = machine.pay(trip, () => wait(50).then(() => CARD));
  machine.abandon();
  await paying;
  expect(stage()).toBe('idle');
  expect(await statuses()).toEqual([]);
});

it('offers a retry only once the server says that it has no payment', async () => {
  tapWire((call, deliver) => (call.endsWith('/payment') ? lost() : deliver()));
  await pay(CARD);
  await machine.retry();
  expect(select(selectProgress)).toMatchObject({
    stage: 'checking',
    trouble: { code: 'unreachable' },
  });

  jest.restoreAllMocks();
  await restart();
  await until(() => stage() === 'unsent');
  await machine.retry();
  expect(await ending()).toMatchObject({ reason: 'paid' });
  expect(await statuses()).toEqual(['active', 'active']);
});

it('keeps cancelling through a 500, a tunnel and a restart', async () => {
  await pay(WALLET);
  await server.addFault({ path: '/tickets', mode: 'fail' });
  await machine.cancel();
  expect(select(selectProgress)).toMatchObject({
    stage: 'cancelling',
    trouble: { code: 'internal' },
  });

  tapWire((call, deliver) => (call.endsWith('/cancel') ? lost() : deliver()));
  await restart();
  expect(stage()).toBe('cancelling');
  jest.restoreAllMocks();
  expect(await ending()).toEqual({ reason: 'cancelled' });
  expect(await statuses()).toEqual(['cancelled', 'cancelled']);
});

it('gives the tickets when the approval beat the cancellation', async () => {
  await pay(WALLET);
  await decide(select(selectProgress).approvalUrl, true);
  await machine.cancel();
  expect(await ending()).toMatchObject({ reason: 'paid' });
  expect(select(selectCachedTickets)).toHaveLength(2);
});

it('says that the money goes back when the approval came after the ticket’s day', async () => {
  await server.setClock('2030-04-01T23:55:00+09:00');
  await pay(WALLET);
  await server.setClock('2030-04-02T00:01:00+09:00');
  await decide(select(selectProgress).approvalUrl, true);
  expect(await ending()).toEqual({ reason: 'returned' });
});

it('closes the provider’s card page when the rider cancels', async () => {
  await pay({ method: 'card', saveCard: true });
  const { approvalUrl } = select(selectProgress);
  await machine.cancel();
  expect(await ending()).toEqual({ reason: 'cancelled' });
  await waitFor(async () =>
    expect(await (await fetch(approvalUrl!)).text()).not.toContain('<form'),
  );
});

it('reads Cancel on the provider’s card page as cancelled, not declined', async () => {
  await pay({ method: 'card' });
  const page = createCaller(select(selectProgress).approvalUrl!);
  await page.send('POST', '', { cancel: 'true' });
  expect(await ending()).toEqual({ reason: 'cancelled' });
});

it('says that an order nobody approved ran out of time, also after a restart', async () => {
  await pay(WALLET);
  stopFollowing();
  const [id] = select(selectPendingPurchase)!.ticketIds;
  await server.setClock('2030-04-01T08:16:00+09:00');
  await rider.call(getPayment, { params: { id } });
  // The provider gives up too, which reads like a decline.
  await decide(select(selectProgress).approvalUrl, false);
  await server.setClock('2030-04-01T09:00:00+09:00');
  await waitFor(async () =>
    expect(await rider.call(getPayment, { params: { id } })).toMatchObject({
      state: 'failed',
    }),
  );
  await restart();
  await ending();
  await restart();
  expect(select(selectOutcome)).toMatchObject({
    ending: { reason: 'lapsed' },
    told: false,
  });
});

it('ends an order refused with a code that it does not know', async () => {
  tapWire(async (call, deliver) =>
    call.startsWith('POST') && call.endsWith('/payment')
      ? ({
          status: 422,
          headers: { 'server-time': '1' },
          data: { error: { code: 'seatsSoldOut' } },
        } as never)
      : deliver(),
  );
  await pay(CARD);
  expect(await ending()).toMatchObject({
    reason: 'refused',
    refusal: { code: 'refused' },
  });
  expect(await statuses()).not.toContain('pendingPayment');
});

it('finishes the purchase that was pending in device cache 1', async () => {
  const key = 'persist:pendingPurchase';
  const old = JSON.parse(JSON.parse(written.storage[key]).purchase);
  const id = old.ticketId;
  await rider.call(createTicket, {
    body: { ...old.checkout.selection, id, expectedPriceYen: 1640 },
  });
  const { approvalUrl } = await rider.call(payTicket, {
    params: { id },
    body: old.payment,
  });
  await saveStore();
  await AsyncStorage.setItem(key, written.storage[key]);
  await restart();
  expect(select(selectPendingPurchase)).toEqual({
    ticketIds: [id],
    checkout: { selections: [old.checkout.selection] },
    quotes: [old.quote],
    payment: old.payment,
  });

  await until(() => stage() === 'approving');
  await decide(approvalUrl, true);
  expect(await ending()).toMatchObject({ reason: 'paid' });
  expect(select(selectCachedTickets)).toMatchObject([{ id }]);
});

it('tells the truth about the money whatever is lost, cancelled or restarted', async () => {
  const moves = {
    restart,
    retry: machine.retry,
    cancel: machine.cancel,
    look: () => wait(20).then(comeBack),
    async approve() {
      const { approvalUrl } = select(selectProgress);
      // A page that a cancellation has closed refuses.
      await (approvalUrl && decide(approvalUrl, true).catch(() => {}));
    },
  };
  let paidOrders = 0;
  const story = fc.asyncProperty(
    fc.constantFrom(CARD, WALLET),
    fc.array(fc.constantFrom('ok', 'ok', 'request', 'reply'), { minLength: 6 }),
    fc.array(fc.constantFrom(...Object.values(moves)), { maxLength: 5 }),
    async (request, losses, steps) => {
      const left = [...losses];
      tapWire(async (call, deliver) => {
        const loss = call === 'GET /health' ? 'ok' : (left.shift() ?? 'ok');
        const reply = loss === 'request' ? undefined : await deliver();
        return loss === 'ok' ? reply! : lost();
      });
      await pay(request);
      for (const step of steps) {
        await step();
      }
      jest.restoreAllMocks();
      await machine.cancel();
      paidOrders += Number((await ending())?.reason === 'paid');

      const all = await rider.call(listTickets, { query: { limit: 100 } });
      const active = all.tickets.filter(({ status }) => status === 'active');
      expect(active).toHaveLength(paidOrders * 2);
      expect(select(selectCachedTickets)).toHaveLength(paidOrders * 2);
    },
  );
  await fc.assert(story, { seed: 12, numRuns: 50, endOnFailure: true });

  const taken = await ledger();
  expect(paidOrders).toBeGreaterThan(5);
  expect(
    taken.reduce((sum, each) => sum + each.amountYen - each.refundedYen, 0),
  ).toBe(paidOrders * TRIP_YEN);
});
