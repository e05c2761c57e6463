import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getNetwork } from '@railticket/contract';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, type DatabaseKind } from '../../test/support/database';
import { describeOnDatabases } from '../../test/support/databases';
import { runCli, spawnServer } from '../../test/support/process';
import { startTestServer } from '../../test/support/test-server';
import { serveOptions } from '../cli/serve.options';
import { SAMPLE_NETWORK_DIR } from '../core/paths';
import type { Settings } from '../core/settings';
import { refuseUnsafe } from './settings-check';

const SERVE = ['serve', '--port', '0', '--database', ':memory:'];

/** A provider that only says what it is. */
async function startProvider(test: boolean) {
  const provider = Fastify({ forceCloseConnections: true });
  let status = 200;
  provider.get('/info', (_request, reply) =>
    reply.code(status).send({ test, tokenUrl: 'https://pay.example.com' }),
  );
  onTestFinished(() => provider.close());
  const url = await provider.listen({ host: '127.0.0.1', port: 0 });
  return { url, fail: () => (status = 503) };
}

async function start(settings: Partial<Settings>) {
  const server = await startTestServer(settings);
  onTestFinished(server.close);
  return server;
}

async function newDatabase(kind: DatabaseKind = 'sqlite') {
  const { target, drop } = await createDatabase(kind);
  onTestFinished(drop);
  return target;
}

const real = (providerUrl: string) => ({
  providerUrl,
  providerSecret: 'a secret for the provider',
  testControls: false,
  trustProxy: true,
  // No test here sends a mail.
  smtpUrl: providerUrl.replace('http:', 'smtp:'),
  publicUrl: 'https://tickets.example.com',
  keySecret: 'a secret that is long enough for the signing keys',
});

it.each([
  [{ smtpUrl: undefined }, '--smtp-url'],
  [{ publicUrl: undefined }, '--public-url'],
  [{ keySecret: undefined }, 'RAILTICKET_KEY_SECRET'],
  [{ providerSecret: '' }, '--provider-secret'],
  [{ trustProxy: undefined }, '--trust-proxy'],
  [{ database: ':memory:' }, '--database'],
  [{ smtpUrl: 'not a URL' }, '--smtp-url'],
  [{ testControls: true, publicUrl: 'http://localhost' }, '--test-controls'],
])('refuses a real provider with %j', async (change, flag) => {
  const { url } = await startProvider(false);
  await expect(
    start({ ...real(url), database: await newDatabase(), ...change }),
  ).rejects.toThrow(flag);
});

it.each([{ host: '0.0.0.0' }, { publicUrl: 'https://demo.example.com' }])(
  'refuses the test controls with %j',
  async change => {
    await expect(start(change)).rejects.toThrow('--test-controls');
  },
);

it('names all that a real service lacks, and starts once it is given', async () => {
  const { providerUrl, smtpUrl, publicUrl, keySecret, providerSecret } = real(
    (await startProvider(false)).url,
  );
  const env = {
    RAILTICKET_PROVIDER_URL: providerUrl,
    RAILTICKET_SMTP_URL: smtpUrl,
    RAILTICKET_PUBLIC_URL: publicUrl,
    RAILTICKET_KEY_SECRET: keySecret,
  };
  const { code, stderr } = await runCli(SERVE, env);
  expect(code).toBe(1);
  expect(stderr.split('\n')).toEqual(
    ['--provider-secret', '--network', '--database', '--trust-proxy'].map(
      flag => expect.stringContaining(flag),
    ),
  );

  const server = await spawnServer(
    [
      '--database',
      await newDatabase(),
      '--network',
      SAMPLE_NETWORK_DIR,
      '--trust-proxy',
      'false',
    ],
    { ...env, RAILTICKET_PROVIDER_SECRET: providerSecret },
  );
  expect(await server.kill()).toBe(0);
});

it.each(['--provider-url', '--public-url'])(
  'takes plain HTTP for %s only on loopback',
  flag => {
    const { parseArg } = serveOptions().find(({ long }) => long === flag)!;
    for (const url of [
      'https://a.example',
      'http://localhost:9',
      'http://[::1]',
    ]) {
      expect(parseArg!(url, '')).toBe(url);
    }
    for (const url of [
      'http://a.example',
      'http://10.0.0.1',
      'http://localhost.example',
    ]) {
      expect(() => parseArg!(url, '')).toThrow('https://');
    }
  },
);

it('refuses a provider off loopback without a secret, before asking what it is', () => {
  const settings = {
    host: '127.0.0.1',
    providerUrl: 'https://a.example',
  } as Settings;
  expect(() => refuseUnsafe(settings)).toThrow('--provider-secret');
});

it.each([{ host: '0.0.0.0' }, { publicUrl: 'https://demo.example.com' }])(
  'refuses a demo with %j in which nobody could sign in',
  async change => {
    await expect(start({ ...change, testControls: false })).rejects.toThrow(
      '--smtp-url',
    );
  },
);

it('asks a demo with a public address for a choice about its proxy', () => {
  const settings = {
    host: '127.0.0.1',
    publicUrl: 'https://demo.example.com',
  } as Settings;
  expect(() => refuseUnsafe(settings, 'demo')).toThrow('--trust-proxy');
});

it('is a demo with a test provider of its own process', async () => {
  const server = await start({ providerUrl: (await startProvider(true)).url });
  const rider = await server.signIn();
  expect(await rider.call(getNetwork)).toMatchObject({ demo: true });
});

it('serves no browser build and no test provider as a real service', async () => {
  const web = mkdtempSync(join(tmpdir(), 'railticket-web-'));
  onTestFinished(() => rmSync(web, { recursive: true }));
  writeFileSync(join(web, 'index.html'), 'the app');
  const { guest } = await start({
    ...real((await startProvider(false)).url),
    database: await newDatabase(),
    web,
  });

  for (const path of ['/', '/index.html', '/test-provider/ledger']) {
    expect(await guest.send('GET', path)).toMatchObject({ status: 404 });
  }
  const { headers } = await guest.send('GET', '/health');
  expect(headers['strict-transport-security']).toContain('max-age');
});

describeOnDatabases('a database', kind => {
  it('of a demo refuses a real provider', async () => {
    const database = await newDatabase(kind);
    await (await start({ database })).close();
    const { url } = await startProvider(false);
    await expect(start({ ...real(url), database })).rejects.toThrow(
      'belongs to a demo',
    );
  });

  it('of a real service refuses the test provider', async () => {
    const database = await newDatabase(kind);
    const { url } = await startProvider(false);
    await (await start({ ...real(url), database })).close();
    await expect(start({ database })).rejects.toThrow(
      'belongs to a real service',
    );
  });

  it('lets a node start while its provider is down, but only one that it knows', async () => {
    const database = await newDatabase(kind);
    const [known, unknown] = [
      await startProvider(false),
      await startProvider(false),
    ];
    await (await start({ ...real(known.url), database })).close();
    for (const provider of [known, unknown]) {
      provider.fail();
    }

    const { context } = await start({ ...real(known.url), database });
    expect(context.demo).toBe(false);
    await expect(start({ ...real(unknown.url), database })).rejects.toThrow(
      'payment provider',
    );
  });
});
