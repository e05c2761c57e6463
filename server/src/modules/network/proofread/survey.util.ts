import { isRefusal } from '@railticket/rules';
import {
  findRoutes,
  type AllowedRoute,
  type Network,
} from '@railticket/rules/network';
import { PASS_COLUMNS } from '../pack/row.schema';
import { KINDS, pricesOn, type Kind, type Section } from './section.util';

/** Every section of up to 632 stations. Beyond that, an even sample is taken. */
const MAX_SECTIONS = 200_000;
const SAMPLED_SECTIONS = 20_000;

export interface Move {
  section: Section;
  /** Its place in `PASS_COLUMNS`, for a pass. */
  column: number;
  fromYen: number;
  toYen: number;
}

/** What the sections show for one kind of product in one edition. */
export interface Tally {
  unpriced: number;
  shortestUnpriced?: AllowedRoute;
  changed: number;
  /** Of those changed: the ones that had no price before, or have none now. */
  gainedOrLost: number;
  rise?: Move;
  fall?: Move;
}

/** How many pairs of stations each surveyed one stands for. */
function strideFor(stationCount: number) {
  const pairs = (stationCount * (stationCount - 1)) / 2;
  return pairs > MAX_SECTIONS ? Math.ceil(pairs / SAMPLED_SECTIONS) : 1;
}

const sameRouting = (one: Network, other?: Network) =>
  one.junctionGraph === other?.junctionGraph &&
  one.settings.maxRoutes === other.settings.maxRoutes &&
  one.settings.maxDetourPercent === other.settings.maxDetourPercent;

function routesBetween(network: Network, originId: string, destId: string) {
  const origin = network.stationById.get(originId);
  const dest = network.stationById.get(destId);
  const found = origin && dest ? findRoutes(network, origin, dest) : [];
  return isRefusal(found) ? [] : found;
}

const ONE_COLUMN = PASS_COLUMNS.slice(0, 1);

function countUnpriced(
  tally: Tally,
  network: Network,
  among: AllowedRoute[],
  kind: Kind,
) {
  const unpriced = among.find(route => {
    const prices = pricesOn(network, { route, among }, kind, ONE_COLUMN);
    return isRefusal(prices) && prices.code === 'noPrice';
  });
  if (unpriced) {
    tally.unpriced += 1;
    if (unpriced.kmTenths < (tally.shortestUnpriced?.kmTenths ?? Infinity)) {
      tally.shortestUnpriced = unpriced;
    }
  }
}

const sizeOf = (move?: Move) => (move ? move.toYen - move.fromYen : 0);

function countChange(
  tally: Tally,
  among: AllowedRoute[],
  [before, after]: [number[], number[]],
) {
  let changed = before.length !== after.length;
  tally.gainedOrLost += Number(changed);
  after.forEach((toYen, column) => {
    const fromYen = before[column] ?? toYen;
    if (toYen !== fromYen) {
      changed = true;
      const { origin, dest } = among[0]!;
      const move: Move = { section: [origin, dest], column, fromYen, toYen };
      tally.rise = sizeOf(move) > sizeOf(tally.rise) ? move : tally.rise;
      tally.fall = sizeOf(move) < sizeOf(tally.fall) ? move : tally.fall;
    }
  });
  tally.changed += Number(changed);
}

function firstRoutePrices(network: Network, among: AllowedRoute[], kind: Kind) {
  const [route] = among;
  const prices = route ? pricesOn(network, { route, among }, kind) : [];
  return isRefusal(prices) ? [] : prices;
}

/** Prices the sections in every edition. Yields between sections, to let a server breathe. */
export function* surveySections(editions: Network[]) {
  const tallies = editions.map(() =>
    KINDS.map((): Tally => ({ unpriced: 0, changed: 0, gainedOrLost: 0 })),
  );

  function surveyOne(originId: string, destId: string) {
    let among: AllowedRoute[] = [];
    const lastPrices: number[][] = [];
    editions.forEach((network, edition) => {
      if (!sameRouting(network, editions[edition - 1])) {
        among = routesBetween(network, originId, destId);
      }
      KINDS.forEach((kind, place) => {
        const tally = tallies[edition]![place]!;
        countUnpriced(tally, network, among, kind);
        if (editions.length > 1) {
          const prices = firstRoutePrices(network, among, kind);
          countChange(tally, among, [lastPrices[place] ?? prices, prices]);
          lastPrices[place] = prices;
        }
      });
    });
  }

  const ids = [
    ...new Set(editions.flatMap(({ stations }) => stations.map(s => s.id))),
  ];
  const stride = strideFor(ids.length);
  let skip = 0;
  for (const [place, originId] of ids.entries()) {
    let other = place + 1 + skip;
    for (; other < ids.length; other += stride) {
      surveyOne(originId, ids[other]!);
      yield;
    }
    skip = other - ids.length;
  }
  return { tallies, stride };
}
