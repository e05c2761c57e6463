import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Plugin } from 'vite';

// Every browser that runs the app reads WOFF2.
const WOFF_COPY = /, url\([^)]+\.woff\) format\('woff'\)/g;
// With this in the Latin slice, a browser builds ō there from o and a misplaced macron.
const COMBINING_MACRON = /U\+0304,/g;

/** Trims Noto Sans JP's style sheets, and ships the licence that must travel with it. */
export const fonts = (): Plugin => ({
  name: 'fonts',
  enforce: 'pre',
  transform: {
    filter: { id: /@fontsource\/.*\.css$/ },
    handler: css => css.replace(WOFF_COPY, '').replace(COMBINING_MACRON, ''),
  },
  generateBundle() {
    const licence = createRequire(import.meta.url).resolve(
      '@expo-google-fonts/noto-sans-jp/LICENSE_FONT',
    );
    this.emitFile({
      type: 'asset',
      fileName: 'font-licence.txt',
      source: readFileSync(licence),
    });
  },
});
