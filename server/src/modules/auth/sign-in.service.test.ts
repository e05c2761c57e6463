import { randomUUID } from 'node:crypto';
import { getMe, requestCode, signOut, verifyCode } from '@railticket/contract';
import { expect, it } from 'vitest';
import {
  createCaller,
  newDevice,
  newEmail,
  riderAt,
} from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { toFullWidth } from '../../../test/support/full-width';
import { serverForSuite } from '../../../test/support/server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/clock';
import { WRONG_TRIES_PER_ADDRESS_HOUR } from './code-cap.service';

const WRONG = 'wrong!';
const RIDER = '203.0.113.1';
const STRANGER = '203.0.113.2';

describeOnDatabases('sign-in', kind => {
  const server = serverForSuite(kind, { trustProxy: true });
  const from = (ip: string) =>
    createCaller(server.url, { 'x-forwarded-for': ip });
  const verify = async (email: string, code: string, ip = RIDER) =>
    (await from(ip).attempt(verifyCode, { body: { email, code } })).status;
  const wait = (ms: number) => server.setClock(server.context.clock.now() + ms);

  async function guess(email: string, times: number, ip = RIDER) {
    const statuses = [];
    for (let tried = 0; tried < times; tried++) {
      statuses.push(await verify(email, WRONG, ip));
    }
    return statuses;
  }

  it('gives one account to an address, however it is typed', async () => {
    const first = await server.signIn('hanako@example.com');
    const code = await server.askCode(' HANAKO@Example.com');
    expect(code).toMatch(/^\d{6}$/);
    const { user } = await server.guest.call(verifyCode, {
      body: {
        email: `${toFullWidth('hanako@example.com')}\u3000`,
        code: ` ${toFullWidth(code)} `,
      },
    });
    expect(user).toEqual(first.user);
    expect(user).toMatchObject({ nameKanji: null, autoShowPass: false });
  });

  it('answers the same for known and unknown addresses', async () => {
    const { user } = await server.signIn();
    const ask = (email: string) =>
      server.guest.call(requestCode, { body: { email } });
    expect(await ask(user.email)).toEqual(await ask(newEmail()));
  });

  it('takes a code once, even from requests at the same moment', async () => {
    const email = newEmail();
    const code = await server.askCode(email);
    const statuses = await Promise.all(
      [1, 2, 3, 4].map(() => verify(email, code)),
    );
    expect(statuses.sort()).toEqual([200, 401, 401, 401]);
  });

  it("refuses another address's code as codeInvalid", async () => {
    const body = { email: newEmail(), code: await server.askCode(newEmail()) };
    expect(await server.guest.refusal(verifyCode, { body })).toMatchObject({
      status: 401,
      code: 'codeInvalid',
    });
  });

  it('keeps a code for ten minutes', async () => {
    const email = newEmail();
    const codes = [await server.askCode(email), await server.askCode(email)];
    await wait(9 * MINUTE_MS);
    expect(await verify(email, codes[0]!)).toBe(200);
    await wait(MINUTE_MS);
    expect(await verify(email, codes[1]!)).toBe(401);
  });

  it('keeps the three newest codes', async () => {
    const email = newEmail();
    const codes = [];
    while (codes.length < 4) {
      codes.push(await server.askCode(email));
    }
    const statuses = await Promise.all(codes.map(code => verify(email, code)));
    expect(statuses).toEqual([401, 200, 200, 200]);
  });

  it("lets no stranger push out the rider's code", async () => {
    const email = newEmail();
    const code = await server.askCode(email);
    for (let asked = 0; asked < 5; asked++) {
      await from(STRANGER).call(requestCode, { body: { email } });
    }
    expect(await verify(email, code)).toBe(200);
  });

  it('allows four wrong tries', async () => {
    const email = newEmail();
    const code = await server.askCode(email);
    await guess(email, 4);
    expect(await verify(email, code)).toBe(200);
  });

  it('ends the live codes after five wrong tries, for that source alone', async () => {
    const email = newEmail();
    const first = await server.askCode(email);
    await guess(email, 3, STRANGER);
    const second = await server.askCode(email);
    await guess(email, 2, STRANGER);
    expect(await verify(email, first, STRANGER)).toBe(401);
    expect(await verify(email, second, STRANGER)).toBe(401);
    expect(await verify(email, first)).toBe(200);
    expect(await verify(email, await server.askCode(email), STRANGER)).toBe(
      200,
    );
  });

  it('counts wrong tries made at the same moment, and a whole IPv6 subscriber as one', async () => {
    const email = newEmail();
    const code = await server.askCode(email);
    await Promise.all(
      [1, 2, 3, 4, 5].map(host => verify(email, WRONG, `2001:db8::${host}`)),
    );
    expect(await verify(email, code, '2001:db8::6')).toBe(401);
    expect(await verify(email, code, '2001:db8:0:1::1')).toBe(200);
  });

  it('says when only a new code will do', async () => {
    const email = newEmail();
    const body = { email, code: WRONG };
    const needsNewCode = async () =>
      (await server.guest.refusal(verifyCode, { body })).details?.needsNewCode;
    expect(await needsNewCode()).toBe(true);
    await server.askCode(email);
    const answers = [];
    while (answers.length < 6) {
      answers.push(await needsNewCode());
    }
    expect(answers).toEqual([false, false, false, false, true, true]);
  });

  it('takes a code again from the attempt whose reply was lost, and from no other', async () => {
    const email = newEmail();
    const code = await server.askCode(email);
    const body = { email, code, device: newDevice(), attemptId: randomUUID() };
    const lost = await server.guest.call(verifyCode, { body });
    const again = await server.guest.call(verifyCode, { body });
    expect(again.phone).toEqual(lost.phone);
    await riderAt(server.url, again).call(getMe);

    for (const attemptId of [randomUUID(), undefined]) {
      expect(
        await server.guest.refusal(verifyCode, {
          body: { ...body, attemptId },
        }),
      ).toMatchObject({ code: 'codeInvalid' });
    }
  });

  it('stops guessing from many sources for an hour, whoever asks again', async () => {
    const email = newEmail();
    await server.askCode(email);
    for (let host = 0; host < WRONG_TRIES_PER_ADDRESS_HOUR; host++) {
      expect(await verify(email, WRONG, `198.51.100.${host}`)).toBe(401);
    }
    expect(await verify(email, await server.askCode(email))).toBe(429);
    await wait(HOUR_MS);
    expect(await verify(email, await server.askCode(email))).toBe(200);
  });

  it('stores no code or token', async () => {
    const { token } = await server.signIn();
    const code = await server.askCode(newEmail());
    const { db } = server.context;
    const stored = JSON.stringify([
      await db.selectFrom('signInCodes').selectAll().execute(),
      await db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).not.toContain(`"${code}"`);
    expect(stored).not.toContain(token);
  });

  it('gives each of many requests at the same moment its own user', async () => {
    const riders = await Promise.all([1, 2, 3].map(() => server.signIn()));
    const callers = Array.from({ length: 70 }, (_, n) => riders[n % 4]);
    const replies = await Promise.all(
      callers.map(rider =>
        server.context.http.inject({
          url: '/me',
          headers: { authorization: `Bearer ${rider?.token ?? 'made-up'}` },
        }),
      ),
    );
    expect(replies.map(reply => reply.json().id)).toEqual(
      callers.map(rider => rider?.user.id),
    );
  });

  it('signs out one device and leaves the other', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.user.email);
    await phone.call(signOut);
    expect(await phone.refusal(getMe)).toMatchObject({ status: 401 });
    expect(await tablet.call(getMe)).toMatchObject(phone.user);
  });

  it('keeps a session for 400 days from its last use', async () => {
    const [regular, absent] = [await server.signIn(), await server.signIn()];
    await wait(399 * DAY_MS);
    await regular.call(getMe);
    await wait(DAY_MS);
    expect(await absent.refusal(getMe)).toMatchObject({
      status: 401,
      details: { reason: 'expired' },
    });
    await wait(398 * DAY_MS);
    expect(await regular.call(getMe)).toMatchObject(regular.user);
  });

  it('forgets codes, caps and sessions once they end', async () => {
    await server.signIn();
    await server.askCode(newEmail());
    await wait(401 * DAY_MS);
    for (const table of ['signInCodes', 'caps', 'sessions'] as const) {
      const rows = server.context.db.selectFrom(table).selectAll();
      expect(await rows.execute()).toEqual([]);
    }
  });
});
