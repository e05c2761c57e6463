import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Encoding from 'encoding-japanese';
import type { Finding } from './pack-error.util';

export interface PackFolder {
  dir: string;
  /** What refuses the pack. */
  faults: Finding[];
  /** The columns, settings and files that are not read. */
  ignored: Finding[];
}

const MAX_MEGABYTES = 100;

const DECODER_LABELS: Record<string, string> = {
  UTF8: 'utf-8',
  UTF16: 'utf-16',
  SJIS: 'shift_jis',
};

/** Undefined, with a fault, when the file cannot be read. */
export function readText({ dir, faults }: PackFolder, file: string) {
  try {
    if (statSync(join(dir, file)).size > MAX_MEGABYTES * 1e6) {
      faults.push({ file, cause: `the file is over ${MAX_MEGABYTES} MB` });
      return undefined;
    }
    const bytes = readFileSync(join(dir, file));
    const encoding = Encoding.detect(bytes, ['UTF8', 'UTF16', 'SJIS']);
    const label = DECODER_LABELS[encoding || 'UTF8'];
    return new TextDecoder(label, { fatal: true }).decode(bytes);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const causes: Record<string, string> = {
      ENOENT: 'the file is missing',
      ERR_ENCODING_INVALID_ENCODED_DATA:
        'not text in UTF-8 or Shift_JIS; save it as "CSV UTF-8"',
    };
    faults.push({ file, cause: causes[code ?? ''] ?? message });
    return undefined;
  }
}
