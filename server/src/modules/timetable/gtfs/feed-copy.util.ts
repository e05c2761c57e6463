import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { FeedFiles } from './feed-files.util';
import { TABLE_NAMES, tableFile } from './feed-table.util';

type PackedTables = Record<string, { size: number; gzip: string }>;

/** The tables that we read of a feed, packed as text for the database. */
export interface FeedCopy {
  digest: string;
  tables: string;
}

export async function copyFeed(
  files: FeedFiles,
  signal: AbortSignal,
): Promise<FeedCopy> {
  const packed: PackedTables = {};
  const hash = createHash('sha256');
  for (const name of TABLE_NAMES.filter(one => files.has(one))) {
    const { size, open } = tableFile(files, name);
    const gzip = await pipeline(await open(), createGzip(), buffer, { signal });
    hash.update(name).update(gzip);
    packed[name] = { size, gzip: gzip.toString('base64') };
  }
  return { digest: hash.digest('hex'), tables: JSON.stringify(packed) };
}

export const filesOfCopy = ({ tables }: FeedCopy): FeedFiles =>
  new Map(
    Object.entries(JSON.parse(tables) as PackedTables).map(
      ([name, { size, gzip }]) => [
        name,
        { size, open: async () => createGunzip().end(gzip, 'base64') },
      ],
    ),
  );
