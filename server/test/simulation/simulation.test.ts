import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDatabase, type DatabaseKind } from '../support/database';
import { describeOnDatabases } from '../support/databases';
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
    const report = await run(kind, { seed: 1, purchases: 600 });

    expect(report).toMatchObject({ broken: [], errors: [], differences: [] });
    expect(Object.keys(report.outcomes)).toEqual(
      expect.arrayContaining([
        'active, payment succeeded',
        'refunded, payment refunded',
        'cancelled, payment not started',
        'cancelled, payment failed',
        'cancelled, payment refunded',
      ]),
    );
    for (const link of ['app', 'provider']) {
      for (const message of ['requests', 'replies']) {
        for (const fault of ['dropped', 'delayed', 'repeated']) {
          expect(report.faults[`${link} ${message} ${fault}`]).toBeGreaterThan(
            0,
          );
        }
      }
    }
    for (const [call, provider] of [
      ['POST /tickets/:id/payment', 'provider charge'],
      ['POST /tickets/:id/refund', 'provider refund'],
    ]) {
      let path = call;
      for (const step of [
        'select tickets',
        'update tickets',
        provider,
        'update tickets',
      ]) {
        path += ` > ${step}`;
        expect(report.crashPoints).toContain(`${path}: before`);
        expect(report.crashPoints).toContain(`${path}: after`);
      }
    }
  });
});

it('tells the same story for the same seed', SLOW, async () => {
  const plan = { seed: 2, purchases: 60 };
  expect(await run('sqlite', plan)).toEqual(await run('sqlite', plan));
});

it('catches a write that no longer checks the version', SLOW, async () => {
  const report = await run('sqlite', {
    seed: 1,
    purchases: 200,
    sabotage: {
      sql: sql => sql.replace('and "version" =', 'and "version" >='),
    },
  });
  expect(brokenPromises(report)).toContain('at most one standing charge');
});

it('catches a charge that is sent again under a new key', SLOW, async () => {
  const report = await run('sqlite', {
    seed: 1,
    purchases: 200,
    sabotage: {
      provider: provider => ({
        ...provider,
        charge: (_key, order) => provider.charge(randomUUID(), order),
      }),
    },
  });
  expect(brokenPromises(report)).toContain('at most one standing charge');
});
