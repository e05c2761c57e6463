import fc from 'fast-check';
import { expect, it } from 'vitest';
import { evenLine, sketchPack } from '../../../test/sketch-pack';
import { buildNetwork } from '../../network/build-network.util';
import { findRouteById, findRoutes } from '../../network/routing/section.util';
import { isRefusal, orRefuse } from '../../refusal.util';
import { coursesOf, routeIdOver } from './course.util';
import { createTrack } from './track.util';
import { UnsoldStretches } from './unsold-stretches.util';

const IDS = [...'abcdefghijklmn'];

/** By place among the ids: a line, a loop whose sides are equally long, and another line. */
const LINES = [
  [0, 1, 2, 3, 4],
  [4, 5, 6, 9],
  [4, 7, 8, 9],
  [9, 10, 11, 12, 13],
];

function endToEnd(ids: string[]) {
  const lines = LINES.map(line => evenLine(line.map(place => ids[place]!)));
  const network = buildNetwork(
    sketchPack({ lines, settings: { maxRoutes: 1 } }),
  );
  const stationAt = (place: number) => network.stationById.get(ids.at(place)!)!;
  const [route] = orRefuse(findRoutes(network, stationAt(0), stationAt(-1)));
  const track = createTrack(network, findRouteById);
  const [course] = orRefuse(
    coursesOf(track, {
      routeId: route!.id,
      validFrom: '2030-06-07',
      express: false,
      travellers: 1,
      childCount: 0,
    }),
  );
  return { track, course: course! };
}

it('a stretch that loses a tie spares searches, and rules out no allowed route', () => {
  let spared = 0;
  fc.assert(
    fc.property(fc.shuffledSubarray(IDS, { minLength: IDS.length }), ids => {
      const { track, course } = endToEnd(ids);
      const unsold = new UnsoldStretches(track, course);
      for (let to = 1; to <= course.links.length; to += 1) {
        for (let from = to - 1; from >= 0; from -= 1) {
          const routeId = routeIdOver(course, { from, to });
          const refused = isRefusal(findRouteById(track.network, routeId));
          if (unsold.includes({ from, to })) {
            expect(refused, routeId).toBe(true);
            spared += 1;
          } else if (refused) {
            unsold.add({ from, to });
          }
        }
      }
    }),
    { seed: 20270106, numRuns: 100 },
  );
  expect(spared).toBeGreaterThan(50);
});
