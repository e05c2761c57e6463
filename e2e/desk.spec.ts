import { readFile } from 'node:fs/promises';
import { getTicket, refundTicket, stampTicket } from '@railticket/contract';
import Papa from 'papaparse';
import { booksText } from '../server/src/modules/desk/books/books.text';
import { caseText } from '../server/src/modules/desk/cases/case.text';
import { commonText } from '../server/src/modules/desk/view/common.text';
import { WORK_PASS, byId } from '../server/test/support/buy-ticket';
import { clerkAt } from '../server/test/support/clerk';
import { newDevice } from '../server/test/support/client';
import { ledgerAt } from '../server/test/support/provider';
import { daysLater } from '../server/test/support/rider-story';
import { signIn } from './steps/account.steps';
import { test } from './steps/desk.fixture';
import { press, shownById } from './steps/locators';
import { startTicket } from './steps/purchase.steps';
import {
  band,
  cards,
  comeToFront,
  confirmRefund,
  face,
  openMyTickets,
  showTicket,
  shownText,
  stampShownTicket,
} from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

// The usual ticket, 高知 to 奈半利, costs ¥1,410, of which ¥1,080 is the partner's.

test('a rider who lost both phone and email gets their pass back @ja', async ({
  page,
  t,
  server,
  openApp,
  desk,
}) => {
  const rider = await server.signUp(
    { nameKanji: '髙橋 一郎', nameKana: 'タカハシ イチロウ' },
    newDevice('Pixel 9'),
  );
  await buyTicket(rider, WORK_PASS);
  const lostPhone = await openApp(rider, { newDevice: true });
  await press(lostPhone, t('pass.show'));
  await expect(band(lostPhone)).toBeVisible();

  await desk.search('たかはしさん');
  await desk.open('髙橋 一郎');
  await desk.open('ログアウトさせる');
  await desk.confirm('signOutPhone', '端末を紛失');
  await desk.open('メールアドレスを変更');
  await desk.field('新しいメールアドレス').fill('Ｎｅｗ＠example.com');
  await desk.confirm('changeEmail', '生年月日と\n定期券の区間で本人確認');
  await expect
    .poll(() => server.printed.join('\n'))
    .toContain('Mail to new@example.com');

  await comeToFront(lostPhone);
  await expect(lostPhone.getByLabel(t('auth.email'))).toBeVisible();
  await expect(band(lostPhone)).toHaveCount(0);

  await openApp();
  await signIn(page, t, server, 'new@example.com');
  await press(page, t('pass.show'));
  await expect(face(page)).toContainText('髙橋 一郎');
  await expect(band(page)).toBeVisible();

  await desk.open('閲覧記録を見る');
  await expect(desk.main.getByRole('row')).toContainText([
    '本人確認',
    '端末を紛失',
    'お客さま情報を閲覧',
  ]);
});

test('a mistaken stamp is undone, and the open ticket follows that and a refund by staff @en', async ({
  page,
  t,
  holder: { rider, ticket },
  desk,
}) => {
  await showTicket(page, t);
  await stampShownTicket(page, t);
  await expect
    .poll(async () => (await rider.call(getTicket, byId(ticket))).usedAt)
    .not.toBeNull();

  await desk.search(ticket.number);
  await expect(desk.main).toContainText('Stamped 1 Apr 2030');
  await desk.open('Undo stamp');
  await desk.confirm('undoStamp', 'Tapped Use at home');
  await comeToFront(page);
  await expect(shownById(page, 'ticket-stamp')).toContainText('使用前');

  await desk.open('Refund');
  await desk.main.getByRole('radio', { name: '¥1,410 In full' }).check();
  await desk.confirm('refund', 'Missed the train while calling us');
  await comeToFront(page);
  await expect(shownById(page, 'ticket-void')).toContainText('Refunded');
  await press(page, t('ticket.detail.title'));
  await expect(
    shownText(page, 'Refunded by railway staff. ¥1,410 was returned.'),
  ).toBeVisible();
});

test('a typhoon shows on Home and before buying, and a ticket refunds in full after it has ended @ja', async ({
  page,
  t,
  language,
  server,
  holder: { ticket },
  desk,
}) => {
  const notice = '台風14号のため<終日>運休します';
  const shownNotice = page.getByText(notice).filter({ visible: true });
  await desk.open('運行情報');
  await desk.open('運行情報を掲載');
  await desk.main.getByRole('checkbox', { name: 'ごめん・なはり線' }).check();
  await desk.field('お知らせ（日本語）').fill(notice);
  await desk.confirm('postDisruption', '指令からの連絡');

  await page.reload();
  await expect(shownNotice).toBeVisible();
  await expect(cards(page)).toContainText('手数料なしで払い戻せます');
  await expectPresentable(page);
  await startTicket(page, t, language, '高知', '奈半利');
  await expect(shownNotice).toContainText(t('disruption.buying'));

  await server.setClock(daysLater(3));
  await page.goto('/');
  await openMyTickets(page, t, 'past');
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toContainText(
    `${t('ticket.refund.returned')}¥1,410`,
  );
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(cards(page)).toContainText(t('ticket.money.reason.disruption'));
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { ticketId: ticket.id, refundedYen: 1410 },
  ]);
});

test("a month closes on the provider's total, and a later refund leaves it alone", async ({
  server,
  language,
  desk,
}) => {
  const { sections } = commonText[language];
  const [books, cases] = [booksText[language], caseText[language]];
  async function download() {
    const downloading = desk.page.waitForEvent('download');
    await desk.main.getByRole('link', { name: books.download }).click();
    return readFile(await (await downloading).path(), 'utf8');
  }

  await server.setClock('2030-04-30T23:00+09:00');
  await desk.signIn();
  const rider = await server.signUp();
  const [kept, returned] = [await buyTicket(rider), await buyTicket(rider)];
  await rider.call(refundTicket, byId(returned));
  await rider.refusal(stampTicket, byId(returned));
  await server.setClock('2030-05-01T09:00+09:00');

  await desk.open(sections.cases);
  await expect(desk.main).toContainText(cases.kinds.lateStamp);
  await desk.open(cases.close);
  await desk.confirm('closeCase', 'Paid at the gate');
  await expect(desk.main).toContainText(cases.noneOpen);

  await desk.open(sections.books);
  await desk.open(books.previous);
  await expect(desk.main.getByRole('heading', { level: 1 })).toContainText(
    books.closed,
  );
  await expect(desk.main.getByRole('img', { name: books.chart })).toBeVisible();
  await expect(desk.main).toContainText(`${books.net}¥1,630`);
  const partner = desk.main.getByRole('table').first().getByRole('cell');
  await expect(partner).toContainText(['¥2,160', '−¥1,080', '¥1,080']);
  expect(
    await desk.page.evaluate(async () =>
      [...(await document.fonts.ready)].some(font => font.status === 'loaded'),
    ),
    "the app's typeface",
  ).toBe(true);

  const april = await download();
  const { data: rows } = Papa.parse<{ yen: number }>(april, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const ledger = await ledgerAt(`${server.url}/test-provider`);
  expect([
    rows.reduce((sum, row) => sum + row.yen, 0),
    ledger.reduce((sum, row) => sum + row.amountYen - row.refundedYen, 0),
  ]).toEqual([1630, 1630]);

  await (
    await clerkAt(server)
  ).confirm(`/tickets/${kept.id}/refund`, { way: 'full' });
  expect(await download()).toBe(april);
  await desk.open(books.next);
  await expect(desk.main).toContainText(`${books.net}−¥1,410`);
});
