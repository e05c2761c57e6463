import { getMe, getTicket, takeDisplay } from '@railticket/contract';
import { WORK_PASS } from '../server/test/support/buy-ticket';
import { newDevice } from '../server/test/support/client';
import { MORNING } from '../server/test/support/rider-story';
import { openSetting, openTab, signIn } from './steps/account.steps';
import { button, press, shownById } from './steps/locators';
import {
  band,
  cards,
  comeToFront,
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

test.beforeEach(({ server }) => server.setClock(MORNING));

test('a rider who lost their phone signs in on a new one, shows the pass there and signs the old one out', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const lost = await server.signUp({}, newDevice('Pixel 9'));
  const pass = await buyTicket(lost, WORK_PASS);
  await openApp();
  await signIn(page, t, server, lost.user.email);

  await expect(
    shownText(page, t('auth.display.elsewhere', { name: 'Pixel 9' })),
  ).toBeVisible();
  await expectPresentable(page);
  await press(page, t('auth.display.move'));
  await press(page, t('pass.show'));
  await expect(face(page)).toContainText(pass.item.name);
  await expect(band(page)).toBeVisible();
  await press(page, t('common.close'));

  await openSetting(page, t, t('auth.phones.title'));
  const phones = shownById(page, 'phone');
  await expect(phones).toContainText([t('auth.phones.displays'), 'Pixel 9']);
  await expectPresentable(page);
  await press(page, t('auth.phones.signOutNamed', { name: 'Pixel 9' }));
  await press(page, t('auth.phones.confirm'));
  await expect(phones).toHaveCount(1);
  expect(await lost.refusal(getMe)).toMatchObject({
    details: { reason: 'signedOut' },
  });

  await press(page, t('common.back'));
  await press(page, t('auth.newEmail.title'));
  await page.getByLabel(t('auth.newEmail.field')).fill('new@example.com');
  await expectPresentable(page);
  await press(page, t('auth.sendCode'));
  const codeField = page.getByLabel(t('auth.newEmail.code'));
  await expect(codeField).toBeVisible();
  await codeField.fill(await server.mailedCode('new@example.com'));
  await press(page, t('auth.newEmail.confirm'));
  await expect(shownById(page, 'profile')).toContainText('new');

  await openTab(page, t, 'Home');
  await goOffline(page);
  await page.reload();
  await press(page, t('pass.show'));
  await expect(band(page)).toBeVisible();
});

test('the old phone comes out of a tunnel, hands in its stamp and says where the tickets went @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const params = { id: (await buyTicket(rider)).id };
  await openApp(rider);
  await expect(cards(page)).toHaveCount(1);
  await goOffline(page);
  const next = await server.signIn(rider.user.email, newDevice('iPhone'));
  await next.call(takeDisplay);
  await showTicket(page, t);
  await stampShownTicket(page, t);

  await page.context().setOffline(false);
  await comeToFront(page);
  await expect(
    shownText(page, t('auth.display.elsewhere', { name: 'iPhone' })).last(),
  ).toBeVisible();
  await expect(band(page)).toHaveCount(0);
  await expect(button(page, t('auth.display.move')).last()).toBeEnabled();
  await expect
    .poll(async () => (await rider.call(getMe)).phone.mustRelease)
    .toBe(false);
  expect((await next.call(getTicket, { params })).usedAt).not.toBeNull();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'signature',
  );
});
