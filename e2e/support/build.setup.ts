import { resolve } from 'node:path';
import { buildCli, buildWeb, DIST } from '../../scripts/builds.mjs';
import { buildTestServer } from '../../scripts/test-server.mjs';

/** Runs that share a checkout each set BUILD_DIR, to keep their builds and results apart. */
export const BUILD_DIR = resolve(process.env.BUILD_DIR ?? DIST);

export default async function build() {
  await buildCli();
  await buildWeb(BUILD_DIR);
  await buildTestServer();
}
