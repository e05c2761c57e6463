import { findPostgres, startPostgres } from './postgres';

const MISSING =
  'PostgreSQL was not found, so THE POSTGRESQL TESTS DID NOT RUN. Install it, or set TEST_POSTGRES_URL.';

/** One cluster for the run; each suite makes a database of its own in it. */
export async function setup() {
  if (process.env.TEST_POSTGRES_URL) {
    return undefined;
  }
  if (!findPostgres()) {
    if (process.env.CI) {
      throw new Error(MISSING);
    }
    return () => void process.stderr.write(`\n${MISSING}\n\n`);
  }
  const postgres = await startPostgres({ durable: false });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
