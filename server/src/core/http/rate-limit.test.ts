import { getHealth, getMe, requestCode } from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import { createCaller, newEmail } from '../../../test/support/client';
import { serverForSuite } from '../../../test/support/server';
import { sourceOf } from './address.util';
import {
  CALLS_PER_ACCOUNT_MINUTE,
  CALLS_PER_SOURCE_MINUTE,
} from './rate-limit';

type Server = ReturnType<typeof serverForSuite>;

/** How many of `times` calls to /me, all sent at once, were refused as too many. */
async function refusedOf(
  { context }: Server,
  times: number,
  headersOf: (n: number) => Record<string, string>,
  remoteAddress = '127.0.0.1',
) {
  const replies = await Promise.all(
    Array.from({ length: times }, (_, n) =>
      context.http.inject({ url: '/me', headers: headersOf(n), remoteAddress }),
    ),
  );
  return replies.filter(({ statusCode }) => statusCode === 429).length;
}

const OVER = CALLS_PER_SOURCE_MINUTE + 1;
const madeUpAddress = (n: number) => `2001:db8:${n}::1`;

describe('rate limits behind a proxy', () => {
  const server = serverForSuite('sqlite', {
    testControls: false,
    trustProxy: true,
  });

  it('stop one account and not its neighbour on the same address', async () => {
    const [busy, neighbour] = [await server.signIn(), await server.signIn()];
    const headers = { authorization: `Bearer ${busy.token}` };
    expect(
      await refusedOf(server, CALLS_PER_ACCOUNT_MINUTE + 1, () => headers),
    ).toBe(1);
    const { headers: answered } = await busy.attempt(getMe);
    expect(Number(answered['retry-after'])).toBeGreaterThan(0);
    expect(await neighbour.call(getMe)).toMatchObject(neighbour.user);
  });

  it('stop an address without a session, and not the riders behind it', async () => {
    const carrier = { 'x-forwarded-for': '203.0.113.7' };
    const { token, user } = await server.signIn();
    expect(await refusedOf(server, OVER, () => carrier)).toBe(1);
    const rider = createCaller(server.url, {
      ...carrier,
      authorization: `Bearer ${token}`,
    });
    expect(await rider.call(getMe)).toMatchObject(user);
    expect(await rider.call(getHealth)).toEqual({ status: 'ok' });
    expect(await server.guest.refusal(getMe)).toMatchObject({ status: 401 });
  });

  it('believe only the address that the proxy added', async () => {
    const forged = (n: number) => ({
      'x-forwarded-for': `${madeUpAddress(n)}, 203.0.113.8`,
    });
    expect(await refusedOf(server, OVER, forged)).toBe(1);
  });

  it('believe nothing from a client that goes round the proxy', async () => {
    const forged = (n: number) => ({ 'x-forwarded-for': madeUpAddress(n) });
    expect(await refusedOf(server, OVER, forged, '203.0.113.9')).toBe(1);
  });

  it('allow ten mails an hour to an address', async () => {
    const body = { email: newEmail() };
    for (let sent = 0; sent < 10; sent++) {
      await server.guest.call(requestCode, { body });
    }
    expect(await server.guest.refusal(requestCode, { body })).toMatchObject({
      status: 429,
      details: { retryAfterSeconds: expect.closeTo(3600, -3) },
    });
  });
});

describe('rate limits without --trust-proxy', () => {
  const server = serverForSuite('sqlite', { testControls: false });

  it('ignore forwarded addresses', async () => {
    const forged = (n: number) => ({ 'x-forwarded-for': madeUpAddress(n) });
    expect(await refusedOf(server, OVER, forged)).toBe(1);
  });
});

it.each([
  ['203.0.113.1', '203.0.113.1'],
  ['203.0.113.1:51000', '203.0.113.1'],
  ['::ffff:203.0.113.1', '203.0.113.1'],
  ['[2001:db8::1]:51000', sourceOf('2001:DB8:0:0:1:2:3:4')],
])('counts %s as the source %s', (address, source) => {
  expect(sourceOf(address)).toBe(source);
});
