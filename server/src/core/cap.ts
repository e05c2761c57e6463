import { RefusalError } from '@railticket/rules';
import { HOUR_MS } from './clock';
import type { Db } from './database/tables';
import { sha256 } from './hash.util';

const lockCap = (db: Db, row: { key: string; expiresAt: number }) =>
  db
    .insertInto('caps')
    .values({ ...row, hits: '[]' })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({ expiresAt: row.expiresAt }),
    )
    .returning('hits')
    .execute();

const saveHits = (db: Db, { key, hits }: { key: string; hits: string }) =>
  db.updateTable('caps').set({ hits }).where('key', '=', key).execute();

export const tooManyRequests = (waitMs: number) =>
  new RefusalError('tooManyRequests', {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });

/** Locks a subject across nodes until `trx` ends, and reads its hits of the last hour. */
export async function lockHits(trx: Db, subject: string, now: number) {
  const key = sha256(subject);
  const [cap] = await lockCap(trx, { key, expiresAt: now + HOUR_MS });
  return {
    hits: (JSON.parse(cap!.hits) as number[]).filter(
      time => time > now - HOUR_MS,
    ),
    save: (hits: number[]) =>
      saveHits(trx, { key, hits: JSON.stringify(hits) }),
  };
}

/**
 * Holds a cap on how often something happens in any one hour, or a shorter `periodMs`.
 * Refuses if it is reached; else gives the function that counts one more.
 */
export async function holdCap(
  trx: Db,
  subject: string,
  most: number,
  now: number,
  periodMs = HOUR_MS,
) {
  const { hits, save } = await lockHits(trx, subject, now);
  const recent = hits.filter(time => time > now - periodMs);
  if (recent.length >= most) {
    throw tooManyRequests(Math.min(...recent) + periodMs - now);
  }
  return () => save([...recent, now]);
}

/** Takes back the hit that was counted at `time`. */
export async function uncount(trx: Db, subject: string, time: number) {
  const { hits, save } = await lockHits(trx, subject, time);
  await save(hits.filter((_, place) => place !== hits.indexOf(time)));
}
