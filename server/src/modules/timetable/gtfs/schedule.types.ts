import type { Named } from '@railticket/contract';

export interface Point {
  lat: number;
  lon: number;
}

export interface Stop extends Point {
  id: string;
  code: string;
  name: string;
  nameEn?: string;
  platform: string;
  parent?: Stop;
}

/** A feed's text; `nameEn` only where the feed translates it. */
export type FeedText = Pick<Named, 'name'> & Partial<Named>;

/** Times are seconds into the service day, and may pass 24 hours. */
export interface StopTime {
  stop: Stop;
  sequence: number;
  /** Where the feed spreads one wait over several rows. The stop has the last one's sequence. */
  rows?: StopTime[];
  arrival: number;
  departure: number;
  picksUp: boolean;
  dropsOff: boolean;
  headsign: FeedText | undefined;
}

export interface Trip {
  id: string;
  serviceId: string;
  routeId: string;
  directionId: number | undefined;
  routeName: FeedText;
  headsign: FeedText | undefined;
  /** In travel order. */
  stopTimes: StopTime[];
  /** Seconds to add to the stop times for each run: `[0]` unless frequencies.txt repeats the trip. */
  shifts: number[];
  /** Its runs keep a headway and no exact times, so one may start at any time. */
  byHeadway: boolean;
}

/** Both dates are included. */
export interface DateSpan {
  from: string;
  to: string;
}

export interface Calendar {
  runsOn(serviceId: string, date: string): boolean;
  /** From each service's first date to its last. One that never runs has none. */
  spans: Map<string, DateSpan>;
  /** The same by calendar.txt alone. */
  weeklySpans: Map<string, DateSpan>;
  /** The dates for which feed_info.txt says that the feed is complete. */
  declared: Partial<DateSpan>;
}

export interface Schedule extends Calendar {
  timeZone: string;
  stops: Map<string, Stop>;
  routeNames: Map<string, FeedText>;
  trips: Map<string, Trip>;
}
