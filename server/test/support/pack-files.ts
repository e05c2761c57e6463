import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** Gives a file's new content, or null to delete it. A new file starts as the sample's of that name. */
export type Edit = (text: string) => string | Uint8Array | null;

/** Copies the pack `from` into `dir`, with some files edited. */
export function writePack(
  from: string,
  dir: string,
  edits: Record<string, Edit>,
) {
  cpSync(from, dir, { recursive: true });
  for (const [file, edit] of Object.entries(edits)) {
    const path = join(dir, file);
    const model = join(from, basename(file));
    const content = edit(existsSync(model) ? readFileSync(model, 'utf8') : '');
    if (content === null) {
      rmSync(path);
    } else {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    }
  }
}
