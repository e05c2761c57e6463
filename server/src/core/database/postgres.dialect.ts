import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError } from './database.error';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;
const MAX_NAMED_STATEMENTS = 1000;

/**
 * SQLSTATEs that a new connection may cure: connection lost, out of resources, shut down
 * by the operator, and a prepared statement outdated by another node's migration.
 */
const OUTAGE = /^(08|53|57P|0A000)/;

const ignore = () => {};

export function postgresDialect(url: string) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A node that froze inside a transaction must not hold its locks for ever.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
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

  async function connect() {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnavailableError(cause);
    });
    let lost = false;
    const query = (text: string, values: unknown[]) =>
      client
        .query({
          text,
          values,
          name: values.length > 0 ? statementName(text) : undefined,
        })
        .catch((error: unknown) => {
          if (
            error instanceof pg.DatabaseError &&
            !OUTAGE.test(error.code ?? '')
          ) {
            throw error;
          }
          lost = true;
          throw new DatabaseUnavailableError(error);
        });
    const release = (discard?: boolean) => client.release(discard || lost);
    // Kysely's type also asks for cursors, which nothing here uses.
    return { query, release } as unknown as PostgresPoolClient;
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
