import { requestCode, verifyCode } from '@railticket/contract';
import { expect, it } from 'vitest';
import {
  createCaller,
  newDevice,
  newEmail,
} from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { lastPrintedCode } from '../../../test/support/process';
import { serverForSuite } from '../../../test/support/server';
import { lockHits } from '../../core/cap';
import { MINUTE_MS, type SettableClock } from '../../core/clock';
import {
  MAILS_PER_ASKER_HOUR,
  MAILS_PER_MAILBOX_HOUR,
  MAILS_PER_SOURCE_HOUR,
  WRONG_TRIES_PER_ADDRESS_HOUR,
  WRONG_TRIES_PER_SOURCE_HOUR,
  mailboxOf,
} from './code-cap.service';

const RIDER = '203.0.113.1';
const STRANGER = '203.0.113.2';

it.each([
  ['hana+1@example.com', 'hana@example.com'],
  ['ha.na@example.com', 'ha.na@example.com'],
  ['ha.na+x+y@googlemail.com', 'hana@gmail.com'],
])('counts %s as the mailbox %s', (email, mailbox) => {
  expect(mailboxOf(email)).toBe(mailbox);
});

describeOnDatabases('the caps on codes, with no test controls', kind => {
  const server = serverForSuite(kind, {
    trustProxy: true,
    testControls: false,
  });
  const from = (ip: string) =>
    createCaller(server.url, { 'x-forwarded-for': ip });
  const ask = async (email: string, ip: string, deviceId?: string) =>
    (await from(ip).attempt(requestCode, { body: { email, deviceId } })).status;
  const verify = async (ip: string, body: { email: string; code: string }) =>
    (await from(ip).attempt(verifyCode, { body })).status;
  const lastMailTo = async (email: string) => ({
    email,
    code: await lastPrintedCode(server.printed, email),
  });

  async function repeat(times: number, act: (n: number) => Promise<number>) {
    const statuses = [];
    while (statuses.length < times) {
      statuses.push(await act(statuses.length));
    }
    return statuses;
  }

  it('let a rider in after a stranger has asked and guessed all they can', async () => {
    const email = newEmail();
    const guesses: number[] = [];
    const asks = await repeat(MAILS_PER_ASKER_HOUR + 2, async () => {
      const status = await ask(email, STRANGER);
      const wrong = () => verify(STRANGER, { email, code: 'wrong!' });
      guesses.push(...(await repeat(5, wrong)));
      return status;
    });
    expect(asks.indexOf(429)).toBe(MAILS_PER_ASKER_HOUR);
    expect(guesses.indexOf(429)).toBe(WRONG_TRIES_PER_SOURCE_HOUR);

    expect(await ask(email, RIDER)).toBe(200);
    expect(await verify(RIDER, await lastMailTo(email))).toBe(200);
  });

  it('let a rider in after a stranger has used many sources of one IPv6 site', async () => {
    const email = newEmail();
    await repeat(WRONG_TRIES_PER_ADDRESS_HOUR, async n => {
      await ask(email, `2001:db8:0:${n}::1`);
      return verify(`2001:db8:0:${n}::1`, { email, code: 'wrong!' });
    });
    expect(await ask(email, RIDER)).toBe(200);
    expect(await verify(RIDER, await lastMailTo(email))).toBe(200);
  });

  it("keep a working code in the inbox when many strangers have used up a rider's mails", async () => {
    const { email } = (await server.signIn('hana.ko@gmail.com')).user;
    await repeat(MAILS_PER_MAILBOX_HOUR, n =>
      ask(`hanako+${n}@gmail.com`, `198.51.100.${n}`),
    );
    const clock = server.context.clock as SettableClock;
    clock.set(clock.now() + 11 * MINUTE_MS);
    server.printed.length = 0;

    for (const address of ['h.anako@gmail.com', email, email]) {
      expect(await ask(address, RIDER)).toBe(429);
    }
    expect(server.printed).toHaveLength(1);
    expect(await verify(RIDER, await lastMailTo(email))).toBe(200);
  });

  it('hold for one mailbox, whatever follows a plus', async () => {
    const tagged = (n: number) => `flooded+${n}@example.com`;
    const alone = await repeat(MAILS_PER_ASKER_HOUR + 1, n =>
      ask(tagged(n), STRANGER),
    );
    const spread = await repeat(MAILS_PER_MAILBOX_HOUR, n =>
      ask(tagged(n), `198.51.100.${n}`),
    );
    expect(alone.indexOf(429)).toBe(MAILS_PER_ASKER_HOUR);
    expect(spread.indexOf(429)).toBe(
      MAILS_PER_MAILBOX_HOUR - MAILS_PER_ASKER_HOUR,
    );
  });

  it('let a known phone in when many strangers have used up the address', async () => {
    const device = newDevice();
    const { email } = (await server.signIn(newEmail(), device)).user;
    await repeat(WRONG_TRIES_PER_ADDRESS_HOUR, async n => {
      await ask(email, `198.51.100.${n}`);
      return verify(`198.51.100.${n}`, { email, code: 'wrong!' });
    });
    expect(await ask(email, RIDER, newDevice().id)).toBe(429);

    expect(await ask(email, RIDER, device.id)).toBe(200);
    const body = { ...(await lastMailTo(email)), device };
    expect(await verify(RIDER, body)).toBe(200);
  });

  it("charge a carrier's address only for the mails that were sent", async () => {
    const carrier = '192.0.2.1';
    const { db, clock } = server.context;
    const left = MAILS_PER_ASKER_HOUR + 1;
    await db.transaction().execute(async trx => {
      const { save } = await lockHits(trx, `mail from ${carrier}`, clock.now());
      await save(Array(MAILS_PER_SOURCE_HOUR - left).fill(clock.now()));
    });
    const email = newEmail();
    await repeat(3 * left, () => ask(email, carrier));
    expect(await repeat(2, () => ask(newEmail(), carrier))).toEqual([200, 429]);
  });
});
