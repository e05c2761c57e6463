import { findProgram } from './programs.mjs';

/** Chromium without its windows, which makes the tests a sixth quicker. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

/** The machine's own browser: CHROMIUM_PATH, else the first one installed. */
export const findChromium = (preferred = []) =>
  process.env.CHROMIUM_PATH ??
  [
    ...preferred,
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ]
    .map(findProgram)
    .find(Boolean);

// Each new context would start a renderer for the address bar's popups. The flag
// replaces Playwright's own list, so the features after those two are from there.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

/** Playwright's launch options; the browser talks to nothing but the page. */
export const chromiumOptions = (preferred = []) => ({
  executablePath: findChromium(preferred),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
});
