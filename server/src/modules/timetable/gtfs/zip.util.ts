const END_RECORD = Buffer.from('PK\x05\x06', 'latin1');
const END_RECORD_BYTES = 22;
const DIRECTORY_ENTRY = 0x02014b50;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const MAX_FALSE_ENDS = 100;

/** Where the archive starts whose end record is at `end`; undefined if that is no end record. */
function archiveStart(bytes: Buffer, end: number) {
  const holds = (signature: number, at: number) =>
    at >= 0 && bytes.readUInt32LE(at) === signature;
  const locator = end - ZIP64_LOCATOR_BYTES;
  if (holds(ZIP64_LOCATOR, locator)) {
    const stated = Number(bytes.readBigUInt64LE(locator + 8));
    return Math.max(locator - ZIP64_END_BYTES - stated, 0);
  }
  const directory = end - bytes.readUInt32LE(end + 12);
  const start = directory - bytes.readUInt32LE(end + 16);
  return start >= 0 && holds(DIRECTORY_ENTRY, directory) ? start : undefined;
}

/**
 * Cuts off what a download script printed before or after a zip, and its comment.
 * Unzip tools overlook such bytes, and yauzl refuses them.
 */
export function bareZip(bytes: Buffer): Buffer {
  let from = bytes.length - END_RECORD_BYTES;
  for (let tries = 0; tries < MAX_FALSE_ENDS && from >= 0; tries++) {
    const end = bytes.lastIndexOf(END_RECORD, from);
    const start = end < 0 ? undefined : archiveStart(bytes, end);
    if (start !== undefined) {
      const zip = bytes.subarray(start, end + END_RECORD_BYTES);
      // The record ends with the length of the comment.
      return zip.fill(0, zip.length - 2);
    }
    from = end - 1;
  }
  return bytes;
}
