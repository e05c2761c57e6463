import { known } from '../lookup.util';
import type {
  AllowedRoute,
  LineStop,
  NetworkStation,
  Span,
} from '../network.type';

export const toKm = (tenths: number) => tenths / 10;

export const operatingTenths = ({ from, to }: Span) =>
  Math.abs(to.kmTenths - from.kmTenths);

export const fareTenths = ({ from, to }: Span) =>
  Math.abs(to.fareKmTenths - from.fareKmTenths);

export const totalTenths = (spans: readonly Span[]) =>
  spans.reduce((sum, span) => sum + operatingTenths(span), 0);

export const hasExpressService = ({ from, to }: Span) =>
  from.linksWithoutExpress === to.linksWithoutExpress;

export const stopToward = (from: LineStop, to: LineStop) =>
  known(from.line.stops[from.index + (to.index > from.index ? 1 : -1)]);

export const reversed = (spans: readonly Span[]): Span[] =>
  spans.map(({ from, to }) => ({ from: to, to: from })).reverse();

/** The same ride as one span for each pair of neighbouring stations. */
export function linksOf(spans: readonly Span[]) {
  const links: Span[] = [];
  for (const span of spans) {
    for (let from = span.from; from !== span.to;) {
      const to = stopToward(from, span.to);
      links.push({ from, to });
      from = to;
    }
  }
  return links;
}

/** Every station of a ride, with its ends, in order. */
export function stationsAlong(spans: readonly Span[]) {
  const count = spans.reduce(
    (sum, { from, to }) => sum + Math.abs(to.index - from.index),
    1,
  );
  const stations = new Array<NetworkStation>(count);
  stations[0] = known(spans[0]).from.station;
  let place = 0;
  for (const { from, to } of spans) {
    for (let stop = from; stop !== to;) {
      stop = stopToward(stop, to);
      place += 1;
      stations[place] = stop.station;
    }
  }
  return stations;
}

/** Every station between the ends, in order. */
export const stationsBetween = (spans: readonly Span[]) =>
  stationsAlong(spans).slice(1, -1);

export const lineIdsOf = (spans: readonly Span[]) => [
  ...new Set(spans.map(span => span.from.line.id)),
];

/** Every station of a route, with its ends. */
export const stationIdsOf = ({ spans }: AllowedRoute) =>
  stationsAlong(spans).map(({ id }) => id);
