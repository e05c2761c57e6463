import {
  cancelTicket,
  deleteMe,
  getMe,
  getReceipt,
  refundTicket,
  updateMe,
  type Call,
} from '@railticket/contract';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createBusyAccount } from './support/busy-account';
import { buyTicket } from './support/buy-ticket';
import { CALLS, type Calls } from './support/calls';
import type { Args } from './support/client';
import { describeOnDatabases } from './support/databases';
import { dumpRows } from './support/dump';
import { sampleArgs } from './support/sample-calls';
import { serverForSuite } from './support/server';

describeOnDatabases('deleting an account', kind => {
  const server = serverForSuite(kind);

  it('waits for its pass and payment, then erases the person and keeps the money', async () => {
    const { rider, tickets } = await createBusyAccount(server);
    const payer = await server.signUp();
    await server.link(payer, rider);
    const gift = await buyTicket(payer, {
      kind: 'commuterPlus',
      from: '高松',
      to: '松山',
      termMonths: 1,
      purpose: 'work',
      ownerUserId: rider.user.id,
    });

    expect(await rider.refusal(deleteMe)).toMatchObject({
      code: 'paymentInProgress',
    });
    await rider.call(cancelTicket, { params: { id: tickets.paying.id } });
    for (const { id } of [tickets.pass, gift]) {
      expect(await rider.refusal(deleteMe)).toMatchObject({
        code: 'activePassExists',
      });
      await rider.call(refundTicket, { params: { id } });
    }
    await rider.call(deleteMe);

    expect(await rider.refusal(getMe)).toMatchObject({ status: 401 });
    const rows = await dumpRows(server.context.db);
    const { id, email, nameKanji, nameKana, birthDate } = rider.user;
    for (const personal of [email, nameKanji, nameKana, birthDate]) {
      expect(rows.join()).not.toContain(personal);
    }
    const kept = rows
      // The test provider keeps its own ledger in this database.
      .filter(row => row.includes(id) && !row.startsWith('providerCharges'))
      .map(row => row.split(' ')[0]);
    const sold = [...Object.values(tickets), gift];
    expect(kept.sort()).toEqual(
      ['orders', 'tickets'].flatMap(table => sold.map(() => table)),
    );
    expect(
      await payer.call(getReceipt, { params: { id: gift.id } }),
    ).toMatchObject({
      amountYen: gift.priceYen,
      refunded: true,
      holderName: null,
    });
  });
});

describeOnDatabases('the log', kind => {
  const server = serverForSuite(kind, { logLevel: 'debug' });

  it('holds no token, code or name, even when the database refuses a row', async () => {
    const account = await createBusyAccount(server);
    const { rider, invite } = account;
    const code = await server.askCode(rider.user.email);
    for (const [name, args] of Object.entries(sampleArgs(account))) {
      const call: Call = CALLS[name as keyof Calls];
      if (call.method === 'GET') {
        await rider.attempt(call, args as Args);
      }
    }
    // PostgreSQL's error then quotes the row, and SQLite's names the column.
    await sql`create unique index "oneName" on users ("nameKanji") where "autoShowPass" = 1`.execute(
      server.context.db,
    );
    const body = { autoShowPass: true, nameKanji: rider.user.nameKanji! };
    await rider.call(updateMe, { body });
    const namesake = await server.signUp();
    expect(await namesake.refusal(updateMe, { body })).toEqual({
      status: 500,
      code: 'internal',
      message: 'The server failed',
    });

    const log = server.logged.join();
    expect(log).toContain('"call":"PATCH /me"');
    const { email, nameKanji, nameKana } = rider.user;
    for (const secret of [
      rider.token,
      namesake.token,
      invite.code,
      email,
      nameKanji,
      nameKana,
      'tok_ok',
    ]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
