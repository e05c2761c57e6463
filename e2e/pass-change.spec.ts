import { ledgerAt } from '../server/test/support/provider';
import {
  PASS,
  buySavingCard,
  daysLater,
  riderInApril,
  statusesOf,
} from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import { openPassDetails, passCards } from './steps/pass.steps';
import {
  TEST_CARDS,
  payByCard,
  payBySavedCard,
  typeCard,
} from './steps/payment.steps';
import { test } from './steps/shop.fixture';
import { face, shownText } from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test('a rider who moves house sees both sums, pays once, and always holds one pass @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await riderInApril(server);
  await buyTicket(rider, PASS);
  await server.setClock(daysLater(10));
  await openApp(rider);
  await openPassDetails(page);
  await page.getByRole('button', { name: t('pass.change.action') }).click();
  await shop.next();
  await expect(shownText(page, t('pass.missing.difference'))).toBeVisible();
  await shop.back();
  await shop.pick('dest', '丸亀');
  await shop.next();

  const expectSums = async () => {
    const sum = shownById(page, 'change-sum');
    await expect(sum).toContainText(`${t('pass.change.returns')}¥30,150`);
    await expect(sum).toContainText(`${t('pass.change.costs')}¥56,450`);
  };
  await expectSums();
  await expectPresentable(page);
  await shop.next();
  await expect(shownById(page, 'order')).toBeVisible();
  await expectSums();

  await payByCard(page, t, TEST_CARDS.decline);
  await expect.poll(() => statusesOf(rider)).toEqual(['cancelled', 'active']);
  await expect(button(page, t('common.retry'))).toBeVisible();
  await typeCard(page, t);
  await press(page, t('common.retry'));

  await expect(face(page)).toContainText('丸亀');
  expect(await statusesOf(rider)).toEqual(['active', 'cancelled', 'refunded']);
  await press(page, t('common.close'));
  await page.reload();
  await expect(passCards(page)).toHaveText([/丸亀/]);
  await expect
    .poll(async () =>
      (await ledgerAt(`${server.url}/test-provider`))
        .map(({ amountYen, refundedYen }) => [amountYen, refundedYen])
        .sort(),
    )
    .toEqual([
      [46_840, 30_150],
      [56_450, 0],
    ]);
});

test('a gap is shown as one, and closed by starting the next pass earlier @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await riderInApril(server);
  await buySavingCard(rider, { ...PASS, termMonths: 1 });
  await server.setClock(daysLater(25));
  await buyTicket(rider, { ...PASS, validFrom: '2030-05-20' });
  await openApp(rider);
  const inUse = passCards(page).first();
  await expect(inUse).toContainText('No pass for Wed 1 May – Sun 19 May');
  await expect(inUse).not.toContainText('Renewed');
  await expect(passCards(page).last()).toContainText('Starts 20 May');

  await press(page, t('pass.renewal.renew'));
  const move = page.getByRole('button', {
    name: t('pass.gap.move'),
  });
  await expect(move).toContainText('From Wed 1 May');
  await expectPresentable(page);
  await move.click();
  await expect(shownById(page, 'change-sum')).toContainText('¥46,620');
  await payBySavedCard(page, t);
  await press(page, t('payment.finish'));

  await expect(passCards(page)).toHaveText([/Renewed until 31 Jul 2030/]);
  await expect(button(page, t('pass.renewal.renew'))).toHaveCount(0);
});

test('a reminder’s toast opens the renewal @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await riderInApril(server);
  await buyTicket(rider, { ...PASS, termMonths: 1 });
  await server.setClock('2030-04-27T18:58:00+09:00');
  await page.clock.install();
  // The clock may jump once the last reminder, two days off, has its timer.
  await page.addInitScript(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, self, args) {
        if (args[1] > 86_400_000) {
          Object.assign(window, { remindersSet: true });
        }
        return Reflect.apply(setTimer, self, args);
      },
    });
  });
  await openApp(rider);
  await expect(button(page, t('pass.renewal.change'))).toBeVisible();
  await page.waitForFunction(() => 'remindersSet' in window);
  const toast = page.getByRole('button', { name: /ends in 3 days/ });
  // A reply that lands during the jump sets the app back to the server's time.
  await expect(async () => {
    await page.clock.fastForward('02:00');
    await expect(toast).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 15_000 });
  await toast.click();
  await expect(
    page.getByRole('heading', { name: t('pass.renewal.title') }),
  ).toBeVisible();
});
