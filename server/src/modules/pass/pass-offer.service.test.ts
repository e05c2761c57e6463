import { createQuote, getPassOffers, type Ticket } from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  selectionFor,
  type Order,
} from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { serverForSuite } from '../../../test/support/server';

const TODAY = '2030-02-01';
const server = serverForSuite('sqlite');
let payer: Rider;

beforeEach(async () => {
  await server.setClock(`${TODAY}T00:00+09:00`);
  payer = await server.signUp();
});

async function linkedRider(birthDate?: string) {
  const rider = await server.signUp(birthDate ? { birthDate } : {});
  await server.link(payer, rider);
  return rider;
}

const bodyFor = async (holder: Rider, order: Order = {}, old?: Ticket) => ({
  body: {
    ...(await selectionFor(holder, { ...WORK_PASS, ...order })),
    ownerUserId: holder.user.id,
    replacesTicketId: old?.id,
  },
});

async function offersFor(holder: Rider, asker = payer, old?: Ticket) {
  const { body } = await bodyFor(holder, {}, old);
  const { offers, ...rest } = await asker.call(getPassOffers, {
    query: {
      routeId: 'routeId' in body ? body.routeId : '',
      validFrom: body.validFrom,
      ownerUserId: holder.user.id,
      replacesTicketId: old?.id,
    },
  });
  return { ...rest, options: offers[0]!.options };
}

it('prices a linked child as a child, and refuses them an adult’s pass', async () => {
  const child = await linkedRider('2021-06-01');
  const { traveller, options } = await offersFor(child);
  const { priceYen } = await payer.call(
    createQuote,
    await bodyFor(child, { childCount: 1 }),
  );
  expect(traveller).toBe('child');
  expect(new Set(options.map(({ purpose }) => purpose))).toEqual(
    new Set(['work', 'junior']),
  );
  expect(options).toContainEqual(
    expect.objectContaining({ purpose: 'work', termMonths: 3, priceYen }),
  );
  for (const purpose of ['work', 'high'] as const) {
    expect(
      await payer.refusal(createQuote, await bodyFor(child, { purpose })),
    ).toMatchObject({ code: 'holderIsChild' });
  }
});

it('tells of leaving school and of the student ID, term by term', async () => {
  const pupil = await linkedRider('2014-06-01');
  const { options } = await offersFor(pupil);
  expect(
    options.filter(({ purpose }) => purpose === 'junior').map(o => o.school),
  ).toEqual([
    undefined,
    { leavesSchoolOn: '2030-03-31' },
    { leavesSchoolOn: '2030-03-31', studentIdFrom: '2030-05-01' },
  ]);
  expect(
    await payer.call(createQuote, await bodyFor(payer, { purpose: 'junior' })),
  ).toMatchObject({ school: { studentIdFrom: TODAY } });
});

it('tells a payer only of the passes that they paid for', async () => {
  const [alone, gifted] = [await linkedRider(), await linkedRider()];
  const before = await offersFor(alone);
  await buyTicket(alone, WORK_PASS);
  await buyTicket(payer, { ...WORK_PASS, ownerUserId: gifted.user.id });
  const overlapOf = async (holder: Rider, asker: Rider) =>
    (await asker.call(createQuote, await bodyFor(holder))).overlappingPass;
  const held = { validFrom: TODAY, validTo: '2030-04-30' };

  expect(await overlapOf(alone, payer)).toBeUndefined();
  expect(await offersFor(alone)).toEqual(before);
  expect(await overlapOf(alone, alone)).toEqual(held);
  expect(await overlapOf(gifted, payer)).toEqual(held);
  expect((await offersFor(gifted)).options[0]?.overlappingPass).toEqual(held);
});

it('quotes a change with what the old pass returns, to its holder alone', async () => {
  const holder = await linkedRider();
  const ownerUserId = holder.user.id;
  const old = await buyTicket(payer, { ...WORK_PASS, ownerUserId });
  const month = await payer.call(
    createQuote,
    await bodyFor(holder, { termMonths: 1 }),
  );
  await server.setClock('2030-02-20T12:00+09:00');
  const change = await bodyFor(holder, { purpose: 'university' }, old);
  const replaces = {
    ticketId: old.id,
    priceYen: old.priceYen,
    used: { unit: 'months', count: 1, eachYen: month.priceYen },
    feeYen: 220,
    returnedYen: old.priceYen - month.priceYen - 220,
    paidByOther: true,
  };

  const quote = await holder.call(createQuote, change);
  expect(quote.replaces).toEqual(replaces);
  expect(quote).not.toHaveProperty('overlappingPass');
  expect((await offersFor(holder, holder, old)).replaces).toEqual(replaces);
  expect((await payer.refusal(createQuote, change)).code).toBe('notRefundable');
  const later = { to: '後免', validFrom: '2030-02-21' };
  expect(
    await holder.refusal(createQuote, await bodyFor(holder, later, old)),
  ).toMatchObject({ code: 'dateOutOfRange' });
});

it('needs a holder or a kind of traveller, and a link to the holder', async () => {
  const stranger = await server.signUp();
  const { routeId } = (await buyTicket(stranger)) as { routeId: string };
  const codeFor = async (ownerUserId?: string) =>
    (
      await payer.refusal(getPassOffers, {
        query: { routeId, validFrom: TODAY, ownerUserId },
      })
    ).code;
  expect(await codeFor()).toBe('invalidRequest');
  expect(await codeFor(stranger.user.id)).toBe('linkRequired');
});
