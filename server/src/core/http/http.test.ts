import * as contract from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import { CALLS } from '../../../test/support/calls';
import { rawRequest } from '../../../test/support/raw-request';
import { serverForSuite } from '../../../test/support/server';
import { MAX_BODY_BYTES } from './http';

describe('HTTP', () => {
  const server = serverForSuite('sqlite');
  const post = (path: string, type: string, body: string, token = '') =>
    rawRequest(
      server.url,
      {
        method: 'POST',
        path,
        headers: { 'content-type': type, authorization: `bearer ${token}` },
      },
      body,
    );
  const failureOf = ({ status, text }: { status?: number; text: string }) => ({
    status,
    ...contract.failure.parse(JSON.parse(text)).error,
  });

  it.each(['{"email":', 'null', '[]', '', '{"__proto__":{"email":"a@b.jp"}}'])(
    'refuses the body %j as invalidRequest',
    async body => {
      const reply = await post('/auth/code', 'application/json', body);
      expect(failureOf(reply)).toMatchObject({
        status: 400,
        code: 'invalidRequest',
      });
    },
  );

  it('refuses a body that a form on another site could send', async () => {
    const reply = await post('/auth/code', 'text/plain', '{"email":"a@b.jp"}');
    expect(failureOf(reply)).toMatchObject({
      status: 400,
      details: { fields: [{ message: 'Send application/json' }] },
    });
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'takes an empty body of type %s where none is needed',
    async type => {
      const { token } = await server.signIn();
      expect(await post('/links', type, '', token)).toMatchObject({
        status: 200,
      });
    },
  );

  it('takes a body up to 1 MB and no more', async () => {
    const padded = (bytes: number) =>
      post(
        '/auth/code',
        'application/json',
        '{"email":"a@b.jp"}'.padEnd(bytes),
      );
    expect(await padded(MAX_BODY_BYTES)).toMatchObject({ status: 200 });
    expect(failureOf(await padded(MAX_BODY_BYTES + 1))).toMatchObject({
      status: 413,
      code: 'bodyTooLarge',
    });
  });

  it('refuses an address too long to read in the same shape as any request', async () => {
    const path = `/stations?q=${'a'.repeat(20_000)}`;
    expect(failureOf(await rawRequest(server.url, { path }))).toMatchObject({
      status: 400,
      code: 'invalidRequest',
    });
  });

  it.each([
    '/discounts?area=&days=&express=&traveller=',
    '/tickets?cursor=&limit=&view=',
    '/stations?q=&originId=',
  ])('reads the blanks of %s as not given', async path => {
    const rider = await server.signIn();
    const { body } = await rider.send('GET', path.replace(/\?.*/, ''));
    expect(await rider.send('GET', path)).toMatchObject({ status: 200, body });
  });

  it.each([
    ['/health', 200],
    ['/me', 401],
    ['/nowhere', 404],
    ['/metrics', 404],
    ['/tickets/%E0%A4%A', 400],
  ])('puts its clock and the security headers on %s', async (path, status) => {
    const now = Date.parse('2031-01-01T00:00:00Z');
    await server.setClock(now);
    const reply = await rawRequest(server.url, { path });
    expect(reply).toMatchObject({
      status,
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      },
    });
    const time = Number(reply.headers[contract.SERVER_TIME_HEADER]);
    expect(time).toBeGreaterThanOrEqual(now);
    expect(time).toBeLessThan(now + 60_000);
  });

  it('describes exactly the calls of the contract in OpenAPI', async () => {
    const { body } = await server.guest.send('GET', '/openapi.json');
    const { paths } = body as { paths: Record<string, Record<string, object>> };
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`,
      ),
    );
    expect(described.sort()).toEqual(
      Object.values(CALLS)
        .map(call => `${call.method} ${call.path}`)
        .sort(),
    );
    expect(paths['/auth/verify']!.post).toMatchObject({
      security: [],
      requestBody: {
        content: {
          'application/json': { schema: { required: ['email', 'code'] } },
        },
      },
    });
  });
});
