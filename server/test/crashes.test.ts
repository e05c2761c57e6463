import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createTicket,
  getTicket,
  payTicket,
  refundTicket,
  type Call,
} from '@railticket/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../src/core/clock';
import { orderBody } from './support/buy-ticket';
import { riderAt, type Args } from './support/client';
import { createDatabase } from './support/database';
import { describeOnPostgres } from './support/databases';
import { startPostgres } from './support/postgres';
import { runCli, spawnCli, spawnServer } from './support/process';
import { ledgerAt } from './support/provider';

const SLOW = { timeout: 180_000 };
const CLIENTS = 16;
const PURCHASES_BETWEEN_BLOWS = 40;
const NOON = Date.parse('2030-04-01T12:00+09:00');

async function startProvider() {
  const { target, drop } = await createDatabase('sqlite');
  const provider = spawnCli(['test-provider', '--port', '0', '--data', target]);
  onTestFinished(() => provider.kill().then(drop));
  return provider.address();
}

/** Real processes on one database, and riders who buy without pause. */
async function startService(
  database: string,
  nodeCount: number,
  providerUrl?: string,
) {
  const shared = [
    '--database',
    database,
    ...(providerUrl ? ['--provider-url', providerUrl] : []),
  ];
  async function startNode() {
    const node = await spawnServer([...shared, '--test-controls']);
    onTestFinished(async () => void (await node.kill('SIGKILL')));
    await node.setClock(NOON);
    return node;
  }
  const nodes = await Promise.all(Array.from({ length: nodeCount }, startNode));
  const session = await nodes[0]!.signUp();
  const order = await orderBody(session);
  const told = new Map<string, string | undefined>();
  const tally = { purchases: 0, unanswered: 0 };
  let [turn, isBuying] = [0, true];
  onTestFinished(() => void (isBuying = false));

  /** Each call goes to the next node. Undefined where it got no answer. */
  async function attempt<C extends Call>(call: C, args: Args<C>) {
    const rider = riderAt(nodes[turn++ % nodeCount]!.url, session);
    const answer = await rider.attempt(call, args).catch(() => undefined);
    if (answer?.status === 200) {
      return answer.body as { state?: string };
    }
    expect([undefined, 503]).toContain(answer?.status);
    tally.unanswered += 1;
    await sleep(50);
  }

  /** Half of the riders retry until they are answered; the others walk away. */
  async function buyOnAndOn(client: number) {
    async function ask<C extends Call>(call: C, args: Args<C>) {
      let reply;
      do {
        reply = await attempt(call, args);
      } while (!reply && client % 2 === 0 && isBuying);
      return reply;
    }
    while (isBuying) {
      const params = { id: randomUUID() };
      if (!(await ask(createTicket, { body: { ...order, ...params } }))) {
        continue;
      }
      told.set(params.id, undefined);
      const cardToken = client % 4 === 3 ? 'tok_lost_reply' : 'tok_ok';
      const payment = await ask(payTicket, {
        params,
        body: { method: 'card', cardToken },
      });
      if (payment?.state !== 'succeeded') {
        continue;
      }
      const refunds = ++tally.purchases % 3 === 0;
      const isRefunded = refunds && (await ask(refundTicket, { params }));
      told.set(
        params.id,
        isRefunded ? 'refunded' : refunds ? 'active|refunded' : 'active',
      );
    }
  }
  const riders = Promise.all(
    Array.from({ length: CLIENTS }, (_, client) => buyOnAndOn(client)),
  );

  async function sellSome() {
    const goal = tally.purchases + PURCHASES_BETWEEN_BLOWS;
    await Promise.race([
      riders,
      vi.waitUntil(() => tally.purchases >= goal, { timeout: 60_000 }),
    ]);
  }

  return {
    sellSome,
    async killAndRestart(index: number) {
      await nodes[index]!.kill('SIGKILL');
      nodes[index] = await startNode();
    },

    async expectNothingLost() {
      await sellSome();
      isBuying = false;
      await riders;
      expect(tally.unanswered).toBeGreaterThan(0);
      for (const minutes of [20, 35]) {
        await Promise.all(
          nodes.map(node => node.setClock(NOON + minutes * MINUTE_MS)),
        );
      }
      expect(await runCli(['reconcile', ...shared])).toMatchObject({
        code: 0,
        stdout: expect.stringContaining('Differences: none'),
      });

      const ledger = await ledgerAt(
        providerUrl ?? `${nodes[0]!.url}/test-provider`,
      );
      expect(new Set(ledger.map(({ ticketId }) => ticketId)).size).toBe(
        ledger.length,
      );
      for (const [id, acknowledged] of told) {
        const rider = riderAt(nodes[turn++ % nodeCount]!.url, session);
        const { status } = await rider.call(getTicket, { params: { id } });
        expect(status).toMatch(new RegExp(acknowledged ?? 'active|cancelled'));
        const charge = ledger.find(({ ticketId }) => ticketId === id);
        const keptYen = charge ? charge.amountYen - charge.refundedYen : 0;
        expect(keptYen).toBe(
          { active: 1410, refunded: 220 }[status as string] ?? 0,
        );
      }
    },
  };
}

async function killsLoseNothing(
  kind: 'sqlite' | 'postgres',
  nodeCount: number,
  provider: string,
) {
  const { target, drop } = await createDatabase(kind);
  onTestFinished(drop);
  const service = await startService(
    target,
    nodeCount,
    provider === 'mounted' ? undefined : await startProvider(),
  );
  for (let blow = 0; blow < 3; blow++) {
    await service.sellSome();
    await service.killAndRestart(blow % nodeCount);
  }
  await service.expectNothingLost();
}

const KILLS =
  'loses nothing to SIGKILL in the middle of purchases, with the provider %s';
const PROVIDERS = ['mounted', 'apart'];

describe('one node on SQLite', () => {
  it.each(PROVIDERS)(KILLS, SLOW, provider =>
    killsLoseNothing('sqlite', 1, provider),
  );
});

describeOnPostgres('a pair of nodes on PostgreSQL', () => {
  it.each(PROVIDERS)(KILLS, SLOW, provider =>
    killsLoseNothing('postgres', 2, provider),
  );

  it(
    'loses nothing when PostgreSQL crashes under load, and recovers by itself',
    SLOW,
    async () => {
      const postgres = await startPostgres();
      onTestFinished(postgres.stop);
      const service = await startService(
        postgres.url,
        2,
        await startProvider(),
      );
      for (let blow = 0; blow < 2; blow++) {
        await service.sellSome();
        await postgres.restart();
      }
      await service.expectNothingLost();
    },
  );
});
