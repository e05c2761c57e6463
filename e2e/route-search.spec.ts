import { shownById } from './steps/locators';
import { test } from './steps/shop.fixture';
import { expect } from './support';

test('the search key waits for its matches, and the diagram measures between its stops @ja', async ({
  page,
  t,
  shop,
}) => {
  await shop.open();
  await shop.toSection();
  let answer = () => {};
  const pressed = new Promise<void>(resolve => (answer = resolve));
  await page.route('**/stations?q=*', route =>
    pressed.then(() => route.continue()),
  );
  await shownById(page, 'section-origin').click();
  const field = page.getByRole('textbox', { name: t('purchase.search.label') });
  await field.fill('JR松山');
  await field.press('Enter');
  answer();
  await expect(shownById(page, 'section-origin')).toContainText('松山');

  await shop.pick('dest', '宇和島');
  await expect(shownById(page, 'route').nth(1)).toContainText(
    /松山.*38\.7.km伊予長浜.*64\.5.km宇和島/,
  );
});
