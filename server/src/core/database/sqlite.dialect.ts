import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type SelectQueryNode,
} from 'kysely';
import { createSqliteDriver } from './sqlite.driver';

/** Leaves out `for update`: a transaction here already holds the whole database. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectQuery(node: SelectQueryNode) {
    super.visitSelectQuery({ ...node, endModifiers: undefined });
  }
}

/** Makes a migration all or nothing, and makes two processes take turns at it. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

const WAL_PATIENCE_MS = 5000;
const WAL_RETRY_MS = 20;

/** Of servers that switch a new file at once, SQLite refuses all but one without waiting. */
async function useWal(sqlite: Sqlite.Database) {
  const start = performance.now();
  for (;;) {
    try {
      return sqlite.pragma('journal_mode = WAL');
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (
        code !== 'SQLITE_BUSY' ||
        performance.now() - start > WAL_PATIENCE_MS
      ) {
        throw error;
      }
      await sleep(WAL_RETRY_MS);
    }
  }
}

async function openFile(file: string) {
  if (file !== ':memory:') {
    mkdirSync(dirname(file), { recursive: true });
    // It holds personal data. SQLite gives its side files the same mode.
    closeSync(openSync(file, 'a', 0o600));
  }
  const sqlite = new Sqlite(file);
  await useWal(sqlite);
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

export async function sqliteDialect(file: string): Promise<Dialect> {
  const database = await openFile(file);
  return {
    createDriver: () => createSqliteDriver(database),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
