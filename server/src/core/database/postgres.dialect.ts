import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError } from './database.error';
import { watchLink } from './postgres-watch';

const POOL_SIZE = 10;
/** Includes the wait for a free connection. */
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 60_000;
/** A node that froze or lost its link inside a transaction holds up the others for this long. */
const ABANDONED_AFTER_MS = 10_000;
const MAX_NAMED_STATEMENTS = 1000;

/**
 * SQLSTATEs that a new connection may cure: connection lost, read-only after a failover, out
 * of disk or other resources, shut down by the operator, a failing disk, and a prepared
 * statement outdated by another node's migration.
 */
const OUTAGE = /^(08|25006|53|57P|58|0A000)/;

const ignore = () => {};

export function postgresDialect(url: string) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    keepAlive: true,
    types,
  });
  // Unheard, a lost connection ends the process. Its next query reports it.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));

  const names = new Map<string, string>();
  function statementName(text: string) {
    if (!names.has(text) && names.size < MAX_NAMED_STATEMENTS) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  const link = watchLink(url);
  const backends = new WeakMap<pg.PoolClient, number>();
  /** Asked for, since a pooler puts a number of its own in the handshake. */
  async function learnBackend(client: pg.PoolClient) {
    const question = {
      text: 'select pg_backend_pid() as pid',
      query_timeout: CONNECT_TIMEOUT_MS,
    };
    const { pid } = (await client.query<{ pid: number }>(question)).rows[0]!;
    backends.set(client, pid);
    return pid;
  }

  async function connect() {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnavailableError(cause);
    });
    let outage: DatabaseUnavailableError | undefined;

    async function query(text: string, values: unknown[]) {
      // A rollback would wait as long again. Closing the connection does its work.
      if (outage) {
        throw outage;
      }
      try {
        const backend = backends.get(client) ?? (await learnBackend(client));
        const name = values.length > 0 ? statementName(text) : undefined;
        return await link.guard(backend, client.query({ text, values, name }));
      } catch (error) {
        if (
          error instanceof pg.DatabaseError &&
          !OUTAGE.test(error.code ?? '')
        ) {
          throw error;
        }
        outage = new DatabaseUnavailableError(error);
        throw outage;
      }
    }
    const release = (discard?: boolean) => client.release(outage ?? discard);
    // Kysely's type also asks for cursors, which nothing here uses.
    return { query, release } as unknown as PostgresPoolClient;
  }

  const end = () => pool.end().finally(link.stop);
  return Object.assign(new PostgresDialect({ pool: { connect, end } }), {
    isBackedUp: () => pool.waitingCount > 3 * POOL_SIZE,
  });
}
