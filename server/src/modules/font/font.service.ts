import { readFile } from 'node:fs/promises';
import { packagePath } from '../../core/paths';

/** Written by scripts/fonts.mjs. */
const fontPath = (file: string) => packagePath('dist', 'fonts', file);

/** Some 20 KB of a font, with the code points that it holds. */
interface Slice {
  file: string;
  ranges: [first: number, last: number][];
}

let slices: Slice[] | undefined;

const holding =
  (code: number) =>
  ({ ranges }: Slice) =>
    ranges.some(([first, last]) => first <= code && code <= last);

/** The slices that hold these characters, in base64. */
export async function readFontsFor(codePoints: number[]) {
  slices ??= JSON.parse(await readFile(fontPath('slices.json'), 'utf8'));
  const files = new Set(
    codePoints.flatMap(code => slices!.find(holding(code))?.file ?? []),
  );
  return Promise.all(
    [...files].map(file => readFile(fontPath(file), 'base64')),
  );
}
