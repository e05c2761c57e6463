import { buyTicket, expect, test } from './support';
import { button, press } from './steps/locators';
import { shownText } from './steps/ticket.steps';

test('the server’s answers, and not the device, say whether the app is online @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {
      value: sessionStorage.connected === 'yes',
    }),
  );
  const rider = await server.signUp();
  await buyTicket(rider);
  await openApp(rider);
  const buy = page.getByRole('button', { name: t('home.buyTicket') });
  await expect(buy).toBeEnabled();
  await expect(button(page, t('ticket.show'))).toBeVisible();

  // A Wi-Fi sign-in page answers every call in the server's place.
  await page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.fulfill({ contentType: 'text/html', body: 'Log in' })
      : route.continue(),
  );
  await page.evaluate(() => (sessionStorage.connected = 'yes'));
  await page.reload();
  await expect(shownText(page, t('common.offline'))).toBeVisible();
  await expect(buy).toBeDisabled();

  await page.unrouteAll();
  await expect(buy).toBeEnabled();
  await press(page, t('ticket.show'));
  await expect(page.getByTestId('ticket-band')).toBeVisible();
});
