import { randomUUID } from 'node:crypto';
import { getTicket, refundTicket, stampTicket } from '@railticket/contract';
import { beforeEach, expect, it, vi } from 'vitest';
import { buyTicket, byId, orderTicket } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { chargesAt } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import type { Alongside, StaffRefund } from './staff-refund.service';

describeOnDatabases('a refund by staff', kind => {
  const server = serverForSuite(kind);
  let rider: Rider;
  let ticket: { id: string };
  const charges = () => chargesAt(`${server.url}/test-provider`, ticket);
  const read = () => rider.call(getTicket, byId(ticket));
  const refund = (wanted: Partial<StaffRefund>, alongside?: Alongside) =>
    server.modules.orders.staffRefund(
      {
        key: randomUUID(),
        ticketId: ticket.id,
        yen: 1410,
        feeYen: 0,
        note: 'The train did not run',
        staffId: 'clerk',
        endsTicket: true,
        ...wanted,
      },
      alongside,
    );
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
    ticket = await buyTicket(rider);
  });

  it('returns a stamped and ended ticket once for one key', async () => {
    await rider.call(stampTicket, byId(ticket));
    await server.setClock('2030-05-01T08:00+09:00');
    const [key, audit] = [randomUUID(), vi.fn()];
    await Promise.all([1, 2, 3].map(() => refund({ key }, audit)));
    expect(audit).toHaveBeenCalledTimes(1);
    expect(await charges()).toEqual([[1410, 1410]]);
    expect(await read()).toMatchObject({
      status: 'refunded',
      refund: { reason: 'staff', state: 'returned', yen: 1410 },
    });
  });

  it('pays one of two clerks who settle the same complaint at once', async () => {
    const apology = { yen: 300, endsTicket: false, seenLeftYen: 1410 };
    await Promise.allSettled([refund(apology), refund(apology)]);
    expect(await charges()).toEqual([[1410, 300]]);
  });

  it('moves nothing if the work beside it fails', async () => {
    const audit = () => Promise.reject(new Error('no audit'));
    await expect(refund({}, audit)).rejects.toThrow('no audit');
    expect(await read()).toMatchObject({ status: 'active' });
    expect(await charges()).toEqual([[1410, 0]]);
  });

  it('is taken off what the rider gets later, and can hand the fee back', async () => {
    await refund({ yen: 400, endsTicket: false });
    expect(await read()).toMatchObject({
      status: 'active',
      refund: { yen: 400 },
    });
    expect(await rider.call(refundTicket, byId(ticket))).toMatchObject({
      earlierYen: 400,
      returnedYen: 790,
    });
    await expect(refund({ yen: 221 })).rejects.toMatchObject({
      code: 'priceChanged',
      details: { priceYen: 220 },
    });
    expect(await refund({ yen: 220 })).toMatchObject({ feeYen: -220 });
    expect(await read()).toMatchObject({ refund: { yen: 1410, feeYen: 0 } });
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it("never returns more than the price in a race with the rider's own", async () => {
    await Promise.allSettled([
      refund({}),
      rider.call(refundTicket, byId(ticket)),
      refund({}),
    ]);
    const { refund: told } = await read();
    expect([1190, 1410]).toContain(told!.yen);
    expect(await charges()).toEqual([[1410, told!.yen]]);
  });

  it('refuses an unpaid ticket, and a sum that is not whole yen', async () => {
    const ticketId = (await orderTicket(rider)).id;
    await expect(refund({ ticketId })).rejects.toThrow('notRefundable');
    for (const yen of [-1, 0.5, NaN]) {
      await expect(refund({ yen })).rejects.toThrow('invalidRequest');
    }
  });

  it('undoes a stamp for good, even if the phone sends it again', async () => {
    const { usedAt } = await rider.call(stampTicket, byId(ticket));
    await server.modules.orders.undoStamp(server.context.db, ticket.id);
    await rider.call(stampTicket, {
      ...byId(ticket),
      body: { usedAt: usedAt! },
    });
    expect(await read()).toMatchObject({ usedAt: null });
    expect((await rider.call(stampTicket, byId(ticket))).usedAt).not.toBeNull();
  });
});
