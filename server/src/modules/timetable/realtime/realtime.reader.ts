import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import { forEachPaced } from '../pace.util';
import { FeedEntity, FeedHeader, FeedMessage } from './realtime.schema';
import type { Entity, StopUpdate, TripDescriptor } from './realtime.types';

export type * from './realtime.types';

const MAX_ENTITIES = 50_000;
/** An entity is decoded in one piece. A trip with the most stops allowed fits. */
const MAX_ENTITY_BYTES = 128 * 1024;

/** The GTFS-Realtime message and enums. The package is CommonJS, so Node gives it no named exports. */
export const realtime = { ...bindings.transit_realtime, FeedMessage };

export interface RealtimeFeed {
  header: transit_realtime.IFeedHeader;
  entity: Entity[];
}

/** A feed whose entities are yet to be decoded. */
export interface PackedFeed extends Pick<RealtimeFeed, 'header'> {
  entity: Uint8Array[];
}

/** The bindings have no names for the last two values. */
export const TRIP_RELATION = {
  ...realtime.TripDescriptor.ScheduleRelationship,
  DELETED: 7,
  NEW: 8,
};
export const STOP_RELATION =
  realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

export const isRelated = (trip: TripDescriptor, ...relations: number[]) =>
  relations.includes(trip.scheduleRelationship ?? TRIP_RELATION.SCHEDULED);

/** Only splits the feed, since decoding megabytes at once would hold up other requests. */
export function readRealtime(bytes: Uint8Array): PackedFeed {
  const reader = protobuf.Reader.create(bytes);
  const entity: Uint8Array[] = [];
  let header: RealtimeFeed['header'] | undefined;
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    const field = FeedMessage.fieldsById[Math.floor(tag / 8)]?.name;
    if (field === 'header') {
      header = decode(FeedHeader, reader.bytes());
    } else if (field !== 'entity') {
      reader.skipType(tag % 8);
    } else if (entity.push(reader.bytes()) > MAX_ENTITIES) {
      throw new Error(`a feed may have at most ${MAX_ENTITIES} entities`);
    }
  }
  if (!header) {
    throw new Error('the feed has no GTFS-Realtime header');
  }
  if (header.incrementality) {
    throw new Error('a differential feed cannot be read');
  }
  return { header, entity };
}

const decode = <T>(type: protobuf.Type, bytes: Uint8Array) =>
  type.decode(bytes) as T;

export async function entitiesOf(feed: PackedFeed, signal?: AbortSignal) {
  const entities: Entity[] = [];
  await forEachPaced(
    feed.entity.filter(bytes => bytes.length <= MAX_ENTITY_BYTES),
    bytes => entities.push(decode(FeedEntity, bytes)),
    signal,
  );
  return entities.filter(entity => !entity.isDeleted);
}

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
