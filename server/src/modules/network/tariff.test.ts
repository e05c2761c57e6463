import {
  NETWORK_VERSION_HEADER,
  createQuote,
  createTicket,
  getHealth,
  getNetwork,
  getTicket,
  listDepartures,
  listDiscounts,
  listRoutes,
  searchStations,
  setMyStations,
} from '@railticket/contract';
import { sharesOf } from '@railticket/rules/network';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  orderBody,
  orderTicket,
  payByCard,
  selectionFor,
} from '../../../test/support/buy-ticket';
import { editedPack, type Edit } from '../../../test/support/pack-copy';
import {
  SHORT_LINE,
  discountsWith,
  pairFares,
  settingsWith,
} from '../../../test/support/pack-edits';
import { startTestServer } from '../../../test/support/test-server';

const EVE = '2030-03-31T23:58:00+09:00';
const MIDNIGHT = '2030-04-01T00:00:00+09:00';
const OVER_BOTH = { from: '甲', to: '丙', validFrom: '2030-04-02' };

async function railwayWith(edits: Record<string, Edit>) {
  const network = editedPack({ ...SHORT_LINE, ...edits });
  const server = await startTestServer({ network });
  onTestFinished(server.close);
  await server.setClock(EVE);
  return { server, rider: await server.signUp() };
}

describe('a revision', () => {
  it('keeps the price of an order made before midnight, and refuses that price after it', async () => {
    const { server, rider } = await railwayWith({
      'revisions/2030-04-01/pair_fares.csv': pairFares('c,a,oneway,500,300'),
    });
    const early = await orderTicket(rider, OVER_BOTH);
    const body = await orderBody(rider, OVER_BOTH);
    await server.setClock(MIDNIGHT);

    await payByCard(rider, early);
    expect(await rider.call(getTicket, { params: early })).toMatchObject({
      status: 'active',
      priceYen: 400,
    });
    expect(await rider.refusal(createTicket, { body })).toMatchObject({
      code: 'priceChanged',
      details: { priceYen: 500 },
    });
  });

  it('opens a station, for tickets and for My station', async () => {
    const withRow =
      (file: string, row: string): Edit =>
      text =>
        `${SHORT_LINE[file]!(text)}\n${row}`;
    const { server, rider } = await railwayWith({
      'revisions/2030-04-01/stations.csv': withRow(
        'stations.csv',
        'd,丁,てい,D,,main,kagawa,34,134,true',
      ),
      'revisions/2030-04-01/line_stops.csv': withRow(
        'line_stops.csv',
        'own,d,6,,',
      ),
    });
    const body = { stationIds: ['d'] };
    expect((await rider.refusal(setMyStations, { body })).code).toBe(
      'notFound',
    );
    await server.setClock(MIDNIGHT);

    const ticket = await orderTicket(rider, { from: '乙', to: '丁' });
    expect(ticket.priceYen).toBe(190);
    expect(await rider.call(setMyStations, { body })).toMatchObject(body);
    const day = await rider.call(listDepartures, {
      params: { id: 'd' },
      query: {},
    });
    expect(day.departures).not.toEqual([]);
  });

  it('changes the settings, the stations and the version on every reply', async () => {
    const support = {
      phone: '０８７－０００－００００',
      termsUrl: 'https://example.jp/terms',
    };
    const { server, rider } = await railwayWith({
      'revisions/2030-04-01/network.json': settingsWith({ support }),
      'revisions/2030-04-01/stations.csv': text =>
        SHORT_LINE['stations.csv']!(text).replace('甲', '新甲'),
    });
    async function look() {
      const replies = [
        await rider.attempt(getHealth),
        await rider.attempt(getTicket, { params: { id: 'none' } }),
      ];
      const { stations } = await rider.call(searchStations, { query: {} });
      return {
        ...(await rider.call(getNetwork)),
        first: stations[0]?.name,
        versions: replies.map(({ headers }) => headers[NETWORK_VERSION_HEADER]),
      };
    }
    const before = await look();
    await server.setClock(MIDNIGHT);
    const after = await look();

    expect(before).toMatchObject({ first: '甲', nextRevisionOn: '2030-04-01' });
    expect(before.support).toEqual({});
    expect(after).toMatchObject({
      first: '新甲',
      nextRevisionOn: null,
      support: { ...support, phone: '087-000-0000' },
    });
    const [old, current] = [before.versions[0], after.versions[0]];
    expect([...before.versions, ...after.versions]).toEqual([
      old,
      old,
      current,
      current,
    ]);
    expect(current).not.toBe(old);
  });
});

it('does not advertise a pass that has no prices, and sells passes as far ahead as set', async () => {
  const { rider } = await railwayWith({
    'pass_fares.csv': text => text.replace(/^commuterPlus.*$/gm, ''),
    'network.json': settingsWith({ passAdvanceDays: 1 }),
  });
  expect((await rider.call(getNetwork)).passKinds).toEqual(['commuter']);
  const body = await selectionFor(rider, {
    ...OVER_BOTH,
    kind: 'commuter',
    purpose: 'work',
    termMonths: 1,
  });
  expect(await rider.refusal(createQuote, { body })).toMatchObject({
    code: 'dateOutOfRange',
    details: { lastDate: '2030-04-01' },
  });
});

it('says whether it sells any express or discount ticket', async () => {
  const { server, rider } = await railwayWith({
    'express_charges.csv': text => text.split('\n')[0]!,
    'revisions/2030-04-01/pair_fares.csv': pairFares('a,b,express,300,'),
    'revisions/2030-04-01/discount_tickets.csv': discountsWith({}),
  });
  const sells = (any: boolean) => ({ sellsExpress: any, sellsDiscounts: any });
  expect(await rider.call(getNetwork)).toMatchObject(sells(false));
  await server.setClock(MIDNIGHT);
  expect(await rider.call(getNetwork)).toMatchObject(sells(true));
});

it('names the company that lines.csv gives a partner line', async () => {
  const named = (name: string) => ({ name, nameEn: name });
  const operators = {
    main: named('本'),
    hill: named('山'),
    coast: named('海'),
  };
  const { rider } = await railwayWith({
    'network.json': settingsWith({ operators }),
    'lines.csv': () =>
      'id,name,name_en,operator,fare_table,company\nown,本線,,main,main,\nother,海線,,partner,gomen-nahari,coast',
  });
  const body = await selectionFor(rider, OVER_BOTH);
  const { breakdown } = await rider.call(createQuote, { body });
  expect(breakdown.parts.map(part => part.operatorName.name)).toEqual([
    '本',
    '海',
  ]);
  const { routes } = await rider.call(listRoutes, {
    query: { originId: 'c', destId: 'a' },
  });
  expect(routes[0]?.legs.map(leg => leg.operatorName.name)).toEqual([
    '海',
    '本',
  ]);
  expect((await rider.call(getNetwork)).operators).toMatchObject(operators);
});

describe('discount products', () => {
  const ticketFor = (productId: string, validFrom = '2030-04-06') =>
    ({
      kind: 'discount',
      productId,
      validFrom,
      travellers: 2,
      childCount: 1,
    }) as const;

  it('are listed while they can be bought, with their closed days', async () => {
    const { server, rider } = await railwayWith({
      'discount_tickets.csv': discountsWith(
        { sale_to: '2030/3/31' },
        { sale_from: '2030/4/1', blackout: '2030/4/3' },
        { travel_to: '2022/12/31' },
      ),
    });
    const listed = async () =>
      (await rider.call(listDiscounts, { query: {} })).products;
    expect(await listed()).toMatchObject([{ id: 'p0', closedDays: [] }]);
    await server.setClock(MIDNIGHT);
    expect(await listed()).toMatchObject([
      {
        id: 'p1',
        closedDays: [
          { date: '2030-04-03', refusal: { code: 'notValidThatDay' } },
        ],
      },
    ]);
    expect(
      (await rider.refusal(createQuote, { body: ticketFor('p0') })).code,
    ).toBe('notOnSale');
  });

  it('keep their conditions when sold, and give partners the stated share', async () => {
    const { server, rider } = await railwayWith({
      'discount_tickets.csv': discountsWith(
        { days_of_use: 'holidays', partner_yen: 550 },
        { partner_yen: 550, child_yen: 100 },
      ),
    });
    expect(
      (await rider.call(createQuote, { body: ticketFor('p0') })).item,
    ).toMatchObject({
      daysOfUse: 'holidays',
      partnerLines: [{ id: 'other' }],
    });
    const tariff = server.modules.network.on('2030-03-31');
    const yenOf = (productId: string, priceYen: number) =>
      sharesOf(tariff, ticketFor(productId), priceYen).map(({ yen }) => yen);
    expect(yenOf('p0', 3000)).toEqual([2180, 820]);
    expect(yenOf('p1', 2100)).toEqual([1450, 650]);
  });
});

it('logs the doubts of its pack', async () => {
  const { server } = await railwayWith({
    'revisions/2030-04-01/fares.csv': text =>
      text.replace('main,3,190', 'main,3,1900'),
  });
  await vi.waitFor(() =>
    expect(server.logged.filter(line => line.includes('A doubt'))).toEqual([
      expect.stringContaining('"row":3,"cause":"adult_yen falls with distance'),
      expect.stringContaining('the one-way fare changes for 2 sections'),
    ]),
  );
});
