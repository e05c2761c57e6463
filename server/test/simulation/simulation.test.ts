import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDatabase, type DatabaseKind } from '../support/database';
import { describeOnDatabases } from '../support/databases';
import type { Sabotage } from './node';
import { simulate, type Plan } from './simulation';

const SLOW = { timeout: 120_000 };

async function run(kind: DatabaseKind, plan: Omit<Plan, 'database'>) {
  const { target, drop } = await createDatabase(kind);
  return simulate({ ...plan, database: target }).finally(drop);
}

const brokenPromises = ({ broken }: { broken: string[] }) =>
  new Set(broken.map(line => line.split(':')[0]));

describeOnDatabases('the fault simulation', kind => {
  it('keeps every promise about money', SLOW, async () => {
    const report = await run(kind, {
      seed: 2,
      purchases: kind === 'sqlite' ? 400 : 200,
    });

    expect(report).toMatchObject({ broken: [], errors: [], differences: [] });
    expect(Object.keys(report.outcomes)).toEqual(
      expect.arrayContaining([
        'paid, charge succeeded',
        'cancelled, charge not started',
        'cancelled, charge failed',
        'cancelled, charge succeeded',
        ...['rider', 'staff', 'passChange', 'lateCharge'].map(
          reason => `refund: ${reason}`,
        ),
        'case: lateStamp',
        'tickets in the order: 4',
      ]),
    );
    expect(report.faults['card pages']).toBeGreaterThan(0);
    for (const link of ['app', 'provider']) {
      for (const message of ['requests', 'replies']) {
        for (const fault of ['dropped', 'delayed', 'repeated']) {
          expect(report.faults[`${link} ${message} ${fault}`]).toBeGreaterThan(
            0,
          );
        }
      }
    }
    for (const point of [
      'POST /tickets > insert shares > commit',
      'POST /tickets/:id/payment > update orders > provider charge',
      'POST /tickets/:id/payment > update tickets > commit',
      'POST /tickets/:id/refund > update orders > commit',
      'POST /tickets/:id/refund > commit > provider refund',
      'staff refund > commit > provider refund',
    ]) {
      expect(report.crashPoints).toContain(`${point}: before`);
      expect(report.crashPoints).toContain(`${point}: after`);
    }
  });
});

it('tells the same story for the same seed', SLOW, async () => {
  const plan = { seed: 2, purchases: 60 };
  expect(await run('sqlite', plan)).toEqual(await run('sqlite', plan));
});

const REMOVED_GUARDS: [string, Sabotage, string][] = [
  [
    'a charge that is sent again under a new key',
    {
      provider: provider => ({
        ...provider,
        charge: (_key, order) => provider.charge(randomUUID(), order),
      }),
    },
    'at most one standing charge',
  ],
  [
    'a refund that is sent again under a new key',
    {
      provider: provider => ({
        ...provider,
        refund: (key, _refundKey, yen) =>
          provider.refund(key, randomUUID(), yen),
      }),
    },
    'no money is returned unasked',
  ],
  [
    'a card that is removed only here',
    { provider: provider => ({ ...provider, removeCard: async () => {} }) },
    'the provider keeps just the cards that riders have saved',
  ],
  [
    'a payment that overlooks a pass which is being paid for',
    {
      sql: sql =>
        sql.replace('"chargeKey" is not null', '"orders"."paidAt" is not null'),
    },
    'no day of a pass is paid twice',
  ],
  [
    "a staff refund that overlooks the rider's own",
    {
      sql: sql =>
        sql.replace(
          'select * from "refunds"',
          `select *, iif(reason = 'rider' and state = 'returned', 0, yen) as yen from "refunds"`,
        ),
    },
    'no ticket returns more than its price',
  ],
  [
    "a sale that drops the partner's share",
    {
      sql: sql =>
        sql.replace(
          /^(insert into "shares" .*?) (values .*)/,
          `$1 select * from ($2) where column2 = 'main'`,
        ),
    },
    'the books equal the ledger',
  ],
];

/** A short run can miss a rare race, and any new statement changes a seed's story. */
const SEEDS = [2, 3, 4, 5, 6, 7, 8, 9];

it.each(REMOVED_GUARDS)('catches %s', SLOW, async (_, sabotage, promise) => {
  let broken = new Set<string | undefined>();
  for (const seed of SEEDS) {
    const report = await run('sqlite', { seed, purchases: 120, sabotage });
    broken = brokenPromises(report);
    if (broken.has(promise)) {
      break;
    }
  }
  expect(broken).toContain(promise);
});
