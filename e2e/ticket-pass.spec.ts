import type { Page } from '@playwright/test';
import { refundTicket, updateMe } from '@railticket/contract';
import { test } from './steps/holder.fixture';
import { press, shownById } from './steps/locators';
import {
  SYNC_MS,
  band,
  face,
  openDetail,
  openMyTickets,
  setInFront,
  showTicket,
} from './steps/ticket.steps';
import { buyTicket, expect, goOffline } from './support';

const MONTHLY = { kind: 'commuter', termMonths: 1, purpose: 'work' } as const;
const LAST_EVENING = '2030-04-30T21:00:00+09:00';

const endDate = (page: Page) => shownById(page, 'pass-end-date');

async function stayAway(page: Page, time: string) {
  await setInFront(page, false);
  await page.clock.fastForward(time);
  await setInFront(page, true);
}

test('left on a pass on its last evening, the screen is on the next one in the morning, with no signal @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, MONTHLY);
  await server.setClock(LAST_EVENING);
  await buyTicket(rider, { ...MONTHLY, validFrom: '2030-05-01' });
  await page.clock.install();
  await openApp(rider);

  await openMyTickets(page, t, 'upcoming');
  await openDetail(page);
  await press(page, t('pass.show'));
  await expect(shownById(page, 'ticket-upcoming')).toContainText(
    '5月1日(水)から有効',
  );
  await expect(page.getByText(/今の定期券は4月30日\(火\)まで/)).toBeVisible();
  await page.getByRole('tab', { name: '4月30日まで' }).click();
  await expect(endDate(page)).toHaveText('2030年4月30日まで');

  await goOffline(page);
  await stayAway(page, '10:00:00');
  await expect(endDate(page)).toHaveText('2030年5月31日まで');
  await expect(band(page)).toBeVisible();
  await expect(shownById(page, 'ticket-colour')).toBeVisible();
});

test('the screen follows a pass that is replaced from elsewhere while it is in front @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id } = await buyTicket(rider, MONTHLY);
  await page.clock.install();
  await openApp(rider);
  await openMyTickets(page, t);
  await showTicket(page, t);

  await buyTicket(rider, { ...MONTHLY, from: '高松', to: '坂出' });
  await rider.call(refundTicket, { params: { id } });
  await page.clock.fastForward(SYNC_MS);
  await expect(face(page)).toContainText('坂出');
  await expect(band(page)).toBeVisible();
});

test('auto-display shows the pass after five minutes away, but not sooner, nor over a purchase @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, MONTHLY);
  const user = await rider.call(updateMe, { body: { autoShowPass: true } });
  await page.clock.install();
  await openApp({ ...rider, user });
  await expect(shownById(page, 'pass-card')).toBeVisible();

  await stayAway(page, '04:00');
  await press(page, t('home.buyTicket'));
  await expect(page.getByTestId('pass-card')).toBeHidden();
  await stayAway(page, '06:00');
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  await expect(shownById(page, 'pass-card')).toBeVisible();

  await stayAway(page, '06:00');
  await expect(band(page)).toBeVisible();
});
