import { randomUUID } from 'node:crypto';
import { getMe, verifyCode } from '@railticket/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  CLERK,
  clerkOf,
  deskCaller,
  signInToDesk,
} from '../../../test/support/clerk';
import { createCaller } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';
import { startSmtp } from '../../../test/support/smtp';
import { startTestServer } from '../../../test/support/test-server';
import { HOUR_MS, type SettableClock } from '../../core/clock';
import {
  MAILS_PER_ASKER_HOUR,
  WRONG_TRIES_PER_ADDRESS_HOUR,
} from '../auth/code-cap.service';
import { addStaff, removeStaff } from './staff/staff.repository';

const MAIL_WAIT = { interval: 10, timeout: 20_000 };

/** A service that is published, so that only the staff list admits. */
async function publishedDesk(mailServer?: Parameters<typeof startSmtp>[0]) {
  const smtp = await startSmtp(mailServer);
  const server = await startTestServer({
    deskPort: 0,
    testControls: false,
    publicUrl: 'https://tickets.example',
    smtpUrl: smtp.urlAt(),
    trustProxy: '127.0.0.1',
  });
  onTestFinished(server.close);
  const { db, clock } = server.context;
  const { url, routes } = server.desk!;
  const nextCode = async () => {
    const { subject } = await vi.waitUntil(
      () => smtp.received.shift(),
      MAIL_WAIT,
    );
    return /\d{6}/.exec(subject!)![0];
  };
  async function hire(email: string) {
    await addStaff(db, email, clock.now());
    return signInToDesk(url, email, nextCode);
  }
  return {
    server,
    db,
    clock: clock as SettableClock,
    url,
    routes,
    smtp,
    nextCode,
    hire,
  };
}

describe('a published desk', () => {
  it('refuses every call to a rider, a removed clerk, an ended sign-in and a form from another site', async () => {
    const { server, db, clock, url, routes, nextCode, hire } =
      await publishedDesk();
    const expired = await hire('yesterday@railway.example');
    clock.set(clock.now() + 12 * HOUR_MS);
    const signedOut = await hire('gone-home@railway.example');
    await signedOut.post('/sign-out');
    const removed = await hire('removed@railway.example');
    await removeStaff(db, 'removed@railway.example', clock.now());
    const clerk = await hire(CLERK);
    // The rider has the clerk's own address.
    await server.guest.send('POST', '/auth/code', { email: CLERK });
    const verified = await server.guest.send('POST', '/auth/verify', {
      email: CLERK,
      code: await nextCode(),
    });
    const { token } = verified.body as { token: string };
    await createCaller(server.url, { authorization: `Bearer ${token}` }).call(
      getMe,
    );

    const toSignIn = '303 /sign-in';
    const forbidden = '403 null';
    const callers: [string, Record<string, string>, string][] = [
      ['nobody', {}, toSignIn],
      [
        'a rider',
        { authorization: `Bearer ${token}`, cookie: `desk_session=${token}` },
        toSignIn,
      ],
      ['a removed clerk', removed.headers, toSignIn],
      ['an expired sign-in', expired.headers, toSignIn],
      ['a clerk who signed out', signedOut.headers, toSignIn],
      [
        'another site',
        { ...clerk.headers, 'sec-fetch-site': 'cross-site' },
        forbidden,
      ],
      [
        'another port',
        { ...clerk.headers, 'sec-fetch-site': 'same-site' },
        forbidden,
      ],
      [
        'another site, without TLS',
        { ...clerk.headers, origin: 'http://other.example' },
        forbidden,
      ],
      [
        'a page that hides its origin',
        { ...clerk.headers, origin: 'null' },
        forbidden,
      ],
    ];
    const trail = () => db.selectFrom('auditTrail').select('id').execute();
    const before = await trail();
    const guarded = routes.filter(({ open }) => !open);
    const pathOf = (path: string) => path.replace(/:\w+/g, randomUUID());
    for (const { method, path } of guarded) {
      for (const [who, headers, expected] of callers) {
        const { status, location } = await deskCaller(url, headers).send(
          method,
          pathOf(path),
        );
        expect(`${status} ${location}`, `${who}: ${method} ${path}`).toBe(
          expected,
        );
      }
    }
    expect(await trail()).toEqual(before);

    expect(routes.filter(({ open }) => open).map(({ path }) => path)).toEqual([
      '/sign-in',
      '/sign-in',
    ]);
    const elsewhere = deskCaller(url, { origin: 'http://other.example' });
    expect((await elsewhere.post('/sign-in', { email: CLERK })).status).toBe(
      403,
    );
    for (const { method, path } of guarded.filter(
      route => route.path !== '/sign-out',
    )) {
      const { status, location } = await clerk.send(method, pathOf(path));
      expect(
        [toSignIn, forbidden, '500 null'],
        `${method} ${path}`,
      ).not.toContain(`${status} ${location}`);
    }
  });

  it('mails a code only to staff, and answers others alike, whatever the mail server does', async () => {
    const held: { address: string; refuse(error: Error): void }[] = [];
    const { db, url } = await publishedDesk({
      onRcptTo: ({ address }, _session, refuse) =>
        held.push({ address, refuse }),
    });
    await addStaff(db, CLERK, 0);
    async function probe(email: string) {
      const round = [{ email }, ...Array(3).fill({ email, code: 'wrong!' })];
      const answers = [];
      for (const form of Array(MAILS_PER_ASKER_HOUR + 1)
        .fill(round)
        .flat()) {
        const { status, text } = await deskCaller(url).post('/sign-in', form);
        answers.push(`${status} ${text.replace(email, '')}`);
      }
      return answers;
    }
    expect(await probe('stranger@example.com')).toEqual(await probe(CLERK));
    await expect
      .poll(() => held.map(({ address }) => address), MAIL_WAIT)
      .toEqual(Array(MAILS_PER_ASKER_HOUR).fill(CLERK));
    held.forEach(({ refuse }) => refuse(new Error('Try later')));
  });

  it("takes neither a rider's code, nor that of a clerk who was removed meanwhile", async () => {
    const { server, db, url, nextCode } = await publishedDesk();
    const guest = deskCaller(url);
    const redeem = async () =>
      guest.post('/sign-in', { email: CLERK, code: await nextCode() });
    await addStaff(db, CLERK, 0);
    await server.guest.send('POST', '/auth/code', { email: CLERK });
    expect((await redeem()).text).toContain('This code is wrong');
    await guest.post('/sign-in', { email: CLERK });
    await removeStaff(db, CLERK, 0);
    expect((await redeem()).text).toContain('This code is wrong');
  });

  it("lets a clerk in whose address strangers have locked at the riders' port", async () => {
    const { server, hire, nextCode } = await publishedDesk();
    await server.guest.send('POST', '/auth/code', { email: CLERK });
    await nextCode();
    const guessFrom = (host: number) =>
      createCaller(server.url, {
        'x-forwarded-for': `192.0.2.${host}`,
      }).refusal(verifyCode, { body: { email: CLERK, code: '000000' } });
    for (let host = 1; host <= WRONG_TRIES_PER_ADDRESS_HOUR; host += 1) {
      await guessFrom(host);
    }
    expect((await guessFrom(200)).status).toBe(429);
    expect((await (await hire(CLERK)).get('/')).status).toBe(200);
  });

  it('keeps the sign-in from scripts, other sites and, once on TLS, plain connections', async () => {
    const { db, url, nextCode } = await publishedDesk();
    await addStaff(db, CLERK, 0);
    const guest = deskCaller(url, {
      origin: 'https://desk.example',
      'sec-fetch-site': 'same-origin',
    });
    await guest.post('/sign-in', { email: ' ＣＬＥＲＫ@railway.example ' });
    const { headers } = await guest.post('/sign-in', {
      email: CLERK,
      code: await nextCode(),
    });
    expect(headers.get('set-cookie')).toMatch(
      /Max-Age=43200; Path=\/; HttpOnly; Secure; SameSite=Strict$/,
    );
  });
});

it('has no desk unless one is asked for', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  expect(server.desk).toBeUndefined();
});

describeOnDatabases('the desk of a demo', kind => {
  const server = serverForSuite(kind, { deskPort: 0 });

  it("shows a rider's text as text", async () => {
    const name = '<img src=x onerror="a()">';
    const rider = await server.signUp({ nameKanji: name, nameKana: 'ア' });
    const clerk = await clerkOf(server);
    for (const path of [
      `/riders/${rider.user.id}`,
      `/?q=${encodeURIComponent(name)}`,
      '/audit',
    ]) {
      const { body } = await clerk.get(path);
      expect(body).toContain('&lt;img src=x onerror=&quot;a()&quot;&gt;');
      expect(body).not.toContain('<img');
    }
  });

  it('answers odd input with a page, never a fault', async () => {
    const clerk = await clerkOf(server);
    const { id } = (await server.signUp()).user;
    for (const [path, status] of Object.entries({
      '/nowhere': 404,
      '/riders/%00': 404,
      [`/riders/${randomUUID()}`]: 404,
      [`/riders/${id}?page=-1&ticket=%00&done=constructor`]: 200,
      '/?q=%00%25_&q=b': 200,
      '/audit?clerk=%00&before=x&rider=y': 200,
      '/books?date=2027-02-30': 400,
      '/books.csv?from=0001-01-01&to=9999-12-31': 400,
    })) {
      expect((await clerk.get(path)).status, path).toBe(status);
    }
    expect(
      (await clerk.post(`/riders/${id}/move`, { reason: 'x'.repeat(70_000) }))
        .status,
    ).toBe(413);
  });

  it("speaks the browser's language until the clerk chooses one", async () => {
    const guest = deskCaller(server.desk!.url, {
      'accept-language': 'ja-JP,en;q=0.8',
    });
    expect((await guest.get('/sign-in')).text).toContain('係員ログイン');
    const [cookie] = (
      await guest.get('/sign-in?language=en')
    ).headers.getSetCookie();
    const { text } = await guest.send(
      'GET',
      '/sign-in',
      {},
      { cookie: cookie!.split(';')[0]! },
    );
    expect(text).toContain('Staff sign-in');
  });
});
