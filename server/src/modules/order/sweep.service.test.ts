import { expect, it, onTestFinished, vi } from 'vitest';
import { orderAgain } from '../../../test/support/busy-account';
import { orderTicket } from '../../../test/support/buy-ticket';
import { startTestServer } from '../../../test/support/test-server';
import { HOUR_MS } from '../../core/clock';
import type { Order, Till } from './order.type';
import { createSweep } from './sweep.service';

const DUE = 200;

/** A sweep whose clock stands after the deadline of many orders. */
async function sweepWith(advance: (order: Order) => Promise<unknown>) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const rider = await server.signUp();
  const first = await orderTicket(rider);
  for (let count = 1; count < DUE; count++) {
    await orderAgain(rider, first);
  }
  const now = Date.now() + HOUR_MS / 2;
  const till = {
    ...server.context,
    clock: { now: () => now },
  } as unknown as Till;
  return createSweep(till, order => advance(order).then(() => order));
}

it('goes on past calls that hang, and gives each order to one of two sweeps', async () => {
  const seen: string[] = [];
  const hanging: (() => void)[] = [];
  const sweep = await sweepWith(async ({ id }) => {
    if (seen.push(id) % 10 === 1) {
      await new Promise<void>(answer => hanging.push(answer));
    }
  });
  const { signal } = new AbortController();
  const sweeps = Promise.all([sweep(signal), sweep(signal)]);
  await vi.waitUntil(() => new Set(seen).size === DUE, 10_000);
  hanging.forEach(answer => answer());
  await sweeps;
  expect(seen).toHaveLength(DUE);
});

it('starts nothing more once the server is stopping', async () => {
  const stopper = new AbortController();
  const advance = vi.fn(async () => stopper.abort());
  await (
    await sweepWith(advance)
  )(stopper.signal);
  expect(advance.mock.calls.length).toBeLessThan(DUE / 2);
});
