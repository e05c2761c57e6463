import type { ZoneOffsets } from '@railticket/contract';
import type { Network } from '@railticket/rules/network';
import { readFact, writeFact } from '../../core/database/facts';
import type { Db } from '../../core/database/tables';
import type { LoadedNetwork } from '../network/pack/load-network.service';

const FACT = 'railway';

/** What the books need of the pack. */
export interface Railway {
  zone: ZoneOffsets;
  editions: (Pick<Network, 'firstDay'> & {
    settings: Pick<Network['settings'], 'operators'>;
  })[];
}

/** At each start, so that the database alone gives the books, on the railway's own days. */
export async function storeRailway(db: Db, { zone, editions }: LoadedNetwork) {
  const railway: Railway = {
    zone,
    editions: editions.map(({ firstDay, settings: { operators } }) => ({
      firstDay,
      settings: { operators },
    })),
  };
  await writeFact(db, FACT, JSON.stringify(railway));
}

export async function readRailway(db: Db) {
  const stored = await readFact(db, FACT);
  return stored === undefined ? undefined : (JSON.parse(stored) as Railway);
}
