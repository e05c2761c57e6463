import {
  createQuote,
  listRenewals,
  refundTicket,
  unlink,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import { WORK_PASS, buyTicket } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

const renewalsOf = async (rider: Rider) =>
  (await rider.call(listRenewals)).renewals;

describeOnDatabases('renewals', kind => {
  const server = serverForSuite(kind);
  const onDay = (date: string) => server.setClock(`${date}T00:00+09:00`);
  let rider: Rider;
  beforeEach(async () => {
    await onDay('2030-01-01');
    rider = await server.signUp();
  });

  it('go on sale 30 days ahead, and stay for 30 days after the end', async () => {
    await buyTicket(rider);
    const { id, priceYen } = await buyTicket(rider, WORK_PASS);
    await onDay('2030-03-01');
    const early = await renewalsOf(rider);
    expect(early).toMatchObject([{ pass: { id }, opensOn: '2030-03-02' }]);
    expect(early[0]).not.toHaveProperty('quote');
    await onDay('2030-03-02');
    expect(await renewalsOf(rider)).toMatchObject([
      { quote: { priceYen, validFrom: '2030-04-01', validTo: '2030-06-30' } },
    ]);
    await onDay('2030-04-30');
    expect(await renewalsOf(rider)).toMatchObject([
      { pass: { status: 'expired' }, selection: { validFrom: '2030-04-30' } },
    ]);
    await onDay('2030-05-01');
    expect(await renewalsOf(rider)).toEqual([]);
  });

  it('pass on to the successor, and come back when it is refunded', async () => {
    const first = await buyTicket(rider, WORK_PASS);
    await onDay('2030-03-20');
    const next = await buyTicket(rider, {
      ...WORK_PASS,
      validFrom: '2030-04-01',
    });
    expect(await renewalsOf(rider)).toMatchObject([{ pass: { id: next.id } }]);
    await rider.call(refundTicket, { params: { id: next.id } });
    expect(await renewalsOf(rider)).toMatchObject([{ pass: { id: first.id } }]);
  });

  it('say when the holder is no longer a child', async () => {
    const child = await server.signUp({ birthDate: '2017-06-01' });
    await server.link(rider, child);
    await buyTicket(rider, {
      ...WORK_PASS,
      purpose: 'junior',
      childCount: 1,
      ownerUserId: child.user.id,
    });
    await onDay('2030-03-20');
    expect(await renewalsOf(rider)).toMatchObject([
      { refusal: { code: 'holderNotChild' }, asksSchoolLevel: true },
    ]);
  });

  it.each(['unlinks', 'renews it themselves'])(
    'leave the payer once the holder %s',
    async act => {
      const holder = await server.signUp();
      const { id } = await server.link(rider, holder);
      await buyTicket(rider, { ...WORK_PASS, ownerUserId: holder.user.id });
      await onDay('2030-03-20');
      expect(await renewalsOf(rider)).toHaveLength(1);
      await (act === 'unlinks'
        ? holder.call(unlink, { params: { id } })
        : buyTicket(holder, { ...WORK_PASS, validFrom: '2030-04-01' }));
      expect(await renewalsOf(rider)).toEqual([]);
      expect(await renewalsOf(holder)).toHaveLength(1);
    },
  );

  it('are not mistaken for an overlap, which a quote warns of', async () => {
    const { selection } = await buyTicket(rider, WORK_PASS);
    await onDay('2030-03-20');
    const overlapFrom = async (validFrom: string) =>
      (
        await rider.call(createQuote, {
          body: { ...selection, validFrom, ownerUserId: rider.user.id },
        })
      ).overlappingPass;
    expect(await overlapFrom('2030-03-31')).toEqual({
      validFrom: '2030-01-01',
      validTo: '2030-03-31',
    });
    expect(await overlapFrom('2030-04-01')).toBeUndefined();
  });
});
