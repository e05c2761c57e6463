import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { SAMPLE_NETWORK_DIR } from '../../src/core/paths';

/** Gives a file's new content, or null to delete it. A new file starts as the sample's of that name. */
export type Edit = (text: string) => string | Uint8Array | null;

/** The sample pack with some files edited, in a folder that lasts for the running test. */
export function editedPack(edits: Record<string, Edit>) {
  const dir = mkdtempSync(join(tmpdir(), 'pack-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(SAMPLE_NETWORK_DIR, dir, { recursive: true });
  for (const [file, edit] of Object.entries(edits)) {
    const path = join(dir, file);
    const model = join(SAMPLE_NETWORK_DIR, basename(file));
    const content = edit(existsSync(model) ? readFileSync(model, 'utf8') : '');
    if (content === null) {
      rmSync(path);
    } else {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    }
  }
  return dir;
}
