import { getReceipt } from '@railticket/contract';
import { MORNING, formatYen } from '../server/test/support/rider-story';
import { press } from './steps/locators';
import {
  downloadReceipts,
  openDetail,
  openMyTickets,
} from './steps/ticket.steps';
import { buyTicket, expect } from './support';
import { restartable } from './support/restartable';

/** The app's own font has only the first two words. */
const NAME = '髙﨑 𠮷子 Łukasz 김민준 刘晓东';

restartable(
  'the receipt PDF reads back whole, with a name in four scripts @ja',
  async ({ page, t, service, openApp }) => {
    const { server } = service;
    await server.setClock(MORNING);
    const rider = await server.signUp({
      nameKanji: NAME,
      nameKana: 'タカサキ ヨシコ',
    });
    await service.stop();
    service.editPack('network.json', text =>
      text.replace('{', '{"registrationNumber": "T1234567890123",'),
    );
    await service.start();
    // A restart forgets the clock.
    await server.setClock(MORNING);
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
    const { name, size, pages } = await downloadReceipts(page, t);
    expect(name).toBe(`receipt-${number}.pdf`);
    expect(size).toBeLessThan(100_000);
    for (const part of [
      NAME,
      formatYen(receipt.amountYen),
      t('ticket.receipt.tax', { percent: 10, tax: formatYen(receipt.taxYen) }),
      t('ticket.receipt.methods.card'),
      t('ticket.receipt.notRefunded'),
      `${t('ticket.receipt.registration')} T1234567890123`,
      number.match(/.{4}/g)!.join(' '),
      receipt.ticketName,
      receipt.section,
      '2030年4月1日〜2030年4月30日',
      '人数 1名',
      '購入日 2030年4月1日',
      '発行日 2030年4月1日',
      receipt.issuer.name,
    ]) {
      expect(pages[0]).toContain(part);
    }
  },
);
