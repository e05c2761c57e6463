import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

/** Each is published in slices of some 20 KB. The first that has a character prints it. */
const FAMILIES = [
  'noto-sans',
  'noto-sans-sc',
  'noto-sans-kr',
  'noto-sans-thai',
];

const requireHere = createRequire(import.meta.url);

/** From CSS's form: `U+0100-02BA,U+0304`. */
const parseRanges = (ranges: string) =>
  ranges.split(',').map(range => {
    const [first, last = first] = range.replace('U+', '').split('-');
    return { first: parseInt(first!, 16), last: parseInt(last!, 16) };
  });

function slicesOf(family: string) {
  const ranges: Record<string, string> = requireHere(
    `@fontsource/${family}/unicode.json`,
  );
  return Object.entries(ranges).map(([slice, text]) => ({
    file: `@fontsource/${family}/files/${family}-${slice.replace(/[[\]]/g, '')}-400-normal.woff`,
    ranges: parseRanges(text),
  }));
}

let slices: ReturnType<typeof slicesOf> | undefined;

function fileFor(code: number) {
  slices ??= FAMILIES.flatMap(slicesOf);
  return slices.find(({ ranges }) =>
    ranges.some(({ first, last }) => first <= code && code <= last),
  )?.file;
}

/** The slices that hold these characters, in base64. */
export function readFontsFor(codePoints: number[]) {
  const files = new Set(codePoints.flatMap(code => fileFor(code) ?? []));
  return Promise.all(
    [...files].map(file => readFile(requireHere.resolve(file), 'base64')),
  );
}
