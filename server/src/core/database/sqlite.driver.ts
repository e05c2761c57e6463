import type Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDriver, type DatabaseConnection } from 'kysely';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_STATEMENTS = 500;

class ImmediateDriver extends SqliteDriver {
  /** A deferred transaction fails, not waits, when another process writes first. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely's own driver, which would otherwise have SQLite parse every statement anew. */
export function createSqliteDriver(sqlite: Sqlite.Database) {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: MAX_CACHED_STATEMENTS,
    memoMethod: text => sqlite.prepare(text),
  });
  return new ImmediateDriver({
    database: {
      get inTransaction() {
        return sqlite.inTransaction;
      },
      prepare: text => statements.memo(text),
      close: () => sqlite.close(),
    },
  });
}
