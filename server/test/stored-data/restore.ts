import { copyFileSync, readFileSync, readdirSync } from 'node:fs';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { riderAt } from '../support/client';
import { createDatabase, type DatabaseKind } from '../support/database';
import { startTestServer } from '../support/test-server';
import { KEY_SECRET, type Snapshot } from './snapshot';

const file = (path: string) => new URL(path, import.meta.url);
export const RELEASES = readdirSync(file('.')).filter(name => /^\d/.test(name));

/** A new database that holds what a release stored, for the running test. */
export async function restore(release: string, kind: DatabaseKind) {
  const { target: database, drop } = await createDatabase(kind);
  onTestFinished(drop);
  if (kind === 'sqlite') {
    copyFileSync(file(`${release}/sqlite.db`), database);
  } else {
    const client = new pg.Client(database);
    await client.connect();
    await client
      .query(readFileSync(file(`${release}/postgres.sql`), 'utf8'))
      .finally(() => client.end());
  }
  const snapshot = JSON.parse(
    readFileSync(file(`${release}/${kind}.json`), 'utf8'),
  ) as Snapshot;

  /** Today's server on it, at the time when it was stored. */
  async function serve() {
    // The first sweep runs before the test clock can be set.
    vi.useFakeTimers({ toFake: ['Date'], now: snapshot.now });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer({ database, keySecret: KEY_SECRET });
    onTestFinished(server.close);
    return { server, rider: riderAt(server.url, snapshot.session) };
  }
  return { ...snapshot, database, serve };
}
