import {
  getReceipt,
  getTicket,
  previewRefund,
  refundTicket,
  termMonths,
} from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  PROCESS_ZONES,
  readExamples,
} from '../../packages/rules/test/examples';
import { WORK_PASS, buyTicket } from './support/buy-ticket';
import { describeOnDatabases } from './support/databases';
import { serverForSuite } from './support/server';

type Term = 'valid_from' | 'term_months';
const END_DATES = readExamples<Term | 'valid_to'>('pass_end_dates');
const REFUNDS = readExamples<
  Term | 'price_yen' | 'refund_date' | 'used_months' | 'returned_yen'
>('pass_refunds');

describeOnDatabases('passes', kind => {
  describe.each(PROCESS_ZONES)('with the server in %s', TZ => {
    beforeAll(() => void vi.stubEnv('TZ', TZ));
    afterAll(() => void vi.unstubAllEnvs());
    const server = serverForSuite(kind);

    const firstMoment = (date: string) =>
      server.setClock(`${date}T00:00+09:00`);
    const lastMoment = (date: string) => server.setClock(`${date}T23:59+09:00`);

    async function buyTheDayBefore(example: Record<Term, string>) {
      const day = addDays(example.valid_from, -1);
      await firstMoment(day);
      const rider = await server.signUp();
      const pass = await buyTicket(rider, {
        ...WORK_PASS,
        to: '佐川',
        validFrom: example.valid_from,
        termMonths: termMonths.parse(Number(example.term_months)),
      });
      const byId = { params: { id: pass.id } };
      expect(await rider.call(getReceipt, byId)).toMatchObject({
        purchaseDate: day,
      });
      return { rider, byId };
    }

    it("end at midnight in the railway's zone", async () => {
      for (const example of END_DATES) {
        const { rider, byId } = await buyTheDayBefore(example);
        const validTo = example.valid_to;
        await lastMoment(validTo);
        expect(await rider.call(getTicket, byId)).toMatchObject({
          validTo,
          status: 'active',
        });
        await firstMoment(addDays(validTo, 1));
        expect(await rider.call(getTicket, byId)).toMatchObject({
          status: 'expired',
        });
      }
    });

    it('return the same sum all day long', async () => {
      for (const example of REFUNDS) {
        const { rider, byId } = await buyTheDayBefore(example);
        const sum = {
          priceYen: Number(example.price_yen),
          usedMonths: Number(example.used_months),
          returnedYen: Number(example.returned_yen),
        };
        await firstMoment(example.refund_date);
        expect(await rider.call(previewRefund, byId)).toMatchObject(sum);
        await lastMoment(example.refund_date);
        expect(await rider.call(refundTicket, byId)).toMatchObject(sum);
      }
    });
  });
});
