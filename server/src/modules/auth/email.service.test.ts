import {
  changeEmail,
  getMe,
  requestEmailChange,
  takeDisplay,
  verifyCode,
} from '@railticket/contract';
import { expect, it, onTestFinished } from 'vitest';
import { buyTicket } from '../../../test/support/buy-ticket';
import {
  createClient,
  newDevice,
  newEmail,
  type Rider,
} from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { lastPrintedCode } from '../../../test/support/process';
import { serverForSuite } from '../../../test/support/server';
import { startSmtp } from '../../../test/support/smtp';
import { startTestServer } from '../../../test/support/test-server';
import { MINUTE_MS } from '../../core/clock';

describeOnDatabases('changing the address', kind => {
  const server = serverForSuite(kind);

  async function proofOf(rider: Rider, email: string) {
    await rider.call(requestEmailChange, { body: { email } });
    return { email, code: await lastPrintedCode(server.printed, email) };
  }

  it('moves the account to it, keeps the phones, and is safe to repeat', async () => {
    const rider = await server.signUp();
    const tablet = await server.signIn(rider.user.email);
    const body = await proofOf(rider, newEmail());
    const changed = { ...rider.user, email: body.email };
    expect(await rider.call(changeEmail, { body })).toEqual(changed);
    expect(await rider.call(changeEmail, { body })).toEqual(changed);

    expect(await tablet.call(getMe)).toMatchObject(changed);
    expect((await server.signIn(body.email)).user).toEqual(changed);
    const { user: newcomer } = await server.signIn(rider.user.email);
    expect(newcomer.id).not.toBe(changed.id);
  });

  it("tells only a reader of another account's address that it is taken", async () => {
    const [rider, other] = [await server.signUp(), await server.signUp()];
    const body = await proofOf(rider, other.user.email);
    expect(
      await rider.refusal(changeEmail, { body: { ...body, code: 'wrong!' } }),
    ).toMatchObject({ code: 'codeInvalid' });
    expect(await rider.refusal(changeEmail, { body })).toMatchObject({
      status: 422,
      code: 'emailTaken',
    });
    expect(await rider.call(getMe)).toMatchObject(rider.user);
  });

  it('takes no sign-in code, and its code signs nobody in', async () => {
    const rider = await server.signUp();
    const email = newEmail();
    const signInCode = { email, code: await server.askCode(email) };
    const changeCode = await proofOf(rider, newEmail());
    const refused = { code: 'codeInvalid' };
    expect(
      await rider.refusal(changeEmail, { body: signInCode }),
    ).toMatchObject(refused);
    expect(
      await server.guest.refusal(verifyCode, { body: changeCode }),
    ).toMatchObject(refused);
  });
});

it('mails the old address once about a new display phone and a new address, also after an outage', async () => {
  let isDown = false;
  const { received, urlAt } = await startSmtp({
    onRcptTo: (_to, _session, done) => done(isDown ? new Error('Later') : null),
  });
  const server = await startTestServer({ smtpUrl: urlAt() });
  onTestFinished(server.close);
  const lastCode = () => /\d{6}/.exec(received.at(-1)!.text!)![0];
  const client = createClient(server.url, lastCode);
  const rider = await client.signUp();
  await buyTicket(rider);
  const name = '<b>"Hana"</b>';
  const newPhone = await client.signIn(rider.user.email, newDevice(name));
  const email = 'new@example.com';
  await newPhone.call(requestEmailChange, { body: { email, language: 'en' } });
  expect(received.at(-1)).toMatchObject({
    to: [{ address: email }],
    subject: expect.stringContaining('code to change your email'),
  });
  const code = lastCode();
  received.length = 0;

  isDown = true;
  await newPhone.call(takeDisplay);
  await newPhone.call(changeEmail, { body: { email, code } });
  await server.context.dueWork.run();
  const failures = () => server.logged.filter(line => /not sent/.test(line));
  await expect.poll(failures).toHaveLength(2);
  isDown = false;
  await server.setClock(server.context.clock.now() + 11 * MINUTE_MS);

  const waiting = server.context.db.selectFrom('notices').select('id');
  await expect.poll(() => waiting.execute()).toEqual([]);
  expect(received).toHaveLength(2);
  for (const news of [name, email]) {
    expect(received).toContainEqual(
      expect.objectContaining({
        to: [{ address: rider.user.email, name: '' }],
        text: expect.stringContaining(news),
      }),
    );
  }
});
