import type { Page } from '@playwright/test';
import {
  DAY_COLOURS,
  getReceipt,
  getTicket,
  refundTicket,
  ticketFace,
} from '@railticket/contract';
import { daysLater } from '../server/test/support/rider-story';
import { test } from './steps/holder.fixture';
import { button, press, shownById } from './steps/locators';
import {
  band,
  cards,
  comeToFront,
  face,
  openDetail,
  openMyTickets,
  showTicket,
  stampShownTicket,
} from './steps/ticket.steps';
import { buyTicket, doubleTap, expect, expectPresentable } from './support';

/** An iPhone SE, less its status bar. */
const SMALL_PHONE = { width: 375, height: 647 };

const bandPosition = (page: Page) =>
  band(page).evaluate(element => element.getBoundingClientRect().x);

async function expectBandToMove(page: Page) {
  // A band that jumped to its end would show only two.
  const places = new Set<number>();
  await expect
    .poll(async () => places.add(await bandPosition(page)).size, {
      intervals: [70],
    })
    .toBeGreaterThan(3);
}

test('the face tells staff everything in Japanese, before and after Use, and keeps moving @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const ticket = await buyTicket(rider, {
    from: '松山',
    to: '宇和島',
    travellers: 3,
    childCount: 1,
  });
  const receipt = await rider.call(getReceipt, { params: { id: ticket.id } });
  const colour =
    DAY_COLOURS[
      ticketFace.parse(JSON.parse(ticket.signed!.payload)).colours[0]!
    ]!;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(rider);
  await showTicket(page, t);

  for (const text of [
    receipt.issuer.name,
    '片道乗車券',
    '松山',
    '宇和島',
    '内子経由',
    '4月1日(月) 当日限り有効',
    '大人2名 · 小児1名',
    '特急券は別に必要です',
    'デモ：乗車できません',
    '使用前',
    t('ticket.face.tapUse'),
    ticket.number.match(/.{4}/g)!.join(' '),
  ]) {
    await expect(face(page)).toContainText(text);
  }
  await expect(page.getByTestId('ticket-colour')).toContainText(colour.name);
  await expect(face(page).getByText('Matsuyama')).toBeVisible();
  await expectPresentable(page);

  await expectBandToMove(page);
  const clock = page.getByTestId('ticket-clock');
  await expect(clock).toHaveText(/^08:1\d:\d\d$/);
  await expect(clock).not.toHaveText(await clock.innerText());

  // Once before, so that the sheet's code has loaded.
  await press(page, t('ticket.display.use'));
  await press(page, t('common.cancel'));
  await doubleTap(button(page, t('ticket.display.use')), 350);
  await press(page, t('common.cancel'));
  await expect(page.getByTestId('ticket-stamp')).toContainText('使用前');

  await stampShownTicket(page, t);
  await expect(page.getByTestId('ticket-stamp')).toContainText(/4月1日08:1\d/);
  await expect(
    page.getByRole('button', { name: t('ticket.refund.title') }),
  ).toBeHidden();
  await expect
    .poll(
      async () =>
        (await rider.call(getTicket, { params: { id: ticket.id } })).usedAt,
    )
    .toMatch(/^2030-03-31T23:1/);

  await server.setClock('2030-04-01T23:00:00+09:00');
  await comeToFront(page);
  await expect(page.getByTestId('ticket-stamp')).toContainText(
    /14時間\d\d分前/,
  );
  await expectBandToMove(page);
});

test('a pass shows its holder and end date, a discount ticket its conditions, and each fits a small phone @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock('2030-03-31T08:00:00+09:00');
  const rider = await server.signUp({
    nameKanji: '髙﨑 𠮷子',
    nameKana: 'タカサキ ヨシコ',
    birthDate: '2020-05-05',
  });
  await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 1,
    purpose: 'junior',
    childCount: 1,
    from: '松山',
    to: '宇和島',
  });
  await buyTicket(rider, {
    from: '高松',
    to: '伊予三島',
    travellers: 2,
    childCount: 1,
  });
  await buyTicket(rider, { kind: 'discount', productId: 'all-1-weekend' });
  await openApp(rider);
  await page.setViewportSize(SMALL_PHONE);
  await openMyTickets(page, t);
  await showTicket(page, t, 'Matsuyama');
  await expect(face(page)).toBeInViewport({ ratio: 0.999 });

  for (const text of [
    '髙﨑 𠮷子 様',
    'タカサキ ヨシコ',
    '9歳',
    '通学',
    '小学生',
    '小児',
    '内子経由',
  ]) {
    await expect(face(page).getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByTestId('pass-end-date')).toHaveText(
    '2030年4月30日まで',
  );
  const largest = await face(page).evaluate(paper => {
    const size = (element: Element) =>
      parseFloat(getComputedStyle(element).fontSize);
    const all = [...paper.querySelectorAll('*')];
    const most = Math.max(...all.map(size));
    return all
      .filter(element => size(element) === most)
      .map(element => element.textContent);
  });
  expect(largest).toEqual(['4', '30']);
  await expect(
    page.getByRole('button', { name: t('ticket.display.use'), exact: true }),
  ).toBeHidden();
  await expectPresentable(page);

  for (const name of ['Takamatsu', 'Weekend']) {
    await page.getByRole('tab', { name }).click();
    await expect(face(page)).toContainText(name);
    await expect(button(page, t('ticket.display.use'))).toBeVisible();
    await expect(face(page)).toBeInViewport({ ratio: 0.999 });
  }
  await expect(face(page)).toContainText(
    /連絡線には乗車できません.*土・日・祝日のみ有効/,
  );
});

test('a ticket is void before its first day, when refunded elsewhere, and after its last day @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, { validFrom: '2030-04-02' });
  const { id } = await buyTicket(rider, { from: '高松', to: 'オレンジタウン' });
  async function expectVoid(reason: string, head = 'ticket-void') {
    await expect(shownById(page, head)).toContainText(reason);
    await expect(band(page)).toBeHidden();
    await expect(page.getByTestId('ticket-clock')).toBeHidden();
    await expect(
      page.getByRole('button', { name: t('ticket.display.use') }),
    ).toBeHidden();
  }
  await openApp(rider);
  await showTicket(page, t);
  await expect(face(page)).not.toContainText('Takamatsu');
  await rider.call(refundTicket, { params: { id } });
  await comeToFront(page);
  await expectVoid('払い戻し済み');
  await expectPresentable(page);

  await press(page, t('common.close'));
  await expect(cards(page)).toHaveCount(1);
  await openDetail(page);
  await press(page, t('ticket.show'));
  await expectVoid('4月2日(火)から有効', 'ticket-upcoming');

  await server.setClock(daysLater(1));
  await comeToFront(page);
  await expect(band(page)).toBeVisible();

  await server.setClock(daysLater(2));
  await comeToFront(page);
  await expectVoid('使用済み');
});
