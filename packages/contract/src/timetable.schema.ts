import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, instant, named, packId } from './common.schema';
import { operator, stationLabel } from './network.schema';

export const MAX_MY_STATIONS = 5;

/** A position older than this is not live. */
export const LIVE_MAX_AGE_MS = 120_000;

const departure = z.object({
  stationId: z.string(),
  tripId: z.string(),
  /** `HH:mm` on the railway's clock. A feed's 24:10 is 00:10 of the next date. */
  time: z.string(),
  departsAt: instant,
  destination: z.string(),
  destinationEn: z.string(),
  trainType: z.string(),
  trainTypeEn: z.string(),
  /** One of the day's `directions`. */
  directionId: z.string(),
  platform: z.string().optional(),
});
export type Departure = z.infer<typeof departure>;

/** One way out of a station. */
const direction = z.object({
  id: z.string(),
  /** Null where trains leave the network. */
  line: named.nullable(),
  /** Where most of its trains go. */
  toward: named,
});
export type Direction = z.infer<typeof direction>;

/** The stations around one station on one line, in line order. */
const lineStrip = z.object({
  lineId: z.string(),
  operator,
  line: named,
  stations: z.array(named.extend({ id: z.string() })),
});
export type LineStrip = z.infer<typeof lineStrip>;

const stationDay = z.object({
  station: stationLabel,
  date: calendarDate,
  /** The timetable is generated, not a railway's own. */
  sample: z.boolean(),
  departures: z.array(departure),
  directions: z.array(direction),
  strips: z.array(lineStrip),
});
export type StationDay = z.infer<typeof stationDay>;

const vehiclePosition = z.object({
  tripId: z.string(),
  lat: z.number(),
  lon: z.number(),
  stopSeq: z.int(),
  /** Whole minutes late; 0 also when early or not reported. */
  delayMin: z.int(),
  observedAt: instant,
  /** The neighbouring stations that the train is between, in travel order. */
  fromStationId: z.string(),
  toStationId: z.string(),
  /** Set while it stands at one of the two. */
  atStationId: z.string().optional(),
  destination: z.string(),
  destinationEn: z.string(),
  trainType: z.string(),
  trainTypeEn: z.string(),
});
export type VehiclePosition = z.infer<typeof vehiclePosition>;

/** What became of the departure with this `tripId` and `departsAt`. */
const departureChange = z.object({
  tripId: z.string(),
  departsAt: instant,
  delayMin: z.int(),
  cancelled: z.boolean(),
});
export type DepartureChange = z.infer<typeof departureChange>;

const stationLive = z.object({
  /** False when positions are missing or stale; `positions` is then empty. */
  live: z.boolean(),
  /** The trains are simulated. */
  sample: z.boolean(),
  positions: z.array(vehiclePosition),
  changes: z.array(departureChange),
});
export type StationLive = z.infer<typeof stationLive>;

const stationIds = z.object({ stationIds: z.array(packId) });
const myStations = stationIds.extend({
  stations: z.array(stationLabel),
});
export type MyStations = z.infer<typeof myStations>;

const byStation = z.object({ id: packId });

export const getMyStations = {
  method: 'GET',
  path: '/my-stations',
  summary: "Read the rider's stations, in their order",
  reply: myStations,
} as const satisfies Call;

export const setMyStations = {
  method: 'PUT',
  path: '/my-stations',
  summary: "Replace the rider's stations",
  body: stationIds,
  reply: myStations,
} as const satisfies Call;

export const listDepartures = {
  method: 'GET',
  path: '/stations/:id/departures',
  summary: "List a station's departures for a whole day",
  params: byStation,
  query: z.object({ date: calendarDate.optional() }),
  reply: stationDay,
} as const satisfies Call;

export const listPositions = {
  method: 'GET',
  path: '/stations/:id/positions',
  summary: "List the trains on a station's lines",
  params: byStation,
  reply: stationLive,
} as const satisfies Call;
