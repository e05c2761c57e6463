import type Sqlite from 'better-sqlite3';
import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 1000;

interface Write {
  query: CompiledQuery;
  resolve(result: QueryResult<unknown>): void;
  reject(error: unknown): void;
}

/**
 * Shares one SQLite handle. A transaction has it alone. Single writes made in one turn
 * of the event loop share a commit, and so one wait for the disk; none is answered or
 * can be read before that commit.
 */
export function createSqliteDriver(sqlite: Sqlite.Database): Driver {
  const statements = new Map<string, Sqlite.Statement>();
  const waiting: (() => void)[] = [];
  const writes: Write[] = [];
  let transacting: DatabaseConnection | undefined;

  function prepare(text: string) {
    let statement = statements.get(text);
    if (!statement) {
      statement = sqlite.prepare(text);
      if (statements.size < MAX_CACHED_STATEMENTS) {
        statements.set(text, statement);
      }
    }
    return statement;
  }

  function run({ sql, parameters }: CompiledQuery): QueryResult<unknown> {
    const statement = prepare(sql);
    return statement.reader
      ? { rows: statement.all(parameters) }
      : {
          rows: [],
          numAffectedRows: BigInt(statement.run(parameters).changes),
        };
  }

  // A deferred transaction fails, not waits, when another process writes first.
  const begin = () => prepare('begin immediate').run();
  const commit = () => prepare('commit').run();
  // After some errors, such as a full disk, SQLite has rolled back already.
  const rollBack = () => sqlite.inTransaction && prepare('rollback').run();

  function whenFree<Result>(work: () => Result) {
    return transacting
      ? new Promise<Result>(resolve => {
          waiting.push(() => resolve((async () => work())()));
        })
      : work();
  }

  function release() {
    transacting = undefined;
    while (!transacting && waiting.length > 0) {
      waiting.shift()!();
    }
  }

  /** A statement that fails undoes only itself, unless it takes the transaction along. */
  function attempt({ query, resolve, reject }: Write) {
    try {
      const result = run(query);
      return () => resolve(result);
    } catch (error) {
      if (!sqlite.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }

  function commitWrites() {
    const group = writes.splice(0);
    if (group.length === 0) {
      return;
    }
    try {
      begin();
      const answers = group.map(attempt);
      commit();
      answers.forEach(answer => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
      rollBack();
    }
  }

  const queueWrite = (query: CompiledQuery) =>
    new Promise<QueryResult<unknown>>((resolve, reject) => {
      if (writes.push({ query, resolve, reject }) === 1) {
        setImmediate(whenFree, commitWrites);
      }
    });

  function execute(connection: DatabaseConnection, query: CompiledQuery) {
    if (connection !== transacting) {
      return whenFree(() =>
        prepare(query.sql).readonly ? run(query) : queueWrite(query),
      );
    }
    if (!sqlite.inTransaction) {
      throw new Error('SQLite has rolled this transaction back');
    }
    return run(query);
  }

  async function acquireConnection() {
    const connection: DatabaseConnection = {
      executeQuery: async <Row>(query: CompiledQuery) =>
        execute(connection, query) as QueryResult<Row>,
      streamQuery() {
        throw new Error('Read in pages: a stream would hold the only handle');
      },
    };
    return connection;
  }

  return {
    init: async () => {},
    acquireConnection,
    releaseConnection: async () => {},
    beginTransaction: async connection =>
      whenFree(() => {
        begin();
        transacting = connection;
      }),
    async commitTransaction() {
      commit();
      release();
    },
    async rollbackTransaction(connection) {
      if (connection === transacting) {
        try {
          rollBack();
        } finally {
          release();
        }
      }
    },
    destroy: async () =>
      whenFree(() => {
        commitWrites();
        sqlite.close();
      }),
  };
}
