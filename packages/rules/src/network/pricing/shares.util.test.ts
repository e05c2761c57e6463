import type { Selection } from '@railticket/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { evenLine, sketchPack } from '../../../test/sketch-pack';
import { sketches } from '../../../test/sketches';
import { isRefusal, orRefuse } from '../../refusal.util';
import { buildEditions, buildNetwork } from '../build-network.util';
import { comingRise, editionOn } from '../edition.util';
import type { Network } from '../network.type';
import type { Pack, PairFare } from '../pack.type';
import { findRoutes } from '../routing/section.util';
import { quoteSelection } from './quote.util';
import { scaleShares, sharesOf } from './shares.util';

const TODAY = '2030-04-01';
const ALONE = { validFrom: TODAY, travellers: 1, childCount: 0 };

function routeIds(network: Network, originId: string, destId: string) {
  const found = findRoutes(
    network,
    network.stationById.get(originId)!,
    network.stationById.get(destId)!,
  );
  return isRefusal(found) ? [] : found.map(({ id }) => id);
}

function sell(network: Network, selection: Selection) {
  const quote = quoteSelection(network, selection, { today: TODAY });
  return isRefusal(quote)
    ? undefined
    : { ...quote, shares: sharesOf(network, selection, quote.priceYen) };
}

const revision = fc.record({
  pairs: fc.array(
    fc.record({
      ends: fc.tuple(fc.nat(), fc.nat()),
      kind: fc.constantFrom('oneway', 'express'),
      adultYen: fc.integer({ min: 1, max: 3000 }),
      partnerPercent: fc.nat(100),
    }),
    { maxLength: 12, size: 'max' },
  ),
  /** Every company's km then count toward one total. */
  oneFareTable: fc.boolean(),
});

const revisedPacks = fc
  .tuple(sketches, fc.array(revision, { minLength: 1, maxLength: 3 }))
  .map(([sketch, revisions]) => {
    const base = sketchPack(sketch);
    const idAt = (n: number) => base.stations[n % base.stations.length]!.id;
    return revisions.map(({ pairs, oneFareTable }, place): Pack => ({
      ...base,
      firstDay: place === 0 ? null : `2030-0${place}-15`,
      lines: oneFareTable
        ? base.lines.map(line => ({ ...line, fareTable: 'main' }))
        : base.lines,
      pairFares: pairs.map(({ ends, kind, adultYen, partnerPercent }) => ({
        originId: idAt(ends[0]),
        destId: idAt(ends[1]),
        kind,
        adultYen,
        partnerYen: Math.floor((adultYen * partnerPercent) / 100),
      })),
    }));
  });

const choices = fc.oneof(
  fc
    .record({
      kind: fc.constantFrom('oneway', 'express'),
      travellers: fc.integer({ min: 1, max: 6 }),
      childCount: fc.nat(6),
    })
    .filter(party => party.childCount <= party.travellers),
  fc.record({
    kind: fc.constantFrom('commuter', 'commuterPlus'),
    purpose: fc.constantFrom('work', 'junior'),
    termMonths: fc.constantFrom(1, 3, 6),
    travellers: fc.constant(1),
    childCount: fc.nat(1),
  }),
);

const PURCHASE_DAYS = [
  ['2030-01-14', 0],
  ['2030-01-15', 1],
  ['2030-02-14', 1],
  ['2030-02-15', 2],
] as const;

it('on generated revisions and pair fares, shares add up to the price and are the same both ways', () => {
  const met = { pairFares: 0, severalPartners: 0 };
  const purchase = fc.constantFrom(...PURCHASE_DAYS);
  fc.assert(
    fc.property(
      revisedPacks,
      purchase,
      choices,
      (packs, [day, nth], choice) => {
        const network = editionOn(buildEditions(packs), day);
        const pack = packs[nth] ?? packs.at(-1)!;
        const byBands = buildNetwork({ ...pack, pairFares: [] });
        const on = (routeId: string) => ({ ...ALONE, ...choice, routeId });
        const ids = pack.stations.map(({ id }) => id);
        for (const [a, b] of ids.flatMap((one, place) =>
          ids.slice(0, place).map(other => [one, other] as const),
        )) {
          const pair = pack.pairFares
            .filter(({ kind }) => kind === choice.kind)
            .filter(
              fare =>
                [fare.originId, fare.destId].sort().join() ===
                [a, b].sort().join(),
            )
            .at(-1);
          const backIds = routeIds(network, b, a);
          routeIds(network, a, b).forEach((routeId, place) => {
            const out = sell(network, on(routeId));
            const back = sell(network, on(backIds[place]!));
            expect(back?.shares).toEqual(out?.shares);
            if (pair && place === 0 && out) {
              met.pairFares += 1;
              const partnersYen = out.breakdown.parts
                .filter(part => part.operator === 'partner')
                .reduce((sum, part) => sum + part.adultYen, 0);
              expect([out.breakdown.adultYen, partnersYen]).toEqual([
                pair.adultYen,
                pair.partnerYen,
              ]);
            } else {
              expect(out).toEqual(sell(byBands, on(routeId)));
            }
            if (out) {
              const yens = out.shares.map(({ yen }) => yen);
              met.severalPartners += Number(yens.length > 2);
              expect(yens.reduce((sum, yen) => sum + yen)).toBe(out.priceYen);
              expect(yens.every(yen => Number.isInteger(yen) && yen >= 0)).toBe(
                true,
              );
            }
          });
        }
      },
    ),
    { seed: 20270106, numRuns: 200 },
  );
  expect(met.pairFares).toBeGreaterThan(50);
  expect(met.severalPartners).toBeGreaterThan(50);
}, 60_000);

describe('over the operator and two partners', () => {
  const pack = sketchPack({
    lines: [
      evenLine(['a', 'b']),
      evenLine(['b', 'c'], 30, 'partner'),
      evenLine(['c', 'd'], 10, 'partnerHills'),
    ],
  });
  const withPair = (fare: Partial<PairFare>): Pack => ({
    ...pack,
    pairFares: [
      {
        originId: 'd',
        destId: 'a',
        kind: 'oneway',
        adultYen: 600,
        partnerYen: 410,
        ...fare,
      },
    ],
  });
  const [routeId = ''] = routeIds(buildNetwork(pack), 'a', 'd');
  const adult = { ...ALONE, kind: 'oneway', routeId } as const;
  const yenOf = (one: Pack, selection: Selection = adult) =>
    sell(buildNetwork(one), selection)?.shares.map(({ yen }) => yen);

  it('each part names its own company', () => {
    const { breakdown } = orRefuse(
      quoteSelection(buildNetwork(pack), adult, { today: TODAY }),
    );
    expect(
      breakdown.parts.map(part => [part.operatorName.nameEn, part.adultYen]),
    ).toEqual([
      ['Main Railway', 190],
      ['Partner Railway', 310],
      ['Hill Railway', 210],
    ]);
  });

  it('for a child, each partner gets half rounded down and the operator the rest', () => {
    expect(yenOf(pack, { ...adult, childCount: 1 })).toEqual([100, 150, 100]);
  });

  it('the partners divide a pair fare’s stated share by distance', () => {
    expect(yenOf(withPair({}))).toEqual([190, 308, 102]);
  });

  it('a price from another tariff is divided in proportion, and a lost route’s is the operator’s', () => {
    const network = buildNetwork(pack);
    expect(sharesOf(network, adult, 355).map(({ yen }) => yen)).toEqual([
      95, 155, 105,
    ]);
    expect(sharesOf(network, { ...adult, routeId: 'x~y~z' }, 500)).toEqual([
      { company: 'main', yen: 500 },
    ]);
  });

  it('a refund rounds partners down', () => {
    const shares = [
      { company: 'main', yen: 330 },
      { company: 'partner', yen: 1080 },
    ];
    expect(scaleShares(shares, 1000).map(({ yen }) => yen)).toEqual([235, 765]);
  });

  it.each([
    ['2030-03-20', { on: '2030-05-01', fromYen: 710, toYen: 800 }],
    ['2030-04-30', { on: '2030-05-01', fromYen: 600, toYen: 800 }],
    ['2030-05-01', undefined],
  ])('on %s, the coming rise is %j', (today, rise) => {
    const editions = buildEditions([
      pack,
      { ...withPair({}), firstDay: '2030-04-01' },
      { ...withPair({ adultYen: 800 }), firstDay: '2030-05-01' },
      { ...withPair({ adultYen: 900 }), firstDay: '2031-05-01' },
    ]);
    const selection = { ...adult, validFrom: '2030-05-01' };
    expect(comingRise(editions, selection, today)).toEqual(rise);
  });
});
