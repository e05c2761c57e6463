import { readFile } from 'node:fs/promises';
import { getReceipt } from '@railticket/contract';
import { extractText } from 'unpdf';
import { press } from './steps/locators';
import {
  MORNING,
  formatYen,
  openDetail,
  openMyTickets,
} from './steps/ticket.steps';
import { buyTicket, expect } from './support';
import { restartable } from './support/restartable';

restartable(
  'the receipt PDF for 髙﨑 𠮷子 reads back whole',
  async ({ page, t, language, service, openApp }) => {
    const { server } = service;
    await server.setClock(MORNING);
    const rider = await server.signUp({
      nameKanji: '髙﨑 𠮷子',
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
      `${t('ticket.receipt.registration')} T1234567890123`,
      number.match(/.{4}/g)!.join(' '),
      ...worded[language],
    ]) {
      expect(text).toContain(part);
    }
  },
);
