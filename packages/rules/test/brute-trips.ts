import type { Trip } from '@railticket/contract';
import {
  brutePrice,
  bruteRoutes,
  lengthOf,
  stationsOf,
  type Hop,
} from './brute-force';
import { addDays } from '../src/calendar/date.util';
import { TODAY, sold, type World, type WorldTicket } from './trip-world';

// The rules of trips word for word, link by link, sharing no code with the real ones.

const KINDS = ['oneway', 'express'] as const;
type Kind = (typeof KINDS)[number];

interface BruteLeg {
  day: string;
  hops: Hop[];
  /** By kind and link. */
  needed: Record<Kind, boolean[]>;
  /** Every plain ticket along the leg that can be sold. */
  onSale: { kind: Kind; from: number; to: number; yen: number }[];
}

const upTo = (count: number) => Array.from({ length: count }, (_, n) => n);

function pathsOf({ pack }: World, originId: string, destId: string) {
  const routes = bruteRoutes(pack, originId, destId);
  return typeof routes === 'string' ? [] : routes.map(ways => ways[0]!);
}

function priceOf(world: World, hops: Hop[], kind: Kind) {
  const ids = stationsOf(hops);
  const ends = [ids[0]!, ids.at(-1)!] as const;
  const rank = pathsOf(world, ...ends).findIndex(
    path => stationsOf(path).join() === ids.join(),
  );
  const pair = world.pack.pairFares.find(
    one =>
      one.kind === kind &&
      [one.originId, one.destId].sort().join() === [...ends].sort().join(),
  );
  const yen = brutePrice(world.pack, hops, kind);
  if (rank < 0 || yen === 'noExpressService') {
    return undefined;
  }
  return rank === 0 && pair ? pair.adultYen : Number(yen) || undefined;
}

function legOf(
  world: World,
  hops: Hop[],
  day: string,
  express: boolean,
): BruteLeg {
  const onSale = KINDS.flatMap(kind =>
    upTo(hops.length + 1).flatMap(to =>
      upTo(to).flatMap(from => {
        const yen = priceOf(world, hops.slice(from, to), kind);
        return yen ? [{ kind, from, to, yen }] : [];
      }),
    ),
  );
  const km = ({ from, to }: (typeof onSale)[number]) =>
    lengthOf(hops.slice(from, to), 'kmTenths');
  const [longest] = onSale
    .filter(({ kind }) => express && kind === 'express')
    .sort((a, b) => km(b) - km(a));
  const byExpress = (link: number) =>
    !!longest && link >= longest.from && link < longest.to;
  const needed = {
    oneway: hops.map(() => true),
    express: upTo(hops.length).map(byExpress),
  };
  return { day, hops, needed, onSale };
}

/** Undefined where the plain tickets cannot be sold. `path` is the way out's stations. */
export function bruteLegs(world: World, trip: Trip, path: string[]) {
  const out = pathsOf(world, path[0]!, path.at(-1)!).find(
    hops => stationsOf(hops).join() === path.join(),
  )!;
  const back = out
    .map(({ line, from, to }) => ({ line, from: to, to: from }))
    .reverse();
  const legs = [legOf(world, out, trip.validFrom, trip.express)];
  if (trip.returnOn) {
    const { needed } = legs[0]!;
    legs.push({
      ...legOf(world, back, trip.returnOn, trip.express),
      needed: { ...needed, express: [...needed.express].reverse() },
    });
  }
  const served = !trip.express || legs[0]!.needed.express.includes(true);
  return served && priceOf(world, out, 'oneway') ? legs : undefined;
}

const runsAlong = (path: string[], { from, to }: Hop) =>
  path.some((id, at) => id === from.stationId && path[at + 1] === to.stationId);

const isBundle = ({ selection, item }: WorldTicket) =>
  selection.kind === 'discount' && item.section !== null;

/** By kind and link. */
function coverOf(world: World, trip: Trip, leg: BruteLeg, ticket: WorldTicket) {
  const { selection, item, path, stampedOn } = ticket;
  const { kind } = selection;
  const none = leg.hops.map(() => false);
  const along = (ids: string[]) => leg.hops.map(hop => runsAlong(ids, hop));
  const onBoard = kind === 'oneway' && trip.express && stampedOn === leg.day;
  const spent = stampedOn !== null && !onBoard && item.section !== null;
  if (spent || leg.day < ticket.validFrom || leg.day > ticket.validTo) {
    return { oneway: none, express: none };
  }
  if (kind === 'oneway' || kind === 'express') {
    return { oneway: none, express: none, [kind]: along(path) };
  }
  if (kind !== 'discount') {
    const against = along([...path].reverse());
    return {
      oneway: along(path).map((on, link) => on || against[link]!),
      express: none,
    };
  }
  if (item.section) {
    const size = (links: boolean[]) => links.filter(Boolean).length;
    const [ride = none] = pathsOf(
      world,
      item.section.origin.id,
      item.section.dest.id,
    )
      .flatMap(hops => [
        along(stationsOf(hops)),
        along(stationsOf(hops).reverse()),
      ])
      .sort((a, b) => size(b) - size(a));
    return { oneway: ride, express: ride };
  }
  const product = world.pack.discounts.find(
    ({ id }) => id === selection.productId,
  )!;
  const inArea = (id: string) =>
    ['all', world.pack.stations.find(one => one.id === id)!.areaId].includes(
      product.areaIds[0]!,
    );
  const valid = leg.hops.map(
    ({ line, from, to }) =>
      (line.operator === 'main' || product.partnerYen !== null) &&
      inArea(from.stationId) &&
      inArea(to.stationId),
  );
  return product.express
    ? { oneway: valid, express: valid }
    : {
        oneway: valid.map((on, link) => on && !leg.needed.express[link]),
        express: none,
      };
}

/** For each traveller and kind: the links that the tickets leave them without. */
function gapsOf(
  world: World,
  trip: Trip,
  leg: BruteLeg,
  tickets: WorldTicket[],
) {
  const covers = tickets.map(ticket => coverOf(world, trip, leg, ticket));
  return [false, true].flatMap(child => {
    const countIn = ({
      travellers,
      childCount,
    }: Trip | WorldTicket['selection']) =>
      child ? childCount : travellers - childCount;
    const coveredOn = (kind: Kind, link: number) => {
      const valid = tickets.filter(
        (ticket, index) =>
          covers[index]![kind][link] && countIn(ticket.selection) > 0,
      );
      const shared = valid.filter(({ item }) => !item.personal);
      const holder = shared.length < valid.length ? 1 : 0;
      return shared.reduce(
        (sum, { selection }) => sum + countIn(selection),
        holder,
      );
    };
    return upTo(countIn(trip)).flatMap(turn =>
      KINDS.map(kind => ({
        child,
        kind,
        links: upTo(leg.hops.length).filter(
          link => leg.needed[kind][link] && coveredOn(kind, link) <= turn,
        ),
      })),
    );
  });
}

/** Every way to give each bundle to one leg; the other tickets count for all. */
const sharings = (legs: BruteLeg[], tickets: WorldTicket[]) =>
  tickets.reduce(
    (ways, ticket) =>
      ways.flatMap(way =>
        isBundle(ticket)
          ? legs.map((_, taker) =>
              way.map((own, leg) => (leg === taker ? [...own, ticket] : own)),
            )
          : [way.map(own => [...own, ticket])],
      ),
    [legs.map((): WorldTicket[] => [])],
  );

export const coversAll = (
  world: World,
  trip: Trip,
  legs: BruteLeg[],
  tickets: WorldTicket[],
) =>
  sharings(legs, tickets).some(way =>
    legs.every((leg, index) =>
      gapsOf(world, trip, leg, way[index]!).every(
        ({ links }) => links.length === 0,
      ),
    ),
  );

/** Each uncovered stretch gets the cheapest single ticket that contains it. */
function restYen(
  world: World,
  trip: Trip,
  leg: BruteLeg,
  tickets: WorldTicket[],
) {
  let sum = 0;
  for (const { child, kind, links } of gapsOf(world, trip, leg, tickets)) {
    for (const first of links.filter(link => !links.includes(link - 1))) {
      const last = links.find(
        link => link >= first && !links.includes(link + 1),
      )!;
      const yen = Math.min(
        ...leg.onSale
          .filter(
            one => one.kind === kind && one.from <= first && one.to > last,
          )
          .map(one => one.yen),
      );
      sum += child ? Math.floor(yen / 20) * 10 : yen;
    }
  }
  return sum;
}

/** The least that any option within the rules costs. */
export function bruteCheapest(world: World, trip: Trip, legs: BruteLeg[]) {
  const { travellers, childCount } = trip;
  const products = world.pack.discounts.flatMap(({ id, adultYen, childYen }) =>
    upTo(7).flatMap(later => {
      const validFrom = addDays(TODAY, later);
      const party = { travellers, childCount };
      const ticket = sold(
        world.network,
        { kind: 'discount', productId: id, validFrom, ...party },
        world.birthDate,
      );
      const yen =
        (travellers - childCount) * adultYen + childCount * (childYen ?? 0);
      return ticket ? [{ ticket, yen }] : [];
    }),
  );
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
  const plainYen = sum(legs.map(leg => restYen(world, trip, leg, [])));
  const totals = sharings(legs, world.held).flatMap(way => {
    const rest = (index: number, ...bought: WorldTicket[]) =>
      restYen(world, trip, legs[index]!, [...way[index]!, ...bought]);
    const oneToALeg = legs.map((_, index) =>
      Math.min(
        rest(index),
        ...products.map(({ ticket, yen }) => yen + rest(index, ticket)),
      ),
    );
    const oneForBoth = products
      .filter(({ ticket }) => !isBundle(ticket))
      .map(
        ({ ticket, yen }) =>
          yen + sum(legs.map((_, index) => rest(index, ticket))),
      );
    return [sum(oneToALeg), ...oneForBoth];
  });
  return Math.min(plainYen, ...totals);
}
