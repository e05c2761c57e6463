import { getMe, getTicket } from '@railticket/contract';
import { openSetting, openSettings, passCards } from './steps/pass.steps';
import { TEST_CARDS, payByCard } from './steps/payment.steps';
import { press, shownById, startPurchase } from './steps/purchase.steps';
import {
  MORNING,
  band,
  confirmRefund,
  face,
  showTicket,
  shownText,
  stampShownTicket,
} from './steps/ticket.steps';
import {
  buyTicket,
  expect,
  expectAccessible,
  expectTextFits,
  goOffline,
  test,
} from './support';

const PASS = { kind: 'commuter', termMonths: 3, purpose: 'work' } as const;

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 8: with auto-display on, a restart opens on the pass, with or without the network', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const pass = await buyTicket(rider, PASS);
  await openApp(rider);
  await expect(passCards(page)).toHaveCount(1);
  await openSettings(page, t);
  await expectAccessible(page);
  await expectTextFits(page);

  await page.getByRole('switch', { name: t('settings.autoShow') }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:session')))
    .toMatch(/autoShowPass\\":true/);
  await page.reload();
  await expect(face(page)).toContainText(pass.item.name);
  await expect(band(page)).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(band(page)).toBeVisible();
});

test('a setting that fails to save says so, and the others outlast a restart @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await openSettings(page, t);
  const autoShow = page.getByRole('switch', { name: t('settings.autoShow') });
  await page.context().setOffline(true);
  await autoShow.click();
  await expect(shownText(page, t('errors.offline'))).toBeVisible();
  await expect(autoShow).not.toBeChecked();
  await page.context().setOffline(false);

  await shownById(page, 'profile').click();
  await expect(page.getByLabel(t('auth.name'), { exact: true })).toHaveValue(
    '山田 花子',
  );
  await press(page, t('common.back'));
  await press(page, t('settings.cards'));
  await expect(shownText(page, t('payment.noCards'))).toBeVisible();
  await press(page, t('common.back'));

  await page.getByRole('switch', { name: t('settings.notifications') }).click();
  await page.getByRole('button', { name: t('settings.language') }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: '設定' }).click();
  await expect(page.getByRole('switch', { name: '通知' })).not.toBeChecked();
});

test('sign-out waits for an unsent stamp, and warns of an unfinished payment @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id } = await buyTicket(rider);
  await openApp(rider);
  await page.route('**/use', route => route.abort());
  await showTicket(page, t);
  await stampShownTicket(page, t);
  await press(page, t('common.close'));
  await startPurchase(page, t, language, '高松', '坂出');
  await payByCard(page, t, TEST_CARDS.approval);
  await expect(shownText(page, t('payment.approveTitle'))).toBeVisible();
  await page.reload();
  await page
    .getByRole('button', {
      name: new RegExp(`^(${t('common.back')}|${t('common.close')})$`),
    })
    .click();

  await openSetting(page, t, t('settings.signOut.action'));
  const sheet = page.getByRole('dialog');
  const signOut = sheet.getByRole('button', {
    name: t('settings.signOut.action'),
  });
  await expect(sheet).toContainText(t('settings.signOut.unfinished'));
  await signOut.click();
  await expect(sheet).toContainText(t('settings.signOut.unsent'));

  await page.unroute('**/use');
  await signOut.click();
  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  const again = await server.signIn(rider.user.email);
  expect(
    (await again.call(getTicket, { params: { id } })).usedAt,
  ).not.toBeNull();
});

test('deletion is blocked by a pass, and lists the other tickets with Refund', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, PASS);
  await openApp(rider);
  await expect(passCards(page)).toHaveCount(1);
  await buyTicket(rider, { from: '高松', to: '坂出' });
  await openSetting(page, t, t('settings.deletion.action'));

  const holdings = shownById(page, 'holding');
  const refund = holdings.getByRole('button', {
    name: t('settings.deletion.refund'),
  });
  const start = page.getByRole('button', {
    name: t('settings.deletion.action'),
  });
  await expect(refund).toHaveCount(2);
  await expect(shownText(page, t('errors.activePassExists'))).toBeVisible();
  await expect(start).toBeDisabled();
  await expectAccessible(page);
  await expectTextFits(page);

  await refund.first().click();
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(holdings).toHaveCount(1);
  await start.click();
  await expect(
    shownText(page, t('settings.deletion.losing', { count: 1 })),
  ).toBeVisible();
  await press(page, t('settings.deletion.confirm'));

  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  expect(await rider.refusal(getMe)).toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('山田');
});
