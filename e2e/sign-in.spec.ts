import { getMe, signOut } from '@railticket/contract';
import { askForCode, fillProfile, signIn } from './steps/account.steps';
import { button } from './steps/locators';
import { expect, expectAccessible, expectTextFits, test } from './support';

const EMAIL = 'hanako@example.com';

test('acceptance 1: a newcomer signs in, fills in the profile and is offered Buy', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await openApp();
  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await signIn(page, t, server, EMAIL);

  await expect(page.getByText(t('auth.profileTitle'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await fillProfile(page, t, {
    name: '髙﨑 𠮷子',
    reading: 'たかさき ﾖｼｺ',
    birthDate: '１９９０年４月１日',
  });

  await expect(button(page, t('home.buyTicket'))).toBeEnabled();
  await expect(page.getByText(t('ticket.home.empty'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  const rider = await server.signIn(EMAIL);
  expect(await rider.call(getMe)).toMatchObject({
    nameKanji: '髙﨑 𠮷子',
    nameKana: 'タカサキ ヨシコ',
    birthDate: '1990-04-01',
  });

  await page.reload();
  await expect(button(page, t('home.buyTicket'))).toBeVisible();
});

test('after a session ends, a wrong or expired code shows on its field @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await rider.call(signOut);
  await openApp(rider);
  await expect(page.getByText(t('auth.expired'))).toBeVisible();
  await expect(
    page.getByRole('heading', { name: t('common.tabs.MyStation') }),
  ).toBeHidden();
  await button(page, t('auth.signInAgain')).click();
  const { email } = rider.user;
  await expect(page.getByLabel(t('auth.email'))).toHaveValue(email);
  const code = await askForCode(page, t, server, email);
  const field = page.getByLabel(t('auth.code'));

  await field.fill(code === '000000' ? '111111' : '000000');
  await button(page, t('auth.signIn')).click();
  await expect(page.getByRole('alert')).toHaveText(t('fields.codeInvalid'));
  await expectAccessible(page);
  await expectTextFits(page);

  await server.setClock(Date.now() + 11 * 60_000);
  await field.fill(code);
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, t('auth.signIn')).click();
  await expect(page.getByRole('alert')).toHaveText(t('fields.codeInvalid'));
});

test('the profile says what is wrong beside each field @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await openApp(await server.signIn());
  await fillProfile(page, t, {
    name: '山田 花子',
    reading: '',
    birthDate: '19900401',
  });
  await expect(page.getByRole('alert')).toHaveText(t('fields.required'));
  await fillProfile(page, t, {
    name: '山田 花子',
    reading: '山田',
    birthDate: '1990/2/30',
  });
  await expect(page.getByRole('alert')).toHaveText([
    t('fields.kanaOnly'),
    t('fields.dateInvalid'),
  ]);
  await fillProfile(page, t, {
    name: '山田 花子',
    reading: 'やまだ',
    birthDate: '29900401',
  });
  await expect(page.getByRole('alert')).toHaveText(t('fields.dateInFuture'));
});

test('with the server failing or stopped, the forms say so and keep what was typed @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await openApp();
  await server.addFault({ path: '/auth/code', mode: 'fail' });
  await page.getByLabel(t('auth.email')).fill(EMAIL);
  await button(page, t('auth.sendCode')).click();
  await expect(page.getByRole('alert')).toContainText(t('errors.internal'));
  await expect(page.getByLabel(t('auth.email'))).toHaveValue(EMAIL);

  await signIn(page, t, server, EMAIL);
  await expect(page.getByText(t('auth.profileTitle'))).toBeVisible();
  await server.kill();
  await fillProfile(page, t, { name: 'Anna Berg', birthDate: '19900401' });
  await expect(page.getByRole('alert')).toContainText(t('errors.unreachable'));
  await expect(page.getByLabel(t('auth.name'), { exact: true })).toHaveValue(
    'Anna Berg',
  );
  await expect(button(page, t('auth.start'))).toBeEnabled();
});
