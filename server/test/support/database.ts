import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type DatabaseKind = 'sqlite' | 'postgres';

export interface TestDatabase {
  /** What `--database` takes. */
  target: string;
  drop(): Promise<void>;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a SQLite file, or one in the run's PostgreSQL cluster. */
export async function createDatabase(
  kind: DatabaseKind,
  clusterUrl = process.env.TEST_POSTGRES_URL,
): Promise<TestDatabase> {
  if (kind === 'sqlite') {
    const dir = mkdtempSync(join(tmpdir(), 'railticket-db-'));
    return {
      target: join(dir, 'railticket.db'),
      drop: async () => rmSync(dir, { recursive: true, force: true }),
    };
  }
  if (!clusterUrl) {
    throw new Error('No PostgreSQL cluster: TEST_POSTGRES_URL is not set');
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    target: url.href,
    drop: () => administer(clusterUrl, `drop database ${name} with (force)`),
  };
}
