import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { Gauge } from 'prom-client';
import { MINUTE_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import {
  firstDifference,
  packDigest,
  type EditionDigest,
} from './pack/pack-digest.util';

/** A node that has not reported for this long is taken to have stopped. */
const LIFE_MS = MINUTE_MS;
const REPORT_EVERY_MS = LIFE_MS / 4;

/** Nodes tell each other, through the database, which pack they sell from. */
export function watchOtherPacks(
  { db, log, metrics, dueWork, onClose }: Context,
  ours: EditionDigest[],
  today: () => string,
) {
  const id = randomUUID();
  const pack = packDigest(ours);
  new Gauge({
    name: 'railticket_network_pack_info',
    help: 'The digest of the network pack that this node has loaded',
    labelNames: ['digest'],
    registers: [metrics],
  }).set({ digest: pack }, 1);
  const differingNodes = new Gauge({
    name: 'railticket_network_pack_differing_nodes',
    help: 'Other running nodes whose network pack differs, today or on a later day',
    registers: [metrics],
  });

  let reportedAt = 0;
  async function report(now: number) {
    const expiresAt = now + LIFE_MS;
    await db.deleteFrom('nodes').where('expiresAt', '<=', now).execute();
    await db
      .insertInto('nodes')
      .values({ id, host: hostname(), pack: JSON.stringify(ours), expiresAt })
      .onConflict(conflict => conflict.column('id').doUpdateSet({ expiresAt }))
      .execute();
    reportedAt = now;
  }

  let told = new Set<string>();
  dueWork.register('compare packs', async () => {
    // The machine's time, since the test controls set each node's clock apart.
    const now = Date.now();
    if (Math.abs(now - reportedAt) >= REPORT_EVERY_MS) {
      await report(now);
    }
    const nodes = await db
      .selectFrom('nodes')
      .selectAll()
      .where('expiresAt', '>', now)
      .execute();
    const differing = new Set<string>();
    for (const node of nodes) {
      const theirs: EditionDigest[] = JSON.parse(node.pack);
      const from = firstDifference(ours, theirs, today());
      if (from) {
        differing.add(node.id);
      }
      if (from && !told.has(node.id)) {
        log.warn(
          { pack, otherPack: packDigest(theirs), otherHost: node.host, from },
          'Another node has a different network pack',
        );
      }
    }
    if (told.size > 0 && differing.size === 0) {
      log.info({ pack }, 'Every node has the same network pack again');
    }
    told = differing;
    differingNodes.set(differing.size);
  });

  onClose(() =>
    db
      .deleteFrom('nodes')
      .where('id', '=', id)
      .execute()
      .catch(err => log.warn({ err }, 'The node could not sign off')),
  );
}
