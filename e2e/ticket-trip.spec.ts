import { randomUUID } from 'node:crypto';
import {
  createTicket,
  getTicket,
  listTripOptions,
  type PassSelection,
} from '@railticket/contract';
import {
  payByCard as payOnServer,
  selectionFor,
} from '../server/test/support/buy-ticket';
import type { Rider } from '../server/test/support/client';
import { daysLater, formatYen } from '../server/test/support/rider-story';
import { test } from './steps/holder.fixture';
import { button, press, shownById } from './steps/locators';
import {
  cards,
  downloadReceipts,
  face,
  openDetail,
  openMyTickets,
  showTicket,
  shownText,
  stampShownTicket,
} from './steps/ticket.steps';
import { expect, expectPresentable } from './support';

/** Fare and express for two, 高松 to 松山 today and back in five days: four tickets. */
async function buyRoundTrip(rider: Rider) {
  const { routeId, validFrom } = (await selectionFor(rider, {
    from: '高松',
    to: '松山',
  })) as PassSelection;
  const party = { travellers: 2, childCount: 0 };
  const { options } = await rider.call(listTripOptions, {
    body: {
      ...party,
      routeId,
      validFrom,
      returnOn: '2030-04-06',
      express: true,
    },
  });
  const [first, ...more] = options
    .find(({ plain }) => plain)!
    .selections.map(selection => ({ ...selection, id: randomUUID() }));
  const ordered = await rider.call(createTicket, { body: { ...first!, more } });
  await payOnServer(rider, ordered);
  const read = () =>
    Promise.all(
      ordered.order.ticketIds.map(id =>
        rider.call(getTicket, { params: { id } }),
      ),
    );
  return { read, totalYen: ordered.order.totalYen };
}

test('a round trip is two cards with Buy in view, and one Use stamps a leg’s fare and express @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const trip = await buyRoundTrip(rider);
  await page.setViewportSize({ width: 375, height: 647 });
  await openApp(rider);
  await expect(cards(page)).toHaveText([
    /乗車券 \+ 特急券高松 → 松山4月1日/,
    /乗車券 \+ 特急券松山 → 高松4月6日/,
  ]);
  await expect(button(page, t('home.buyTicket'))).toBeInViewport({ ratio: 1 });
  await expectPresentable(page);

  await showTicket(page, t);
  await expect(face(page)).toContainText('片道乗車券');
  await stampShownTicket(page, t);
  await page.getByRole('tab', { name: '特急券' }).click();
  await expect(face(page)).toContainText(/使用中.*自由席特急券/);
  await expect
    .poll(async () => (await trip.read()).map(({ usedAt }) => usedAt !== null))
    .toEqual([true, true, false, false]);

  await press(page, t('common.close'));
  await press(page, t('ticket.receipt.title'));
  await expect(page.getByTestId('receipt').first()).toContainText(
    '松山 → 高松',
  );

  await server.setClock(daysLater(3));
  await page.reload();
  await openMyTickets(page, t, 'past');
  await expect(cards(page)).toContainText([t('ticket.state.used')]);
  await expect(cards(page)).not.toContainText(t('ticket.state.expired'));
});

test('a trip is refunded in one go with each fee shown, and has one PDF @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const trip = await buyRoundTrip(rider);
  await openApp(rider);
  await openDetail(page);
  await expect(shownText(page, t('ticket.detail.sameLeg'))).toBeInViewport();
  await press(page, t('ticket.refund.title'));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await press(page, t('ticket.refund.wholeTrip', { tickets: 4 }));
  await expect(page.getByTestId('refund-lines')).toHaveText(
    Array(4).fill(/Refund fee−¥220/),
  );
  await expect(shownById(page, 'running-price')).toHaveText(
    formatYen(trip.totalYen - 4 * 220),
  );
  await expectPresentable(page);
  await press(page, t('ticket.refund.startMany', { tickets: 4 }));
  await press(page, t('ticket.refund.confirm'));
  await expect(shownText(page, t('ticket.refund.done'))).toBeVisible();

  await press(page, t('ticket.receipt.title'));
  const { pages } = await downloadReceipts(page, t);
  expect(pages).toEqual(
    (await trip.read()).map(({ number }) =>
      expect.stringMatching(
        new RegExp(`${number.slice(-4)}.*Status Refunded`, 's'),
      ),
    ),
  );
  expect(pages[0]).toMatch(
    /One-way ticket.*Takamatsu → Matsuyama.*1 Apr 2030 – 2 Apr 2030.*Travellers 2 people.*Purchase date 1 Apr 2030.*Issue date 1 Apr 2030.*Shikoku Sample Railway/s,
  );
});
