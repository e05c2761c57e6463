import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { serverForSuite } from '../../../test/support/server';
import { BUDGET_BYTES } from './body-budget';
import { MAX_BODY_BYTES } from './http';

const server = serverForSuite('sqlite', { minAppVersion: '2.9.0' });

it('compresses a long reply, and sends nothing where the caller has it already', async () => {
  const url = `${server.url}/network`;
  const authorization = `Bearer ${(await server.signUp()).token}`;
  const first = await fetch(url, {
    headers: { authorization, 'accept-encoding': 'gzip' },
  });
  expect(first.headers.get('content-encoding')).toBe('gzip');
  expect(await first.text()).toContain('timeZone');

  const again = await fetch(url, {
    headers: { authorization, 'if-none-match': first.headers.get('etag')! },
  });
  expect([again.status, await again.text()]).toEqual([304, '']);
});

it('gives no ETag to a write or a refusal, so neither is ever answered with 304', async () => {
  const write = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email": "ken@example.com"}',
  });
  const refusal = await fetch(`${server.url}/tickets`);
  expect(
    [write, refusal].map(({ status, headers }) => [
      status,
      headers.get('etag'),
    ]),
  ).toEqual([
    [200, null],
    [401, null],
  ]);
});

it('refuses long bodies while unfinished ones hold its budget, and still reads short ones', async () => {
  const post = (padding: number) =>
    fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"email": "hana@example.com"${' '.repeat(padding)}}`,
    });
  const { hostname, port } = new URL(server.url);
  const sockets = Array.from(
    { length: (2 * BUDGET_BYTES) / MAX_BODY_BYTES },
    () => connect(Number(port), hostname).on('error', () => {}),
  );
  const hangUp = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(hangUp);
  const refusal = Promise.any(sockets.map(socket => once(socket, 'data')));
  const write = (text: string) =>
    Promise.all(
      sockets.map(socket => new Promise(done => socket.write(text, done))),
    );
  await write(
    `POST /auth/code HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: ${MAX_BODY_BYTES}\r\n\r\n`,
  );
  await write(' '.repeat(MAX_BODY_BYTES - 1));

  expect(String(await refusal)).toMatch(/^HTTP\/1.1 503 .*retry-after: \d/s);
  expect((await post(0)).status).toBe(200);
  hangUp();
  await vi.waitFor(
    async () => expect((await post(900_000)).status).toBe(200),
    10_000,
  );
});

it.each([
  ['2.8.11', '2.9.0', 'updateRequired'],
  ['2.10.0', null, 'invalidRequest'],
  [undefined, null, 'invalidRequest'],
])(
  'asks app %s for version %s, and lists its tickets all the same',
  async (version, asked, code) => {
    const headers = {
      authorization: `Bearer ${(await server.signUp()).token}`,
      ...(version && { 'app-version': version }),
    };
    const list = await fetch(`${server.url}/tickets`, { headers });
    expect([list.status, list.headers.get('update-required')]).toEqual([
      200,
      asked,
    ]);
    const order = await fetch(`${server.url}/tickets`, {
      method: 'POST',
      headers,
    });
    expect(await order.json()).toMatchObject({ error: { code } });
  },
);
