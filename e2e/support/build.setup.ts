import { join, resolve } from 'node:path';
import {
  buildCli,
  buildWeb,
  DIST,
  serverBundleOptions,
} from '../../scripts/builds.mjs';
import { ROOT } from '../../scripts/sources.mjs';

/** Runs that share a checkout each set BUILD_DIR, to keep their builds and results apart. */
export const BUILD_DIR = resolve(process.env.BUILD_DIR ?? DIST);

/** Under node_modules, where Playwright loads a file without compiling it again. */
export const SERVER_BUNDLE = join(ROOT, 'node_modules/.cache/test-server.mjs');

export default async function build() {
  await buildCli();
  await buildWeb(BUILD_DIR);
  const esbuild = await import('esbuild');
  await esbuild.build({
    ...serverBundleOptions(),
    entryPoints: ['server/test/support/test-server.ts'],
    outfile: SERVER_BUNDLE,
  });
}
