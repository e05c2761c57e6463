import { createReadStream } from 'node:fs';

export const MEGABYTE = 1024 * 1024;

interface ReadLimits {
  maxBytes: number;
  signal: AbortSignal;
}

export const isUrl = (location: string) => /^https?:\/\//i.test(location);

async function open(location: string, signal: AbortSignal) {
  if (!isUrl(location)) {
    return createReadStream(location, { signal });
  }
  const response = await fetch(location, { signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`the feed's server answered ${response.status}`);
  }
  return response.body;
}

/** Reads a file or an http(s) URL whole, and stops at the first byte past the limit. */
export async function readLocation(
  location: string,
  { maxBytes, signal }: ReadLimits,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of await open(location, signal)) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new Error(`the feed is larger than ${maxBytes / MEGABYTE} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
