import { MORNING, ticketsOf } from '../server/test/support/rider-story';
import { shownById } from './steps/locators';
import { payByCard } from './steps/payment.steps';
import { chooseRider, goToPayment, runningPrice } from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { shownText } from './steps/ticket.steps';
import { expect, expectPresentable } from './support';

test.beforeEach(({ server }) => server.setClock(MORNING));

test('Recipient prices a pass again for a child, and greys out an account with no name @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const parent = await server.signUp();
  const child = await server.signUp({
    nameKanji: '山田 一郎',
    birthDate: '2021-05-05',
  });
  await server.link(parent, child);
  await server.link(parent, await server.signIn());
  await openApp(parent);
  await shop.toTickets('高松', '坂出');
  await shownById(page, 'product-commuter').click();
  await expect(runningPrice(page)).toHaveText('¥16,470');
  await shop.next();

  await expect(
    page.getByRole('radio', { name: t('purchase.recipient.unnamed') }),
  ).toContainText(t('errors.profileRequired'));
  await chooseRider(page, '山田 一郎');
  await expect(
    shownText(page, t('purchase.recipient.repriced', { name: '山田 一郎' })),
  ).toBeVisible();
  await expect(runningPrice(page)).toHaveText('¥8,230');
  await expectPresentable(page);

  await goToPayment(page, t);
  await payByCard(page, t);
  await expect(shownById(page, 'bought')).toBeVisible();
  expect(await ticketsOf(child)).toMatchObject([
    { kind: 'commuter', childCount: 1, priceYen: 8230 },
  ]);
});
