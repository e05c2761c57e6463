import { daysLater } from '../server/test/support/rider-story';
import { test } from './steps/holder.fixture';
import { cards, openMyTickets } from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test('My tickets sorts tickets into Active, Upcoming and Past, and pages the past @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, { kind: 'express', from: '高松', to: '坂出' });
  await Promise.all(Array.from({ length: 20 }, () => buyTicket(rider)));
  await server.setClock(daysLater(1));
  await buyTicket(rider, { from: '松山', to: '内子' });
  await buyTicket(rider, { from: '徳島', to: '鳴門', validFrom: '2030-04-05' });
  await openApp(rider);

  await openMyTickets(page, t);
  await expect(cards(page)).toHaveText([/松山 → 内子.*使用前/]);
  await expectPresentable(page);
  await openMyTickets(page, t, 'upcoming');
  await expect(cards(page)).toHaveText([/徳島 → 鳴門.*有効期間前/]);
  await openMyTickets(page, t, 'past');
  await expect(cards(page).first()).toContainText('使用済み');
  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(cards(page).last()).toContainText(/自由席特急券.*期限切れ/, {
      timeout: 500,
    });
  }).toPass();
});
