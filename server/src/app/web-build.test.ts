import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { rawRequest } from '../../test/support/raw-request';
import { serverForSuite } from '../../test/support/server';

describe('the browser build', () => {
  const dir = mkdtempSync(join(tmpdir(), 'railticket-web-'));
  const web = join(dir, 'web');
  mkdirSync(join(web, 'assets'), { recursive: true });
  for (const file of [
    'index.html',
    'sw.js',
    '.stamp',
    'assets/app-1a2b.js',
    'assets/app-1a2b.js.br',
    '../outside.txt',
  ]) {
    writeFileSync(join(web, file), file);
  }
  afterAll(() => rmSync(dir, { recursive: true }));

  const server = serverForSuite('sqlite', {
    web,
    sentryDsn: 'https://key@errors.example.com/1',
  });
  const get = (path: string, headers = {}) =>
    rawRequest(server.url, { path, headers });

  it.each([
    ['/', 'index.html'],
    ['/?from=home', 'index.html'],
    ['/sw.js', 'sw.js'],
  ])('has %s checked again on every load', async (path, text) => {
    expect(await get(path, { 'accept-encoding': 'gzip, br' })).toMatchObject({
      status: 200,
      text,
      headers: { 'cache-control': 'no-cache' },
    });
  });

  it('sends hashed files precompressed, to be kept for good', async () => {
    const path = '/assets/app-1a2b.js';
    expect(await get(path, { 'accept-encoding': 'gzip, br' })).toMatchObject({
      text: 'assets/app-1a2b.js.br',
      headers: {
        'content-encoding': 'br',
        'content-type': expect.stringContaining('javascript'),
        'cache-control': expect.stringContaining('immutable'),
      },
    });
    expect(await get(path)).toMatchObject({ text: 'assets/app-1a2b.js' });
  });

  it('allows scripts from itself only, and calls to the services it was told of', async () => {
    const policy = (await get('/')).headers['content-security-policy'];
    expect(String(policy).split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "connect-src 'self' https://errors.example.com",
        "frame-ancestors 'none'",
      ]),
    );
  });

  it('serves nothing from outside its folder', async () => {
    expect(await get('/../outside.txt')).toMatchObject({ status: 400 });
  });

  it.each(['/assets/gone.js', '/assets/', '/.stamp'])(
    'has nothing at %s, and lets nobody cache that',
    async path => {
      expect(await get(path)).toMatchObject({
        status: 404,
        text: expect.stringContaining('"notFound"'),
        headers: { 'cache-control': 'no-store' },
      });
    },
  );
});
