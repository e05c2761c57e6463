import { createQuote } from '@railticket/contract';
import { localDate } from '@railticket/rules';
import { DAY_MS } from '../../src/core/clock';
import { openDialect, openDatabase } from '../../src/core/database/database';
import { reconcile } from '../../src/modules/payment/reconcile.service';
import {
  ledgerTablesOf,
  migrateLedger,
} from '../../src/test-provider/ledger.repository';
import { createLedger } from '../../src/test-provider/ledger.service';
import { WORK_PASS, selectionFor } from '../support/buy-ticket';
import { startTestServer } from '../support/test-server';
import { audit } from './audit';
import { gatedDatabases } from './gated-database';
import { createNode, type Sabotage, type Site } from './node';
import { faultyProvider } from './provider';
import { playPurchase, type Told, type Trip } from './rider';
import { createWorld } from './world';

/** 23:30 in Japan, so that even a short run has tickets that end while they are being paid. */
const START = Date.parse('2030-04-01T14:30:00Z');
const PURCHASE_EVERY_MS = 6000;
const SWEEP_EVERY_MS = 60_000;
const RIDERS = 5;
const NODES = 2;
const CLOSING_ROUNDS = 100;

export interface Plan {
  /** An empty database. */
  database: string;
  seed: number;
  purchases: number;
  sabotage?: Sabotage;
}

/** Signs riders up on a real server, which is then stopped: the nodes take over its database. */
async function prepare(database: string) {
  const server = await startTestServer({ database });
  const trips: Trip[] = [];
  for (let count = 0; count < RIDERS; count++) {
    const rider = await server.signUp();
    for (const order of [{}, WORK_PASS]) {
      const selection = await selectionFor(rider, order);
      const { priceYen } = await rider.call(createQuote, { body: selection });
      trips.push({ user: rider.user, selection, priceYen });
    }
  }
  await server.close();
  return { server, trips };
}

const ticketId = (index: number) =>
  `00000000-0000-4000-8000-${`${index}`.padStart(12, '0')}`;

export async function simulate({
  database,
  seed,
  purchases,
  sabotage = {},
}: Plan) {
  const { server, trips } = await prepare(database);
  const world = createWorld(seed, START);
  const ledgerDb = ledgerTablesOf(await openDatabase(':memory:'));
  await migrateLedger(ledgerDb);
  const ledger = createLedger(ledgerDb);
  const site: Site = {
    world,
    server,
    sabotage,
    databases: await gatedDatabases(await openDialect(database)),
    provider: faultyProvider(world, ledger),
    crashPoints: new Set(),
    errors: [],
  };
  const nodes = Array.from({ length: NODES }, () => createNode(site));
  const told: Told[] = [];

  async function arrive() {
    while (told.length < purchases) {
      const trip = world.pick(trips);
      const validFrom = localDate(world.now(), server.modules.network.zone);
      told.push({ id: ticketId(told.length) });
      playPurchase(
        world,
        { nodes, ledger },
        { ...trip, selection: { ...trip.selection, validFrom } },
        told.at(-1)!,
      );
      await world.sleep(world.upTo(2 * PURCHASE_EVERY_MS));
    }
  }
  arrive();
  nodes.forEach(async node => {
    while (told.length < purchases) {
      await world.sleep(world.upTo(2 * SWEEP_EVERY_MS));
      await node.sweep();
    }
  });
  await world.runUntilQuiet();

  // The riders have gone: abandoned approvals lapse, and the sweep finishes alone, faults and all.
  await ledgerDb
    .updateTable('providerCharges')
    .set({ state: 'failed' })
    .where('state', '=', 'pending')
    .execute();
  const db = await openDatabase(database);
  const someAreDue = () =>
    db
      .selectFrom('tickets')
      .select('id')
      .where('dueAt', 'is not', null)
      .limit(1)
      .executeTakeFirst();
  for (let round = 0; round < CLOSING_ROUNDS && (await someAreDue()); round++) {
    world.after(DAY_MS + world.upTo(DAY_MS), () => {
      nodes.forEach(node => node.sweep());
    });
    await world.runUntilQuiet();
  }

  const { broken, outcomes } = await audit(
    db,
    (await ledger.page()).charges,
    told,
  );
  const { differences } = await reconcile(db, site.provider);
  await Promise.all([db.destroy(), ledgerDb.destroy(), site.databases.close()]);
  return {
    broken,
    errors: site.errors,
    differences: differences.filter(line => !line.includes('use stamp')),
    outcomes,
    faults: Object.fromEntries(world.counts),
    crashPoints: [...site.crashPoints],
  };
}
