// Draws the phones' icons from app/assets/icon.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.mjs';
import { ROOT } from './sources.mjs';

const ANDROID = 'app/android/app/src/main/res';
const SQUARE_GROUND = '#ground { rx: 0 }';
const NO_GROUND = '#ground { display: none }';

// `zoom` is the drawing's size over the picture's. An adaptive icon shows its middle two thirds.
const ICONS = [
  {
    file: 'app/ios/RailTicket/Images.xcassets/AppIcon.appiconset/icon.png',
    size: 1024,
    css: SQUARE_GROUND,
    opaque: true,
  },
  { file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, zoom: 0.9 },
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    size: 432,
    zoom: 2 / 3,
    css: NO_GROUND,
  },
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`,
    size: 432,
    css: `${SQUARE_GROUND} #ticket { display: none }`,
  },
  {
    file: `${ANDROID}/drawable-xxxhdpi/ic_notification.png`,
    size: 96,
    zoom: 1.25,
    css: NO_GROUND,
  },
];

const drawing = readFileSync(join(ROOT, 'app/assets/icon.svg'), 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const { file, size, zoom = 1, css = '', opaque = false } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>svg { position: fixed; inset: 0; scale: ${zoom} } ${css}</style>${drawing}`,
  );
  await page.screenshot({ path: join(ROOT, file), omitBackground: !opaque });
}
await browser.close();
