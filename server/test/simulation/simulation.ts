import { addDays, localDate } from '@railticket/rules';
import { DAY_MS } from '../../src/core/clock';
import { openDialect, openDatabase } from '../../src/core/database/database';
import type { Db } from '../../src/core/database/tables';
import { readBooks } from '../../src/modules/books/books.service';
import { selectOpenCases } from '../../src/modules/order/case.repository';
import { reconcile } from '../../src/modules/order/reconcile.service';
import {
  ledgerTablesOf,
  migrateLedger,
} from '../../src/test-provider/ledger.repository';
import { createLedger } from '../../src/test-provider/ledger.service';
import { audit, brokenByCards, brokenOf } from './audit';
import { brokenByBooks, digestOf } from './books-audit';
import { createCaller } from './caller';
import { gatedDatabases } from './gated-database';
import { createNode, type Node, type Sabotage, type Site } from './node';
import { faultyProvider } from './provider';
import { playPass, playTrip } from './rider';
import { prepareCast, type Stage } from './stage';
import { simulatedId, type Told } from './told';
import { createWorld } from './world';

/** 23:30 in Japan, so that even a short run has tickets that end while they are being paid. */
const START = Date.parse('2030-04-01T14:30:00Z');
const STORY_EVERY_MS = 8000;
const SWEEP_EVERY_MS = 60_000;
const NODES = 2;
const CLOSING_ROUNDS = 100;

export interface Plan {
  /** An empty database. */
  database: string;
  seed: number;
  /** No story starts once there are this many orders. */
  purchases: number;
  sabotage?: Sabotage;
}

async function sell(stage: Stage, nodes: Node[], isOpen: () => boolean) {
  const { world } = stage;
  async function arrive() {
    while (isOpen()) {
      (world.chance(0.12) ? playPass : playTrip)(stage);
      await world.sleep(world.upTo(2 * STORY_EVERY_MS));
    }
  }
  arrive();
  nodes.forEach(async node => {
    while (isOpen()) {
      await world.sleep(world.upTo(2 * SWEEP_EVERY_MS));
      await node.sweep();
    }
  });
  await world.runUntilQuiet();
}

/** The riders have gone. The sweep finishes, faults and all, and staff close the cases daily. */
async function closeUp(stage: Stage, nodes: Node[], db: Db) {
  const { world, ledger } = stage;
  const cases: Record<string, Set<string>> = {};
  for (let round = 0; round < CLOSING_ROUNDS; round++) {
    const due = await db
      .selectFrom('orders')
      .select('dueAt')
      .where('dueAt', 'is not', null)
      .unionAll(db.selectFrom('cardRemovals').select('dueAt'))
      .limit(1)
      .executeTakeFirst();
    const open = due
      ? await selectOpenCases(db)
      : (await reconcile(db, { ledger: ledger.page }, world.now())).cases;
    if (!due && open.length === 0) {
      break;
    }
    open.forEach(({ id, kind }, index) => {
      (cases[kind] ??= new Set()).add(id);
      const closing = { id, payRest: true, staffId: 'clerk', note: '' };
      world.after(index * 1000, () => {
        stage.asStaff('close case', orders => orders.closeCase(closing));
      });
    });
    world.after(DAY_MS + world.upTo(DAY_MS), () => {
      nodes.forEach(node => node.sweep());
    });
    await world.runUntilQuiet();
  }
  return Object.entries(cases).map(([kind, ids]) => [
    `case: ${kind}`,
    ids.size,
  ]);
}

export async function simulate({
  database,
  seed,
  purchases,
  sabotage = {},
}: Plan) {
  const { server, cast } = await prepareCast(database, purchases);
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
  let ids = 0;
  const newId = () => simulatedId(ids++);
  const stage: Stage = {
    ...cast,
    ...createCaller(world, nodes),
    world,
    ledger,
    newId,
    newOrder(length) {
      const tickets = Array.from({ length }, () => ({
        id: newId(),
        staffYen: new Map(),
      }));
      told.push({ id: tickets[0]!.id, tickets });
      return told.at(-1)!;
    },
  };
  await sell(stage, nodes, () => told.length < purchases);

  // Abandoned approvals lapse.
  await ledgerDb
    .updateTable('providerCharges')
    .set({ state: 'failed' })
    .where('state', '=', 'pending')
    .execute();
  const db = await openDatabase(database);
  const today = () => localDate(world.now(), cast.zone);
  const booksUntil = (to: string) =>
    readBooks(db, cast.zone, { from: localDate(START, cast.zone), to });
  const lastClosedDay = addDays(today(), -1);
  const closedBooks = await digestOf(booksUntil(lastClosedDay));
  const cases = await closeUp(stage, nodes, db);

  const { charges } = await ledger.page();
  const { broken, outcomes } = await audit(db, charges, told);
  broken.push(
    ...(await brokenByBooks(booksUntil(today()), charges, told)),
    ...(await brokenByCards(db, ledgerDb)),
    ...brokenOf(lastClosedDay, {
      'a day that has ended never changes':
        closedBooks === (await digestOf(booksUntil(lastClosedDay))),
    }),
  );
  const left = await reconcile(db, site.provider, world.now());
  await Promise.all([db.destroy(), ledgerDb.destroy(), site.databases.close()]);
  return {
    orders: told.length,
    broken,
    errors: site.errors,
    differences: [...left.cases.map(({ key }) => key), ...left.unfinished],
    outcomes: { ...outcomes, ...Object.fromEntries(cases) },
    faults: Object.fromEntries(world.counts),
    crashPoints: [...site.crashPoints],
  };
}
