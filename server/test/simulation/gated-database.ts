import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  type Dialect,
  type Driver,
} from 'kysely';
import type { Tables } from '../../src/core/database/tables';

export interface Gate {
  /** Resolves when the connection may be used. */
  enter(): Promise<void>;
  leave(): void;
  /** Wraps each statement; it may rewrite the query, or throw in place of a crash. */
  step<Result>(
    name: string,
    work: (rewrite: (sql: string) => string) => Promise<Result>,
  ): Promise<Result>;
}

/** A verb and a table, such as `update tickets`. */
const nameOf = ({ sql }: CompiledQuery) =>
  `${sql.slice(0, 6)} ${/(?:from|into|update) "(\w+)"/.exec(sql)?.[1]}`;

/** Gives handles on one real connection, each behind a gate of its own. */
export async function gatedDatabases(dialect: Dialect) {
  const real = dialect.createDriver();
  await real.init();
  const connection = await real.acquireConnection();
  // Shared, so that queries stay compiled from one life of a node to the next.
  const adapter = dialect.createAdapter();
  if (adapter instanceof SqliteAdapter) {
    // Nodes crash here, never the machine, so a commit need not wait for the disk.
    await connection.executeQuery(
      CompiledQuery.raw('pragma synchronous = off'),
    );
  }

  const driverBehind = (gate: Gate): Driver => ({
    init: async () => {},
    destroy: async () => {},
    async acquireConnection() {
      await gate.enter();
      return {
        executeQuery: query =>
          gate.step(nameOf(query), rewrite =>
            connection.executeQuery({ ...query, sql: rewrite(query.sql) }),
          ),
        streamQuery: connection.streamQuery.bind(connection),
      };
    },
    releaseConnection: async () => gate.leave(),
    beginTransaction: (_, settings) =>
      real.beginTransaction(connection, settings),
    commitTransaction: () =>
      gate.step('commit', () => real.commitTransaction(connection)),
    // A crash after the commit leaves nothing to roll back.
    rollbackTransaction: () =>
      real.rollbackTransaction(connection).catch(() => {}),
  });

  return {
    behind: (gate: Gate) =>
      new Kysely<Tables>({
        dialect: {
          createDriver: () => driverBehind(gate),
          createAdapter: () => adapter,
          createQueryCompiler: () => dialect.createQueryCompiler(),
          createIntrospector: db => dialect.createIntrospector(db),
        },
      }),
    async close() {
      await real.releaseConnection(connection);
      await real.destroy();
    },
  };
}

export type GatedDatabases = Awaited<ReturnType<typeof gatedDatabases>>;
