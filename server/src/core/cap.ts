import { RefusalError } from '@railticket/rules';
import { HOUR_MS } from './clock';
import { prepared } from './database/prepared';
import type { Db } from './database/tables';
import { sha256 } from './hash.util';

const lockCap = prepared((db, row: { key: string; expiresAt: number }) =>
  db
    .insertInto('caps')
    .values({ ...row, hits: '[]' })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({ expiresAt: row.expiresAt }),
    )
    .returning('hits'),
);

const saveHits = prepared((db, { key, hits }: { key: string; hits: string }) =>
  db.updateTable('caps').set({ hits }).where('key', '=', key),
);

export const tooManyRequests = (waitMs: number) =>
  new RefusalError('tooManyRequests', {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });

/**
 * Holds a cap on how often something happens in any one hour, across nodes, until
 * `trx` ends. Refuses if it is reached; else gives the function that counts one more.
 */
export async function holdCap(
  trx: Db,
  subject: string,
  perHour: number,
  now: number,
) {
  const key = sha256(subject);
  const [cap] = await lockCap(trx, { key, expiresAt: now + HOUR_MS });
  const hits = (JSON.parse(cap!.hits) as number[]).filter(
    time => time > now - HOUR_MS,
  );
  if (hits.length >= perHour) {
    throw tooManyRequests(Math.min(...hits) + HOUR_MS - now);
  }
  return () => saveHits(trx, { key, hits: JSON.stringify([...hits, now]) });
}
