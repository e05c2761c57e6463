import {
  createQuote,
  listRenewals,
  refundTicket,
  unlink,
} from '@railticket/contract';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { WORK_PASS, buyTicket } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { editedPack } from '../../../test/support/pack-copy';
import { serverForSuite } from '../../../test/support/server';
import { startTestServer } from '../../../test/support/test-server';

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
    for (const day of ['2030-03-20', '2030-04-02']) {
      await onDay(day);
      expect(await renewalsOf(rider)).toMatchObject([
        { pass: { id: first.id } },
      ]);
    }
  });

  it('do not come back for an ended pass once the next is refunded', async () => {
    await buyTicket(rider, WORK_PASS);
    await onDay('2030-04-05');
    const { id } = await buyTicket(rider, WORK_PASS);
    await rider.call(refundTicket, { params: { id } });
    expect(await renewalsOf(rider)).toEqual([]);
  });

  it.each([
    ['2030-04-19', '2030-04-18', { refusal: { code: 'passOverlaps' } }],
    ['2030-05-01', '2030-04-30', { quote: { validTo: '2030-04-30' } }],
  ])(
    'offer the days missing before a pass from %s',
    async (validFrom, lastDate, offer) => {
      const { id } = await buyTicket(rider, WORK_PASS);
      await onDay('2030-04-01');
      const next = await buyTicket(rider, { ...WORK_PASS, validFrom });
      expect(await renewalsOf(rider)).toMatchObject([
        {
          pass: { id },
          gap: { firstDate: '2030-04-01', lastDate, nextTicketId: next.id },
          ...offer,
        },
        { pass: { id: next.id } },
      ]);
    },
  );

  it('tell a payer nothing of a later pass that the holder bought alone', async () => {
    const holder = await server.signUp();
    await server.link(rider, holder);
    await buyTicket(rider, { ...WORK_PASS, ownerUserId: holder.user.id });
    await onDay('2030-03-20');
    const before = await renewalsOf(rider);
    await buyTicket(holder, { ...WORK_PASS, validFrom: '2030-04-10' });
    expect(await renewalsOf(rider)).toEqual(before);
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
      {
        refusal: { code: 'holderNotChild' },
        asksSchoolLevel: true,
        suggestedLevel: 'junior',
      },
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

it('tells of a price that is about to rise, until it has', async () => {
  const server = await startTestServer({
    network: editedPack({
      'revisions/2030-03-25/pass_fares.csv': rows =>
        rows.replace(/\d{4,}/g, '$&0'),
    }),
  });
  onTestFinished(server.close);
  await server.setClock('2030-01-01T00:00+09:00');
  const rider = await server.signUp();
  const { priceYen } = await buyTicket(rider, WORK_PASS);
  const pupil = await server.signUp({ birthDate: '2017-06-01' });
  const { selection } = await buyTicket(pupil, {
    ...WORK_PASS,
    purpose: 'junior',
    childCount: 1,
  });
  await server.setClock('2030-03-24T23:59+09:00');
  const atNextSchool = await pupil.call(createQuote, {
    body: { ...selection, validFrom: '2030-04-01', childCount: 0 },
  });
  expect(await renewalsOf(pupil)).toMatchObject([
    { priceRise: { fromYen: atNextSchool.priceYen } },
  ]);
  expect(await renewalsOf(rider)).toMatchObject([
    {
      quote: { priceYen },
      priceRise: { on: '2030-03-25', fromYen: priceYen, toYen: 10 * priceYen },
    },
  ]);
  await server.setClock('2030-03-25T00:00+09:00');
  const [risen] = await renewalsOf(rider);
  expect(risen?.quote?.priceYen).toBe(10 * priceYen);
  expect(risen).not.toHaveProperty('priceRise');
});
