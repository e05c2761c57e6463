import {
  getMe,
  introduceDevice,
  listTickets,
  refundTicket,
  takeDisplay,
} from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { restore } from '../../../test/stored-data/restore';
import { newDevice, riderAt, type Rider } from '../../../test/support/client';
import type { DatabaseKind } from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import { openDatabase } from '../../core/database/database';
import { sha256 } from '../../core/hash.util';

/** The first release's database, with one more phone, last used `agoMs` before the stored one. */
async function upgradeWithSecondPhone(kind: DatabaseKind, agoMs: number) {
  const { database, session, serve } = await restore('1.0.0', kind);
  const db = await openDatabase(database);
  await sql`
    insert into sessions ("tokenHash", "userId", "expiresAt")
    select ${sha256('second')}, "userId", "expiresAt" - ${sql.lit(agoMs)}
    from sessions where "tokenHash" = ${sha256(session.token)}
  `.execute(db);
  await db.destroy();
  const { server, rider } = await serve();
  const second = riderAt(server.url, { ...session, token: 'second' });
  return { server, rider, second };
}

async function passOf(phone: Rider) {
  const query = { view: 'active' as const };
  return (await phone.call(listTickets, { query })).tickets.find(isPass)!;
}

describeOnDatabases('the upgrade to one display phone', kind => {
  it('leaves the tickets on the phone used last, and holds refunds until the other has read them', async () => {
    const { server, rider, second } = await upgradeWithSecondPhone(
      kind,
      MINUTE_MS,
    );
    const params = await passOf(rider);
    expect(params.signed).toBeDefined();
    expect((await second.call(getMe)).phone.mustRelease).toBe(true);
    expect(await rider.refusal(refundTicket, { params })).toMatchObject({
      code: 'otherPhoneMayShow',
      details: { reason: 'untilItEnds' },
    });

    expect((await passOf(second)).signed).toBeUndefined();
    const device = newDevice();
    await rider.call(introduceDevice, { body: device });
    const again = await server.signIn(rider.user.email, device);
    await again.call(refundTicket, { params });
  });

  it('holds nothing for a phone that was put away before the tickets were bought', async () => {
    const { rider } = await upgradeWithSecondPhone(kind, 30 * DAY_MS);
    await rider.call(refundTicket, { params: await passOf(rider) });
  });

  it('holds a pass to its end for a display phone that has not been used since', async () => {
    const { second } = await upgradeWithSecondPhone(kind, 30 * DAY_MS);
    await second.call(takeDisplay);
    const params = await passOf(second);
    expect(await second.refusal(refundTicket, { params })).toMatchObject({
      details: { reason: 'untilItEnds' },
    });
  });
});
