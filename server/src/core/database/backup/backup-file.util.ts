import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export const IN_USE =
  'The database is in use. Stop every node, then restore again.';

export const unusable = (file: string, kind: string) =>
  new Error(`${file} is not a whole backup of a ${kind} ticket database.`);

export const replacedName = (file: string) =>
  `${file}.replaced-${new Date().toISOString().replace(/[-:.]/g, '')}`;

/** The file appears whole or not at all. It holds personal data, so only its owner can read it. */
export async function writePrivately(
  file: string,
  fill: (draft: string) => Promise<void>,
) {
  await mkdir(dirname(file), { recursive: true });
  const draft = `${file}.${process.pid}.partial`;
  const handle = await open(draft, 'wx', 0o600);
  try {
    await fill(draft);
    await handle.sync();
    await rename(draft, file);
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
}
