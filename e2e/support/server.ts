import { join } from 'node:path';
import type { Client } from '../../server/test/support/client';
import { spawnServer } from '../../server/test/support/process';
import type * as TestServer from '../../server/test/support/test-server';
import { BUILD_DIR, SERVER_BUNDLE } from './build.setup';

const web = join(BUILD_DIR, 'web');

export interface AppServer extends Client {
  printed: string[];
  kill: (signal?: NodeJS.Signals) => Promise<unknown>;
}

/** `railticket serve` with the browser build; `args` come last, so they can override. */
export const serveApp = (args: string[]): Promise<AppServer> =>
  spawnServer(['--test-controls', '--web', web, ...args]);

/** The same server in this process, which loads its code once for all its tests. */
export async function serveAppHere(): Promise<AppServer> {
  const { startTestServer }: typeof TestServer = await import(SERVER_BUNDLE);
  const server = await startTestServer({ web });
  return {
    ...server,
    kill() {
      const closed = server.close();
      server.context.http.server.closeAllConnections();
      return closed;
    },
  };
}
