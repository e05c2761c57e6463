import { NODE_FAULTS, getHealth, type NodeFault } from '@railticket/contract';
import { Gauge } from 'prom-client';
import type { SettableClock } from '../core/clock';
import type { Context } from '../core/context';
import {
  pingDatabase,
  readPostgresClock,
  tryWriting,
} from '../core/database/database';
import { isPostgresUrl } from '../core/settings.util';

const CLOCK_TOLERANCE_MS = 30_000;

const LOG_LINES: Record<NodeFault, { begins: string; ends: string }> = {
  cannotWrite: {
    begins: 'The database takes no writes',
    ends: 'The database takes writes again',
  },
  clockOff: {
    begins: "This machine's clock differs from the database's",
    ends: "This machine's clock agrees with the database's again",
  },
};

/** Each fault is logged when it begins and ends, and is a metric in between. */
function createFaults({ log, metrics }: Context) {
  const present = new Set<NodeFault>();
  const gauge = new Gauge({
    name: 'railticket_node_fault',
    help: '1 while this node has the fault, as /health lists it',
    labelNames: ['fault'],
    registers: [metrics],
  });
  NODE_FAULTS.forEach(fault => gauge.set({ fault }, 0));
  return {
    list: () => [...present],
    begin(fault: NodeFault, facts: object) {
      if (!present.has(fault)) {
        present.add(fault);
        gauge.set({ fault }, 1);
        log.error(facts, LOG_LINES[fault].begins);
      }
    },
    end(fault: NodeFault) {
      if (present.delete(fault)) {
        gauge.set({ fault }, 0);
        log.info(LOG_LINES[fault].ends);
      }
    },
  };
}

/** Serves `/health`, and keeps watch for the faults that it lists. */
export async function watchHealth(context: Context, clock: SettableClock) {
  const { db, dueWork, settings } = context;
  const faults = createFaults(context);

  context.mount(getHealth, async () => {
    await pingDatabase(db);
    return faults.list().length === 0
      ? { status: 'ok' as const }
      : { status: 'degraded' as const, faults: faults.list() };
  });

  dueWork.register('try a write', () =>
    tryWriting(db).then(
      () => faults.end('cannotWrite'),
      (err: unknown) => faults.begin('cannotWrite', { err }),
    ),
  );

  /** Nodes expire each other's codes and orders, so they all keep the time of what they share. */
  async function compareClocks() {
    const askedAt = performance.now();
    const reading = await readPostgresClock(db);
    const ageMs = performance.now() - askedAt;
    // Under the test controls, the time is the test's to choose.
    if (!settings.testControls) {
      clock.follow(reading, ageMs);
    }
    const aheadMs = Date.now() - reading;
    if (Math.abs(aheadMs) > CLOCK_TOLERANCE_MS + ageMs) {
      faults.begin('clockOff', { aheadSeconds: Math.round(aheadMs / 1000) });
    } else {
      faults.end('clockOff');
    }
  }

  // Nodes that share a SQLite file share a machine, and so its clock.
  if (isPostgresUrl(settings.database)) {
    await compareClocks();
    dueWork.register('compare clocks', compareClocks);
  }
}
