import { readFile } from 'node:fs/promises';
import { getReceipt, getTicket } from '@railticket/contract';
import { extractText } from 'unpdf';
import { press, shownById } from './steps/purchase.steps';
import {
  MORNING,
  band,
  cards,
  confirmRefund,
  daysLater,
  openDetail,
  openMyTickets,
  showTicket,
  shownText,
} from './steps/ticket.steps';
import {
  buyTicket,
  expect,
  expectAccessible,
  expectTextFits,
  test,
} from './support';

const formatYen = (yen: number) => `¥${yen.toLocaleString('en')}`;

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 9: a refunded ticket reads as refunded, and its receipt shows the amount returned', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id, priceYen } = await buyTicket(rider);
  const returned = t('ticket.refund.returned') + formatYen(priceYen - 220);
  await openApp(rider);
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toContainText(
    `${t('ticket.refund.fee')}−¥220${returned}`,
  );
  await expectAccessible(page);
  await expectTextFits(page);
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(page.getByTestId('ticket-void')).toContainText('払い戻し済み');

  await press(page, t('common.close'));
  await expect(shownText(page, t('ticket.home.empty'))).toBeVisible();
  await openMyTickets(page, t, 'past');
  await expect(cards(page)).toContainText(t('ticket.state.refunded'));
  await press(page, t('ticket.receipt.title'));
  await expect(page.getByTestId('receipt')).toContainText(
    t('ticket.receipt.status') + t('ticket.state.refunded') + returned,
  );
  await expectAccessible(page);
  await expectTextFits(page);
  expect(await rider.call(getReceipt, { params: { id } })).toMatchObject({
    refunded: true,
    returnedYen: priceYen - 220,
  });
});

test('a pass refund shows its sum, asks again when a month starts, and warns when nothing comes back @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id, priceYen } = await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 3,
    purpose: 'work',
  });
  await server.setClock(daysLater(60));
  await openApp(rider);
  await openMyTickets(page, t);
  await openDetail(page);
  await expectAccessible(page);
  await expectTextFits(page);
  await press(page, t('ticket.refund.title'));
  const lines = page.getByTestId('refund-lines');
  await expect(lines).toContainText(`${formatYen(priceYen)}Used: 2 months × `);

  await server.setClock(daysLater(61));
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.changed'))).toBeVisible();
  await expect(lines).toContainText(/Used: 3 months.*Amount returned¥0/);
  await expect(shownText(page, t('ticket.refund.nothingBack'))).toBeVisible();
  expect((await rider.call(getTicket, { params: { id } })).status).toBe(
    'active',
  );
});

test('a refund without an answer voids the ticket across a restart, and ends by itself @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id } = await buyTicket(rider);
  const path = `/tickets/${id}/refund`;
  await openApp(rider);
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toBeVisible();
  await server.addFault({ path, mode: 'fail', times: 1000 });
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.waiting'))).toBeVisible();

  await page.reload();
  await openMyTickets(page, t);
  await openDetail(page);
  await press(page, t('ticket.show'));
  await expect(shownById(page, 'ticket-void')).toContainText(
    '払い戻し手続き中',
  );
  await expect(band(page)).toBeHidden();

  await server.addFault({ path, mode: 'fail', times: 0 });
  await expect(shownById(page, 'ticket-void')).toContainText('払い戻し済み');
  expect((await rider.call(getTicket, { params: { id } })).status).toBe(
    'refunded',
  );
});

test('a refused refund leaves the ticket valid @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id } = await buyTicket(rider);
  await openApp(rider);
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toBeVisible();
  await server.addFault({ path: `/tickets/${id}/refund`, mode: 'refuse' });
  await confirmRefund(page, t);
  await expect(shownText(page, t('errors.refused'))).toBeVisible();
  await press(page, t('common.close'));
  await expect(band(page)).toBeVisible();
});

test('the receipt PDF for 髙﨑 𠮷子 reads back whole', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await server.signUp({
    nameKanji: '髙﨑 𠮷子',
    nameKana: 'タカサキ ヨシコ',
  });
  const { id, number } = await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 1,
    purpose: 'work',
    from: '松山',
    to: '宇和島',
  });
  const receipt = await rider.call(getReceipt, { params: { id } });
  await openApp(rider);
  await openMyTickets(page, t);
  await openDetail(page);
  await press(page, t('ticket.receipt.title'));
  const downloading = page.waitForEvent('download');
  await press(page, t('ticket.receipt.download'));
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`receipt-${number}.pdf`);

  const bytes = new Uint8Array(await readFile(await download.path()));
  expect(bytes.length).toBeLessThan(100_000);
  const { text } = await extractText(bytes, { mergePages: true });
  const worded = {
    ja: [
      receipt.ticketName,
      receipt.section,
      '2030年4月1日〜2030年4月30日',
      '人数 1名',
      '購入日 2030年4月1日',
      '発行日 2030年4月1日',
      receipt.issuer.name,
    ],
    en: [
      receipt.ticketNameEn,
      receipt.sectionEn,
      '1 Apr 2030 – 30 Apr 2030',
      'Travellers 1 person',
      'Purchase date 1 Apr 2030',
      'Issue date 1 Apr 2030',
      receipt.issuer.nameEn,
    ],
  };
  for (const part of [
    '髙﨑 𠮷子',
    formatYen(receipt.amountYen),
    t('ticket.receipt.tax', { percent: 10, tax: formatYen(receipt.taxYen) }),
    t('ticket.receipt.methods.card'),
    t('ticket.receipt.notRefunded'),
    number.match(/.{4}/g)!.join(' '),
    ...worded[language],
  ]) {
    expect(text).toContain(part);
  }
});
