import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from './database';
import type { Db } from './tables';
import { unflushed } from './unflushed';

const [NORMAL, FULL] = [1, 2];

it('relaxes the flush for its own write alone, also when that fails', async () => {
  const db = await openDatabase(':memory:');
  onTestFinished(() => db.destroy());
  const level = async (on: Db) =>
    (await sql<{ synchronous: number }>`pragma synchronous`.execute(on)).rows[0]
      ?.synchronous;
  const failing = () =>
    unflushed(db, () => Promise.reject(new Error('full'))).catch(() => 0);

  // Twice, since statements are cached.
  for (let round = 0; round < 2; round++) {
    expect(
      await Promise.all([
        unflushed(db, level),
        level(db),
        failing(),
        level(db),
      ]),
    ).toEqual([NORMAL, FULL, 0, FULL]);
    expect(await level(db)).toBe(FULL);
  }
});
