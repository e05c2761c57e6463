import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import {
  createInvite,
  getMe,
  listLinks,
  requestCode,
} from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import { rawRequest } from '../../test/support/raw-request';
import { serverForSuite } from '../../test/support/server';

const MAIL = '/_test/mail?email=Hanako@example.com';

describe('the test controls', () => {
  const server = serverForSuite('sqlite');

  it('give the last code, with no cap on mails', async () => {
    let code;
    for (let sent = 0; sent < 12; sent++) {
      code = await server.askCode('hanako@example.com');
    }
    expect((await server.guest.send('GET', MAIL)).body).toEqual({ code });
  });

  it.each([
    { host: 'tickets.example.com' },
    { 'x-forwarded-for': '203.0.113.1' },
  ])(
    'do not exist for a request that came through a proxy: %j',
    async headers => {
      await server.askCode('hanako@example.com');
      expect(await rawRequest(server.url + MAIL, { headers })).toMatchObject({
        status: 404,
      });
    },
  );

  it('do not exist behind an nginx that is told nothing but proxy_pass', async () => {
    await server.askCode('hanako@example.com');
    const { host, hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write(`GET ${MAIL} HTTP/1.0\r\nHost: ${host}\r\n\r\n`);
    expect(await text(socket)).toMatch(/^HTTP\/1.1 404/);
  });

  it('set the clock from a time without seconds', async () => {
    const now = '2030-04-01T08:00+09:00';
    expect(
      await server.guest.send('POST', '/_test/clock', { now }),
    ).toMatchObject({
      body: { now: expect.stringMatching(/^2030-03-31T23:0/) },
    });
  });

  it('finish due work, and what it gives rise to, before the clock answers', async () => {
    const due = server.context.clock.now() + 3_600_000;
    const done: string[] = [];
    const once = (name: string, isDue: () => boolean) =>
      server.context.dueWork.register(name, async () =>
        isDue() && !done.includes(name) ? done.push(name) > 0 : false,
      );
    once('effect', () => done.includes('cause'));
    server.context.dueWork.register('broken', () =>
      Promise.reject(new Error()),
    );
    once('cause', () => server.context.clock.now() >= due);
    await server.setClock(due);
    expect(done).toEqual(['cause', 'effect']);
  });

  it.each([
    ['fail', 500],
    ['refuse', 422],
  ])(
    'make a path %s as often as asked, without its work',
    async (mode, status) => {
      const rider = await server.signIn();
      await server.addFault({ path: '/links', mode, times: 2 });
      await rider.call(getMe);
      expect(await rider.refusal(createInvite)).toMatchObject({ status });
      expect(await rider.refusal(createInvite)).toMatchObject({ status });
      expect(await rider.call(listLinks)).toEqual({ links: [] });
    },
  );

  it('drop a reply after its work is done', async () => {
    const rider = await server.signIn();
    await server.addFault({ path: '/links', mode: 'dropReply' });
    await expect(rider.call(createInvite)).rejects.toThrow('socket hang up');
    expect((await rider.call(listLinks)).links).toHaveLength(1);
  });

  it('slow a call down', async () => {
    const rider = await server.signIn();
    await server.addFault({ path: '/me', mode: 'slow', delayMs: 200 });
    const start = performance.now();
    expect(await rider.call(getMe)).toMatchObject(rider.user);
    expect(performance.now() - start).toBeGreaterThan(190);
  });
});

describe('without the flag', () => {
  const server = serverForSuite('sqlite', { testControls: false });

  it.each([
    ['GET', MAIL],
    ['POST', '/_test/clock'],
    ['POST', '/_test/faults'],
  ])('%s %s does not exist', async (method, path) => {
    await server.guest.call(requestCode, {
      body: { email: 'hanako@example.com' },
    });
    expect(await server.guest.send(method, path)).toMatchObject({
      status: 404,
    });
  });
});
