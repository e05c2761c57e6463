import type {
  AllowedRoute,
  LineStop,
  NetworkLine,
  NetworkStation,
  Span,
} from '../network.type';
import { appended } from '../short-list.util';
import type { RouteChoice } from './section.util';
import { linksOf, stationsBetween } from './span.util';

/** Riders know express stops best, then the stations where lines meet. */
const fame = ({ isExpressStop, stops, numbers }: NetworkStation) =>
  (isExpressStop ? 2 : 0) + (stops.length > 1 || numbers.length > 1 ? 1 : 0);

/** The best known of a stretch's stations, nearest its middle; the same from either end. */
function landmarkOf(stretch: NetworkStation[]) {
  const offCentre = (index: number) => Math.abs(2 * index + 1 - stretch.length);
  let bestIndex = 0;
  return stretch.reduce((best, station, index) => {
    const order =
      fame(best) - fame(station) ||
      offCentre(index) - offCentre(bestIndex) ||
      station.rank - best.rank;
    if (order >= 0) {
      return best;
    }
    bestIndex = index;
    return station;
  });
}

/** The stations at which a route takes a link that one of the others does not. */
function shortcutEnds({ route, among }: RouteChoice) {
  const keysOf = ({ spans }: AllowedRoute) =>
    linksOf(spans).map(({ from, to }) =>
      [from.station.rank, to.station.rank].sort().join(),
    );
  const all = among.map(other => new Set(keysOf(other)));
  const isOwn = keysOf(route).map(key => all.some(keys => !keys.has(key)));
  return stationsBetween(route.spans).filter(
    (_, place) => isOwn[place] || isOwn[place + 1],
  );
}

function reaches(spansOnLine: Span[], { index }: LineStop) {
  for (const { from, to } of spansOnLine) {
    if (
      Math.min(from.index, to.index) <= index &&
      index <= Math.max(from.index, to.index)
    ) {
      return true;
    }
  }
  return false;
}

/** Those of a route's stations that another route of its section does not pass. */
function stationsOff({ spans }: AllowedRoute, stations: NetworkStation[]) {
  const spansOn = new Map<NetworkLine, Span[]>();
  for (const span of spans) {
    const { line } = span.from;
    spansOn.set(line, appended(spansOn.get(line) ?? [], span));
  }
  const isPassed = (stop: LineStop) => {
    const onLine = spansOn.get(stop.line);
    return onLine !== undefined && reaches(onLine, stop);
  };
  return stations.filter(({ stops }) => !stops.some(isPassed));
}

function landmarksOf({ route, among }: RouteChoice) {
  if (among.length === 1) {
    return [];
  }
  const stations = stationsBetween(route.spans);
  const differences = among
    .filter(other => other !== route)
    .map(other => stationsOff(other, stations))
    .filter(difference => difference.length > 0)
    .sort((a, b) => a.length - b.length);
  // The others pass all of its stations too, by a longer way.
  if (differences.length === 0 && stations.length > 0) {
    differences.push(shortcutEnds({ route, among }));
  }
  const via: NetworkStation[] = [];
  for (const difference of differences) {
    if (!via.some(station => difference.includes(station))) {
      via.push(landmarkOf(difference));
    }
  }
  return stations.filter(station => via.includes(station));
}

/** The few stations that tell a route from the others of its section, in travel order. */
export const viaOf = (choice: RouteChoice) =>
  (choice.via ??= landmarksOf(choice));
