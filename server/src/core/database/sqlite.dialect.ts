import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectQueryNode,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 1000;
const BEGIN = CompiledQuery.raw('begin immediate');

/** A deferred transaction fails, not waits, when another process writes first. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(BEGIN);
  }
}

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

function cacheStatements(sqlite: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare(text: string) {
      const statement = statements.get(text) ?? sqlite.prepare(text);
      if (statements.size < MAX_CACHED_STATEMENTS) {
        statements.set(text, statement);
      }
      return statement;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const database = cacheStatements(openFile(file));
  return {
    createDriver: () => new ImmediateDriver({ database }),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
