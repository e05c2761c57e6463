import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { SAMPLE_NETWORK_DIR } from '../../src/core/paths';

/** Gives a file's new content, or null to delete it. */
export type Edit = (text: string) => string | Uint8Array | null;

/** The sample pack with some files edited, in a folder that lasts for the running test. */
export function editedPack(edits: Record<string, Edit>) {
  const dir = mkdtempSync(join(tmpdir(), 'pack-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(SAMPLE_NETWORK_DIR, dir, { recursive: true });
  for (const [file, edit] of Object.entries(edits)) {
    const path = join(dir, file);
    const content = edit(readFileSync(path, 'utf8'));
    if (content === null) {
      rmSync(path);
    } else {
      writeFileSync(path, content);
    }
  }
  return dir;
}
