import { createHash } from 'node:crypto';
import { addAbortSignal, pipeline } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';
import { MEGABYTE, readAtMost } from '../feed-location.util';
import type { FeedFiles } from './feed-files.util';
import { TABLE_NAMES, tableFile } from './feed-table.util';

/** The copy is encoded and stored in one piece, while other requests wait. */
const MAX_PACKED_BYTES = 20 * MEGABYTE;
const TOO_LARGE = `the timetable's tables take over ${MAX_PACKED_BYTES / MEGABYTE} MB zipped`;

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
  let room = MAX_PACKED_BYTES;
  for (const name of TABLE_NAMES.filter(one => files.has(one))) {
    const { size, open } = tableFile(files, name);
    // A failure reaches the reader through the last stream.
    const stream = pipeline(await open(), createGzip(), () => {});
    const gzip = await readAtMost(
      addAbortSignal(signal, stream),
      room,
      TOO_LARGE,
    );
    room -= gzip.length;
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
