import { join } from 'node:path';
import { SHARED_SOURCES, serverBundleOptions } from './builds.mjs';
import { ROOT, whenChanged } from './sources.mjs';

const SUPPORT = 'server/test/support';

/** Under node_modules, where test runners load a file without compiling it again. */
export const TEST_SERVER = join(ROOT, 'node_modules/.cache/test-server.mjs');

/** Bundles `startTestServer`, for the runners that cannot load the server's source. */
export const buildTestServer = () =>
  whenChanged(
    {
      sources: ['server/src', SUPPORT, ...SHARED_SOURCES],
      stampFile: `${TEST_SERVER}.stamp`,
    },
    async () => {
      const { build } = await import('esbuild');
      await build({
        ...serverBundleOptions(),
        entryPoints: [`${SUPPORT}/test-server.ts`],
        outfile: TEST_SERVER,
      });
    },
  );
