import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { SAMPLE_NETWORK_DIR } from '../../src/core/paths';
import { writePack, type Edit } from './pack-files';

export type { Edit };

/** The sample pack with some files edited, in a folder that lasts for the running test. */
export function editedPack(edits: Record<string, Edit>) {
  const dir = mkdtempSync(join(tmpdir(), 'pack-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  writePack(SAMPLE_NETWORK_DIR, dir, edits);
  return dir;
}
