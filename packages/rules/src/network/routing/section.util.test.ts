import type { Refusal } from '@railticket/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  brutePrice,
  bruteRoutes,
  lengthOf,
  stationsOf,
} from '../../../test/brute-force';
import { HARD_CASES, near } from '../../../test/hard-packs';
import {
  evenLine,
  sketchPack,
  type LineSketch,
  type Sketch,
} from '../../../test/sketch-pack';
import { sketches } from '../../../test/sketches';
import { isRefusal, orRefuse } from '../../refusal.util';
import { buildNetwork } from '../build-network.util';
import type { AllowedRoute, Network } from '../network.type';
import type { Pack } from '../pack.type';
import {
  expressFare,
  onewayFare,
  passFare,
  type Fare,
} from '../pricing/fare.util';
import { describeRoutes } from './describe-route.util';
import { blockedFrom, findRouteById, findRoutes } from './section.util';
import { linksOf, stationsBetween } from './span.util';

const RUNS = { seed: 20270106, numRuns: 150 };

function forEverySection(
  check: (
    pack: Pack,
    network: Network,
    originId: string,
    destId: string,
  ) => void,
) {
  fc.assert(
    fc.property(sketches, sketch => {
      const pack = sketchPack(sketch);
      const network = buildNetwork(pack);
      for (const origin of pack.stations) {
        for (const dest of pack.stations) {
          check(pack, network, origin.id, dest.id);
        }
      }
    }),
    RUNS,
  );
}

const routesOf = (network: Network, originId: string, destId: string) =>
  findRoutes(
    network,
    network.stationById.get(originId)!,
    network.stationById.get(destId)!,
  );

const viaIds = (route: AllowedRoute) =>
  stationsBetween(route.spans).map(station => station.id);

const yenOf = (fare: Fare | Refusal) =>
  isRefusal(fare) ? fare.code : fare.adultYen;

const pricesOf = (network: Network, among: AllowedRoute[]) =>
  among.map(route =>
    [
      onewayFare(network, { route, among }),
      expressFare(network, { route, among }),
      passFare(network, route, {
        kind: 'commuter',
        purpose: 'high',
        termMonths: 3,
      }),
    ].map(yenOf),
  );

describe('on generated networks', { timeout: 90_000 }, () => {
  it('finds the routes, prices and refusals of a brute-force search', () => {
    const outcomes = new Set<string>();
    forEverySection((pack, network, originId, destId) => {
      const expected = bruteRoutes(pack, originId, destId);
      const found = routesOf(network, originId, destId);
      if (typeof expected === 'string') {
        outcomes.add(expected);
        expect(isRefusal(found) && found.code).toBe(expected);
        return;
      }
      const routes = orRefuse(found);
      const prices = pricesOf(network, routes);
      expect(routes.map(viaIds)).toEqual(
        expected.map(([way]) => stationsOf(way!).slice(1, -1)),
      );
      routes.forEach((route, place) => {
        const ridden = linksOf(route.spans).map(
          ({ from, to }) => `${from.line.id} ${from.kmTenths} ${to.kmTenths}`,
        );
        const way = expected[place]!.find(hops =>
          hops.every(
            ({ line, from, to }, i) =>
              ridden[i] === `${line.id} ${from.kmTenths} ${to.kmTenths}`,
          ),
        )!;
        expect([route.kmTenths, ...prices[place]!]).toEqual([
          lengthOf(way, 'kmTenths'),
          brutePrice(pack, way, 'oneway'),
          brutePrice(pack, way, 'express'),
          brutePrice(pack, way, 'commuter'),
        ]);
        outcomes.add(`${Math.min(place, 4)}`);
      });
    });
    // Five refusals, and routes from the first to the fifth and beyond.
    expect(outcomes.size).toBe(10);
  });

  it('gives the same routes, landmarks and prices both ways, each under its own id', () => {
    forEverySection((_, network, originId, destId) => {
      const out = routesOf(network, originId, destId);
      if (isRefusal(out) || originId > destId) {
        return;
      }
      const back = orRefuse(routesOf(network, destId, originId));
      const landmarks = (routes: AllowedRoute[]) =>
        describeRoutes(network, routes).map(({ via }) =>
          via.map(({ id }) => id).sort(),
        );
      expect(back.map(route => viaIds(route).reverse())).toEqual(
        out.map(viaIds),
      );
      expect(pricesOf(network, back)).toEqual(pricesOf(network, out));
      expect(landmarks(back)).toEqual(landmarks(out));
      expect(landmarks(out).map(ids => ids.length > 0)).toEqual(
        out.map(route => out.length > 1 && viaIds(route).length > 0),
      );
      expect(
        out.map(({ id }) => viaIds(orRefuse(findRouteById(network, id)).route)),
      ).toEqual(out.map(viaIds));
    });
  });

  it('greys out exactly the stations that a section would be refused for', () => {
    fc.assert(
      fc.property(sketches, sketch => {
        const network = buildNetwork(sketchPack(sketch));
        for (const origin of network.stations) {
          expect(network.stations.map(blockedFrom(network, origin))).toEqual(
            network.stations
              .map(dest => findRoutes(network, origin, dest))
              .map(found => (isRefusal(found) ? found.code : undefined)),
          );
        }
      }),
      RUNS,
    );
  });
});

describe('a route', () => {
  const sectionOf = (sketch: Sketch, originId = 'a', destId = 'z') =>
    routesOf(buildNetwork(sketchPack(sketch)), originId, destId);

  it('keeps its id when lines and distances change but its stations do not', () => {
    const idOn = (lines: LineSketch[]) => orRefuse(sectionOf({ lines }))[0]?.id;
    const id = idOn([evenLine(['a', 'b', 'c', 'z'])]);
    expect(id).toMatchInlineSnapshot(`"a~z~xbtsr"`);
    expect(
      idOn([evenLine(['z', 'c', 'b'], 30), evenLine(['y', 'a', 'b'])]),
    ).toBe(id);
    expect(idOn([evenLine(['a', 'c', 'b', 'z'])])).not.toBe(id);
  });

  it('takes the operator’s express track where equal lines share a link', () => {
    const lines = [
      evenLine(['a', 'm', 'z'], 10, 'partner'),
      { ...evenLine(['a', 'm', 'z']), express: [] },
      evenLine(['a', 'm', 'z']),
    ];
    const routes = orRefuse(sectionOf({ lines }));
    expect(
      routes.map(({ spans }) => spans.map(span => span.from.line.id)),
    ).toEqual([['line2', 'line2']]);
  });

  it('is measured against the shortest path even when that one is barred', () => {
    const withDetour = (tenths: number) =>
      sectionOf({
        lines: [
          evenLine(['a', 'm', 'z'], 100),
          evenLine(['a', 'n', 'z'], tenths),
        ],
        barredRoutes: [['m']],
      });
    expect(orRefuse(withDetour(125)).map(viaIds)).toEqual([['n']]);
    expect(withDetour(126)).toEqual({ code: 'noAllowedRoute' });
  });
});

describe('on networks with too many paths to list', () => {
  const answerTo = (name: keyof typeof HARD_CASES) => {
    const { ends, ...sketch } = HARD_CASES[name];
    return routesOf(buildNetwork(sketchPack(sketch)), ...ends);
  };

  it.each([
    ['barredTrunk', 'noAllowedRoute'],
    ['partnerLoops', 'partnerOnlySection'],
    ['partnerGrid', 'partnerOnlySection'],
    ['entangledBars', 'unavailable'],
  ] as const)('%s is refused as %s', (name, code) => {
    expect(answerTo(name)).toEqual({ code });
  });

  it.each([
    ['tiedGrid', [580, 580, 580, 580]],
    ['deadEndGrid', [10_000]],
    ['barredNeighbours', [2100, 2100, 2100, 2100]],
  ] as const)('%s has routes of %j tenths', (name, tenths) => {
    expect(orRefuse(answerTo(name)).map(route => route.kmTenths)).toEqual(
      tenths,
    );
  });

  it('keeps every one of a hundred bars', () => {
    for (const ids of orRefuse(answerTo('barredNeighbours')).map(viaIds)) {
      for (let loop = 0; loop < 99; loop += 1) {
        expect(ids.includes(near(loop)) && ids.includes(near(loop + 1))).toBe(
          false,
        );
      }
    }
  });
});
