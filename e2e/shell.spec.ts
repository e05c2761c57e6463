import {
  expect,
  expectPresentable,
  goOffline,
  setTextScale,
  test,
} from './support';
import { misfitTexts } from './support/large-text';

test('the app opens offline after one visit', async ({
  page,
  openApp,
  language,
}) => {
  await openApp();
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
  await expectPresentable(page);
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

test('the large-text check sees text that outgrows its box @en', async ({
  page,
}) => {
  await page.setContent(`
    <body style="font: 16px/24px sans-serif">
      <div style="height: 30px; overflow: hidden"><div dir="auto">clipped</div></div>
      <div style="height: 30px"><div dir="auto">spilling</div></div>
      <div style="width: 90px"><div dir="auto" style="white-space: nowrap">sideways</div></div>
      <div style="width: 90px; overflow: auto"><div dir="auto" style="width: 300px">scrolling</div></div>
      <div style="width: 90px"><div dir="auto">it can wrap</div></div>
    </body>`);
  expect(await misfitTexts(page)).toEqual([]);
  await setTextScale(page, 2);
  expect((await misfitTexts(page)).map(misfit => misfit.split('"')[1])).toEqual(
    ['clipped', 'spilling', 'sideways'],
  );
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
