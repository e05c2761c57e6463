import { deleteMe, getMe, takeDisplay } from '@railticket/contract';
import { beforeAll, expect, it } from 'vitest';
import { buyTicket } from '../../../../test/support/buy-ticket';
import { CLERK, clerkOf, type Clerk } from '../../../../test/support/clerk';
import { newEmail } from '../../../../test/support/client';
import { describeOnDatabases } from '../../../../test/support/databases';
import { dumpRows } from '../../../../test/support/dump';
import { serverForSuite } from '../../../../test/support/server';
import { MINUTE_MS } from '../../../core/clock';
import { record } from '../audit/audit.repository';

describeOnDatabases('putting an account right', kind => {
  const server = serverForSuite(kind, { deskPort: 0 });
  let clerk: Clerk;
  beforeAll(async () => {
    clerk = await clerkOf(server);
  });

  async function mailsTo(email: string) {
    await server.context.dueWork.run();
    return server.printed.filter(line => line.startsWith(`Mail to ${email}`));
  }

  it('changes the email, tells both addresses, and refuses one that is taken', async () => {
    const [{ user }, other] = [await server.signUp(), await server.signUp()];
    const path = `/riders/${user.id}/email`;
    expect(
      (await clerk.post(path, { email: other.user.email, reason: 'x' })).text,
    ).toContain('Another account has this address');
    const email = newEmail();
    await clerk.confirm(path, { email: ` ${email.toUpperCase()} ` });
    expect((await server.signIn(email)).user.id).toBe(user.id);
    expect(await mailsTo(user.email)).toEqual([
      expect.stringContaining('was changed'),
    ]);
    expect(await mailsTo(email)).toContainEqual(
      expect.stringContaining('now your sign-in address'),
    );
  });

  it('allows exactly one more move of the display phone', async () => {
    const first = await server.signUp();
    await buyTicket(first);
    const second = await server.signIn(first.user.email);
    for (const phone of [second, first, second]) {
      await phone.call(takeDisplay);
    }
    expect(await first.refusal(takeDisplay)).toMatchObject({
      code: 'displayMoveLimit',
    });
    await clerk.confirm(`/riders/${first.user.id}/move`);
    await first.call(takeDisplay);
    expect(await second.refusal(takeDisplay)).toMatchObject({
      code: 'displayMoveLimit',
    });
    expect(await mailsTo(first.user.email)).toContainEqual(
      expect.stringContaining('move your tickets again'),
    );
  });

  it("signs a phone out, but not by way of another rider's page", async () => {
    const [rider, other] = [await server.signUp(), await server.signUp()];
    const { phone } = await rider.call(getMe);
    const pathAt = (userId: string) =>
      `/riders/${userId}/phones/${phone.id}/sign-out`;
    await expect(clerk.confirm(pathAt(other.user.id))).rejects.toThrow(
      'not signed in any more',
    );
    await clerk.confirm(pathAt(rider.user.id));
    expect(await rider.refusal(getMe)).toMatchObject({
      status: 401,
      details: { reason: 'signedOut' },
    });
    expect(await mailsTo(rider.user.email)).toEqual([
      expect.stringContaining('signed out'),
    ]);
  });

  it('records who looked and who changed what, and erases the rider from that with the account', async () => {
    const rider = await server.signUp({ nameKanji: '抹消 希望' });
    const { id, email } = rider.user;
    const ticket = await buyTicket(rider);
    const nextEmail = newEmail();
    await clerk.get(`/?q=${encodeURIComponent('抹消')}`);
    await clerk.get(`/riders/${id}`);
    await clerk.confirm(`/riders/${id}/email`, {
      email: nextEmail,
      reason: '抹消様 lost the address',
    });
    await clerk.confirm(`/tickets/${ticket.id}/refund`, {
      way: 'full',
      reason: '抹消様 is moving away',
    });
    const trail = async () => (await clerk.get(`/audit?rider=${id}`)).text;
    expect(await trail()).toMatch(
      new RegExp(
        `Refunded a ticket.*¥1,410.*is moving away.*${email} → ${nextEmail}.*lost the address.*${CLERK} Looked at a rider`,
      ),
    );

    await rider.call(deleteMe);
    expect(await trail()).toMatch(
      /Refunded a ticket.*¥1,410 Deleted account Erased with the account/,
    );
    expect((await dumpRows(server.context.db)).join()).not.toMatch(
      new RegExp(`抹消|${email}|${nextEmail}`),
    );
    expect((await clerk.get(`/riders/${id}`)).text).toMatch(
      /was deleted.*Refunded/,
    );
  });

  it('records a look by way of a form too, once for the pages of one call', async () => {
    const rider = await server.signUp();
    const { id } = rider.user;
    const ticket = await buyTicket(rider);
    const looks = async () =>
      (await clerk.get(`/audit?rider=${id}`)).text.match(/Looked at a rider/g);
    await clerk.get(`/riders/${id}/email`);
    expect(await looks()).toHaveLength(1);
    await clerk.get(`/riders/${id}`);
    expect(await looks()).toHaveLength(1);
    await server.setClock(server.context.clock.now() + 11 * MINUTE_MS);
    await clerk.get(`/tickets/${ticket.id}/refund`);
    expect(await looks()).toHaveLength(2);
  });

  it('pages through a trail whose entries share an instant', async () => {
    for (let index = 0; index < 130; index += 1) {
      await record(server.context.db, 1000, {
        clerk: 'busy',
        action: 'viewBooks',
        subject: `entry-${index}`,
      });
    }
    const first = await clerk.get('/audit?clerk=busy');
    const second = await clerk.get(
      `/audit?clerk=busy&${/before=[\w-]+/.exec(first.body)![0]}`,
    );
    const entries = `${first.text}${second.text}`.match(/entry-\d+/g)!;
    expect([entries.length, new Set(entries).size]).toEqual([130, 130]);
  });
});
