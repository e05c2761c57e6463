import { DAY_COLOURS, getTicket, ticketFace } from '@railticket/contract';
import { test } from './steps/holder.fixture';
import { press } from './steps/locators';
import {
  band,
  cards,
  face,
  openMyTickets,
  showTicket,
  shownText,
  stampShownTicket,
} from './steps/ticket.steps';
import { buyTicket, expect, goOffline } from './support';
import { restartable } from './support/restartable';

const DAY_MS = 86_400_000;
const API = /\/(tickets|keys|me|network|renewals|my-stations)\b/;

test('acceptance 10: in airplane mode the ticket shows with the offline badge, and Buy is disabled', async ({
  page,
  t,
  holder: { ticket },
}) => {
  await goOffline(page);
  await page.reload();

  const buy = page.getByRole('button', { name: t('home.buyTicket') });
  const refund = page.getByRole('button', { name: t('ticket.refund.title') });
  await expect(buy).toBeDisabled();
  await openMyTickets(page, t);
  await showTicket(page, t);
  await expect(face(page)).toContainText(ticket.number.slice(-4));
  await expect(shownText(page, t('common.offline'))).toBeVisible();
  await expect(refund).toBeDisabled();
  const clock = page.getByTestId('ticket-clock');
  await expect(clock).not.toHaveText(await clock.innerText());

  await page.context().setOffline(false);
  await expect(refund).toBeEnabled();
  await expect(shownText(page, t('common.offline'))).toBeHidden();
  await press(page, t('common.close'));
  await page.getByRole('tab', { name: t('common.tabs.Home') }).click();
  await expect(buy).toBeEnabled();
});

test('a stamp made offline shows in a second tab, outlasts a restart, and is sent on reconnect @ja', async ({
  page,
  t,
  holder: { rider, ticket },
}) => {
  const params = { id: ticket.id };
  await showTicket(page, t);
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(cards(tab)).toHaveCount(1);
  await goOffline(page);
  await stampShownTicket(page, t);
  await expect(cards(tab)).toContainText(t('ticket.state.stamped'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(cards(page)).toContainText(t('ticket.state.stamped'));
  expect((await rider.call(getTicket, { params })).usedAt).toBeNull();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await rider.call(getTicket, { params })).usedAt)
    .not.toBeNull();

  // What a sign-out does first.
  await page.evaluate(() => localStorage.removeItem('keychain:session'));
  await expect(shownText(tab, t('auth.expired'))).toBeVisible();
});

test('offline, a pass knows eight days’ colours, and survives a wrong clock @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const pass = await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 1,
    purpose: 'work',
  });
  const { colours } = ticketFace.parse(JSON.parse(pass.signed!.payload));
  await openApp(rider);
  await openMyTickets(page, t);
  await showTicket(page, t);
  await goOffline(page);
  const moveClock = (days: number) =>
    page.clock.setSystemTime(Date.now() + days * DAY_MS);
  const lastConfirmed = shownText(page, '最終確認 4月1日(月)');

  await moveClock(2.9);
  await expect(face(page)).toContainText('4月4日(木)');
  await expect(lastConfirmed).toBeHidden();
  await moveClock(4);
  await expect(lastConfirmed).toBeVisible();
  await expect(page.getByTestId('ticket-colour')).toContainText(
    DAY_COLOURS[colours[4]!]!.name,
  );

  await moveClock(8);
  await expect(page.getByTestId('ticket-colour')).toBeHidden();
  await expect(band(page)).toBeVisible();

  await moveClock(400);
  await expect(page.getByTestId('ticket-void')).toContainText('期限切れ');
  await page.reload();
  await moveClock(-30);
  await openMyTickets(page, t);
  await showTicket(page, t);
  await expect(shownText(page, t('ticket.face.clockUnverified'))).toBeVisible();
  await expect(face(page)).toContainText('4月1日(月)');
});

test('the ticket shows after the session has expired, and when the network is connected but silent @en', async ({
  page,
  t,
  holder: { rider, ticket },
}) => {
  await page.evaluate(() => localStorage.setItem('keychain:session', 'lapsed'));
  await page.reload();
  await expect(shownText(page, t('auth.expired'))).toBeVisible();
  await showTicket(page, t);

  await page.evaluate(
    token => localStorage.setItem('keychain:session', token),
    rider.token,
  );
  let unanswered = 0;
  await page.context().route(
    ({ pathname }) => API.test(pathname) && !pathname.startsWith('/assets'),
    () => {
      unanswered += 1;
    },
  );
  await page.reload();
  await showTicket(page, t);
  await expect(face(page)).toContainText(ticket.number.slice(-4));
  await expect.poll(() => unanswered).toBeGreaterThan(0);
});

restartable(
  'the ticket shows while the server is down, and after both have restarted @en',
  async ({ page, t, service, openApp }) => {
    const rider = await service.server.signUp();
    const { number } = await buyTicket(rider);
    await openApp(rider);
    await expect(cards(page)).toHaveCount(1);
    await goOffline(page);
    await page.context().setOffline(false);

    await service.stop();
    await page.reload();
    await showTicket(page, t);
    await expect(shownText(page, t('common.offline'))).toBeVisible();

    await service.start();
    const synced = page.waitForResponse(/view=active/);
    await page.reload();
    expect((await synced).ok()).toBe(true);
    await showTicket(page, t);
    await expect(face(page)).toContainText(number.slice(-4));
    await expect(shownText(page, t('common.offline'))).toBeHidden();
  },
);
