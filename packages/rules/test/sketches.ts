import fc from 'fast-check';
import { TABLE_NAMES, type LineSketch } from './sketch-pack';

// Few stations and few lengths, so that parallel links, circles, ties and islands are common.
export const sketches = fc.integer({ min: 4, max: 16 }).chain(size => {
  const id = fc.nat(size - 1).map(number => `s${number}`);
  const link = fc.record({
    to: id,
    tenths: fc.constantFrom(10, 10, 10, 11, 20),
    extra: fc.constantFrom(0, 0, 0, 1),
  });
  const line = fc
    .record({
      table: fc.constantFrom(...TABLE_NAMES),
      start: id,
      links: fc.array(link, { minLength: 1, maxLength: 5 }),
      express: fc.array(fc.constantFrom('stop', 'stop', 'pass', null), {
        minLength: 6,
        maxLength: 6,
      }),
    })
    .map(({ links, ...rest }): LineSketch => ({
      ...rest,
      links: links
        .filter(({ to }, i) => to !== (links[i - 1]?.to ?? rest.start))
        .map(({ to, tenths, extra }) => ({
          to,
          tenths,
          fareTenths: tenths + extra,
        })),
    }))
    .filter(({ links }) => links.length > 0);
  return fc.record({
    lines: fc.array(line, { minLength: 2, maxLength: 7 }),
    barredRoutes: fc.array(fc.array(id, { minLength: 1, maxLength: 4 }), {
      maxLength: 4,
    }),
    unsold: fc.array(id, { maxLength: 1 }),
    settings: fc.record({
      maxDetourPercent: fc.constantFrom(0, 10, 25, 100, 400),
      maxRoutes: fc.constantFrom(1, 2, 4, 12),
    }),
  });
});
