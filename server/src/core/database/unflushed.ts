import { CompiledQuery, SqliteAdapter } from 'kysely';
import type { Db } from './tables';

/**
 * Commits without waiting for the disk, a wait that holds up every other call on SQLite.
 * The write outlives a crash of the process, and the next ordinary commit flushes it.
 */
export function unflushed<Result>(db: Db, write: (db: Db) => Promise<Result>) {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) {
    return write(db);
  }
  // SQLite has one connection, so nothing else runs while it is held.
  return db.connection().execute(async held => {
    const pragma = (rest = '') =>
      held.executeQuery<{ synchronous: number }>(
        CompiledQuery.raw(`pragma synchronous${rest}`),
      );
    const [usual] = (await pragma()).rows;
    await pragma(' = normal');
    try {
      return await write(held);
    } finally {
      await pragma(` = ${usual?.synchronous ?? 'full'}`);
    }
  });
}
