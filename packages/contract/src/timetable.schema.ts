import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, instant, packId } from './common.schema';

export const MAX_MY_STATIONS = 5;

export const departure = z.object({
  stationId: z.string(),
  tripId: z.string(),
  time: z.string(),
  destination: z.string(),
  trainType: z.string(),
});
export type Departure = z.infer<typeof departure>;

export const vehiclePosition = z.object({
  tripId: z.string(),
  lat: z.number(),
  lon: z.number(),
  stopSeq: z.int(),
  delayMin: z.int(),
  observedAt: instant,
});
export type VehiclePosition = z.infer<typeof vehiclePosition>;

const myStations = z.object({ stationIds: z.array(packId).max(100) });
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
  body: myStations,
  reply: myStations,
} as const satisfies Call;

export const listDepartures = {
  method: 'GET',
  path: '/stations/:id/departures',
  summary: "List a station's departures for a whole day",
  params: byStation,
  query: z.object({ date: calendarDate.optional() }),
  reply: z.object({ departures: z.array(departure) }),
} as const satisfies Call;

export const listPositions = {
  method: 'GET',
  path: '/stations/:id/positions',
  summary: "List the trains on a station's lines",
  params: byStation,
  reply: z.object({ positions: z.array(vehiclePosition) }),
} as const satisfies Call;
