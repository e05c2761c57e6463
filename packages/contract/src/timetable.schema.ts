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
  /** The feed says nothing about this station on this date, as when its calendar has ended. */
  noTimetable: z.boolean().optional(),
  /** With `planned`: equal for dates with the same timetable, so a phone fetches it once. */
  pattern: z.string().optional(),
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
  /** It is cancelled, and the railway asks that it is not shown at all. */
  hidden: z.boolean().optional(),
  /** It leaves from another platform; empty if that has no number. */
  platform: z.string().optional(),
  /** It is bound for another place than was planned. */
  destination: z.string().optional(),
  destinationEn: z.string().optional(),
});
export type DepartureChange = z.infer<typeof departureChange>;

const stationLive = z.object({
  /** False when positions are missing or stale; `positions` is then empty. */
  live: z.boolean(),
  /** The trains are simulated. */
  sample: z.boolean(),
  positions: z.array(vehiclePosition),
  changes: z.array(departureChange),
  /** Trains that are not in the planned timetable. */
  extra: stationDay.pick({ departures: true, directions: true }).optional(),
});
export type StationLive = z.infer<typeof stationLive>;

const boardTrain = departure
  .omit({ stationId: true })
  .extend({ delayMin: z.int(), cancelled: z.boolean() });
export type BoardTrain = z.infer<typeof boardTrain>;

/** A station's next trains. Only a detailed board fills `directions`, `strips` and `positions`. */
const board = z.object({
  ...stationDay.pick({
    station: true,
    sample: true,
    directions: true,
    strips: true,
  }).shape,
  ...stationLive.pick({ live: true, positions: true }).shape,
  /** `none` holds today; `unpublished` means no feed, and `unavailable` one not yet read. */
  timetable: z.enum(['current', 'none', 'unpublished', 'unavailable']),
  /** The `pattern` of today's planned timetable and of the next two days', by date. */
  patterns: z.record(z.string(), z.string()),
  /** In the order in which they are expected to leave. */
  trains: z.array(boardTrain),
});
export type Board = z.infer<typeof board>;

const stationIds = z.object({ stationIds: z.array(packId) });
const myStations = stationIds.extend({
  stations: z.array(stationLabel),
});
export type MyStations = z.infer<typeof myStations>;

/** Each can be sent twice, and leaves alone what another phone has changed. */
const stationsEdit = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['add', 'remove']), stationId: packId }),
  z.object({ action: z.literal('move'), stationId: packId, beforeId: packId }),
]);
export type StationsEdit = z.infer<typeof stationsEdit>;

const flag = z.stringbool().optional();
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

export const editMyStations = {
  method: 'PATCH',
  path: '/my-stations',
  summary: "Add, remove or move one of the rider's stations",
  body: stationsEdit,
  reply: myStations,
} as const satisfies Call;

export const listBoards = {
  method: 'GET',
  path: '/my-stations/boards',
  summary: "List the rider's stations with their next trains",
  query: z.object({ detailed: flag }),
  reply: z.object({ boards: z.array(board) }),
} as const satisfies Call;

export const listDepartures = {
  method: 'GET',
  path: '/stations/:id/departures',
  summary: "List a station's departures for a whole day",
  params: byStation,
  query: z.object({ date: calendarDate.optional(), planned: flag }),
  reply: stationDay,
} as const satisfies Call;

export const listPositions = {
  method: 'GET',
  path: '/stations/:id/positions',
  summary: "List the trains on a station's lines",
  params: byStation,
  reply: stationLive,
} as const satisfies Call;
