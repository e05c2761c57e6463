import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, whenChanged } from './sources.mjs';

const FONTS = join(ROOT, 'dist/fonts');

/** The first that has a character prints it. */
const FAMILIES = [
  'noto-sans',
  'noto-sans-sc',
  'noto-sans-kr',
  'noto-sans-thai',
];

/** From CSS's form: `U+0100-02BA,U+0304`. */
const parseRanges = ranges =>
  ranges.split(',').map(range => {
    const [first, last = first] = range.replace('U+', '').split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });

function copySlices(family) {
  const source = join(ROOT, 'node_modules/@fontsource', family);
  cpSync(join(source, 'LICENSE'), join(FONTS, `${family}-LICENSE`));
  const slices = JSON.parse(readFileSync(join(source, 'unicode.json'), 'utf8'));
  return Object.entries(slices).map(([slice, ranges]) => {
    const file = `${family}-${slice.replace(/[[\]]/g, '')}-400-normal.woff`;
    cpSync(join(source, 'files', file), join(FONTS, file));
    return { file, ranges: parseRanges(ranges) };
  });
}

/** Copies the one weight that receipts use, so that a server installs 6 MB of these packages' 139. */
export default function buildFonts() {
  return whenChanged(
    {
      sources: ['package-lock.json', 'scripts/fonts.mjs'],
      stampFile: join(FONTS, '.stamp'),
    },
    () => {
      const slices = FAMILIES.flatMap(copySlices);
      writeFileSync(join(FONTS, 'slices.json'), JSON.stringify(slices));
    },
  );
}
