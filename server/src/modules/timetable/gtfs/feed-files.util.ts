import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, win32 } from 'node:path';
import yauzl from 'yauzl';
import { isUrl, MEGABYTE, readLocation } from '../feed-location.util';
import { bareZip } from './zip.util';

const MAX_ZIP_BYTES = 100 * MEGABYTE;
const MAX_ZIP_ENTRIES = 1_000;

export interface FeedFile {
  size: number;
  open(): Promise<AsyncIterable<Uint8Array>>;
}

/** A GTFS feed's tables by file name. Only those that are opened are unpacked. */
export type FeedFiles = Map<string, FeedFile>;

async function folderFiles(folder: string): Promise<FeedFiles> {
  const files: FeedFiles = new Map();
  const names = await readdir(folder);
  for (const name of names.filter(one => /^\w+\.txt$/.test(one))) {
    const path = join(folder, name);
    files.set(name, {
      size: (await stat(path)).size,
      open: async () => createReadStream(path),
    });
  }
  return files;
}

const pathOf = (entry: yauzl.Entry) => win32.parse(String(entry.fileName));

async function zipFiles(bytes: Buffer): Promise<FeedFiles> {
  // Nothing is written to disk, so a name may start with / or ../, which yauzl would refuse.
  const zip = await yauzl.fromBufferPromise(bareZip(bytes), {
    decodeStrings: false,
  });
  if (zip.entryCount > MAX_ZIP_ENTRIES) {
    throw new Error(`a zip may hold at most ${MAX_ZIP_ENTRIES} files`);
  }
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    entries.push(entry);
  }
  // Zipping a folder puts the tables one level down, and a deeper one may hold an old copy.
  const [folder = ''] = entries
    .map(pathOf)
    .flatMap(({ dir, base }) => (base === 'agency.txt' ? dir : []))
    .sort((a, b) => a.length - b.length);
  const files: FeedFiles = new Map();
  for (const entry of entries) {
    const { dir, base } = pathOf(entry);
    if (dir === folder) {
      files.set(base, {
        size: entry.uncompressedSize,
        open: () => zip.openReadStreamPromise(entry),
      });
    }
  }
  return files;
}

/** Opens a folder, a zip file or the URL of one. */
export async function openFeed(
  location: string,
  signal: AbortSignal,
): Promise<FeedFiles> {
  if (!isUrl(location) && (await stat(location)).isDirectory()) {
    return folderFiles(location);
  }
  return zipFiles(
    await readLocation(location, { maxBytes: MAX_ZIP_BYTES, signal }),
  );
}

/** A feed whose tables are already in memory. */
export function feedOfTexts(tables: Record<string, string>): FeedFiles {
  return new Map(
    Object.entries(tables).map(([name, text]) => {
      const bytes = Buffer.from(text);
      const open = async () =>
        (async function* () {
          yield bytes;
        })();
      return [name, { size: bytes.length, open }];
    }),
  );
}
