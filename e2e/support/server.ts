import { join } from 'node:path';
import { TEST_SERVER } from '../../scripts/test-server.mjs';
import type { Settings } from '../../server/src/core/settings';
import type { Client } from '../../server/test/support/client';
import { spawnServer } from '../../server/test/support/process';
import type * as TestServer from '../../server/test/support/test-server';
import { BUILD_DIR } from './build.setup';

const web = join(BUILD_DIR, 'web');

export interface AppServer extends Client {
  printed: string[];
  kill: (signal?: NodeJS.Signals) => Promise<unknown>;
}

/** `railticket serve` with the browser build; `args` come last, so they can override. */
export const serveApp = (args: string[]): Promise<AppServer> =>
  spawnServer(['--test-controls', '--web', web, ...args]);

/** The same server in this process, which loads its code once for all its tests. */
export async function serveAppHere(
  settings: Partial<Settings>,
): Promise<AppServer> {
  const { startTestServer }: typeof TestServer = await import(TEST_SERVER);
  return startTestServer({ web, ...settings });
}
