import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

/** The GTFS-Realtime messages and enums. The package is CommonJS, so Node gives it no named exports. */
export const realtime = bindings.transit_realtime;

export type RealtimeFeed = transit_realtime.IFeedMessage;
export type TripDescriptor = transit_realtime.ITripDescriptor;
export type TripUpdate = transit_realtime.ITripUpdate;
export type Vehicle = transit_realtime.IVehiclePosition;

export const readRealtime = (bytes: Uint8Array): RealtimeFeed =>
  realtime.FeedMessage.decode(bytes);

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
