import { afterAll, beforeAll } from 'vitest';
import type { Settings } from '../../src/core/settings';
import { createDatabase, type DatabaseKind } from './database';
import { startTestServer, type TestServer } from './test-server';

/** A server with a database of its own for the enclosing suite; filled in before its tests. */
export function serverForSuite(
  kind: DatabaseKind,
  settings: Partial<Settings> = {},
) {
  const server = {} as TestServer;
  let drop: (() => Promise<void>) | undefined;
  beforeAll(async () => {
    const database = await createDatabase(kind);
    drop = database.drop;
    Object.assign(
      server,
      await startTestServer({ database: database.target, ...settings }),
    );
  });
  afterAll(async () => {
    await server.close?.();
    await drop?.();
  });
  return server;
}
