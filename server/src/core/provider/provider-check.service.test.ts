import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { checkProvider } from './provider-check.service';
import type { Sandbox } from './provider-trial.service';
import { createProviderClient } from './provider.client';
import type { Charge, PaymentProvider } from './provider.schema';

const TOKENS = {
  okToken: 'tok_ok',
  declineToken: 'tok_decline',
  approvalToken: 'tok_approval',
  waitSeconds: 5,
};

type Flaw = (sound: PaymentProvider) => Partial<PaymentProvider>;

async function failuresAt(
  url: string,
  flaw?: Flaw,
  askPerson: Sandbox['askPerson'] = () => {},
) {
  const client = createProviderClient({ url: () => url });
  onTestFinished(client.close);
  const failures = [];
  for await (const check of checkProvider({
    ...TOKENS,
    provider: { ...client, ...flaw?.(client) },
    askPerson,
  })) {
    if (check.failure) {
      failures.push(check.name);
    }
  }
  return failures;
}

async function providerUrl(options?: Parameters<typeof startFlakyProvider>[0]) {
  const provider = await startFlakyProvider(options);
  onTestFinished(provider.close);
  return provider.url;
}

describeOnDatabases('the test provider', kind => {
  const server = serverForSuite(kind);
  it('passes every check', async () => {
    expect(await failuresAt(`${server.url}/test-provider`)).toEqual([]);
  });
});

it.each([
  { cardEntry: 'page' },
  { cardEntry: 'page', approveEveryCard: true },
  { protocol: 1 },
  { protocol: 1, approveEveryCard: true },
] as const)('passes an adapter with %j', async options => {
  expect(await failuresAt(await providerUrl(options))).toEqual([]);
});

it('asks a person where a page takes no answer from a program', async () => {
  const url = await providerUrl({ cardEntry: 'page' });
  let manual: string | undefined;
  function hidden<Found extends Charge | undefined>(charge: Found) {
    manual ??= charge?.approvalUrl;
    return manual && charge?.approvalUrl === manual
      ? { ...charge, approvalUrl: `${url}/by-hand` }
      : charge;
  }
  const asked: unknown[] = [];
  const failures = await failuresAt(
    url,
    sound => ({
      charge: (key, order) => sound.charge(key, order).then(hidden),
      find: key => sound.find(key).then(hidden),
    }),
    (page, approve) => {
      asked.push([page, approve]);
      decide(manual, approve);
    },
  );
  expect(asked).toEqual([[`${url}/by-hand`, true]]);
  expect(failures).toEqual([]);
});

it.each<[string, Flaw]>([
  [
    'cancelling fails a pending charge',
    sound => ({ cancel: sound.closeUnused }),
  ],
  ['a removed card', () => ({ removeCard: async () => {} })],
  [
    'a key charges once',
    sound => ({ charge: (_, order) => sound.charge(randomUUID(), order) }),
  ],
  [
    'a refund key returns money once',
    sound => ({
      refund: (key, _, yen) => sound.refund(key, randomUUID(), yen),
    }),
  ],
  [
    'a closed key can no longer be charged',
    sound => ({ closeUnused: () => sound.closeUnused(randomUUID()) }),
  ],
])('fails an adapter that breaks "%s"', async (promise, flaw) => {
  expect(await failuresAt(await providerUrl(), flaw)).toContainEqual(
    expect.stringContaining(promise),
  );
});

it('charges nothing at a real provider', async () => {
  await expect(failuresAt(await providerUrl({ test: false }))).rejects.toThrow(
    'a test one',
  );
});
