import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { checkProvider } from './provider-check.service';
import { createProviderClient } from './provider.client';
import type { PaymentProvider } from './provider.schema';

const TOKENS = {
  okToken: 'tok_ok',
  declineToken: 'tok_decline',
  approvalToken: 'tok_approval',
};

type Flaw = (sound: PaymentProvider) => Partial<PaymentProvider>;

async function failuresAt(url: string, flaw?: Flaw) {
  const client = createProviderClient({ url: () => url });
  onTestFinished(client.close);
  const failures = [];
  for await (const check of checkProvider(
    { ...client, ...flaw?.(client) },
    TOKENS,
  )) {
    if (check.failure) {
      failures.push(check.name);
    }
  }
  return failures;
}

async function providerUrl(options?: { test: boolean }) {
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

it.each<[string, Flaw]>([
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
