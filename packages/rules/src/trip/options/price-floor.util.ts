import { known } from '../../network/lookup.util';
import type { Network } from '../../network/network.type';
import type { Band } from '../../network/pack.type';
import { fareTenths, operatingTenths } from '../../network/routing/span.util';
import type { Course, PlainKind } from './course.util';
import type { Stretch } from './stretch.util';

const floorsOf = new WeakMap<Band<number>[], Band<number>[]>();

/** The bands with no price above a later one's, since a pack's prices may fall with distance. */
function risingBands(bands: Band<number>[]) {
  let rising = floorsOf.get(bands);
  if (!rising) {
    let least = Infinity;
    rising = [...bands]
      .reverse()
      .map(band => ({ ...band, price: (least = Math.min(least, band.price)) }))
      .reverse();
    floorsOf.set(bands, rising);
  }
  return rising;
}

/**
 * The least that distance bands can charge one adult for a stretch, or for any that
 * contains it. It costs a subtraction for each fare table, where a sale needs a route search.
 */
export function priceFloor(
  { fareTables }: Network,
  { links }: Course,
  kind: PlainKind,
) {
  const measure = kind === 'oneway' ? fareTenths : operatingTenths;
  const tables = [...new Set(links.map(({ from }) => from.line.fareTable))];
  const meters = tables.map(table => {
    const totals = [0];
    for (const link of links) {
      const counts = link.from.line.fareTable === table;
      totals.push(known(totals.at(-1)) + (counts ? measure(link) : 0));
    }
    return { totals, bands: risingBands(known(fareTables.get(table))[kind]) };
  });
  return ({ from, to }: Stretch) => {
    let yen = 0;
    for (const { totals, bands } of meters) {
      const tenths = totals[to]! - totals[from]!;
      if (tenths > 0) {
        yen += bands.find(band => tenths <= band.upToTenths)?.price ?? Infinity;
      }
    }
    return yen;
  };
}
