import {
  listTripOptions,
  stampTicket,
  type TripOption,
} from '@railticket/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  payByCard,
  type Order,
} from '../../../test/support/buy-ticket';
import {
  optionsFor,
  orderOption,
  tripBody,
  type TripWish,
} from '../../../test/support/buy-trip';
import type { Rider } from '../../../test/support/client';
import { editedPack } from '../../../test/support/pack-copy';
import {
  startTestServer,
  type TestServer,
} from '../../../test/support/test-server';

/** A Monday. */
const TODAY = '2030-04-08';
const day = (later: number) => `2030-04-${String(8 + later).padStart(2, '0')}`;

async function startOn(settings?: Parameters<typeof startTestServer>[0]) {
  const started = await startTestServer(settings);
  await started.setClock(`${TODAY}T00:00:00Z`);
  return started;
}

let server: TestServer;
beforeAll(async () => {
  server = await startOn();
});
afterAll(() => server.close());

/** Each ticket as what, where and for how many adults and children. */
const ticketsOf = ({ selections, quotes }: TripOption) =>
  selections.map(({ travellers, childCount }, index) => {
    const { productId, item } = quotes[index]!;
    const ends = item.section?.bothWays ? undefined : item.section;
    const where = ends ? ` ${ends.origin.name}→${ends.dest.name}` : '';
    return `${productId}${where} ${travellers - childCount}+${childCount}`;
  });

async function holderOf(...held: Order[]) {
  const rider = await server.signUp();
  for (const order of held) {
    await buyTicket(rider, order);
  }
  return rider;
}

async function cheapest(rider: Rider, wish: TripWish) {
  const [first] = (await optionsFor(rider, wish)).options;
  return [first!.totalYen, ...ticketsOf(first!)];
}

const PASS = { ...WORK_PASS, from: '高松', to: '坂出' };
const TO_MARUGAME = { from: '高松', to: '丸亀' };
const TO_MATSUYAMA = { from: '高松', to: '松山', express: true };
const product = (productId: string): Order => ({ kind: 'discount', productId });

it('a family’s express round trip is cheapest as two bundles', async () => {
  const { options } = await optionsFor(await holderOf(), {
    ...TO_MATSUYAMA,
    travellers: 4,
    childCount: 2,
    returnOn: day(5),
  });
  expect(options[0]).toMatchObject({
    totalYen: 32_400,
    selections: [
      { validFrom: TODAY, expectedPriceYen: 16_200, forTrip: { leg: 'out' } },
      { validFrom: day(5), forTrip: { leg: 'back', dest: { name: '松山' } } },
    ],
  });
  const plain = options.filter(option => option.plain);
  expect(plain).toMatchObject([{ totalYen: 36_960 }]);
  expect(ticketsOf(plain[0]!)).toEqual([
    'oneway 高松→松山 2+2',
    'express 高松→松山 2+2',
    'oneway 松山→高松 2+2',
    'express 松山→高松 2+2',
  ]);
});

it.each<[string, Order[], TripWish, (string | number)[]]>([
  [
    'a pass leaves the rest',
    [PASS],
    TO_MARUGAME,
    [280, 'oneway 坂出→丸亀 1+0'],
  ],
  ['a pass covers either way', [PASS], { from: '国分', to: '高松' }, [0]],
  [
    'a pass is for one of the party',
    [PASS],
    { ...TO_MARUGAME, travellers: 3, childCount: 1 },
    [1220, 'oneway 高松→丸亀 1+1', 'oneway 坂出→丸亀 1+0'],
  ],
  [
    'an adult’s pass is not for a child',
    [PASS],
    { from: '高松', to: '国分', childCount: 1 },
    [160, 'oneway 高松→国分 0+1'],
  ],
  [
    'a pass holder needs only the express',
    [PASS],
    { from: '高松', to: '坂出', express: true },
    [450, 'express 高松→坂出 1+0'],
  ],
  ['a longer ticket covers', [{ from: '高松', to: '松山' }], TO_MARUGAME, [0]],
  [
    'a ticket covers its own direction only',
    [TO_MARUGAME],
    { ...TO_MARUGAME, returnOn: TODAY },
    [630, 'oneway 丸亀→高松 1+0'],
  ],
  [
    'what lies on the partner line grows onto operator track',
    [{ ...WORK_PASS, from: '高知', to: '後免' }],
    { from: '高知', to: '奈半利' },
    [1320, 'oneway 土佐大津→奈半利 1+0'],
  ],
  ['a day pass covers', [product('kagawa-1-local')], TO_MARUGAME, [0]],
  [
    'a day pass for local trains covers nothing on an express',
    [product('kagawa-1-local')],
    { from: '高松', to: '坂出', express: true },
    [980, 'oneway 高松→坂出 1+0', 'express 高松→坂出 1+0'],
  ],
  [
    'a bundle is for one leg',
    [product('takamatsu-matsuyama')],
    { ...TO_MATSUYAMA, returnOn: day(1) },
    [5400, 'takamatsu-matsuyama 1+0'],
  ],
  [
    'one unlimited ticket serves both legs',
    [],
    { from: '高松', to: '松山', returnOn: TODAY },
    [2400, 'all-1-local 1+0'],
  ],
  [
    'the express alone is sold without the fare',
    [],
    { ...TO_MATSUYAMA, fare: false },
    [2200, 'express 高松→松山 1+0'],
  ],
])('%s', async (_, held, wish, expected) => {
  expect(await cheapest(await holderOf(...held), wish)).toEqual(expected);
});

it('names a day pass that the express puts out of use', async () => {
  const rider = await holderOf(product('kagawa-1-local'));
  const namedFor = async (wish: TripWish) =>
    (await optionsFor(rider, wish)).notOnExpress;
  expect(await namedFor(TO_MATSUYAMA)).toMatchObject([
    { nameEn: 'Kagawa Pass 1 Day' },
  ]);
  expect(await namedFor(TO_MARUGAME)).toEqual([]);
  expect(await namedFor({ from: '高知', to: '須崎', express: true })).toEqual(
    [],
  );
});

it('an option’s selections are an order as they stand, and then cover the trip', async () => {
  const rider = await holderOf(PASS);
  const wish = {
    from: '高松',
    to: '奈半利',
    express: true,
    travellers: 2,
    returnOn: day(3),
  };
  const { options } = await optionsFor(rider, wish);
  const uncovered = options.find(({ key }) => key === 'uncovered')!;
  const first = await orderOption(rider, uncovered);
  expect(first.order.totalYen).toBe(uncovered.totalYen);
  expect(first.selection.forTrip).toMatchObject({
    leg: 'out',
    option: 'uncovered',
  });
  expect(await cheapest(rider, wish)).not.toEqual([0]);
  await payByCard(rider, first);
  expect(await cheapest(rider, wish)).toEqual([0]);
});

it('a stamped ticket covers only the fare of an express, on the day of its stamp', async () => {
  const rider = await holderOf();
  const { id } = await buyTicket(rider, { from: '高松', to: '松山' });
  await rider.call(stampTicket, { params: { id } });
  const heldFor = async (wish: Partial<TripWish>) =>
    (await optionsFor(rider, { ...TO_MATSUYAMA, ...wish })).held;

  expect(await heldFor({})).toMatchObject([{ ticketId: id, covers: 'fare' }]);
  expect(await heldFor({ express: false })).toEqual([]);
  expect(await heldFor({ validFrom: day(1) })).toEqual([]);
});

it('for a linked rider, their age counts, and only what the payer bought', async () => {
  const payer = await holderOf();
  const rider = await server.signUp({ birthDate: '2010-01-01' });
  const wish = { ...TO_MARUGAME, ownerUserId: rider.user.id };
  const body = await tripBody(payer, wish);
  expect((await payer.refusal(listTripOptions, { body })).code).toBe(
    'linkRequired',
  );

  await server.link(payer, rider);
  await buyTicket(rider, TO_MARUGAME);
  await buyTicket(payer, TO_MARUGAME);
  await buyTicket(payer, { ...PASS, ownerUserId: rider.user.id });
  const { options, held } = await optionsFor(payer, wish);
  expect(held).toHaveLength(1);
  expect(options[0]).toMatchObject({
    totalYen: 280,
    selections: [{ ownerUserId: rider.user.id }],
  });

  const keysFor = async (asked: TripWish) =>
    (await optionsFor(payer, asked)).options.map(({ key }) => key);
  const youth = 'discount:all-3-youth';
  expect(await keysFor(wish)).toContain(youth);
  expect(await keysFor({ ...wish, travellers: 2 })).not.toContain(youth);
  expect(await keysFor({ from: '高知', to: '須崎' })).not.toContain(youth);
});

it.each<[Partial<TripWish>, string]>([
  [{ validFrom: day(2), returnOn: day(1) }, 'dateOutOfRange'],
  [{ returnOn: '2030-06-01' }, 'dateOutOfRange'],
  [{ to: '香西', express: true }, 'noExpressService'],
  [{ routeId: 'takamatsu~marugame~0' }, 'routeNotAllowed'],
  [{ fare: false }, 'invalidRequest'],
  [{ childCount: 2 }, 'invalidRequest'],
])('%j is refused with %s', async (wish, code) => {
  const rider = await holderOf();
  const body = await tripBody(rider, { ...TO_MARUGAME, ...wish });
  expect((await rider.refusal(listTripOptions, { body })).code).toBe(code);
});

it('pair fares and discount calendars count', async () => {
  const edited = await startOn({
    network: editedPack({
      'pair_fares.csv': () =>
        'origin_id,dest_id,kind,adult_yen\nmarugame,kokubu,oneway,200\n',
      'discount_tickets.csv': () =>
        'id,name,name_en,area,days,express,traveller,min_age,max_age,origin_id,dest_id,adult_yen,child_yen,days_of_use\n' +
        'weekend,週末,Weekend,all,2,false,general,,,,,1000,,holidays\n',
    }),
  });
  onTestFinished(() => edited.close());
  const rider = await edited.signUp();
  await buyTicket(rider, PASS);
  expect(await cheapest(rider, TO_MARUGAME)).toEqual([
    200,
    'oneway 国分→丸亀 1+0',
  ]);

  const firstOn = async (validFrom: string) =>
    (await optionsFor(rider, { from: '高知', to: '窪川', validFrom }))
      .options[0];
  expect(await firstOn(day(4))).toMatchObject({ plain: true });
  expect(await firstOn(day(6))).toMatchObject({
    selections: [{ productId: 'weekend', validFrom: day(5) }],
  });
});
