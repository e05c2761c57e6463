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

/** Reads a stream whole, and stops at the first byte past the limit. */
export async function readAtMost(
  stream: AsyncIterable<Uint8Array>,
  maxBytes: number,
  refusal: string,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new Error(refusal);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads a file or an http(s) URL. */
export const readLocation = async (
  location: string,
  { maxBytes, signal }: ReadLimits,
) =>
  readAtMost(
    await open(location, signal),
    maxBytes,
    `the feed is larger than ${maxBytes / MEGABYTE} MB`,
  );
