import { getMe, getTicket } from '@railticket/contract';
import { MORNING } from '../server/test/support/rider-story';
import { openSetting, openTab } from './steps/account.steps';
import { press, shownById } from './steps/locators';
import { passCards } from './steps/pass.steps';
import { TEST_CARDS, payByCard } from './steps/payment.steps';
import { startPurchase } from './steps/purchase.steps';
import {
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
  expectPresentable,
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
  await openTab(page, t, 'Settings');
  await expectPresentable(page);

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

  await press(page, t('common.close'));
  await openTab(page, t, 'Settings');
  const autoShow = page.getByRole('switch', { name: t('settings.autoShow') });
  await autoShow.click();
  await expect(autoShow).not.toBeChecked();
  const onServer = async () => (await rider.call(getMe)).autoShowPass;
  expect(await onServer()).toBe(true);
  await page.context().setOffline(false);
  await expect.poll(onServer).toBe(false);
});

test('settings and the profile are saved @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  // The read of the account at start is answered only after the setting has changed.
  const lateRead = new Promise<() => Promise<void>>(resolve =>
    page.route(
      '**/me',
      async route => {
        const response = await route.fetch();
        resolve(() => route.fulfill({ response }));
      },
      { times: 1 },
    ),
  );
  await openApp(await server.signUp());
  await openTab(page, t, 'Settings');
  const autoShow = page.getByRole('switch', { name: t('settings.autoShow') });
  const answerRead = await lateRead;
  const saved = page.waitForEvent(
    'requestfinished',
    sent => sent.method() === 'PATCH',
  );
  await shownText(page, t('settings.autoShowHint')).click();
  await saved;
  await answerRead();

  await expect(autoShow).toBeChecked();

  await shownById(page, 'profile').click();
  const name = page.getByLabel(t('auth.name'), { exact: true });
  await expect(name).toHaveValue('山田 花子');
  await expect(page.getByLabel(t('auth.birthDate'))).toHaveValue('19850615');
  await name.fill('佐藤 花子');
  await name.press('Enter');
  await expect(page.getByLabel(t('auth.reading'))).toBeFocused();
  await press(page, t('common.back'));
  await expect(page.getByRole('dialog')).toContainText(
    t('common.discardTitle'),
  );
  await expectPresentable(page);
  await press(page, t('common.cancel'));
  await press(page, t('common.save'));
  await expect(shownById(page, 'profile')).toContainText('佐藤 花子');
  await press(page, t('settings.cards'));
  await expect(shownText(page, t('payment.noCards'))).toBeVisible();
  await press(page, t('common.back'));

  await page.getByRole('switch', { name: t('settings.notifications') }).click();
  await page.getByRole('button', { name: t('settings.language') }).click();
  await expectPresentable(page);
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
  const approval = page.context().waitForEvent('page');
  await payByCard(page, t, TEST_CARDS.approval);
  // Behind another tab, the app would draw one frame a second.
  const providerPage = await approval;
  await providerPage.getByRole('button', { name: 'Approve' }).waitFor();
  await providerPage.close();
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
  await expectPresentable(page);

  await page.unroute('**/use');
  await signOut.click();
  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${id}|keychain:(session|ticket)`));
  const again = await server.signIn(rider.user.email);
  expect(
    (await again.call(getTicket, { params: { id } })).usedAt,
  ).not.toBeNull();
});

test('deletion is blocked by a pass, lists the other tickets with Refund, and survives a lost reply @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, PASS);
  await openApp(rider);
  await expect(passCards(page)).toHaveCount(1);
  for (let bought = 0; bought < 11; bought += 1) {
    await buyTicket(rider, { from: '高松', to: '坂出' });
  }
  await openSetting(page, t, t('settings.deletion.action'));

  const holdings = shownById(page, 'holding');
  const refund = holdings.getByRole('button', {
    name: t('settings.deletion.refund'),
  });
  const start = page.getByRole('button', {
    name: t('settings.deletion.action'),
  });
  await expect(refund).toHaveCount(11);
  await press(page, t('settings.deletion.more', { left: 1 }));
  await expect(refund).toHaveCount(12);
  await expect(shownText(page, t('errors.activePassExists'))).toBeVisible();
  await expect(start).toBeDisabled();
  await expectPresentable(page);

  await refund.first().click();
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(holdings).toHaveCount(11);
  await start.click();
  await expect(
    shownText(page, t('settings.deletion.losing', { count: 11 })),
  ).toBeVisible();
  await expectPresentable(page);
  await page.route(
    '**/me',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await press(page, t('settings.deletion.confirm'));

  await expect(shownText(page, t('auth.revoked.deleted'))).toBeVisible();
  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  expect(await rider.refusal(getMe)).toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${rider.user.nameKanji}|${rider.user.email}`));
});
