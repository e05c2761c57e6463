import { expect, it, onTestFinished, vi } from 'vitest';
import { orderAgain } from '../../../test/support/busy-account';
import { orderTicket } from '../../../test/support/buy-ticket';
import { startTestServer } from '../../../test/support/test-server';
import { HOUR_MS } from '../../core/clock';
import { createDueWork, createPool, type DueWork } from '../../core/due-work';
import type { Order } from './order.type';
import { dueOrders } from './sweep.service';

const DUE = 200;

/** Sweeps of many orders, on a clock that stands after their deadline. */
async function sweepsWith(advance: (order: Order) => Promise<unknown>) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const rider = await server.signUp();
  const first = await orderTicket(rider);
  for (let count = 1; count < DUE; count++) {
    await orderAgain(rider, first);
  }
  const { db, log, clock } = server.context;
  const now = Date.now() + HOUR_MS / 2;
  const backlog = dueOrders(
    { db, clock: { ...clock, now: () => now } },
    order => advance(order).then(() => order),
  );
  return { backlog, log, addOrder: () => orderAgain(rider, first) };
}

it('goes on past calls that hang, and gives each order to one of two nodes', async () => {
  const seen: string[] = [];
  const hanging: (() => void)[] = [];
  const { backlog, addOrder } = await sweepsWith(async ({ id }) => {
    if (seen.push(id) % 10 === 1) {
      await new Promise<void>(answer => hanging.push(answer));
    }
  });
  const { signal } = new AbortController();
  const onError = vi.fn();
  const pools = [1, 2].map(() => createPool(backlog, onError));
  const sweep = () => Promise.all(pools.map(pool => pool.sweep(signal)));
  await sweep();
  await addOrder();
  await sweep();
  await vi.waitUntil(() => new Set(seen).size === DUE + 1, 10_000);

  hanging.forEach(answer => answer());
  await Promise.all(pools.map(pool => pool.finished()));
  expect(seen).toHaveLength(DUE + 1);
  expect(onError).not.toHaveBeenCalled();
});

it('counts an order that fails, and does the rest', async () => {
  const advance = vi.fn(async () => {}).mockRejectedValueOnce(new Error());
  const { backlog, log } = await sweepsWith(advance);
  const onFailure = vi.fn();
  const dueWork = createDueWork(log, onFailure);
  dueWork.register('orders', backlog);
  await dueWork.run();
  expect(advance).toHaveBeenCalledTimes(DUE);
  expect(onFailure.mock.calls).toEqual([['orders']]);
});

it('starts nothing more once the server is stopping', async () => {
  const advance = vi.fn(async () => void dueWork.stop());
  const { backlog, log } = await sweepsWith(advance);
  const dueWork: DueWork = createDueWork(log, vi.fn());
  dueWork.register('orders', backlog);
  await dueWork.run();
  expect(advance.mock.calls.length).toBeLessThan(DUE / 2);
});
