import { requestCode, verifyCode } from '@railticket/contract';
import type { Email } from 'postal-mime';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtp } from '../../../test/support/smtp';
import { startTestServer } from '../../../test/support/test-server';
import type { Settings } from '../../core/settings';

const email = 'hanako@example.com';
const codeIn = ({ text }: Email) => /\d{6}/.exec(text!)![0];

async function serve(settings: Partial<Settings>) {
  const server = await startTestServer({ testControls: false, ...settings });
  onTestFinished(server.close);
  return server;
}

async function serveWithSmtp(options?: SMTPServerOptions) {
  const { received, urlAt } = await startSmtp(options);
  const mailFrom = '切符 <tickets@example.com>';
  return { received, ...(await serve({ smtpUrl: urlAt(), mailFrom })) };
}

it('mails a code that works, in either language, and prints none', async () => {
  const { guest, received, printed } = await serveWithSmtp();
  for (const [language, subject, text] of [
    [undefined, '【四国サンプル鉄道】確認コード', '10分以内'],
    ['en', 'sign-in code for Shikoku Sample Railway', 'within 10 minutes'],
  ] as const) {
    await guest.call(requestCode, { body: { email, language } });
    const mail = received.at(-1)!;
    expect(mail).toMatchObject({
      from: { name: '切符', address: 'tickets@example.com' },
      to: [{ address: email }],
      subject: expect.stringContaining(subject),
      text: expect.stringContaining(text),
    });
    const body = { email, code: codeIn(mail) };
    expect((await guest.call(verifyCode, { body })).user.email).toBe(email);
  }
  expect(printed).toEqual([expect.stringMatching(/^Listening on /)]);
});

it.each([
  ['hana/ko@example.com', 'hana/ko@example.com'],
  ["o'neil?=x@example.xn--q9jyb4c", "o'neil?=x@example.みんな"],
  ['hana..ko@example.com', '"hana..ko"@example.com'],
  ['hanako.@example.com', '"hanako."@example.com'],
  ['"hana..ko"@example.com', '"hana..ko"@example.com'],
])('delivers a code to %s', async (typed, recipient) => {
  const recipients: string[] = [];
  const { guest, received } = await serveWithSmtp({
    onRcptTo: ({ address }, _session, done) => {
      recipients.push(address);
      done();
    },
  });
  await guest.call(requestCode, { body: { email: typed } });
  expect(recipients).toEqual([recipient]);
  const body = { email: typed, code: codeIn(received[0]!) };
  const { user } = await guest.call(verifyCode, { body });
  expect(user.email).toBe(typed.replaceAll('"', ''));
});

it('answers without waiting for a slow mail server, and the late code works', async () => {
  let resume!: () => void;
  const { guest, received, context } = await serveWithSmtp({
    onMailFrom: (_from, _session, done) => (resume = done),
  });
  const refusal = await guest.refusal(requestCode, { body: { email } });
  expect(refusal.code).toBe('unavailable');

  resume();
  await expect
    .poll(() => context.db.selectFrom('signInCodes').selectAll().execute())
    .toHaveLength(1);
  await guest.call(verifyCode, { body: { email, code: codeIn(received[0]!) } });
});

it('sends nothing to an address with a second one in it', async () => {
  const { guest, received } = await serveWithSmtp();
  for (const rest of ['\r\nBcc: b@example.com', ',b@example.com']) {
    const body = { email: email + rest };
    expect(await guest.refusal(requestCode, { body })).toMatchObject({
      status: 400,
    });
  }
  expect(received).toEqual([]);
});

it('costs the rider no code and no try while mails are not taken, and logs no address', async () => {
  let isDown = false;
  const { guest, received, logged } = await serveWithSmtp({
    onRcptTo: ({ address }, _session, done) =>
      done(isDown ? new Error(`Try ${address} later`) : null),
  });
  const ask = async (times: number) => {
    const asked = Array.from({ length: times }, () =>
      guest.attempt(requestCode, { body: { email } }),
    );
    return (await Promise.all(asked)).map(({ status }) => status).sort();
  };
  await ask(1);
  isDown = true;
  expect(await ask(9)).toEqual(Array(9).fill(503));
  isDown = false;

  await guest.call(verifyCode, { body: { email, code: codeIn(received[0]!) } });
  expect(await ask(10)).toEqual([...Array(9).fill(200), 429]);
  expect(logged.join()).toContain('A mail was not sent');
  expect(logged.join()).not.toContain(email);
});
