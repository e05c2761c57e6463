import { expect, it } from 'vitest';
import { startSmtp } from '../../test/support/smtp';
import { createLog } from './log';
import { createMailer } from './mail';

const MAIL = { to: 'hanako@example.com', subject: 'Code', text: '123456' };
/** Reaches the listener on loopback, by an address that is not a loopback one. */
const ELSEWHERE = '0.0.0.0';

const TRANSPORTS = {
  smtps: { secure: true },
  STARTTLS: {},
  plain: { disabledCommands: ['STARTTLS'], allowInsecureAuth: true },
};

async function sendBy(transport: keyof typeof TRANSPORTS, host?: string) {
  const { received, urlAt } = await startSmtp(TRANSPORTS[transport]);
  let logged = '';
  const log = createLog('error', { write: line => (logged += line) });
  await createMailer(urlAt(host), {}, log)(MAIL).catch(() => {});
  return { received, logged };
}

it.each([
  ['smtps', true],
  ['STARTTLS', true],
  ['plain', false],
] as const)(
  'sends through any relay on loopback: %s',
  async (transport, secure) => {
    expect(await sendBy(transport)).toMatchObject({
      received: [{ subject: 'Code', secure }],
      logged: '',
    });
  },
);

it.each([
  ['smtps', 'certificate'],
  ['STARTTLS', 'certificate'],
  ['plain', 'ETLS'],
] as const)(
  'sends nothing to an unverified server elsewhere, and logs why: %s',
  async (transport, cause) => {
    expect(await sendBy(transport, ELSEWHERE)).toEqual({
      received: [],
      logged: expect.stringContaining(cause),
    });
  },
);
