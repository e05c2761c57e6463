import { expect, goOffline, test } from './support';

test('the app opens offline after one visit @ja', async ({
  page,
  openApp,
  language,
}) => {
  await openApp();
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
});

test('the first screen draws while fonts are still loading, and takes only slices @ja', async ({
  page,
  openApp,
}) => {
  let releaseFonts = () => {};
  const released = new Promise<void>(resolve => (releaseFonts = resolve));
  await page
    .context()
    .route(/\.woff2$|\/fonts-/, route => released.then(() => route.continue()));
  await openApp();
  await expect(page.getByRole('textbox')).toBeVisible();

  releaseFonts();
  const fontBytes = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      return (
        performance.getEntriesByType('resource') as PerformanceResourceTiming[]
      )
        .filter(({ name }) => /noto.?sans/i.test(name))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
    });
  await expect.poll(fontBytes).toBeGreaterThan(0);
  expect(await fontBytes()).toBeLessThan(500_000);
});

test('a desktop shows a phone-width column @en', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp();
  expect(await page.locator('#root').boundingBox()).toMatchObject({
    x: 400,
    width: 480,
  });
});

test('the page refuses inline script, and the tests hear of it @en', async ({
  page,
  openApp,
  pageFaults,
}) => {
  await openApp();
  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.title = "ran"';
    document.head.append(script);
  });
  await expect
    .poll(() => pageFaults)
    .toEqual([expect.stringContaining('CSP script-src')]);
  await expect(page).not.toHaveTitle('ran');
  pageFaults.length = 0;
});

test('a long vowel is drawn as one letter, from the slice that has it @en', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.waitForFunction(() => document.fonts.size > 1);
  const overhangs = await page.evaluate(async () => {
    const pen = document.createElement('canvas').getContext('2d')!;
    const measure = async (weight: number) => {
      pen.font = `${weight} 100px "Noto Sans JP"`;
      await document.fonts.load(pen.font, 'Kōūoū');
      return [...'ōūŌ'].map(letter => {
        const { actualBoundingBoxRight, width } = pen.measureText(letter);
        return actualBoundingBoxRight - width;
      });
    };
    return [...(await measure(400)), ...(await measure(700))];
  });
  expect(Math.max(...overhangs)).toBeLessThanOrEqual(0);
});
