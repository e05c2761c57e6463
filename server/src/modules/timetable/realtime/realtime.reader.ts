import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

/** The GTFS-Realtime messages and enums. The package is CommonJS, so Node gives it no named exports. */
export const realtime = bindings.transit_realtime;

export type RealtimeFeed = transit_realtime.IFeedMessage;
export type TripDescriptor = transit_realtime.ITripDescriptor;
export type TripUpdate = transit_realtime.ITripUpdate;
export type StopUpdate = transit_realtime.TripUpdate.IStopTimeUpdate;
export type Vehicle = transit_realtime.IVehiclePosition;

/** The bindings that run on Node 20 decode the last two values, but have no names for them. */
export const TRIP_RELATION = {
  ...realtime.TripDescriptor.ScheduleRelationship,
  DELETED: 7,
  NEW: 8,
};
export const STOP_RELATION =
  realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

export const isRelated = (trip: TripDescriptor, ...relations: number[]) =>
  relations.includes(trip.scheduleRelationship ?? TRIP_RELATION.SCHEDULED);

export function readRealtime(bytes: Uint8Array): RealtimeFeed {
  const feed = realtime.FeedMessage.decode(bytes);
  if (feed.header.incrementality) {
    throw new Error('a differential feed cannot be read');
  }
  return feed;
}

export const entitiesOf = (feed: RealtimeFeed) =>
  feed.entity?.filter(entity => !entity.isDeleted) ?? [];

/** A field only if the feed sent it: decoded messages answer 0 for an absent number. */
export function sent<T extends object, K extends keyof T>(
  message: T | null | undefined,
  field: K,
): NonNullable<T[K]> | undefined {
  return message && Object.hasOwn(message, field)
    ? (message[field] ?? undefined)
    : undefined;
}

/** A 64-bit time in seconds as epoch milliseconds; undefined when it is absent or 0. */
export const epochMs = (seconds: unknown) =>
  Number(seconds ?? 0) * 1000 || undefined;

/** The instant that an update gives for leaving a stop, or else for reaching it. */
export const statedInstant = ({ departure, arrival }: StopUpdate) =>
  epochMs(departure?.time) ?? epochMs(arrival?.time);
