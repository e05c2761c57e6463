import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');

function describe(path) {
  const stats = statSync(path);
  if (stats.isDirectory()) {
    return readdirSync(path).flatMap(name => describe(join(path, name)));
  }
  return /\.test\.tsx?$/.test(path)
    ? []
    : [`${path} ${stats.size} ${stats.mtimeMs}`];
}

/** Runs `work` unless `stampFile` records that it last ran on these very `sources` and `settings`. */
export async function whenChanged({ sources, settings = '', stampFile }, work) {
  const files = sources.flatMap(source => describe(join(ROOT, source)));
  const stamp = createHash('sha256')
    .update([settings, ...files].join('\n'))
    .digest('hex');
  if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
    await work();
    writeFileSync(stampFile, stamp);
  }
}
