import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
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

function openFile(file: string) {
  if (file !== ':memory:') {
    mkdirSync(dirname(file), { recursive: true });
    // It holds personal data. SQLite gives its side files the same mode.
    closeSync(openSync(file, 'a', 0o600));
  }
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

export function sqliteDialect(file: string): Dialect {
  const database = openFile(file);
  return {
    createDriver: () => createSqliteDriver(database),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
