import { findProgram } from './programs.mjs';

/** The machine's own browser: CHROMIUM_PATH, else the first one installed. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ]
    .map(findProgram)
    .find(Boolean);

/** Playwright's launch options; the browser talks to nothing but the page. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});
