import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import {
  BURST_MS,
  CALLS_PER_TURN,
  HOLD_MS,
  PATIENCE_MS,
  SHORT_QUEUE,
  createTurns,
  type Rank,
} from './turns';

const WORK_MS = 0.5;

/** Each call that is served takes `workMs` of a clock that only work moves. */
function busyNode(workMs = WORK_MS, isBackedUp = false) {
  let time = 0;
  const server = new EventEmitter();
  const awaitTurn = createTurns(
    server,
    () => isBackedUp,
    () => time,
  );
  const answers: { rank: Rank; at: number; waited: number; retry?: number }[] =
    [];
  function call(rank: Rank) {
    const at = time;
    return new Promise<void>(resolve =>
      awaitTurn(rank, refusal => {
        const retry = refusal?.details?.retryAfterSeconds;
        answers.push({ rank, at, waited: time - at, retry });
        time += refusal ? 0 : workMs;
        resolve();
      }),
    );
  }
  return { server, call, answers };
}

it('serves burst after burst whole, payments first', async () => {
  const { call, answers } = busyNode();
  const size = (3 * BURST_MS) / WORK_MS;
  for (let burst = 0; burst < 2; burst++) {
    const others = Array.from({ length: size - 1 }, () => call('other'));
    await Promise.all([...others, call('payment')]);
  }
  expect(answers.filter(({ retry }) => retry)).toEqual([]);
  expect([answers[0]!.rank, answers[size]!.rank]).toEqual([
    'payment',
    'payment',
  ]);
});

it('at twice its limit, stays busy, refuses quickly and refuses no payment', async () => {
  const { call, answers } = busyNode();
  const calls = [];
  for (let step = 0; step < 20_000; step++) {
    calls.push(call('other'), call(step % 5 ? 'other' : 'payment'));
    if (step % CALLS_PER_TURN === CALLS_PER_TURN - 1) {
      await nextTurn();
    }
  }
  await Promise.all(calls);

  const refused = answers.filter(({ retry }) => retry);
  expect(refused.length / answers.length).toBeCloseTo(0.5, 1);
  expect(new Set(refused.map(({ rank }) => rank))).toEqual(new Set(['other']));
  const settled = answers.filter(({ at }) => at > BURST_MS);
  expect(Math.max(...settled.map(({ waited }) => waited))).toBeLessThan(
    PATIENCE_MS.other + SHORT_QUEUE * WORK_MS,
  );
});

it('refuses none of a few callers, however slow it is', async () => {
  const { call, answers } = busyNode(100);
  await Promise.all(
    Array.from({ length: SHORT_QUEUE }, () =>
      call('other').then(() => call('other')),
    ),
  );
  expect(answers.filter(({ retry }) => !retry)).toHaveLength(2 * SHORT_QUEUE);
});

it('takes in waiting connections before it serves, and is not starved by them', async () => {
  const { server, call, answers } = busyNode();
  call('other');
  let accepted = 0;
  for (; answers.length === 0; accepted++) {
    server.emit('connection');
    await nextTurn();
  }
  expect(accepted).toBeGreaterThan(30);
});

it('leaves a backed-up database to payments, for a while', async () => {
  const { call, answers } = busyNode(HOLD_MS / 2, true);
  const other = call('other');
  await call('payment');
  await call('payment');
  expect(answers).toHaveLength(2);
  await other;
  expect(answers[2]).toMatchObject({ waited: HOLD_MS, retry: undefined });
});
