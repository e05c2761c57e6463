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
  arrival: number;
  departure: number;
  picksUp: boolean;
  headsign: FeedText | undefined;
}

export interface Trip {
  id: string;
  serviceId: string;
  routeName: FeedText;
  headsign: FeedText | undefined;
  /** In travel order. */
  stopTimes: StopTime[];
  /** Seconds to add to the stop times for each run: `[0]` unless frequencies.txt repeats the trip. */
  shifts: number[];
}

export interface Schedule {
  timeZone: string;
  stops: Map<string, Stop>;
  trips: Map<string, Trip>;
  runsOn(serviceId: string, date: string): boolean;
}
