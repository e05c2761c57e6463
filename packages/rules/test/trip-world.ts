import type { Selection, Trip } from '@railticket/contract';
import fc from 'fast-check';
import { sketchPack, type LineSketch } from './sketch-pack';
import { addDays } from '../src/calendar/date.util';
import {
  buildNetwork,
  findRoutes,
  quoteSelection,
  type HeldTicket,
  type Network,
  type Pack,
  type PackDiscount,
} from '../src/network';
import { isRefusal } from '../src/refusal.util';

/** A Thursday, with no public holiday in the week that follows. */
export const TODAY = '2030-06-06';
const AREAS = ['all', 'east', 'west'];

const place = fc.nat(30);
const day = fc.constantFrom(0, 0, 1, 1, 2, 3).map(n => addDays(TODAY, n));
const party = fc.constantFrom(
  ...[
    [1, 0],
    [1, 0],
    [1, 0],
    [1, 1],
    [2, 0],
    [2, 1],
    [3, 1],
    [4, 2],
  ].map(([travellers, childCount]) => ({
    travellers: travellers!,
    childCount: childCount!,
  })),
);
const stop = fc.record({
  tenths: fc.constantFrom(8, 10, 15, 25),
  extra: fc.constantFrom(0, 0, 2),
  express: fc.constantFrom('stop', 'stop', 'stop', 'pass', 'pass', null),
});
const stops = (minLength: number, maxLength: number) =>
  fc.array(stop, { minLength, maxLength, size: 'max' });
type Stops = typeof stop extends fc.Arbitrary<infer One> ? One[] : never;

const product = fc.record({
  ends: fc.option(fc.tuple(place, place), { freq: 2 }),
  area: fc.constantFrom(...AREAS),
  days: fc.constantFrom(1, 1, 2, 3),
  express: fc.boolean(),
  maxAge: fc.constantFrom(null, null, null, 25),
  adultYen: fc.integer({ min: 15, max: 150 }).map(tens => tens * 10),
  hasChild: fc.constantFrom(true, true, false),
  partnerYen: fc.constantFrom(null, 50),
  daysOfUse: fc.constantFrom('all', 'all', 'holidays', 'weekdays'),
  buyDaysAhead: fc.constantFrom(0, 0, 0, 1),
});

const holding = fc.record({
  kind: fc.constantFrom('oneway', 'oneway', 'express', 'commuter', 'discount'),
  ends: fc.tuple(place, place),
  pick: place,
  day,
  party,
  stamped: fc.constantFrom(false, false, false, true),
  listsStations: fc.boolean(),
});

const draws = fc.record({
  trunk: stops(5, 9),
  tail: stops(0, 3),
  tailTable: fc.constantFrom('partner', 'partnerHills', 'rural'),
  loop: stops(0, 2),
  loopEnds: fc.tuple(place, place),
  loopTable: fc.constantFrom('main', 'partner'),
  bar: fc.tuple(place, place),
  unsold: fc.option(place, { freq: 2 }),
  border: place,
  maxDetourPercent: fc.constantFrom(10, 50, 300),
  maxRoutes: fc.constantFrom(1, 2, 2),
  fallingBand: fc.option(fc.nat(5), { freq: 2 }),
  pairs: fc.array(
    fc.record({
      ends: fc.tuple(place, place),
      kind: fc.constantFrom('oneway', 'express'),
      adultYen: fc.integer({ min: 10, max: 90 }).map(tens => tens * 10),
    }),
    { maxLength: 4 },
  ),
  products: fc.array(product, { maxLength: 4, size: 'max' }),
  held: fc.array(holding, { maxLength: 7, size: 'max' }),
  birthDate: fc.constantFrom('1980-01-01', '2010-01-01', '2022-01-01'),
  trips: fc.array(
    fc.record({
      ends: fc.tuple(place, place),
      pick: place,
      day,
      party,
      away: fc.constantFrom(undefined, 0, 1, 2),
      express: fc.boolean(),
    }),
    { minLength: 6, maxLength: 6 },
  ),
});
type Draws = typeof draws extends fc.Arbitrary<infer All> ? All : never;

const nth = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length]!;

const lineOver = (ids: string[], some: Stops, table?: LineSketch['table']) => ({
  table,
  start: ids[0]!,
  links: ids.slice(1).map((to, index) => {
    const { tenths, extra } = nth(some, index);
    return { to, tenths, fareTenths: tenths + extra };
  }),
  express: ids.map((_, index) => nth(some, index).express),
});

/** A trunk, a line on from its end, and a loop beside it. */
function linesOf({ trunk, tail, tailTable, loop, loopEnds, loopTable }: Draws) {
  const idsOf = (some: Stops, letter: string) =>
    some.map((_, index) => `${letter}${index}`);
  const trunkIds = idsOf(trunk, 'm');
  const [start, end] = loopEnds.map(index => nth(trunkIds, index));
  return [
    lineOver(trunkIds, trunk),
    ...(tail.length > 0
      ? [lineOver([trunkIds.at(-1)!, ...idsOf(tail, 't')], tail, tailTable)]
      : []),
    ...(loop.length > 0 && start !== end
      ? [lineOver([start!, ...idsOf(loop, 'l'), end!], loop, loopTable)]
      : []),
  ];
}

function packOf(drawn: Draws): Pack {
  const { maxDetourPercent, maxRoutes, unsold, fallingBand } = drawn;
  const pack = sketchPack({
    lines: linesOf(drawn),
    barredRoutes: [drawn.bar.map(at => `m${at % 16}`)],
    unsold: unsold === null ? [] : [`m${unsold % 12}`],
    settings: { maxDetourPercent, maxRoutes, oneDayLimitTenths: 40 },
  });
  const sectionOf = (ends: [number, number]) => {
    const [originId, destId] = ends.map(end => nth(pack.stations, end).id);
    return { originId: originId!, destId: destId! };
  };
  const main = pack.fareTables.get('main')!;
  const oneway = main.oneway.map((band, index) =>
    index === fallingBand ? { ...band, price: 120 } : band,
  );
  const pairs = drawn.pairs.map(({ ends, ...pair }) => ({
    ...sectionOf(ends),
    ...pair,
    partnerYen: 0,
  }));
  const pairKey = ({ originId, destId }: (typeof pairs)[number]) =>
    [originId, destId].sort().join();
  return {
    ...pack,
    stations: pack.stations.map((station, index) => ({
      ...station,
      areaId: index <= drawn.border % 8 ? 'east' : 'west',
    })),
    areas: AREAS.map(id => ({ id, name: id, nameEn: id })),
    fareTables: new Map([...pack.fareTables, ['main', { ...main, oneway }]]),
    pairFares: [...new Map(pairs.map(pair => [pairKey(pair), pair])).values()],
    discounts: drawn.products.map((one, index): PackDiscount => ({
      id: `product${index}`,
      name: `product${index}`,
      nameEn: `product${index}`,
      areaIds: [one.area],
      days: one.days,
      express: one.express || one.ends !== null,
      traveller: 'general',
      minAge: null,
      maxAge: one.maxAge,
      section: one.ends && sectionOf(one.ends),
      adultYen: one.adultYen,
      childYen: one.hasChild ? one.adultYen / 2 : null,
      partnerYen: one.ends ? null : one.partnerYen,
      calendar: {
        saleFrom: null,
        saleTo: null,
        buyDaysAhead: one.buyDaysAhead,
        travelFrom: null,
        travelTo: null,
        daysOfUse: one.daysOfUse,
        blackout: [],
      },
    })),
  };
}

function routeIdOf(network: Network, ends: [number, number], pick: number) {
  const [origin, dest] = ends.map(end => nth(network.stations, end));
  const routes = findRoutes(network, origin!, dest!);
  return isRefusal(routes) ? undefined : nth(routes, pick).id;
}

/** A held ticket, with the stations of its route whether or not its item lists them. */
export type WorldTicket = HeldTicket & { path: string[] };

export function sold(
  network: Network,
  selection: Selection,
  holderBirthDate: string,
): WorldTicket | undefined {
  const quote = quoteSelection(network, selection, {
    today: TODAY,
    holderBirthDate,
  });
  return isRefusal(quote)
    ? undefined
    : {
        ...quote,
        id: '',
        selection,
        stampedOn: null,
        path: quote.item.stationIds ?? [],
      };
}

function heldOf(network: Network, { held, birthDate }: Draws) {
  return held.flatMap((one, index): WorldTicket[] => {
    const isPass = one.kind === 'commuter';
    const own = { travellers: 1, childCount: birthDate > '2020' ? 1 : 0 };
    const selection = {
      kind: one.kind,
      routeId: routeIdOf(network, one.ends, one.pick) ?? '',
      productId: `product${one.pick % 3}`,
      validFrom: one.day,
      termMonths: 1,
      purpose: 'work',
      ...(isPass ? own : one.party),
    } as Selection;
    const ticket = sold(network, selection, birthDate);
    if (!ticket) {
      return [];
    }
    const stationIds = one.listsStations ? ticket.item.stationIds : undefined;
    const stampedOn = one.stamped && !isPass ? one.day : null;
    return [
      {
        ...ticket,
        id: `held${index}`,
        stampedOn,
        item: { ...ticket.item, stationIds },
      },
    ];
  });
}

/** A small railway, a rider with some tickets, and trips that they might ask about. */
export const worlds = draws.map(drawn => {
  const pack = packOf(drawn);
  const network = buildNetwork(pack);
  const trips = drawn.trips.flatMap((one): Trip[] => {
    const routeId = routeIdOf(network, one.ends, one.pick);
    const returnOn =
      one.away === undefined ? undefined : addDays(one.day, one.away);
    return routeId
      ? [
          {
            routeId,
            validFrom: one.day,
            returnOn,
            express: one.express,
            ...one.party,
          },
        ]
      : [];
  });
  const world = {
    pack,
    network,
    held: heldOf(network, drawn),
    birthDate: drawn.birthDate,
    trips,
  };
  return Object.assign(world, {
    [fc.toStringMethod]: () => JSON.stringify(drawn),
  });
});
export type World = typeof worlds extends fc.Arbitrary<infer One> ? One : never;
