import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { getTicket, listCards, refundTicket } from '@railticket/contract';
import type { Kysely } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '../../src/core/clock';
import { openDatabase } from '../../src/core/database/database';
import type { Db } from '../../src/core/database/tables';
import { byId } from '../support/buy-ticket';
import type { DatabaseKind } from '../support/database';
import { describeOnDatabases } from '../support/databases';
import { dumpRows } from '../support/dump';
import { chargesAt } from '../support/provider';
import { restore } from './restore';

type OldRow = Record<string, string | number | null> & { id: string };
type OldDb = Kysely<Record<string, Record<string, string | number | null>>>;

const SLOW = { timeout: 60_000 };
const KILLED_UPGRADE = fileURLToPath(
  new URL('killed-upgrade.ts', import.meta.url),
);

/** The first release's database, still in its own shape, to which a test can add rows. */
async function firstRelease(kind: DatabaseKind) {
  const stored = await restore('1.0.0', kind);
  const old: OldDb = await openDatabase(stored.database);
  onTestFinished(() => old.destroy());
  const rows = (await old
    .selectFrom('tickets')
    .selectAll()
    .execute()) as OldRow[];
  let numbers = 0;
  const like = (row: OldRow, changes: Partial<OldRow> = {}): OldRow => ({
    ...row,
    id: randomUUID(),
    number: `${numbers++}`,
    paymentId: randomUUID(),
    refundId: row.refundId ? randomUUID() : null,
    ...changes,
  });

  /** Adds a ticket, and its charge at the provider if it has been paid. */
  async function add(row: OldRow, refundedYen = 0) {
    await old.insertInto('tickets').values(row).execute();
    if (row.paidAt !== null) {
      const key = row.paymentId!;
      await old
        .insertInto('providerCharges')
        .values({
          key,
          ticketId: row.id,
          amountYen: row.priceYen!,
          refundedYen,
          state: 'succeeded',
          createdAt: stored.now,
        })
        .execute();
      if (refundedYen > 0) {
        await old
          .insertInto('providerRefunds')
          .values({ chargeKey: key, key: `return-${key}` })
          .execute();
      }
    }
    return row;
  }
  return {
    ...stored,
    old,
    like,
    add,
    pass: rows.find(row => row.kind === 'commuter')!,
    stamped: rows.find(row => row.usedAt !== null)!,
    refunded: rows.find(row => row.status === 'refunded')!,
    unpaid: rows.find(row => row.paymentId === null)!,
  };
}

const sharesOf = (db: Db, { id }: { id: string }) =>
  db
    .selectFrom('shares')
    .select(['company', 'yen'])
    .where('ticketId', '=', id)
    .orderBy('company')
    .execute();

describeOnDatabases('the upgrade to orders', kind => {
  it('finishes a refund of ¥0 in flight without the provider', async () => {
    const { add, like, refunded, now, serve } = await firstRelease(kind);
    const owed = { paymentState: 'succeeded', dueAt: now };
    const ticket = await add(like(refunded, { ...owed, refundReturnedYen: 0 }));
    const { server, rider } = await serve();
    await server.setClock(now + 11 * MINUTE_MS);
    expect(await rider.call(getTicket, byId(ticket))).toMatchObject({
      refund: { state: 'returned', yen: 0 },
    });
  });

  it('finishes payments and refunds in flight under their old keys', async () => {
    const { add, like, refunded, stamped, unpaid, now, serve } =
      await firstRelease(kind);
    const owed = { paymentState: 'succeeded', dueAt: now };
    const notSent = await add(like(refunded, owed));
    const notHeard = await add(like(refunded, owed), 1190);
    const late = await add(
      like(stamped, { ...owed, status: 'cancelled', usedAt: null }),
    );
    const paying = await add(
      like(unpaid, {
        paymentState: 'pending',
        paymentMethod: 'card',
        paymentOrder: '{"cardToken":"tok_ok_jcb","saveCard":true}',
        paymentUpdatedAt: now,
        dueAt: now,
      }),
    );
    const ridden = await add(like(refunded, { usedAfterRefundAt: now }), 1190);

    const { server, rider } = await serve();
    await server.setClock(now + MINUTE_MS);
    const ledger = await Promise.all(
      [notSent, notHeard, late, paying].map(row =>
        chargesAt(`${server.url}/test-provider`, row),
      ),
    );
    expect(ledger.flat()).toEqual([
      [1410, 1190],
      [1410, 1190],
      [1410, 1410],
      [1410, 0],
    ]);
    expect(
      await server.modules.orders.readOrder(server.context.db, paying.id),
    ).toMatchObject({ status: 'paid', chargeKey: paying.paymentId });
    expect((await rider.call(listCards)).cards).toHaveLength(2);
    expect(await rider.call(getTicket, byId(notHeard))).toMatchObject({
      refund: { state: 'returned', returnedYen: 1190, feeYen: 220 },
    });
    expect(await server.modules.orders.reconcile()).toMatchObject({
      unfinished: [],
      cases: [{ kind: 'lateStamp', ticketId: ridden.id }],
    });
  });

  it('fills in the shares that the pack still gives, the terms and the renewals', async () => {
    const { add, like, pass, stamped, serve } = await firstRelease(kind);
    const repriced = await add(like(stamped, { priceYen: 1400, usedAt: null }));
    const from = (validFrom: string, validTo: string) =>
      add(like(pass, { validFrom, validTo }));
    const renewal = await from('2027-02-06', '2027-03-05');
    const afterGap = await from('2027-03-07', '2027-04-06');

    const { server, rider } = await serve();
    const { db } = server.context;
    expect(await sharesOf(db, stamped)).toEqual([
      { company: 'main', yen: 330 },
      { company: 'partner', yen: 1080 },
    ]);
    expect(await sharesOf(db, repriced)).toEqual([
      { company: 'unknown', yen: 1400 },
    ]);
    expect(await rider.call(refundTicket, byId(repriced))).toMatchObject({
      returnedYen: 1180,
    });
    const continued = async (row: OldRow) =>
      (await rider.call(getTicket, byId(row))).continuesTicketId;
    expect([await continued(renewal), await continued(afterGap)]).toEqual([
      pass.id,
      null,
    ]);
  });

  it('loses nothing when it is killed halfway, twice', SLOW, async () => {
    const { old, like, refunded, database, serve } = await firstRelease(kind);
    for (let batch = 0; batch < 3; batch++) {
      const rows = Array.from({ length: 500 }, () => like(refunded));
      await old.insertInto('tickets').values(rows).execute();
    }
    async function killAfter(text: string, count: number) {
      const args = [
        '--import',
        'tsx',
        KILLED_UPGRADE,
        database,
        text,
        `${count}`,
      ];
      const child = spawn(process.execPath, args, { stdio: 'inherit' });
      expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
    }
    const tables = old as unknown as Db;
    const before = await dumpRows(tables);
    await killAfter('drop table "oldTickets"', 1);
    expect(await dumpRows(tables)).toEqual(before);
    await killAfter('insert into "shares"', 2);

    const { db } = (await serve()).server.context;
    const sum = async (
      table: 'tickets' | 'shares' | 'refunds',
      column: string,
    ) => {
      const rows = await db
        .selectFrom(table)
        .select(db.dynamic.ref(column))
        .execute();
      return rows
        .flatMap(row => Object.values(row) as number[])
        .reduce((a, b) => a + b);
    };
    const soldYen = 1504 * 1410 + 49_140 + 2400;
    expect(await sum('tickets', 'priceYen')).toBe(soldYen);
    expect(await sum('shares', 'yen')).toBe(soldYen);
    expect(await sum('refunds', 'yen')).toBe(1501 * 1190);
    expect(await sum('tickets', 'refundFeeYen')).toBe(1506 * 220);
  });
});
