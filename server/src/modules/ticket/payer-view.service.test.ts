import {
  createQuote,
  getReceipt,
  getTicket,
  listTickets,
  stampTicket,
  unlink,
} from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  selectionFor,
} from '../../../test/support/buy-ticket';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

describeOnDatabases('what a payer sees', kind => {
  const server = serverForSuite(kind);

  async function linkedPair() {
    const [payer, rider] = [await server.signUp(), await server.signUp()];
    const link = await server.link(payer, rider);
    return { payer, rider, link, ownerUserId: rider.user.id };
  }

  it('does not change when the rider boards, before or after unlinking', async () => {
    const { payer, rider, link, ownerUserId } = await linkedPair();
    const params = { id: (await buyTicket(payer, { ownerUserId })).id };
    const readAll = async () => [
      await payer.call(getTicket, { params }),
      await payer.call(listTickets),
      { ...(await payer.call(getReceipt, { params })), issuedAt: '' },
    ];
    const before = await readAll();
    expect((await rider.call(stampTicket, { params })).usedAt).not.toBeNull();
    expect(await readAll()).toEqual(before);
    await rider.call(unlink, { params: link });
    expect(await readAll()).toEqual(before);
  });

  it('names no pass that the rider bought alone', async () => {
    const { payer, rider, ownerUserId } = await linkedPair();
    const own = await buyTicket(rider, { ...WORK_PASS, termMonths: 1 });
    const body = { ...(await selectionFor(payer, WORK_PASS)), ownerUserId };
    const quote = await payer.call(createQuote, { body });
    expect(JSON.stringify(quote)).not.toContain(own.validTo);

    await server.setClock(`${own.validTo}T09:00:00+09:00`);
    const validFrom = addDays(own.validTo, 1);
    const gift = await buyTicket(payer, {
      ...WORK_PASS,
      validFrom,
      ownerUserId,
    });
    expect(gift.continuesTicketId).toBeNull();
    expect(await rider.call(getTicket, { params: gift })).toMatchObject({
      continuesTicketId: own.id,
    });
  });
});
