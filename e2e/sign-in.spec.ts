import { getMe } from '@railticket/contract';
import { askForCode, fillProfile, signIn } from './steps/account.steps';
import { button, press } from './steps/locators';
import { expect, expectPresentable, test } from './support';

const EMAIL = 'hanako@example.com';

test('acceptance 1: a newcomer signs in, fills in the profile and is offered Buy', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await openApp();
  await expect(page.getByLabel(t('auth.email'))).toBeVisible();
  await expectPresentable(page);
  await signIn(page, t, server, EMAIL);

  await expect(page.getByText(t('auth.profileTitle'))).toBeVisible();
  await expectPresentable(page);
  await fillProfile(page, t, {
    name: '髙﨑 𠮷子',
    reading: 'たかさき ﾖｼｺ',
    birthDate: '１９９０年４月１日',
  });

  await expect(button(page, t('home.buyTicket'))).toBeEnabled();
  await expect(page.getByText(t('ticket.home.empty'))).toBeVisible();
  await expectPresentable(page);
  const rider = await server.signIn(EMAIL);
  expect(await rider.call(getMe)).toMatchObject({
    nameKanji: '髙﨑 𠮷子',
    nameKana: 'タカサキ ヨシコ',
    birthDate: '1990-04-01',
  });

  await page.reload();
  await expect(button(page, t('home.buyTicket'))).toBeVisible();
});

test('after a session expires, a wrong or expired code shows on its field @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const later = Date.now() + 401 * 86_400_000;
  await server.setClock(later);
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
  await expectPresentable(page);

  await server.setClock(later + 11 * 60_000);
  await field.fill(code);
  await expect(page.getByRole('alert')).toBeHidden();
  await press(page, t('auth.signIn'));
  await expect(page.getByRole('alert')).toHaveText(t('fields.codeSpent'));
});
