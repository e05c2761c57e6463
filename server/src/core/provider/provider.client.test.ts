import { randomUUID } from 'node:crypto';
import Fastify, { type RouteHandlerMethod } from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import {
  ProviderError,
  RefundRefused,
  createProviderClient,
} from './provider.client';
import { MAX_REPLY_BYTES } from './provider.transport';

const CHARGE = { ref: 'a', state: 'succeeded', amountYen: 1, refundedYen: 0 };
const WALLET = { ticketId: 'a', amountYen: 1410, method: 'qr' } as const;
const NOON = Date.UTC(2027, 3, 1, 12);

function clientOf(url: string) {
  const client = createProviderClient({ url: () => url });
  onTestFinished(client.close);
  return client;
}

async function answeredBy(handler: RouteHandlerMethod) {
  const http = Fastify({ forceCloseConnections: true }).all('*', handler);
  onTestFinished(() => http.close());
  return clientOf(await http.listen({ host: '127.0.0.1', port: 0 }));
}

it.each([
  [429, '30', 30],
  [503, '30', 30],
  [429, new Date(NOON + 45_000).toUTCString(), 45],
  [429, 'soon', 1],
  [429, '86400', 300],
])(
  'after a %i with Retry-After %s, sends nothing for %i s',
  async (status, retryAfter, seconds) => {
    vi.useFakeTimers({ toFake: ['Date'], now: NOON });
    onTestFinished(() => void vi.useRealTimers());
    let calls = 0;
    const client = await answeredBy((_, reply) =>
      ++calls > 1
        ? CHARGE
        : reply.code(status).header('retry-after', retryAfter).send(),
    );
    await expect(client.find('a')).rejects.toThrow(ProviderError);

    vi.setSystemTime(NOON + seconds * 1000 - 1);
    await expect(client.charge('b', WALLET)).rejects.toThrow(ProviderError);
    expect(calls).toBe(1);

    vi.setSystemTime(NOON + seconds * 1000);
    expect(await client.find('a')).toEqual(CHARGE);
  },
);

it('stops reading a reply that is too long for its call', async () => {
  const padding = 'x'.repeat(MAX_REPLY_BYTES);
  const client = await answeredBy(() => ({ ...CHARGE, charges: [], padding }));
  await expect(client.find('a')).rejects.toThrow('exceeded max size');
  expect(await client.ledger()).toEqual({ charges: [] });
});

it.each([
  [409, 'refundRefused', true],
  [409, 'conflict', false],
  [500, 'refundRefused', false],
])('takes %i %s as a refusal for good: %s', async (status, code, isFinal) => {
  const client = await answeredBy((_, reply) =>
    reply.code(status).send({ error: { code } }),
  );
  const error = await client.refund('a', 'b', 1).catch(caught => caught);
  expect(error).toBeInstanceOf(ProviderError);
  expect(error instanceof RefundRefused).toBe(isFinal);
});

it('makes no call that an adapter of protocol 1 lacks', async () => {
  const adapter = await startFlakyProvider({ protocol: 1 });
  onTestFinished(adapter.close);
  const client = clientOf(adapter.url);
  const key = randomUUID();
  const pending = await client.charge(key, WALLET);
  expect(await client.cancel(key)).toEqual(pending);
  await expect(client.removeCard('tok_ok')).resolves.toBeUndefined();
});
