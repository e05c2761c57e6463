import { MORNING, ticketsOf } from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import { option } from './steps/pass.steps';
import { runningPrice } from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { face, shownText } from './steps/ticket.steps';
import { expect, expectPresentable } from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 4: a commuter pass over 130 km is rejected with the limit, and the discounted pass can be bought', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.open();
  await press(page, t('home.buyPass'));
  await shop.section('高松', '伊予三芳');
  await expect(shownById(page, 'route')).toContainText(
    t('purchase.route.overLimit.standard', { limit: 100 }),
  );
  await expect(shownById(page, 'route')).not.toContainText('¥');
  await shop.next();

  await expect(
    shownText(page, t('pass.overLimitText', { km: '130.2 km', limit: 100 })),
  ).toBeVisible();
  await expect(button(page, t('common.next'))).toHaveCount(0);
  await expectPresentable(page);

  await page
    .getByRole('button', { name: t('pass.kinds.commuterPlus') })
    .click();
  await expect(shownById(page, 'pass-commuter')).toBeDisabled();
  await expect(shownById(page, 'pass-commuter')).toContainText('100 km');
  await expect(shownById(page, 'pass-commuterPlus')).toBeChecked();
  await shop.checkOut();

  await expect(face(page)).toContainText('割引通勤定期 1か月');
  const tickets = await ticketsOf(rider);
  expect(tickets).toMatchObject([
    { kind: 'commuterPlus', status: 'active', validTo: '2030-04-30' },
  ]);
});

test('the holder’s age decides the price and the levels, and the buyer is told of the student ID @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const parent = await server.signUp({ birthDate: '1979-01-01' });
  const name = '山田 さくら';
  const child = await server.signUp({
    nameKanji: name,
    birthDate: '2021-06-01',
  });
  await server.link(parent, child);
  await openApp(parent);
  await shop.toPasses('高松', '坂出');
  const next = button(page, t('common.next'));
  const levels = page.getByRole('radiogroup', { name: t('pass.level') });

  await option(page, t('pass.uses.school')).click();
  await expect(levels.getByRole('radio')).toHaveCount(3);
  await expect(levels.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(shownById(page, 'pass-commuter')).not.toBeChecked();
  await expect(next).toBeDisabled();
  await option(page, t('pass.levels.university')).click();
  await expect(runningPrice(page)).toHaveText('¥7,630');
  await option(page, t('pass.levels.junior')).click();
  await expect(runningPrice(page)).toHaveText('¥5,470');
  await expect(shownText(page, t('pass.school.asksForId'))).toBeVisible();
  await expect(next).toBeDisabled();
  await expectPresentable(page);

  await option(page, name).click();
  await expect(
    shownText(page, t('pass.pricedFor.child', { name })),
  ).toBeVisible();
  await expect(levels.getByRole('radio')).toHaveText([
    t('pass.levels.elementary'),
  ]);
  await expect(runningPrice(page)).toHaveText('¥2,730');
  await expect(shownText(page, t('pass.school.asksForId'))).toHaveCount(0);
  await page.getByRole('checkbox').click();
  await shop.checkOut();

  await expect(shownById(page, 'bought')).toContainText(name);
  expect(await ticketsOf(child)).toMatchObject([
    { status: 'active', item: { name: '割引通学定期（小学生） 1か月' } },
  ]);
});
