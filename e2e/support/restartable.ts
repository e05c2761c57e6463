import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_NETWORK_DIR } from '../../server/src/core/paths';
import { test } from './fixtures';
import { serveApp, type AppServer } from './server';

interface Service {
  server: AppServer;
  stop: () => Promise<unknown>;
  /** Starts again at the same address, with the same data. */
  start: () => Promise<void>;
  /** Edits a file of the network pack, which the next start reads. */
  editPack: (file: string, edit: (text: string) => string) => void;
}

/** `test`, with a `service` that can be stopped and whose pack can change. */
export const restartable = test.extend<{ service: Service }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  service: async ({}, use, { outputDir }) => {
    const pack = join(outputDir, 'network');
    cpSync(SAMPLE_NETWORK_DIR, pack, { recursive: true });
    const args = [
      '--database',
      join(outputDir, 'service.db'),
      '--network',
      pack,
    ];
    let running = await serveApp(args);
    const { port } = new URL(running.url);
    await use({
      server: running,
      stop: () => running.kill('SIGKILL'),
      async start() {
        running = await serveApp([...args, '--port', port]);
      },
      editPack(file, edit) {
        const path = join(pack, file);
        writeFileSync(path, edit(readFileSync(path, 'utf8')));
      },
    });
    await running.kill('SIGKILL');
  },
  server: ({ service }, use) => use(service.server),
  // A stopped service cannot serve the screens' code either.
  cachesAtOnce: true,
});
