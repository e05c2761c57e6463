import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { requestCode, verifyCode } from '@railticket/contract';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../../test/support/test-server';

const BOUNCING = 'nobody@example.com';

describe('sign-in codes by SMTP', () => {
  const received: Email[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address === BOUNCING ? new Error(`No such user ${address}`) : null),
    async onData(stream, _session, done) {
      received.push(await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  let server: TestServer;

  beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const { port } = smtp.server.address() as AddressInfo;
    server = await startTestServer({
      smtpUrl: `smtp://railway:p%40ss@127.0.0.1:${port}`,
      mailFrom: '切符 <tickets@example.com>',
    });
  });
  afterAll(async () => {
    await server.close();
    await new Promise<void>(closed => smtp.close(closed));
  });

  it.each([
    [undefined, '【四国サンプル鉄道】確認コード', '10分以内'],
    ['en', 'sign-in code for Shikoku Sample Railway', 'within 10 minutes'],
  ] as const)(
    'mails a code that works, in language %s, and prints none',
    async (language, subject, text) => {
      const email = 'hanako@example.com';
      await server.guest.call(requestCode, { body: { email, language } });
      const mail = received.at(-1)!;
      expect(mail).toMatchObject({
        from: { name: '切符', address: 'tickets@example.com' },
        to: [{ address: email }],
        subject: expect.stringContaining(subject),
        text: expect.stringContaining(text),
      });
      const [code] = /\d{6}/.exec(mail.text!)!;
      const session = await server.guest.call(verifyCode, {
        body: { email, code },
      });
      expect(session.user.email).toBe(email);
      expect(server.printed).toEqual([]);
    },
  );

  it.each([
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
  ])('sends nothing for %j', async email => {
    const sent = received.length;
    const refusal = await server.guest.refusal(requestCode, {
      body: { email },
    });
    expect(refusal.status).toBe(400);
    expect(received).toHaveLength(sent);
  });

  it('says so when the mail is not taken, and logs no address', async () => {
    const body = { email: BOUNCING };
    expect(await server.guest.refusal(requestCode, { body })).toMatchObject({
      status: 503,
    });
    expect(server.logged.join()).toContain('A mail was not sent');
    expect(server.logged.join()).not.toContain(BOUNCING);
  });
});

it('prints no code for a demo that a proxy publishes', async () => {
  const server = await startTestServer({
    testControls: false,
    publicUrl: 'https://demo.example.com',
  });
  const body = { email: 'hanako@example.com' };
  const refusal = await server.guest.refusal(requestCode, { body });
  await server.close();
  expect(refusal.status).toBe(503);
  expect(server.printed).toEqual([]);
});
