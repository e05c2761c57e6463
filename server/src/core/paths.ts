import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SAMPLE_NETWORK = join('networks', 'shikoku');

/** This file lies at one depth in the source and at another in the bundle. */
function findPackageRoot(dir: string): string {
  return existsSync(join(dir, SAMPLE_NETWORK)) || dirname(dir) === dir
    ? dir
    : findPackageRoot(dirname(dir));
}

const root = findPackageRoot(dirname(fileURLToPath(import.meta.url)));

export const packagePath = (...parts: string[]) => join(root, ...parts);
export const SAMPLE_NETWORK_DIR = packagePath(SAMPLE_NETWORK);
export const WEB_BUILD_DIR = packagePath('dist', 'web');
