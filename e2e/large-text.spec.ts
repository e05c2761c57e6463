import { expect, test } from '@playwright/test';
import { misfitTexts, setTextScale } from './support/large-text';

test('the large-text check sees a word or a price that wraps inside @en', async ({
  page,
}) => {
  const texts = [
    'Alerts on',
    'Platform',
    '¥162,510',
    'a@example.jp',
    '定期券表示',
  ];
  await page.setContent(`
    <body style="font: 16px/24px monospace; width: 130px; overflow-wrap: anywhere">
      ${texts.map(text => `<div dir="auto">${text}</div>`).join('')}
    </body>`);
  expect(await misfitTexts(page)).toEqual([]);
  await setTextScale(page, 2);
  expect(await misfitTexts(page)).toEqual([
    '"Platform" wraps inside Platform',
    '"¥162,510" wraps inside ¥162,510',
  ]);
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
